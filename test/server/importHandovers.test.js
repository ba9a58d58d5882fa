import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);
const adminApi = await server.createAdminApi();

const importParticipants = (participants, options) => server.importRows({ participants }, options);
const getStoredEmail = async ({ id }) => (await server.findRow('participant', id)).email;
const buildBooking = (participant, run) => ({
  participantId: participant.id,
  runId: run.id,
  status: 'confirmed',
});
const mergeParticipants = ({ id }, other) =>
  adminApi.post(`/admin/participants/${id}/merge`).send({ otherId: other.id }).expect(204);

test('a stored and a new participant cannot exchange addresses, also with skipInvalid', async () => {
  const [stored, added] = [await server.insertParticipant(), buildParticipantRow()];
  const rows = [
    { id: stored.id, email: added.email },
    { ...added, email: stored.email },
  ];
  const { errors } = await importParticipants(rows, { skipInvalid: true });
  assert.match(errors[0].message, /replaces an address that this import gives to participant/);
  assert.deepEqual([await getStoredEmail(stored), await getStoredEmail(added)], [stored.email, null]);
  await stored.api.get('/me').expect(200);
});

test('a title, a particle or an initial is no word in common with the stored name', async () => {
  const participant = buildParticipantRow({ fullName: 'Dr J. van Dam' });
  await importParticipants([participant]);
  const importName = (fullName) =>
    importParticipants([{ ...buildParticipantRow({ fullName }), id: participant.id }]);
  assert.match((await getImportErrors(importName('Dr J. van Loon')))[0].message, /another name/);
  assert.equal((await importName('Jan van Dam')).addressChanges.length, 1);
});

test("another person without an address cannot take an owner's id", async () => {
  const [owner, run] = [await server.insertParticipant(), await server.insertRun()];
  const rows = {
    participants: [{ id: owner.id, fullName: 'Una Vale', email: '' }],
    enrolments: [buildBooking(owner, run)],
  };
  const { errors } = await server.importRows(rows, { skipInvalid: true });
  assert.match(errors[0].message, /the id of another person.*--force-addresses/);
  assert.deepEqual(await listItems(owner, '/me/enrolments'), []);
  assert.equal((await server.importRows(rows, { forceAddresses: true })).participants.updatedCount, 1);
});

test('a separately sorted name column is refused, while a new name is applied', async () => {
  const [first, second] = ['Ada Cole', 'Ben Dunn'].map((fullName) => buildParticipantRow({ fullName }));
  await importParticipants([first, second]);
  const rows = [
    { ...first, fullName: second.fullName },
    { ...second, fullName: first.fullName },
  ];
  assert.equal((await getImportErrors(importParticipants(rows))).length, 2);
  assert.equal((await importParticipants(rows, { forceAddresses: true })).participants.updatedCount, 2);
  assert.equal((await importParticipants([{ ...first, fullName: 'Cy Egan' }])).participants.updatedCount, 1);
});

test('an invalid row of another person under the same id skips the bookings of that id', async () => {
  const [owner, run] = [await server.insertParticipant(), await server.insertRun()];
  const participants = [
    buildParticipantRow({ id: owner.id }),
    { id: owner.id, fullName: 'Una Vale', email: 'unknown' },
  ];
  const { errors } = await server.importRows(
    { participants, enrolments: [buildBooking(owner, run)] },
    { skipInvalid: true },
  );
  assert.ok(errors.some(({ column, message }) => column === 'fullName' && message.startsWith('conflicts')));
  assert.deepEqual(await listItems(owner, '/me/enrolments'), []);
});

test('names that differ in spacing or accents are no conflict, in either order', async () => {
  const fullNames = ['Zoe  Quinn', 'Zoë Quinn', 'ZOE QUINN'];
  for (const orderedNames of [fullNames, fullNames.toReversed()]) {
    const participant = buildParticipantRow();
    await importParticipants(orderedNames.map((fullName) => ({ ...participant, fullName })));
    assert.equal((await server.findRow('participant', participant.id)).full_name, 'Zoë Quinn');
  }
});

