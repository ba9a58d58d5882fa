import pLimit from 'p-limit';

export function ignoreError() {}

/** Wraps `task` so that its runs never overlap, and the calls made during a run share the next one. */
export function coalesceCalls(task) {
  const runSerially = pLimit(1);
  let queuedRun = null;
  return () => {
    queuedRun ??= runSerially(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
