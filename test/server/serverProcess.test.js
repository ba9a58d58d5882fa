import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { startScript, startServerProcess } from '../support/processes.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const runServer = (settings) =>
  startScript('server/index.js', [], { ...server.environment, ...settings }).completion;

test('GET /health and GET /provider need no token', async () => {
  await server.api.get('/health').expect(200);
  await server.api.get('/provider').expect(200, {
    name: 'Northgate Training',
    email: 'courses@example.com',
    phone: '+44 117 496 0123',
    privacyPolicyUrl: 'https://courses.example.com/privacy',
    defaultLocale: 'en',
    remotePushEnabled: false,
  });
});

test('an unknown route is a JSON not_found', async () => {
  await assertApiError(server.api.get('/unknown'), 404, 'not_found');
});

test('invalid settings are named without a stack trace', async () => {
  const { exitCode, stderr } = await runServer({ SMTP_URL: '', PROVIDER_TIME_ZONE: 'London' });
  assert.equal(exitCode, 1);
  assert.deepEqual(stderr.trim().split('\n'), [
    'Invalid settings (see .env.example):',
    '  SMTP_URL: is required',
    '  PROVIDER_TIME_ZONE: must be an IANA zone such as Europe/London',
  ]);
});

test('a busy port is reported in one line', async () => {
  const { port } = new URL(server.url);
  const { exitCode, stderr } = await runServer({ PORT: port });
  assert.deepEqual(
    [exitCode, stderr],
    [1, `Port ${port} is in use. Stop the program that uses it or set PORT.\n`],
  );
});

test('a database that cannot be opened is reported in one line', async () => {
  const databaseUrl = Object.assign(new URL(server.environment.DATABASE_URL), {
    pathname: '/courseday_test_absent',
  });
  const { exitCode, stderr } = await runServer({ DATABASE_URL: databaseUrl.href });
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Cannot connect to PostgreSQL at .* set DATABASE_URL\.\n$/);
});

test('SIGTERM lets a request in progress finish', async () => {
  const { email } = await server.insertParticipant();
  const serverProcess = await startServerProcess(server.environment);
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const pendingRequest = request(`${serverProcess.url}/auth/login`, { method: 'POST', headers });
  await once(pendingRequest, 'continue');
  const completion = serverProcess.stopProcess();
  const [response] = await once(
    pendingRequest.end(JSON.stringify({ email, password: TEST_PASSWORD })),
    'response',
  );
  assert.equal(response.resume().statusCode, 200);
  assert.equal((await completion).exitCode, 0);
});
