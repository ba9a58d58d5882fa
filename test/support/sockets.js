import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Connects to /ws of the server at `url` and collects the `events` that it sends. */
export async function connectSocket({ url }, { accessToken }, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${accessToken}`, options);
  const events = [];
  let closeCode;
  socket.on('message', (frame) => events.push(JSON.parse(frame))).on('close', (code) => (closeCode = code));
  await once(socket, 'open');
  return {
    socket,
    events,
    waitForEvents: (eventCount) => waitUntil(() => events.length >= eventCount && events),
    waitForClose: () => waitUntil(() => closeCode),
  };
}
