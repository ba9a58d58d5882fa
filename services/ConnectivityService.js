import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';

/** Tracks `isOffline` from the outcome of requests. A network change only prompts a request. */
export function createConnectivityService({ device, http, reportError, signal }) {
  const store = createStore({ isOffline: false });

  function probeServer() {
    if (device.lifecycle.isForeground()) http.sendRequest('/health', { signal }).catch(reportError);
  }
  const probeTimer = createRetryTimer(probeServer, { signal, initialDelayMs: 2000, maxDelayMs: 15_000 });

  http.subscribeToReachability((isReachable) => {
    if (isReachable) probeTimer.resetRetries();
    else probeTimer.scheduleRetry();
    if (store.getState().isOffline === isReachable) store.setState({ isOffline: !isReachable });
  });
  signal.addEventListener('abort', device.network.subscribe(probeServer));

  return { store };
}
