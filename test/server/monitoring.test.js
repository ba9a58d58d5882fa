import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const checkRecipient = (address) => address.startsWith('left@') && '550 5.1.1 No such user';
const server = await startTestServer({ smtpOptions: { checkRecipient } });
after(server.stop);

const adminApi = await server.createAdminApi();
const getStatus = async () => (await adminApi.get('/admin/status').expect(200)).body;

/** Returns the value of each series whose name starts with courseday_, by the rest of its name and labels. */
async function readMetrics() {
  const { text } = await adminApi
    .get('/admin/metrics')
    .expect(200)
    .expect('Content-Type', /^text\/plain/);
  return Object.fromEntries(
    [...text.matchAll(/^courseday_(.+) (\S+)$/gm)].map(([, name, value]) => [name, Number(value)]),
  );
}

function importBookings(run, participants, options) {
  const enrolments = participants.map(({ id }) => ({
    participantId: id,
    runId: run.id,
    status: 'confirmed',
  }));
  return server.importRows({ participants, enrolments }, options);
}

test('status of a new installation reports no problem', async () => {
  const { exitCode, stdout } = await server.runAdmin('status');
  assert.equal(exitCode, 0);
  assert.equal(
    stdout,
    'No problem with imports or e-mail.\n\nRecent imports\n  None recorded\n\nE-mail\n  Waiting: 0\n',
  );
});

test('status lists whom and what nothing reaches, and one person under two ids', async () => {
  const run = await server.insertRun({ id: 'R1' });
  const otherParticipants = [
    { id: 'P1', email: 'left@example.com', fullName: 'Lee Ford' },
    { id: 'P2', email: '', fullName: 'Noor Amin' },
  ];
  for (const id of ['P3', 'P4']) {
    const participant = { id, email: `${id}@example.com`, fullName: 'Dana Reyes' };
    await importBookings(run, [...otherParticipants, participant], { snapshot: true });
  }
  await server.insertMessage({ id: 'M1', audience: 'run', runId: (await server.insertRun()).id });
  await server.waitForJobs();

  const { exitCode, stdout } = await server.runAdmin('status');
  assert.equal(exitCode, 0);
  assert.match(
    stdout,
    /Undeliverable addresses\n {2}left@example.com \(participant P1\): 550 5.1.1 No such user\n/,
  );
  assert.match(stdout, /Participants who cannot sign in\n {2}P2 Noor Amin: no address\n/);
  assert.match(stdout, /Reaches nobody\n {2}messages M1: its run has no participant/);
  assert.match(stdout, /Dana Reyes in R1. If this is one person, run: merge P3 P4\n/);
});

test('status and metrics show stuck e-mail until SMTP is back', async () => {
  const { email } = await server.insertParticipant();
  server.mailbox.isAvailable = false;
  await server.api.post('/auth/forgot').send({ email });
  await waitUntil(async () => !(await getStatus()).isHealthy);

  const { exitCode, stdout } = await server.runAdmin('status');
  assert.equal(exitCode, 1);
  assert.match(stdout, /^PROBLEM: E-mail is stuck.*Waiting: 1\n.*Last error: .*451 unavailable/s);
  assert.equal((await readMetrics())['outbox_emails{state="stuck"}'], 1);

  server.mailbox.isAvailable = true;
  await waitUntil(async () => (await getStatus()).isHealthy, 90_000);
});

test('metrics cover requests by route pattern, pools, sockets and the last import', async () => {
  const participant = await server.insertParticipant();
  await connectSocket(server, participant);
  for (const id of ['a', 'b', 'c']) {
    await participant.api.get(`/messages/${id}`).expect(404);
    await server.api.get(`/unknown-${id}`).expect(404);
  }
  await adminApi.post('/admin/import?snapshot').send({}).expect(200);
  await server.database.query("UPDATE import_attempt SET finished_at = now() - interval '2 hours'");
  await adminApi
    .post('/admin/import')
    .send({ runs: [{}] })
    .expect(400);

  const metrics = await readMetrics();
  const expectedMetrics = {
    'http_request_duration_seconds_count{method="GET",route="/messages/:id",status="404"}': 3,
    'http_request_duration_seconds_count{method="other",route="other",status="404"}': 3,
    'database_connections_max{pool="requests"}': 8,
    'database_waiting_requests{pool="requests"}': 0,
    sockets: 1,
    'last_import_failed{kind="any"}': 1,
    'last_import_failed{kind="snapshot"}': 0,
  };
  assert.deepEqual(metrics, { ...metrics, ...expectedMetrics });
  assert.equal(Math.round(metrics['last_import_age_seconds{kind="snapshot"}'] / 3600), 2);
});
