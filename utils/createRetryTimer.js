/** Creates a timer that calls `callback` after an exponentially growing, jittered delay, until `signal` aborts. */
export function createRetryTimer(callback, { signal, initialDelayMs = 1000, maxDelayMs = 30_000 }) {
  let attemptCount = 0;
  let timeoutId;

  function resetRetries() {
    clearTimeout(timeoutId);
    timeoutId = undefined;
    attemptCount = 0;
  }

  function scheduleRetry(extraDelayMs = 0) {
    if (timeoutId !== undefined || signal.aborted) return;
    const delayMs = Math.min(initialDelayMs * 2 ** attemptCount, maxDelayMs) * (0.5 + Math.random() / 2);
    attemptCount += 1;
    timeoutId = setTimeout(() => {
      timeoutId = undefined;
      callback();
    }, delayMs + extraDelayMs);
  }

  signal.addEventListener('abort', resetRetries);
  return { scheduleRetry, resetRetries };
}
