import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`condition not met within ${timeoutMs} ms: ${getValue}`);
}
