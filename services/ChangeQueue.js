import { coalesceCalls, createSerialExecutor } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';
import { isRejection, NetworkError } from '@/utils/errors';

/**
 * Creates a persistent queue of idempotent changes, stored under `name` and replayed in order through
 * `sendChange`. A transport failure keeps a change; a rejection drops it and calls `onRejection`.
 */
export function createChangeQueue(
  { cache, connectivity, signal, storage, sync, toasts },
  { name, sendChange, onRejection },
) {
  // `changes` is what the screens show: the stored changes, then those that are still being stored.
  const store = createStore({ changes: [] });
  const runSerially = createSerialExecutor();
  const retryTimer = createRetryTimer(() => replayChanges(), {
    signal,
    initialDelayMs: 5000,
    maxDelayMs: 60_000,
  });
  let storedChanges = [];
  let onlineFailureCount = 0;

  const removePendingChange = (change) =>
    store.setState({ changes: store.getState().changes.filter((other) => other !== change) });

  function updateStoredChanges(getChanges) {
    return runSerially(async () => {
      const changes = getChanges(storedChanges);
      await storage.writeValue(name, changes);
      storedChanges = changes;
    });
  }

  const replayChanges = coalesceCalls(async () => {
    const wasOnline = !connectivity.store.getState().isOffline;
    try {
      while (storedChanges.length > 0) {
        const [change] = storedChanges;
        await sendChange(change).catch((error) => {
          if (!isRejection(error)) throw error;
          onRejection?.(change);
        });
        // The cached result is stored first, so that a restart without network still shows the change.
        await cache.storeChangedResources();
        await updateStoredChanges((changes) => changes.slice(1));
        removePendingChange(change);
      }
      retryTimer.resetRetries();
      onlineFailureCount = 0;
    } catch (error) {
      if (wasOnline) onlineFailureCount += 1;
      if (onlineFailureCount === 1 && !(error instanceof NetworkError)) {
        toasts.showError(error, replayChanges);
      }
      retryTimer.scheduleRetry();
    }
  });

  async function enqueueChange(change) {
    store.setState({ changes: [...store.getState().changes, change] });
    try {
      await updateStoredChanges((changes) => [...changes, change]);
      replayChanges();
    } catch (error) {
      removePendingChange(change);
      toasts.showError(error);
    }
  }

  async function restoreState() {
    storedChanges = (await storage.readValue(name)) ?? [];
    store.setState({ changes: storedChanges });
  }

  // A failing change causes a reconnect and so another sync. After two failures only the timer repeats it.
  const startService = () => [sync.subscribeToSyncs(() => onlineFailureCount < 2 && replayChanges())];

  return { store, enqueueChange, restoreState, startService };
}
