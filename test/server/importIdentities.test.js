import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listDuplicateParticipants } from '../../server/queries/duplicateEnrolments.js';
import { listItems } from '../support/assertions.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const adminApi = await server.createAdminApi();
const SNAPSHOT_OPTIONS = { snapshot: true, force: true };
const buildBooking = (participant, run, status = 'confirmed') => ({
  participantId: participant.id,
  runId: run.id,
  status,
});
const importSnapshot = (rowsByType) => server.importRows(rowsByType, SNAPSHOT_OPTIONS);

async function listPairs({ id }) {
  return (await listDuplicateParticipants(server.database)).filter((pair) => pair.id === id);
}

/** Stores a signed-in participant with a booking, then a snapshot that lists their name under another id. */
async function insertDuplicate() {
  const { participant: original, run } = await server.insertEnrolment({
    participant: await server.insertParticipant({ fullName: 'Zoë Quinn' }),
  });
  const duplicate = buildParticipantRow({ fullName: 'Zoe QUINN' });
  const report = await importSnapshot({
    participants: [duplicate],
    enrolments: [buildBooking(duplicate, run)],
  });
  return { original, duplicate, run, report };
}

async function insertMergedParticipant() {
  const { original, duplicate, run } = await insertDuplicate();
  const { ok } = await adminApi
    .post(`/admin/participants/${original.id}/merge`)
    .send({ otherId: duplicate.id });
  assert.equal(ok, true);
  const { id, email, fullName } = original;
  return { superseded: { id, email, fullName }, current: duplicate, run };
}

async function listStatuses({ id }) {
  const rows = await server.database.queryRows(
    'SELECT status FROM enrolment JOIN participant ON participant.id = participant_id WHERE external_id = $1',
    [id],
  );
  return rows.map(({ status }) => status);
}

test('ids that differ only in case and have the same address are one participant, in this and later imports', async () => {
  const run = await server.insertRun();
  const rows = [
    { id: 'IVY LANE', fullName: 'IVY LANE', email: 'IVY@example.com' },
    { id: 'Ivy Lane', fullName: 'Ivy Lane', email: 'ivy@example.com' },
    { id: 'ivy lane', fullName: 'Ivy Lane', email: 'ivy@example.com' },
  ];
  const firstReport = await server.importRows({
    participants: rows.slice(0, 2),
    enrolments: [buildBooking(rows[0], run)],
  });
  assert.deepEqual(firstReport.records.participants.created, ['Ivy Lane']);
  assert.equal((await server.findRow('participant', 'Ivy Lane')).full_name, 'Ivy Lane');

  const unchangedCounts = { createdCount: 0, updatedCount: 0, unchangedCount: 1 };
  const secondReport = await importSnapshot({
    participants: [rows[2]],
    enrolments: [buildBooking(rows[2], run)],
  });
  assert.deepEqual([secondReport.participants, secondReport.enrolments], [unchangedCounts, unchangedCounts]);
  assert.deepEqual(
    (await importSnapshot({ enrolments: [buildBooking(rows[0], run)] })).enrolments,
    unchangedCounts,
  );
});

test('ids that differ only in case and have different addresses, or none, are different participants', async () => {
  const participants = [
    { id: 'aB1', fullName: 'A', email: 'first@example.com' },
    { id: 'Ab1', fullName: 'A', email: 'second@example.com' },
    { id: 'ab1', fullName: 'A', email: '' },
    { id: 'AB1', fullName: 'A', email: '' },
  ];
  assert.equal((await server.importRows({ participants })).participants.createdCount, 4);
});

test('a snapshot keeps a booking whose run lists the same name under another id, and sends it no notices', async () => {
  const { original, duplicate, run, report } = await insertDuplicate();
  assert.deepEqual(report.records.duplicateEnrolment, [
    `${original.id} in ${run.id}, listed as ${duplicate.id}`,
  ]);
  assert.deepEqual([report.records.invitation, report.skippedRowCount], [[duplicate.email], 0]);

  const nextReport = await importSnapshot({
    runs: [{ id: run.id, room: 'Attic' }],
    enrolments: [buildBooking(duplicate, run)],
  });
  assert.deepEqual(
    nextReport.records.changeNotice.map((text) => text.split(':')[0]),
    [duplicate.email],
  );
  assert.deepEqual(await listStatuses(original), ['confirmed']);
  assert.deepEqual(await listItems(original, '/messages'), []);
  assert.deepEqual(await listPairs(original), [
    { id: original.id, otherId: duplicate.id, fullName: 'Zoe QUINN', runIds: [run.id] },
  ]);
});

test('a kept booking is cancelled once its run no longer lists the name', async () => {
  const { original, duplicate, run } = await insertDuplicate();
  await importSnapshot({ enrolments: [buildBooking(duplicate, run, 'cancelled')] });
  assert.deepEqual([await listStatuses(original), await listPairs(original)], [['cancelled'], []]);
});

test('a kept booking that is listed again gets notices again', async () => {
  const { original, run } = await insertDuplicate();
  await server.importRows({
    runs: [{ id: run.id, room: 'Attic' }],
    enrolments: [buildBooking(original, run)],
  });
  assert.equal((await listItems(original, '/messages')).length, 1);
  assert.deepEqual(await listPairs(original), []);
});

test('rows under a superseded id never change the name or address, alone or beside the current id', async () => {
  const { superseded, current } = await insertMergedParticipant();
  for (const participants of [
    [superseded],
    [superseded, current],
    [current, { ...superseded, email: 'invalid' }],
  ]) {
    const report = await server.importRows({ participants }, { forceAddresses: true });
    assert.deepEqual(report.participants, { createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  }
});

test('a revocation under a superseded id applies', async () => {
  const { superseded, current } = await insertMergedParticipant();
  await server.importRows({
    participants: [
      { ...current, accessStatus: 'active' },
      { ...superseded, accessStatus: 'revoked' },
    ],
  });
  assert.equal((await server.findRow('participant', current.id)).access_status, 'revoked');
});

test('a booking under a superseded id counts in a snapshot, and the more advanced of two statuses applies', async () => {
  const { superseded, current, run } = await insertMergedParticipant();
  await importSnapshot({ enrolments: [buildBooking(superseded, run)] });
  assert.deepEqual(await listStatuses(current), ['confirmed']);
  await importSnapshot({
    enrolments: [buildBooking(current, run, 'attending'), buildBooking(superseded, run)],
  });
  assert.deepEqual(await listStatuses(current), ['attending']);
});

test('documents and messages under a superseded id reach the merged participant', async () => {
  const { superseded, current, run } = await insertMergedParticipant();
  const document = await server.insertDocument(run, { participantId: superseded.id });
  const message = await server.insertMessage({ participantId: superseded.id });
  const expectedUuid = await server.findUuid('participant', current.id);
  assert.equal((await server.findRow('document', document.id)).participant_id, expectedUuid);
  assert.equal((await server.findRow('message', message.id)).participant_id, expectedUuid);
});
