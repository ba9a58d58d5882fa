import pLimit from 'p-limit';
import { WebSocketServer } from 'ws';
import { SERVICE_RESTART_CLOSE_CODE, SIGNED_OUT_CLOSE_CODE } from '../../utils/domain/sync.js';
import { ApiError } from '../errors.js';
import { createAccessTokenAuthenticator } from '../services/authSessions.js';
import { createEventHandlers } from './eventHandlers.js';
import { createSocketRegistry } from './socketRegistry.js';
import { startEventListener } from './startEventListener.js';
import { startSyncRequests } from './startSyncRequests.js';

const MAX_INCOMING_FRAME_BYTES = 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2000;
const MAX_PENDING_EVENTS = 10_000;

/** Serves /ws on `httpServer`. Whenever an event may have been missed it drops every socket, so clients refetch. */
export async function startRealtime(httpServer, { config, database, logger }) {
  const registry = createSocketRegistry();
  const authenticateAccessToken = createAccessTokenAuthenticator(database);
  const syncRequests = await startSyncRequests({ config, database, logger }, registry);
  const eventHandlers = {
    ...createEventHandlers({ config, database }, registry),
    syncRequired: syncRequests.requestSyncs,
  };
  const runSequentially = pLimit(1);

  async function authenticateRequest(request) {
    if (!listener.isListening()) throw new ApiError('service_unavailable');
    return authenticateAccessToken(new URLSearchParams(request.url.split('?')[1]).get('token'));
  }

  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    closeTimeout: CLOSE_TIMEOUT_MS,
    maxPayload: MAX_INCOMING_FRAME_BYTES,
    async verifyClient({ req: request }, completeHandshake) {
      try {
        request.auth = await authenticateRequest(request);
        completeHandshake(true);
      } catch (error) {
        const apiError = error instanceof ApiError ? error : new ApiError('internal_error');
        completeHandshake(false, apiError.status, JSON.stringify(apiError), {
          'Content-Type': 'application/json',
        });
      }
    },
  });

  function acceptSocket(socket, request) {
    socket.on('error', (error) => logger.debug({ error }, 'socket failed'));
    registry.addSocket(socket, request.auth);
    // A sign-out between the handshake's check and the registration has closed no socket.
    authenticateRequest(request).catch(() => socket.close(SIGNED_OUT_CLOSE_CODE));
  }

  // The code makes the apps spread out their reconnects.
  const dropAllSockets = () =>
    socketServer.clients.forEach((socket) => socket.close(SERVICE_RESTART_CLOSE_CODE));

  async function relayEvent(payload) {
    try {
      const event = JSON.parse(payload);
      await eventHandlers[event.type](event);
    } catch (error) {
      logger.error({ error }, 'event not relayed');
      dropAllSockets();
    }
  }

  function enqueueEvent(payload) {
    if (runSequentially.pendingCount < MAX_PENDING_EVENTS) return runSequentially(relayEvent, payload);
    runSequentially.clearQueue();
    return dropAllSockets();
  }

  const listener = await startEventListener({
    databaseUrl: config.databaseUrl,
    logger,
    onEvent: enqueueEvent,
    onInterruption: dropAllSockets,
  });
  httpServer.on('upgrade', (request, socket, head) =>
    socketServer.handleUpgrade(request, socket, head, acceptSocket),
  );
  const heartbeatTimer = setInterval(registry.pingSockets, HEARTBEAT_INTERVAL_MS);

  return {
    countSockets: () => socketServer.clients.size,
    async stop() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      dropAllSockets();
      await Promise.all([listener.stop(), syncRequests.stop()]);
    },
  };
}
