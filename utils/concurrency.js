export function ignoreError() {}

/** Creates a function that runs the asynchronous tasks passed to it one after another. */
export function createSerialExecutor() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Wraps `task` so that its runs never overlap, and the calls made during a run share the next one. */
export function coalesceCalls(task) {
  const runSerially = createSerialExecutor();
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
