import { coalesceCalls, createSerialExecutor } from '@/utils/concurrency';
import { createRetryTimer } from '@/utils/createRetryTimer';
import { createStore } from '@/utils/createStore';
import { isRejection } from '@/utils/errors';

/**
 * Creates a persistent queue of idempotent changes, stored under `name` and replayed in order through
 * `sendChange`. A transport failure keeps a change; a rejection drops it and calls `onRejection`.
 */
export function createChangeQueue(
  { cache, signal, storage, sync, toasts },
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

  const hideChange = (change) =>
    store.setState({ changes: store.getState().changes.filter((other) => other !== change) });

  function updateStoredChanges(getChanges) {
    return runSerially(async () => {
      const changes = getChanges(storedChanges);
      await storage.writeValue(name, changes);
      storedChanges = changes;
    });
  }

  const replayChanges = coalesceCalls(async () => {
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
        hideChange(change);
      }
      retryTimer.resetRetries();
    } catch {
      retryTimer.scheduleRetry();
    }
  });

  async function enqueueChange(change) {
    store.setState({ changes: [...store.getState().changes, change] });
    try {
      await updateStoredChanges((changes) => [...changes, change]);
      replayChanges();
    } catch (error) {
      hideChange(change);
      toasts.showError(error);
    }
  }

  async function restoreState() {
    storedChanges = (await storage.readValue(name)) ?? [];
    store.setState({ changes: storedChanges });
  }

  return { store, enqueueChange, restoreState, startService: () => [sync.subscribeToSyncs(replayChanges)] };
}
