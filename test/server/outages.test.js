import assert from 'node:assert/strict';
import { rename, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import supertest from 'supertest';
import { assertApiError } from '../support/assertions.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { createImage } from '../support/images.js';
import { startProxiedProcess } from '../support/proxiedServer.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

async function startOwnServer(context) {
  const server = await startTestServer();
  context.after(server.stop);
  return server;
}

for (const outageMode of ['refuse', 'discard']) {
  test(`a database outage (${outageMode}) gives 503, and requests, jobs and realtime recover without a restart`, async (context) => {
    const server = await startOwnServer(context);
    const participant = await server.insertParticipant();
    const { proxy, serverProcess } = await startProxiedProcess(context, server);
    const api = supertest
      .agent(serverProcess.url)
      .auth(participant.accessToken, { type: 'bearer' })
      .timeout(20_000);
    const { email, refreshToken } = participant;
    const connection = await connectSocket(serverProcess, participant);

    proxy.setMode(outageMode);
    const requests = [
      api.get('/me'),
      api.get('/health'),
      api.post('/auth/refresh').send({ refreshToken }),
      api.post('/auth/login').send({ email, password: TEST_PASSWORD }),
    ];
    await Promise.all(requests.map((request) => assertApiError(request, 503, 'service_unavailable')));
    proxy.setMode('forward');
    await connection.waitForClose();

    const newConnection = await waitUntil(() => connectSocket(serverProcess, participant).catch(() => null));
    await api.post('/auth/refresh').send({ refreshToken }).expect(200);
    await api.post('/auth/forgot').send({ email }).expect(202);
    await server.runAdmin(
      'import',
      createTemporaryDirectory({ 'messages.csv': 'id,audience,title,body\nM,all,T,B' }),
    );
    await newConnection.waitForEvents(1);
    assert.equal((await waitUntil(() => server.mailbox.emails[0], 60_000)).to, email);
  });
}

test('every e-mail goes out after SMTP has been unavailable', async (context) => {
  const server = await startOwnServer(context);
  const { participant, run } = await server.insertEnrolment();
  server.mailbox.isAvailable = false;
  await server.enrolParticipant(participant, run, 'cancelled');
  await server.api.post('/auth/forgot').send({ email: participant.email });
  await server.runAdmin('invite', participant.email);
  assert.deepEqual(await server.listEmails(participant.email), []);

  server.mailbox.isAvailable = true;
  await waitUntil(() => server.mailbox.emails.length === 3, 90_000);
  assert.deepEqual(server.mailbox.emails.map(({ subject }) => subject.split(' ')[0]).sort(), [
    'Booking',
    'Reset',
    'Your',
  ]);
});

test('a reset e-mail does not wait behind 10,000 invitations', async (context) => {
  const server = await startOwnServer(context);
  const { participant, run } = await server.insertEnrolment();
  const participants = Array.from({ length: 10_000 }, (_, id) => ({
    id,
    email: `${id}@example.com`,
    fullName: 'Name',
  }));
  const enrolments = participants.map(({ id }) => ({
    participantId: id,
    runId: run.id,
    status: 'confirmed',
  }));
  assert.equal((await server.importRows({ participants, enrolments })).invitationCount, 10_000);

  await server.api.post('/auth/forgot').send({ email: participant.email });
  const { emails } = server.mailbox;
  const sentCount = emails.length;
  const resetEmail = await waitUntil(() => emails.find((email) => email.to === participant.email));
  assert.ok(emails.indexOf(resetEmail) < sentCount + 50);
});

test('storage that cannot be written gives 503 and keeps the previous photo', async (context) => {
  const server = await startOwnServer(context);
  const participant = await server.insertParticipant();
  const photo = await createImage(8, 8).png().toBuffer();
  const putAvatar = () => participant.api.put('/me/avatar').attach('avatar', photo, 'a.png');
  const { avatarUrl } = (await putAvatar()).body;

  // Permissions do not stop root, so a file takes the directory's name.
  const { fileDirectory } = server.dependencies.storage;
  await rename(fileDirectory, `${fileDirectory}-moved`);
  await writeFile(fileDirectory, '');
  assert.match(
    (await assertApiError(putAvatar(), 503, 'service_unavailable')).message,
    /STORAGE_DIRECTORY cannot be written/,
  );
  await rm(fileDirectory);
  await rename(`${fileDirectory}-moved`, fileDirectory);

  await server.runPeriodicTask('reconcileOrphanedJournals');
  await participant.api.get(avatarUrl).expect(200);
});
