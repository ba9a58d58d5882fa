import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatImportReport } from '../../server/cli/formatImportReport.js';
import { listUnreachedRecords } from '../../server/queries/unreachedRecords.js';
import { reportSchema } from '../../server/routes/admin/importSchemas.js';
import { buildInterval, formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

test('the summary names the first 20 records behind a count, over HTTP and as text', async () => {
  const venues = Array.from({ length: 23 }, (_, index) => ({
    id: `V${index}`,
    name: 'Mill',
    address: 'York',
  }));
  const adminApi = await server.createAdminApi();
  const { body } = await adminApi.post('/admin/import').send({ venues }).expect(200);
  const expectedIds = venues.slice(0, 20).map(({ id }) => id);

  assert.deepEqual(reportSchema.parse(body), body);
  assert.deepEqual(body.records.venues, { created: expectedIds, updated: [], deleted: [] });
  assert.equal(
    formatImportReport(body),
    `venues: 23 created, 0 updated, 0 unchanged\n  created: ${expectedIds.join('; ')}; and 3 more`,
  );
});

test('the summary names the enrolments that a cancelled run cancels, and who is told', async () => {
  const { participant, run } = await server.insertEnrolment();
  const { records } = await server.importRows({ runs: [{ id: run.id, cancelled: true }] });
  assert.deepEqual(records.cancelledEnrolment, [`${participant.id} in ${run.id} (cancelled)`]);
  assert.deepEqual(
    records.changeNotice.map((text) => text.split(':')[0]),
    [participant.email],
  );
});

test("the summary names a session outside its run's dates", async () => {
  const run = await server.insertRun();
  const report = await server.importRows({
    sessions: [{ id: 'Late', runId: run.id, ...buildInterval(500) }],
  });
  assert.deepEqual([report.outOfRangeSessionCount, report.records.outOfRangeSession], [1, ['Late']]);
});

test('the summary names the messages, evaluations and documents that reach nobody, until they reach someone', async () => {
  const { participant } = await server.insertEnrolment({ id: 'Booked', documentsEnabled: false });
  const emptyRun = await server.insertRun({ id: 'Empty' });
  const { records } = await server.importFiles({
    'messages.csv': 'id,audience,runId,title,body\nM1,run,Empty,T,B\nM2,run,Booked,T,B\n',
    'questions.csv': 'formId,id,type,label\nF,q,rating,Useful?\n',
    'evaluations.csv': `id,runId,formId,opensAt,closesAt\nE1,Booked,F,${formatHoursFromNow(-1)},${formatHoursFromNow(48)}\n`,
    'documents.csv': `id,runId,participantId,kind,name,file\nD1,Booked,,material,N,a.pdf\nD2,Empty,,material,N,a.pdf\nD3,Booked,${participant.id},certificate,N,a.pdf\n`,
    'a.pdf': 'content',
  });
  assert.deepEqual(records.unreachedMessage, ['M1: its run has no participant who can sign in']);
  assert.deepEqual(records.unreachedEvaluation, [
    'E1: no enrolment is attending or completed (see ASSUME_ATTENDANCE)',
  ]);
  assert.deepEqual(records.unreachedDocument, [
    'D1: its run has documentsEnabled off',
    'D2: its run has no participant who can sign in',
  ]);
  assert.deepEqual(records.hiddenCertificate, ['D3']);
  assert.deepEqual(
    (await listUnreachedRecords(server.database)).map(({ type, count }) => `${count} ${type}`),
    ['1 messages', '1 evaluations', '3 documents'],
  );

  await server.enrolParticipant(participant, emptyRun);
  await server.enrolParticipant(participant, { id: 'Booked' }, 'completed');
  await server.importRows({ runs: [{ id: 'Booked', documentsEnabled: true }] });
  assert.deepEqual(await listUnreachedRecords(server.database), []);
});
