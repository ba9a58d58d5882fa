import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { WebSocketServer } from 'ws';
import { createSocketRegistry } from '../../server/realtime/socketRegistry.js';
import { listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { startServerProcess } from '../support/processes.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

test("a command line import and a read reach a participant's sockets on two processes", async (context) => {
  const otherProcess = await startServerProcess(server.environment);
  context.after(() => otherProcess.stopProcess());
  const participant = await server.insertParticipant();
  const connections = [
    await connectSocket(server, participant),
    await connectSocket(otherProcess, participant),
  ];

  const csv = `id,audience,participantId,title,body\nM1,participant,${participant.id},Welcome,Hello`;
  await server.runAdmin('import', createTemporaryDirectory({ 'messages.csv': csv }));
  const [message] = await listItems(participant, '/messages');
  await participant.api.put(`/messages/${message.id}/read`);

  for (const connection of connections) {
    assert.deepEqual(await connection.waitForEvents(2), [
      { type: 'message.new', message },
      { type: 'message.read', messageId: message.id, unreadCount: 0 },
    ]);
  }
});

test('a socket receives only the messages of its own inbox', async () => {
  const { participant, run } = await server.insertEnrolment();
  const otherParticipant = await server.insertParticipant();
  const connection = await connectSocket(server, otherParticipant);
  await server.insertMessage({ participantId: participant.id });
  await server.insertMessage({ audience: 'run', runId: run.id });
  await server.insertMessage({ audience: 'marketing' });
  const { uuid } = await server.insertMessage({ audience: 'all' });
  await otherParticipant.api.put('/messages/read').send({ upToMessageId: uuid });
  const [firstEvent, secondEvent] = await connection.waitForEvents(2);
  assert.equal(firstEvent.message.id, uuid);
  assert.deepEqual(secondEvent, { type: 'message.read', upToMessageId: uuid, unreadCount: 0 });
});

test("sign-out closes that device's socket, and revocation closes the rest", async () => {
  const participant = await server.insertParticipant();
  const otherDevice = await server.signIn(participant);
  const [connection, otherConnection] = [
    await connectSocket(server, participant),
    await connectSocket(server, otherDevice),
  ];
  await server.api.post('/auth/logout').send({ refreshToken: participant.refreshToken });
  assert.equal(await connection.waitForClose(), 4401);
  await server.insertMessage({ participantId: participant.id });
  await otherConnection.waitForEvents(1);
  await server.runAdmin('revoke', participant.email);
  assert.equal(await otherConnection.waitForClose(), 4401);
  await assert.rejects(connectSocket(server, participant), /401/);
  await assert.rejects(connectSocket(server, otherDevice), /403/);
});

test('an incoming frame over 1 kB closes the socket', async () => {
  const connection = await connectSocket(server, await server.insertParticipant());
  connection.socket.send('x'.repeat(1025));
  assert.equal(await connection.waitForClose(), 1009);
});

test('a consumer that stops reading is dropped while others receive everything', async () => {
  const participant = await server.insertParticipant();
  const [slowConnection, connection] = [
    await connectSocket(server, participant),
    await connectSocket(server, participant),
  ];
  slowConnection.socket.pause();
  const buildMessage = () => ({
    id: generateId(),
    audience: 'participant',
    participantId: participant.id,
    title: 'T',
    body: '€'.repeat(50_000),
  });
  for (let batchCount = 1; batchCount <= 30; batchCount += 1) {
    await server.importRows({ messages: Array.from({ length: 5 }, buildMessage) });
    await connection.waitForEvents(batchCount * 5);
  }
  slowConnection.socket.resume();
  assert.equal(await slowConnection.waitForClose(), 1006);
});

test('a socket that misses a heartbeat is dropped, and one that answers is kept', async (context) => {
  const registry = createSocketRegistry();
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  socketServer.on('connection', (socket, request) =>
    registry.addSocket(socket, { participantId: request.url.split('=')[1] }),
  );
  await once(socketServer, 'listening');
  const address = { url: `http://127.0.0.1:${socketServer.address().port}` };
  const liveConnection = await connectSocket(address, { accessToken: 'live' });
  const deadConnection = await connectSocket(address, { accessToken: 'dead' }, { autoPong: false });
  context.after(() => socketServer.close(liveConnection.socket.close()));

  registry.pingSockets();
  await once([...socketServer.clients][0], 'pong');
  registry.pingSockets();
  await deadConnection.waitForClose();
  await waitUntil(() => !registry.hasParticipant('dead'));
  assert.deepEqual(registry.listParticipantIds(), ['live']);
});

test('losing the LISTEN connection closes sockets, and events flow again after a reconnect', async () => {
  const participant = await server.insertParticipant();
  const connection = await connectSocket(server, participant);
  await server.database.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'courseday events'",
  );
  await connection.waitForClose();
  const newConnection = await waitUntil(() => connectSocket(server, participant).catch(() => null));
  const { uuid } = await server.insertMessage({ participantId: participant.id });
  assert.equal((await newConnection.waitForEvents(1))[0].message.id, uuid);
});
