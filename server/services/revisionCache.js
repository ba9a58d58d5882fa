import QuickLru from 'quick-lru';

/**
 * Creates a function that returns the result of `computeValue()`, or repeats the one for `key` while `revision` is the
 * same. The caller reads `revision` first, so a write during the computation invalidates its result.
 */
export function createRevisionCache(maxSize) {
  const entries = new QuickLru({ maxSize });
  return async (key, revision, computeValue) => {
    const entry = entries.get(key);
    if (entry?.revision === revision) return entry.value;
    const value = await computeValue();
    entries.set(key, { revision, value });
    return value;
  };
}
