import { coalesceCalls } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';

const SOCKET_CONNECTING = 0;
// A socket that drops sooner than this does not reset the backoff.
const STABLE_CONNECTION_MS = 10_000;

/** Keeps a WebSocket open while the app is in the foreground, and passes its events to the inbox. */
export function createRealtimeService({ api, apiUrl, connectivity, device, inbox, signal, sync }) {
  const retryTimer = createRetryTimer(() => connectSocket(), { signal });
  const needsSocket = () => !socket && !signal.aborted && device.lifecycle.isForeground();
  let socket = null;
  let wasDropped = false;
  let openedAtMs = Infinity;

  function closeSocket() {
    if (!socket) return;
    const closingSocket = socket;
    socket = null;
    // Android ignores a close during the handshake, and React Native then ignores any later one.
    Object.assign(closingSocket, { onopen: () => closingSocket.close(), onmessage: null, onclose: null });
    if (closingSocket.readyState !== SOCKET_CONNECTING) closingSocket.close();
  }

  function handleOpen() {
    openedAtMs = Date.now();
    // A missed message may also have announced a change to a course.
    if (wasDropped) sync.fetchAllResources();
    else sync.fetchResources(['messages']);
    wasDropped = false;
  }

  function handleClose() {
    socket = null;
    wasDropped = true;
    if (Date.now() - openedAtMs > STABLE_CONNECTION_MS) retryTimer.resetRetries();
    openedAtMs = Infinity;
    retryTimer.scheduleRetry();
  }

  const connectSocket = coalesceCalls(async () => {
    if (!needsSocket()) return;
    try {
      const accessToken = await api.getVerifiedAccessToken();
      if (!needsSocket()) return;
      socket = Object.assign(
        device.network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`),
        {
          onopen: handleOpen,
          onmessage: ({ data }) => inbox.applyEvent(JSON.parse(data)),
          onclose: handleClose,
        },
      );
    } catch {
      retryTimer.scheduleRetry();
    }
  });

  // After a change of network, a socket can look open although nothing reaches it any more.
  function reconnectSocket() {
    closeSocket();
    retryTimer.resetRetries();
    connectSocket();
  }

  function startService() {
    connectSocket();
    return [
      device.lifecycle.subscribe(reconnectSocket),
      device.network.subscribe(reconnectSocket),
      connectivity.store.subscribe(({ isOffline }) => !isOffline && connectSocket()),
      closeSocket,
    ];
  }

  return { startService };
}
