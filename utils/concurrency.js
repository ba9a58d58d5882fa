import pLimit from 'p-limit';

export function ignoreError() {}

export const createSerialExecutor = () => pLimit(1);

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

/** Returns an AbortController that also aborts with `parentSignal`, and the function that unlinks it. */
export function createLinkedController(parentSignal) {
  const controller = new AbortController();
  const propagateAbort = () => controller.abort();
  if (parentSignal?.aborted) propagateAbort();
  parentSignal?.addEventListener('abort', propagateAbort);
  return { controller, unlinkController: () => parentSignal?.removeEventListener('abort', propagateAbort) };
}
