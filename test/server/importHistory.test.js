import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { runWhileWriteIsBlocked } from '../support/locks.js';
import { startScript } from '../support/processes.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

const adminApi = await server.createAdminApi();
const getStatus = async () => (await adminApi.get('/admin/status').expect(200)).body;
const postImport = (query, body) => adminApi.post(`/admin/import?${query}`).type('json').send(body);
const listAlerts = () => server.listEmails('courses@example.com');

const VALID_ROW = { id: 'P1', email: 'robin@example.com', fullName: 'Robin Vale' };
const INVALID_ROW = { id: 'P2', email: 'kit@@example.com', fullName: 'Kit Marsh' };

beforeEach(async () => {
  await server.waitForJobs();
  await server.database.query('DELETE FROM import_attempt');
  server.mailbox.emails.length = 0;
});

test('the history has the outcome of each import, and a dry run does not count as the last one', async () => {
  await postImport('', { participants: [VALID_ROW] }).expect(200);
  await postImport('skipInvalid', { participants: [VALID_ROW, INVALID_ROW] }).expect(200);
  await postImport('dryRun', { participants: [INVALID_ROW] }).expect(400);

  const { imports, isHealthy, lastImport } = await getStatus();
  assert.deepEqual(
    imports.map(({ outcome, isDryRun, errorCount }) => [outcome, isDryRun, errorCount]),
    [
      ['rejected', true, 1],
      ['skipped_rows', false, 1],
      ['applied', false, 0],
    ],
  );
  assert.deepEqual(imports[2].counts, {
    participants: { createdCount: 1, updatedCount: 0, unchangedCount: 0 },
  });
  assert.deepEqual([isHealthy, lastImport], [true, imports[1]]);
  assert.deepEqual(await listAlerts(), []);
});

test('status exits with 1 after an import of a missing file, and with 0 after the next good one', async () => {
  const directory = createTemporaryDirectory({ 'venues.csv': 'id,name,address\nV,Hall,1 Mill Lane\n' });
  await server.runAdmin('import', `${directory}/runs.csv`);
  const failedStatus = await server.runAdmin('status');
  assert.equal(failedStatus.exitCode, 1);
  assert.match(
    failedStatus.stdout,
    /^PROBLEM: The last import was not applied.*\(command\): rejected\n.*runs\.csv: does not exist/s,
  );

  await server.runAdmin('import', directory);
  const { exitCode, stdout } = await server.runAdmin('status');
  assert.equal(exitCode, 0);
  assert.match(stdout, /\(command\): applied, 1 created\n/);
});

for (const [description, body, expectedMessage] of [
  ['truncated', '{"participants":[', 'the request body is not valid JSON'],
  ['too large', ' '.repeat(21 * 2 ** 20), 'the request body must not exceed 20 MB'],
  ['no list of rows', '{"runs":[1,1]}', 'runs: must be an array of at most 1,000,000 objects'],
]) {
  test(`a body that is ${description} is recorded as a rejected import`, async () => {
    assert.equal((await postImport('', body)).body.message, expectedMessage);
    const { outcome, errors } = (await getStatus()).lastImport;
    assert.deepEqual([outcome, errors], ['rejected', [{ message: expectedMessage }]]);
  });
}

test('the provider gets one e-mail a day about snapshots, with no personal data', async () => {
  await postImport('snapshot&dryRun', { participants: [INVALID_ROW] }).expect(400);
  await postImport('snapshot', { participants: [VALID_ROW] }).expect(200);
  assert.deepEqual(await listAlerts(), []);

  await postImport('snapshot', { participants: [VALID_ROW, INVALID_ROW] }).expect(400);
  await postImport('snapshot&skipInvalid', { participants: [INVALID_ROW] }).expect(200);
  await server.database.query('UPDATE import_attempt SET alert_date = alert_date - 1');
  await postImport('snapshot&skipInvalid', { participants: [INVALID_ROW] }).expect(200);

  const alerts = await listAlerts();
  assert.deepEqual(
    alerts.map(({ subject }) => subject),
    ['The import was rejected', 'The import skipped rows'],
  );
  assert.match(alerts[0].text, /participants, row 2, column email/);
  assert.doesNotMatch(alerts[0].text, /kit/i);
});

test('an import whose process is killed counts as failed, and the provider is told', async () => {
  const directory = createTemporaryDirectory({ 'venues.csv': 'id,name,address\nkilled,Hall,1 Mill Lane\n' });
  const startImport = () =>
    startScript('server/cli/index.js', ['import', '--snapshot', directory], server.environment);
  await runWhileWriteIsBlocked(server, 'venue', startImport, async (importProcess) => {
    await server.runPeriodicTask('recordInterruptedImports');
    const { imports, isHealthy } = await getStatus();
    assert.deepEqual([imports[0].outcome, isHealthy], ['running', true]);
    await importProcess.stopProcess('SIGKILL');
  });

  await waitUntil(async () => !(await getStatus()).isHealthy);
  await server.runPeriodicTask('recordInterruptedImports');
  assert.deepEqual(
    (await listAlerts()).map(({ subject }) => subject),
    ['The import was interrupted'],
  );
});

test('erasure removes a person from the errors in the history, and keeps the outcomes', async () => {
  const { id } = await server.insertParticipant({ email: 'morgan@example.com' });
  await postImport('snapshot', { participants: [{ id, email: 'morgan at example.com' }] }).expect(400);
  assert.equal((await getStatus()).lastImport.errors[0].value, 'morgan at example.com');

  await adminApi.delete(`/admin/participants/${id}`).expect(204);
  assert.doesNotMatch(await server.dumpDatabase(), /morgan/);
  const { outcome, errorCount } = (await getStatus()).lastImport;
  assert.deepEqual([outcome, errorCount], ['rejected', 1]);
});