test('an address stays shared while the export lists it under an erased or a superseded id', async () => {
  const removals = [
    ({ id }) => adminApi.delete(`/admin/participants/${id}`).expect(204),
    async (participant) => mergeParticipants(participant, await server.insertParticipant()),
  ];
  for (const removeParticipant of removals) {
    const former = buildParticipantRow();
    const colleague = buildParticipantRow({ email: former.email });
    await importParticipants([former, colleague]);
    await removeParticipant(former);
    await importParticipants([former, colleague]);
    assert.equal(await getStoredEmail(colleague), null);
  }
});

test('a snapshot keeps a booking whose run lists the same name in a skipped row', async () => {
  const { participant, run } = await server.insertEnrolment();
  const mistyped = buildParticipantRow({ email: 'two@@example.com' });
  const report = await server.importRows(
    { participants: [mistyped], enrolments: [buildBooking(mistyped, run)] },
    { snapshot: true, skipInvalid: true },
  );
  assert.deepEqual(report.records.retainedRecord, [`${participant.id} in ${run.id}`]);
  assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), ['confirmed']);
});

test('after a merge, an address is shared only if a third participant has it', async () => {
  for (const sharerCount of [2, 3]) {
    const { email } = buildParticipantRow();
    const rows = Array.from({ length: sharerCount }, () => buildParticipantRow({ email }));
    const expectedEmail = sharerCount === 2 ? email : null;
    await importParticipants(rows);
    await mergeParticipants(rows[0], rows[1]);
    assert.equal(await getStoredEmail(rows[1]), expectedEmail);
    assert.equal((await importParticipants(rows)).participants.updatedCount, 0);
  }
});

test("a merge gives otherId the address that id owned only if it is otherId's too", async () => {
  for (const isSameAddress of [true, false]) {
    const [superseded, colleague] = [buildParticipantRow(), buildParticipantRow()];
    const current = buildParticipantRow({ email: (isSameAddress ? superseded : colleague).email });
    await importParticipants([superseded, colleague]);
    await importParticipants([current]);
    await mergeParticipants(superseded, current);
    assert.equal(await getStoredEmail(current), isSameAddress ? superseded.email : null);
    assert.equal((await importParticipants([superseded, colleague, current])).participants.updatedCount, 0);
  }
});

test('status quotes the ids of the merge command that it suggests', async () => {
  const run = await server.insertRun();
  for (const [index, id] of ["Pat O'Day old", 'Pat new'].entries()) {
    const participant = { id, fullName: "Pat O'Day", email: `pat${index}@example.com` };
    const rows = { participants: [participant], enrolments: [buildBooking(participant, run)] };
    await server.importRows(rows, { snapshot: true });
  }
  const { stdout } = await server.runAdmin('status');
  assert.ok(stdout.includes(String.raw`merge 'Pat O'\''Day old' 'Pat new'`), stdout);
});

test('a column of recipients under another header does not make course material of personal files', async () => {
  const course = await server.insertCourse();
  const importMaterial = (header) =>
    server.importFiles({
      'documents.csv': `id,courseId,${header},kind,name,file\nD1,${course.id},17,material,Marks,marks.txt\n`,
      'marks.txt': 'Passed',
    });
  assert.match(
    (await getImportErrors(importMaterial('Participant')))[0].message,
    /no column named participantId/,
  );
  assert.equal((await importMaterial('Pages')).documents.createdCount, 1);
});

test('JSON may leave out email, unless an unknown key may be its misspelling', async () => {
  const { email, ...row } = buildParticipantRow();
  const [error] = await getImportErrors(importParticipants([{ ...row, emial: email }]));
  assert.deepEqual([error.column, error.message], ['email', 'is required']);
  assert.equal((await importParticipants([row])).addresslessParticipantCount, 1);
});

test('a JSON id that is too large for a number is refused', async () => {
  const [error] = await getImportErrors(importParticipants([{ ...buildParticipantRow(), id: 2 ** 53 }]));
  assert.match(error.message, /Send it as a string/);
});
