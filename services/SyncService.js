import { coalesceCalls, ignoreError } from '@/utils/concurrency';
import { createEmitter } from '@/utils/createEmitter';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';
import { NetworkError } from '@/utils/errors';
import { RESOURCE_NAMES } from './ResourceCache';

/** Refetches everything that must work offline: at start, on foreground, on reconnect and on request. */
export function createSyncService({ cache, connectivity, device, settings, signal, storage, toasts }) {
  const store = createStore({ updatedAtMs: null });
  const completionEmitter = createEmitter();
  const retryTimer = createRetryTimer(() => fetchAllResources(), {
    signal,
    initialDelayMs: 10_000,
    maxDelayMs: 120_000,
  });
  let isFetching = false;

  /** Refetches `resourceNames` in parallel and resolves with the first error, if any. */
  async function fetchResources(resourceNames, otherRequests = []) {
    const results = await Promise.allSettled([...resourceNames.map(cache.fetchResource), ...otherRequests]);
    if (!signal.aborted) completionEmitter.emit();
    return results.find((result) => result.status === 'rejected')?.reason;
  }

  const fetchAllResources = coalesceCalls(async () => {
    isFetching = true;
    const error = await fetchResources(RESOURCE_NAMES, [
      settings.refreshProvider(),
      cache.refetchOnlineQueries(),
    ]);
    isFetching = false;
    if (error) {
      if (device.lifecycle.isForeground()) retryTimer.scheduleRetry();
      return error;
    }
    retryTimer.resetRetries();
    store.setState({ updatedAtMs: Date.now() });
    await storage.writeValue('sync', store.getState()).catch(ignoreError);
    return undefined;
  });

  async function syncOnRequest() {
    const error = await fetchAllResources();
    if (error) toasts.showError(error, syncOnRequest);
  }

  async function syncAutomatically() {
    const error = await fetchAllResources();
    // The offline bar already reports a plain lack of network.
    const isTransportFailure = error instanceof NetworkError && !error.isIntercepted;
    if (error && !isTransportFailure) toasts.showError(error, syncOnRequest);
  }

  async function restoreState() {
    store.setState(await storage.readValue('sync').catch(ignoreError));
  }

  function startService() {
    const subscriptions = [
      device.lifecycle.subscribe((isForeground) => isForeground && syncAutomatically()),
      connectivity.store.subscribe(({ isOffline }) => !isOffline && !isFetching && syncAutomatically()),
    ];
    syncAutomatically();
    return subscriptions;
  }

  return {
    store,
    restoreState,
    startService,
    fetchResources,
    fetchAllResources,
    syncOnRequest,
    /** Calls its listener after every sync, also a failed one. */
    subscribeToSyncs: completionEmitter.subscribe,
  };
}
