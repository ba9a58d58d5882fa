import { once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { createTestPhone } from '../support/app/createTestPhone';
import { formatHoursFromNow } from '../support/instants';
import { buildMessage } from '../support/records';
import { waitUntil } from '../support/waitUntil';

let socketServer;

afterEach(() => socketServer.close());

async function connectAccount() {
  const phone = createTestPhone({ messages: [buildMessage()] });
  const verifyClient = ({ req: { url } }, completeHandshake) =>
    phone.server
      .fetch('http://127.0.0.1/me', {
        method: 'GET',
        headers: { Authorization: `Bearer ${url.split('=')[1]}` },
      })
      .then(({ ok }) => completeHandshake(ok));
  socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0, verifyClient });
  await once(socketServer, 'listening');
  phone.device.network.openSocket = (url) =>
    new WebSocket(url.replace('/ws?', `:${socketServer.address().port}/ws?`)).on('error', () => {});
  const connection = once(socketServer, 'connection');
  const { cache } = await phone.startAccount();
  const [socket, request] = await connection;
  return { phone, socket, request, getUnreadCount: () => cache.getResource('messages').unreadCount };
}

test("a dropped socket reconnects with a fresh token, and the badge then equals the server's count", async () => {
  const { phone, socket, request, getUnreadCount } = await connectAccount();
  await waitUntil(() => phone.state.getState().badgeCount === 1);
  socket.terminate();
  phone.server.expireAccessTokens();
  phone.account.messages = [buildMessage(), buildMessage(), buildMessage({ readAt: formatHoursFromNow(0) })];

  const [newSocket, newRequest] = await once(socketServer, 'connection');
  expect(newRequest.url).not.toBe(request.url);
  await waitUntil(() => getUnreadCount() === 2);
  phone.account.messages.unshift(buildMessage());
  newSocket.send(JSON.stringify({ type: 'message.new', message: phone.account.messages[0] }));
  await waitUntil(() => getUnreadCount() === 3);
});

test('the socket closes in the background and reopens in the foreground', async () => {
  const { phone, socket } = await connectAccount();
  phone.setForeground(false);
  await once(socket, 'close');
  expect(socketServer.clients.size).toBe(0);
  phone.setForeground(true);
  await once(socketServer, 'connection');
  expect(socketServer.clients.size).toBe(1);
});
