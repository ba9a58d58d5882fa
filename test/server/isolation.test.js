import assert from 'node:assert/strict';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { lockAccounts } from '../../server/queries/accounts.js';
import { acquireTransactionLock, IMPORT_LOCK_NAME } from '../../server/queries/locks.js';
import { replaceCredentials } from '../../server/queries/participants.js';
import { createApiKey } from '../../server/services/apiKeys.js';
import { assertApiError } from '../support/assertions.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { countConnections, runDuringImport, runWhileWriteIsBlocked } from '../support/locks.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

const adminApi = await server.createAdminApi();
const otherParticipant = await server.insertParticipant();

async function insertParticipants(participantCount) {
  const participants = [];
  while (participants.length < participantCount) participants.push(await server.insertParticipant());
  return participants;
}

const buildRenamedRow = ({ id, email }) => ({ id, email, fullName: 'Renamed Person' });

async function assertSignInWorks(participant) {
  const { refreshToken } = await server.signIn(participant);
  await server.api.post('/auth/refresh').send({ refreshToken: participant.refreshToken }).expect(200);
  await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
}

async function assertOthersAreServed() {
  await server.api.get('/health').expect(200);
  await otherParticipant.api.get('/me/enrolments').expect(200);
  await otherParticipant.api.put('/me/prefs').send({ pushMessages: true }).expect(200);
  await assertSignInWorks(otherParticipant);
}

for (const dryRun of [false, true]) {
  test(`ten participants whom an import (dryRun: ${dryRun}) has updated can sign in and refresh`, async () => {
    const participants = await insertParticipants(10);
    await runDuringImport(
      server,
      { participants: participants.map(buildRenamedRow) },
      { dryRun },
      async () => {
        await Promise.all(participants.map(assertSignInWorks));
        await assertOthersAreServed();
      },
    );
  });

  test(`a sign-in during an import (dryRun: ${dryRun}) of a new address lasts only if the address stays`, async () => {
    const participant = await server.insertParticipant();
    const row = { id: participant.id, fullName: participant.fullName, email: `new-${participant.email}` };
    let device;
    await runDuringImport(server, { participants: [row] }, { dryRun }, async () => {
      await assertSignInWorks(participant);
      device = await server.signIn(participant);
    });
    await device.api.get('/me').expect(dryRun ? 200 : 401);
  });
}

test('a password change ends an authSession that was being inserted at the same time', async () => {
  const { uuid, email } = await server.insertParticipant();
  let passwordChange;
  const { body } = await runWhileWriteIsBlocked(
    server,
    'auth_token',
    async () => server.api.post('/auth/login').send({ email, password: TEST_PASSWORD }),
    async () => {
      await waitUntil(() =>
        countConnections(server, "wait_event = 'relation' AND application_name = 'courseday lock waits'"),
      );
      passwordChange = server.database.runTransaction((transaction) =>
        replaceCredentials(transaction, [uuid], null),
      );
      await waitUntil(() => countConnections(server, "wait_event = 'transactionid'"));
    },
  );
  await passwordChange;
  await assertApiError(server.api.post('/auth/refresh').send(body), 401, 'invalid_refresh_token');
});

test('writes that time out behind a lock are cancelled, store nothing and delay nobody else', async () => {
  const participant = await server.insertParticipant();
  await server.database.runTransaction(async (transaction) => {
    await lockAccounts(transaction, [participant.uuid]);
    const writes = Array.from({ length: 15 }, () => [
      participant.api.patch('/me').send({ marketingOptIn: true }),
      participant.api.delete('/me/avatar'),
    ]).flat();
    await Promise.all([
      ...writes.map((write) => assertApiError(write, 503, 'service_unavailable')),
      waitUntil(() => countConnections(server, "wait_event = 'transactionid'")).then(assertOthersAreServed),
    ]);
    assert.equal(await countConnections(server, "wait_event IN ('transactionid', 'tuple')"), 0);
  });
  assert.equal((await participant.api.get('/me')).body.marketingOptIn, false);
});

test('a write behind a lock succeeds when the lock is released in time', async () => {
  const participant = await server.insertParticipant();
  const { status, body } = await runWhileWriteIsBlocked(
    server,
    'marketing_consent',
    async () => participant.api.patch('/me').send({ marketingOptIn: true }),
    () =>
      waitUntil(() =>
        countConnections(server, "wait_event = 'relation' AND application_name = 'courseday lock waits'"),
      ),
  );
  assert.deepEqual([status, body.marketingOptIn], [200, true]);
});

test('ten erasures wait for the import of another process on one connection, and then succeed', async () => {
  const participants = await insertParticipants(10);
  let erasures;
  await server.database.runTransaction(async (transaction) => {
    await acquireTransactionLock(transaction, IMPORT_LOCK_NAME);
    erasures = Promise.all(
      participants.map(({ id }) => adminApi.delete(`/admin/participants/${id}`).expect(204)),
    );
    await waitUntil(() => countConnections(server, "wait_event = 'advisory'"));
    await assertOthersAreServed();
    await adminApi.get(`/admin/participants/${otherParticipant.id}`).expect(200);
    assert.equal(await countConnections(server, "wait_event = 'advisory'"), 1);
  });
  await erasures;
});

test('ten exports that nobody reads occupy two connections, until their clients disconnect', async () => {
  // 30 MB of CSV exceeds the socket buffers.
  await server.database.query(
    "INSERT INTO participant (external_id, full_name) SELECT n, repeat('x', 3000) FROM generate_series(1, 10000) n",
  );
  const headers = { Authorization: `Bearer ${await createApiKey(server.database, 'exports')}` };
  const downloads = Array.from({ length: 10 }, () =>
    request(`${server.url}/admin/exports/participants`, { headers }, (response) => response.pause())
      .on('error', (error) => assert.equal(error.code, 'ECONNRESET'))
      .end(),
  );
  const countExports = () => countConnections(server, "query LIKE 'FETCH%'");

  await waitUntil(async () => (await countExports()) >= 2);
  await assertOthersAreServed();
  await adminApi.post('/admin/import').send({}).expect(200);
  assert.equal(await countExports(), 2);

  downloads.forEach((download) => download.destroy());
  await waitUntil(async () => (await countExports()) === 0);
  await adminApi.get('/admin/exports/consents').expect(200);
});
