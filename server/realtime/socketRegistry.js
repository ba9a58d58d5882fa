import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MAX_BUFFERED_BYTES = 2 ** 20;
const SENDS_PER_YIELD = 250;

/** Tracks the open sockets of this process by participant. */
export function createSocketRegistry() {
  const connectionsByParticipant = new Map();
  const listConnections = (participantId) => connectionsByParticipant.get(participantId) ?? [];

  function addSocket(socket, { participantId, authSessionId }) {
    const connection = { socket, authSessionId, hasAnsweredPing: true };
    if (!connectionsByParticipant.has(participantId)) connectionsByParticipant.set(participantId, new Set());
    const connections = connectionsByParticipant.get(participantId).add(connection);
    socket.on('pong', () => (connection.hasAnsweredPing = true));
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) connectionsByParticipant.delete(participantId);
    });
  }

  /** Sends `event`, serialised once, to every socket of `participantIds`. A slow consumer is dropped. */
  async function sendEvent(participantIds, event) {
    const frame = Buffer.from(JSON.stringify(event));
    let sendCount = 0;
    for (const participantId of participantIds) {
      for (const { socket } of listConnections(participantId)) {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(frame, { binary: false });
        if (++sendCount % SENDS_PER_YIELD === 0) await yieldToEventLoop();
      }
    }
  }

  /** Drops the sockets that did not answer the previous call's ping, and pings the others. */
  function pingSockets() {
    for (const connections of connectionsByParticipant.values()) {
      for (const connection of connections) {
        if (connection.hasAnsweredPing) connection.socket.ping();
        else connection.socket.terminate();
        connection.hasAnsweredPing = false;
      }
    }
  }

  return {
    addSocket,
    sendEvent,
    pingSockets,
    listConnections,
    hasParticipant: (participantId) => connectionsByParticipant.has(participantId),
    listParticipantIds: () => [...connectionsByParticipant.keys()],
    isEmpty: () => connectionsByParticipant.size === 0,
  };
}
