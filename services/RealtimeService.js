import { coalesceCalls } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { SERVICE_RESTART_CLOSE_CODE, SIGNED_OUT_CLOSE_CODE } from '@/utils/domain/sync';

const SOCKET_CONNECTING = 0;
// A socket that drops sooner than this does not reset the backoff.
const STABLE_CONNECTION_MS = 10_000;
// A sync that precedes the socket has to be repeated when it opens, so the foreground's sync waits this long.
const MAX_HANDSHAKE_WAIT_MS = 1000;
// All apps lose their socket at a restart of the server. Each returns at a random time within this.
const RESTART_SPREAD_MS = 10_000;

/**
 * Keeps a WebSocket open while the app is in the foreground. Every opened socket is followed by a sync, which
 * covers the time without one.
 */
export function createRealtimeService({
  api,
  apiUrl,
  connectivity,
  device,
  inbox,
  notifications,
  reportError,
  signal,
  sync,
}) {
  const retryTimer = createRetryTimer(() => connectSocket(), { signal });
  const needsSocket = () => !socket && !signal.aborted && device.lifecycle.isForeground();
  let socket = null;
  let handshakeTimeoutId = null;

  function closeSocket() {
    if (!socket) return;
    const closingSocket = socket;
    socket = null;
    // Android ignores a close during the handshake, and React Native then ignores any later one.
    Object.assign(closingSocket, { onopen: () => closingSocket.close(), onmessage: null, onclose: null });
    if (closingSocket.readyState !== SOCKET_CONNECTING) closingSocket.close();
  }

  function clearHandshakeTimeout() {
    clearTimeout(handshakeTimeoutId);
    handshakeTimeoutId = null;
  }

  function startSync() {
    if (handshakeTimeoutId === null) sync.runSync();
    else sync.syncOnForeground();
    clearHandshakeTimeout();
  }

  function handleEvent(event) {
    if (event.type === 'sync.required') sync.runSync();
    else inbox.applyEvent(event);
  }

  /** `openedAtMs` is undefined when the handshake has failed. */
  function handleClose({ code, openedAtMs }) {
    socket = null;
    // A socket does not say why it was refused. A request renews the token, or finds that access has ended.
    if (openedAtMs === undefined || code === SIGNED_OUT_CLOSE_CODE) startSync();
    const wasStable = performance.now() - openedAtMs > STABLE_CONNECTION_MS;
    if (wasStable) retryTimer.resetRetries();
    // A server or proxy that crashes sends no close code.
    const mayBeRestart = wasStable || code === SERVICE_RESTART_CLOSE_CODE;
    retryTimer.scheduleRetry(mayBeRestart ? Math.random() * RESTART_SPREAD_MS : 0);
  }

  function openSocket(accessToken) {
    let openedAtMs;
    socket = device.network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`);
    socket.onopen = () => {
      openedAtMs = performance.now();
      startSync();
    };
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => handleClose({ code, openedAtMs });
  }

  const connectSocket = coalesceCalls(async () => {
    if (!needsSocket()) return;
    try {
      const accessToken = await api.getAccessToken();
      if (needsSocket()) openSocket(accessToken);
    } catch (error) {
      reportError(error);
      if (needsSocket()) handleClose({});
    }
  });

  // After a change of network, a socket can look open although nothing reaches it any more.
  function reconnectSocket() {
    closeSocket();
    retryTimer.resetRetries();
    clearHandshakeTimeout();
    if (needsSocket()) handshakeTimeoutId = setTimeout(startSync, MAX_HANDSHAKE_WAIT_MS);
    connectSocket();
  }

  function startService() {
    reconnectSocket();
    return [
      device.lifecycle.subscribe(reconnectSocket),
      device.network.subscribe(reconnectSocket),
      connectivity.store.subscribe(({ isOffline }) => !isOffline && connectSocket()),
      notifications.subscribeToPushes(() => sync.runSync()),
      closeSocket,
      clearHandshakeTimeout,
    ];
  }

  return { startService };
}
