import { acquireTransactionLock, IMPORT_LOCK_NAME } from '../queries/locks.js';
import { createWorkQueue } from '../workQueue.js';

// Callers wait here before they wait for the database lock, so that together they occupy one connection.
const runQueued = createWorkQueue({ name: 'exclusive transaction', concurrency: 1, maxPendingCount: 100 });

/** Rolls an exclusive transaction back and runs it again, because a participant has changed what it read. */
export class StaleReadError extends Error {}

/** Like `storage.runTransaction`, holding the import lock. It is dropped if `signal` aborts while it is queued. */
export function runExclusiveTransaction(storage, callback, { signal } = {}) {
  async function runLocked(transaction, files) {
    await acquireTransactionLock(transaction, IMPORT_LOCK_NAME);
    return callback(transaction, files);
  }
  const runAttempt = () =>
    storage.runTransaction(runLocked).catch((error) => {
      if (error instanceof StaleReadError) return runAttempt();
      throw error;
    });
  return runQueued(runAttempt, signal);
}
