import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { connectClient } from '../../server/migrate.js';
import { enqueueJobs } from '../../server/queries/jobs.js';
import { assertApiError } from '../support/assertions.js';
import { startProxiedProcess } from '../support/proxiedServer.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

async function startOwnServer(context, options) {
  const server = await startTestServer(options);
  context.after(server.stop);
  return server;
}

const countJobs = async (client) =>
  (await client.query('SELECT FROM graphile_worker.jobs WHERE key IS NULL')).rowCount;

test('a process that repeatedly loses its connections completes every job and invitation', async (context) => {
  const server = await startOwnServer(context, { settings: { SMTP_MAX_PER_MINUTE: '100000' } });
  const run = await server.insertRun();
  const { proxy, serverProcess } = await startProxiedProcess(context, server);
  const ids = Array.from({ length: 200 }, (_, index) => index);
  const directory = createTemporaryDirectory({
    'participants.csv': `id,email,fullName\n${ids.map((id) => `${id},${id}@example.com,Name\n`).join('')}`,
    'enrolments.csv': `participantId,runId,status\n${ids.map((id) => `${id},${run.id},confirmed\n`).join('')}`,
  });

  const client = await connectClient(server.environment.DATABASE_URL);
  try {
    await server.runAdmin('import', directory);
    await enqueueJobs(client, 'sendMessagePushes', Array(2000).fill({ messageIds: [] }));
    for (const remainingCount of [1900, 1400, 900]) {
      await waitUntil(async () => (await countJobs(client)) < remainingCount);
      proxy.setMode('refuse');
      await supertest(serverProcess.url).get('/health').expect(503);
      proxy.setMode('forward');
    }
    await waitUntil(async () => (await countJobs(client)) === 0, 60_000);
  } finally {
    await client.end();
  }

  await waitUntil(() => new Set(server.mailbox.emails.map(({ to }) => to)).size === 200, 120_000);
  const { exitCode, stdout } = await serverProcess.stopProcess();
  assert.equal(exitCode, 0);
  assert.match(stdout, /server stopped/);
});

test('ten transactions on unresponsive connections delay no read, and time out', async (context) => {
  const server = await startOwnServer(context);
  const { accessToken, refreshToken } = await server.insertParticipant();
  const { proxy, serverProcess } = await startProxiedProcess(context, server);
  const api = supertest.agent(serverProcess.url).auth(accessToken, { type: 'bearer' });
  const postRefresh = () => api.post('/auth/refresh').send({ refreshToken });

  proxy.setStallPattern(/FOR UPDATE OF auth_session/);
  const refreshes = Promise.all(
    Array.from({ length: 10 }, () => assertApiError(postRefresh(), 503, 'service_unavailable')),
  );
  await waitUntil(() => proxy.getStalledCount() >= 4);
  await api.get('/health').expect(200);
  await api.get('/me/enrolments').expect(200);
  await refreshes;

  proxy.setStallPattern(undefined);
  await postRefresh().expect(200);
});

test('jobs resume although the connections of the job queue stay unresponsive', async (context) => {
  const server = await startOwnServer(context);
  const { proxy } = await startProxiedProcess(context, server);
  const client = await connectClient(server.environment.DATABASE_URL);
  try {
    await enqueueJobs(client, 'sendMessagePushes', Array(300).fill({ messageIds: [] }));
    await waitUntil(async () => (await countJobs(client)) < 300);
    proxy.setStallPattern(/get_job/);
    await waitUntil(() => proxy.getStalledCount() >= 3);
    proxy.setStallPattern(undefined);
    await waitUntil(async () => (await countJobs(client)) === 0, 90_000);
  } finally {
    await client.end();
  }
});

test('a job runner that stops while its LISTEN is unanswered does not crash the process', async (context) => {
  const { proxy, serverProcess } = await startProxiedProcess(context, await startOwnServer(context));
  proxy.setStallPattern(/(?<!UN)LISTEN "jobs/);
  proxy.setMode('forward');
  await waitUntil(() => proxy.getStalledCount() > 0);
  assert.equal((await serverProcess.stopProcess()).exitCode, 0);
});

test('a prepared name that two statements share, or a surplus parameter, is a defect, not an outage', async (context) => {
  const { database } = await startOwnServer(context);
  const prepareTwice = database.runTransaction(async (transaction) => {
    await transaction.query({ name: 'duplicate', text: 'SELECT 1' });
    await transaction.query({ name: 'duplicate', text: 'SELECT 2' });
  });
  await assert.rejects(prepareTwice, (error) => /must be unique/.test(error.message) && !error.status);
  await assert.rejects(database.query('SELECT $1::int', [1, 2]), { code: '08P01' });
});

test('a defective statement is a logged 500, also in an export', async (context) => {
  const server = await startOwnServer(context);
  const adminApi = await server.createAdminApi();
  await server.database.query('ALTER TABLE wishlist_item RENAME TO renamed');
  await assertApiError(adminApi.get('/admin/exports/wishlists'), 500, 'internal_error');
  assert.match(
    server.logLines.findLast((line) => line.includes('request failed')),
    /wishlist_item/,
  );
});
