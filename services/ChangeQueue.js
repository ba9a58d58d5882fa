import pLimit from 'p-limit';
import { coalesceCalls } from '@/utils/concurrency';
import { isRejection, NetworkError } from '@/utils/errors';

/**
 * Creates a persistent queue of idempotent changes to the resource `resourceName`, stored under `name` and
 * sent in order through `sendChange(change)`. `applyChange(data, change)` returns the changed data. A transport
 * failure keeps a change; a rejection drops it and calls `onRejection`.
 */
export function createChangeQueue(
  { cache, onSendFailure, pendingChanges, storage, toasts },
  { name, resourceName, applyChange, sendChange, onRejection },
) {
  const runSerially = pLimit(1);
  let storedEntries = [];

  function createEntry(change) {
    const update = (data) => applyChange(data, change);
    const removePendingChange = pendingChanges.addChange({ resourceName, applyChange: update });
    return { change, update, removePendingChange };
  }

  function updateStoredEntries(getEntries) {
    return runSerially(async () => {
      const entries = getEntries(storedEntries);
      await storage.writeValue(
        name,
        entries.map((entry) => entry.change),
      );
      storedEntries = entries;
    });
  }

  async function sendEntry({ change, update }) {
    try {
      await sendChange(change);
    } catch (error) {
      if (!isRejection(error)) throw error;
      return onRejection?.(change);
    }
    await cache.ensureResource(resourceName);
    cache.updateResource(resourceName, update);
    // The result is stored before the entry goes, so that a restart without network still shows the change.
    await cache.storeChangedResources();
  }

  /** Resolves when the queue is empty, and rejects at the first change that cannot be sent. */
  const sendChanges = coalesceCalls(async () => {
    while (storedEntries.length > 0) {
      const [entry] = storedEntries;
      await sendEntry(entry);
      await updateStoredEntries((entries) => entries.slice(1));
      entry.removePendingChange();
    }
    toasts.dismissToast(sendOrScheduleRetry);
  });

  async function sendOrScheduleRetry() {
    try {
      await sendChanges();
    } catch (error) {
      if (!(error instanceof NetworkError)) toasts.showError(error, sendOrScheduleRetry);
      onSendFailure();
    }
  }

  async function enqueueChange(change) {
    const entry = createEntry(change);
    try {
      await updateStoredEntries((entries) => [...entries, entry]);
      sendOrScheduleRetry();
    } catch (error) {
      entry.removePendingChange();
      toasts.showError(error);
    }
  }

  async function restoreState() {
    storedEntries = ((await storage.readValue(name)) ?? []).map(createEntry);
  }

  return { enqueueChange, sendChanges, restoreState };
}
