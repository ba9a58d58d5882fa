import pLimit from 'p-limit';
import { ApiError } from './errors.js';

const RETRY_AFTER_SECONDS = 5;

/**
 * Creates `runQueued(task, signal)`, which runs `concurrency` tasks at a time. It refuses a task while
 * `maxPendingCount` are waiting, and drops one whose `signal` has aborted before its turn.
 */
export function createWorkQueue({ name, concurrency, maxPendingCount }) {
  const limitConcurrency = pLimit(concurrency);

  return async function runQueued(task, signal) {
    if (limitConcurrency.pendingCount >= maxPendingCount) {
      throw new ApiError('service_unavailable', {
        message: `the ${name} queue is full (${maxPendingCount} waiting)`,
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    return limitConcurrency(() => {
      signal?.throwIfAborted();
      return task({ getPendingCount: () => limitConcurrency.pendingCount });
    });
  };
}
