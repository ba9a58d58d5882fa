import { coalesceCalls } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';
import { NetworkError } from '@/utils/errors';
import { RESOURCE_NAMES } from './resources';

/**
 * Brings the device up to date. `queues` have `sendChanges()`; `reconcilers` apply the stored data to the rest
 * of the device. The store has the time of the last complete fetch, and whether a later one has failed
 * although the app was online.
 */
export function createSyncService({
  api,
  cache,
  connectivity,
  device,
  queues,
  reconcilers,
  reportError,
  settings,
  signal,
  storage,
  toasts,
}) {
  const store = createStore({ updatedAtMs: null, hasFailed: false });
  const retryTimer = createRetryTimer(() => device.lifecycle.isForeground() && runSync(), {
    signal,
    initialDelayMs: 5000,
    maxDelayMs: 120_000,
  });
  let isExchanging = false;
  let needsRetry = false;

  function scheduleRetry() {
    needsRetry = true;
    if (device.lifecycle.isForeground()) retryTimer.scheduleRetry();
  }

  /** Waits for all of `operations` and resolves with the first error, if any. */
  async function settleOperations(operations) {
    const results = await Promise.allSettled(operations);
    const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
    for (const error of new Set(errors)) reportError(error);
    return errors[0];
  }

  function fetchChangedResources() {
    const hasEtags = RESOURCE_NAMES.some((name) => cache.getResource(name)?.etag);
    const versionsRequest = hasEtags && api.sendRequest('/me/versions');
    async function fetchIfChanged(name, data, fetchData) {
      if (!hasEtags || !data || (await versionsRequest)[name] !== data.etag) await fetchData(name);
    }
    return settleOperations([
      ...RESOURCE_NAMES.map((name) => fetchIfChanged(name, cache.getResource(name), cache.fetchResource)),
      fetchIfChanged('provider', settings.store.getState().provider, settings.refreshProvider),
    ]);
  }

  /** Sends the queues, then fetches and stores what has changed. Resolves with the first error, if any. */
  const exchangeData = coalesceCalls(async () => {
    isExchanging = true;
    needsRetry = false;
    const sendError = await settleOperations(queues.map((queue) => queue.sendChanges()));
    const fetchError = await fetchChangedResources();
    isExchanging = false;

    if (sendError || fetchError) scheduleRetry();
    // A change that was queued during the fetch may have failed as well.
    if (!needsRetry) {
      retryTimer.resetRetries();
      toasts.dismissToast(syncOnRequest);
    }
    await cache.storeChangedResources();
    store.setState({ hasFailed: Boolean(fetchError) && !connectivity.store.getState().isOffline });
    if (!fetchError) {
      const updatedAtMs = Date.now();
      store.setState({ updatedAtMs });
      await storage.writeValue('sync', { updatedAtMs }).catch(reportError);
      if (device.lifecycle.isForeground()) cache.refetchStaleQueries();
    }
    return fetchError ?? sendError;
  });

  /**
   * Never rejects. `onExchanged(error)` is called before the reconcilers, which can take minutes. They run
   * after a failure too, and do not hold up the next call's exchange.
   */
  async function runSync({ onExchanged } = {}) {
    const error = await exchangeData();
    onExchanged?.(error);
    if (!signal.aborted) await settleOperations(reconcilers.map(async (reconcile) => reconcile()));
  }

  const startSync = () => new Promise((onExchanged) => runSync({ onExchanged }));

  async function syncOnRequest() {
    const [error] = await Promise.all([startSync(), cache.refetchOnlineQueries()]);
    if (error) toasts.showError(error, syncOnRequest);
  }

  async function syncOnForeground() {
    const error = await startSync();
    // The offline bar already reports a plain lack of network.
    const isTransportFailure = error instanceof NetworkError && !error.isIntercepted;
    if (error && !isTransportFailure) toasts.showError(error, syncOnRequest);
  }

  return {
    store,
    runSync,
    syncOnRequest,
    syncOnForeground,
    scheduleRetry,
    restoreState: async () => store.setState(await storage.readValue('sync').catch(reportError)),
    startService: () => {
      device.backgroundTask.registerTask().catch(reportError);
      return [connectivity.store.subscribe(({ isOffline }) => !isOffline && !isExchanging && runSync())];
    },
  };
}
