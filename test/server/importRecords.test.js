import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

test('import counts created, updated and unchanged rows and keeps identifiers as text', async () => {
  const header = 'id,email,fullName\n007,a@example.com,A\n';
  await server.importFiles({ 'participants.csv': `${header}7,b@example.com,B\n` });
  const directory = createTemporaryDirectory({
    'participants.csv': `${header}7,b@example.com,Bea\n8,c@example.com,C\n`,
  });
  assert.deepEqual(await server.runAdmin('import', directory), {
    exitCode: 0,
    stdout: 'participants: 1 created, 1 updated, 1 unchanged\n  created: 8\n  updated: 7\n',
    stderr: '',
  });
  assert.equal((await server.findRow('participant', '007')).full_name, 'A');
});

test('a bad row rejects the whole import, and every error names file, row, column and value', async () => {
  const run = await server.insertRun();
  const directory = createTemporaryDirectory({
    'participants.csv':
      'id,E-mail,fullName\nP1,p1@example.com,"Two\nlines"\n\nP2,nobody,B\nP1,p3@example.com,C\nP4,p1@example.com,D\nP5,p5@example.com,\n',
    'sessions.csv': `id,runId,startsAt,endsAt\nS1,${run.id},2031-03-01 09:00,2031-03-01 08:00\n`,
    'enrolments.csv': `participantId,runId,status\nP1,R9,confirmed\nP1,${run.id},maybe\nP2,${run.id},confirmed\n`,
  });
  const { exitCode, stderr } = await server.runAdmin('import', directory);
  assert.equal(exitCode, 1);
  assert.deepEqual(stderr.trim().split('\n'), [
    'participants.csv, row 4, column E-mail: "nobody" must be one e-mail address, such as name@example.com.',
    'participants.csv, row 5, column E-mail: "p3@example.com" conflicts with "p1@example.com" in row 2, which has the same id.',
    'participants.csv, row 5, column fullName: "C" conflicts with "Two\\nlines" in row 2, which has the same id.',
    'participants.csv, row 7, column fullName: a value is required.',
    'sessions.csv, row 2, column endsAt: "2031-03-01 08:00" (2031-03-01 08:00) must be later than startsAt (2031-03-01 09:00).',
    'enrolments.csv, row 2, column runId: "R9" is not in runs, neither in this import nor in an earlier one.',
    'enrolments.csv, row 3, column status: "maybe" must be one of confirmed, attending, completed, cancelled, no_show.',
    'Nothing was imported: 7 errors found.',
  ]);
  assert.equal(await server.findRow('participant', 'P1'), undefined);
});

test('a missing column keeps its value; an empty cell clears text but keeps a flag', async () => {
  const { id, courseId, venueId, startsAt, endsAt } = await server.insertRun({
    instructor: 'Sam',
    practicalInfo: 'Lunch',
    documentsEnabled: false,
  });
  await server.importRows({
    runs: [{ id, courseId, venueId, startsAt, endsAt, instructor: '', documentsEnabled: '' }],
  });
  const row = await server.findRow('course_run', id);
  assert.deepEqual([row.instructor, row.practical_info, row.documents_enabled], [null, 'Lunch', false]);
});

test('an import revokes access but never reinstates it', async () => {
  const participant = buildParticipantRow({ accessStatus: 'Revoked' });
  await server.importRows({ participants: [participant] });
  const report = await server.importRows({ participants: [{ ...participant, accessStatus: 'active' }] });
  assert.equal(report.participants.unchangedCount, 1);
  assert.equal((await server.findRow('participant', participant.id)).access_status, 'revoked');
});

test('a cancelled run stores its enrolments as cancelled, whatever later rows say', async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.importRows({ runs: [{ ...run, cancelled: 'yes' }] });
  assert.equal((await server.enrolParticipant(participant, run, 'confirmed')).enrolments.unchangedCount, 1);
  assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), ['cancelled']);
});

test('the deleted column removes a record by its key, and repeating it changes nothing', async () => {
  const { participant, run } = await server.insertEnrolment();
  const rows = { enrolments: [{ participantId: participant.id, runId: run.id, deleted: true }] };
  assert.equal((await server.importRows(rows)).enrolments.deletedCount, 1);
  assert.equal((await server.importRows(rows)).enrolments.unchangedCount, 1);
  assert.deepEqual(await listItems(participant, '/me/enrolments'), []);
});

test('a venue needs both coordinates and a zone that is not an abbreviation', async () => {
  const venue = { name: 'Hall', address: 'Street' };
  const errors = await getImportErrors(
    server.importRows({
      venues: [
        { ...venue, id: 'A', lat: 51 },
        { ...venue, id: 'B', timeZone: 'BST' },
      ],
    }),
  );
  assert.deepEqual(
    errors.map((error) => error.column),
    ['lng', 'timeZone'],
  );
});

test('two imports at once create each record once', async () => {
  const rows = Array.from(
    { length: 6000 },
    (_, index) => `concurrent${index},concurrent${index}@example.com,Name`,
  );
  const directory = createTemporaryDirectory({
    'participants.csv': ['id,email,fullName', ...rows].join('\n'),
  });
  const results = await Promise.all([
    server.runAdmin('import', directory),
    server.runAdmin('import', directory),
  ]);
  assert.deepEqual(results.map((result) => result.stdout.split('\n')[0]).sort(), [
    'participants: 0 created, 0 updated, 6000 unchanged',
    'participants: 6000 created, 0 updated, 0 unchanged',
  ]);
});
