import { createStore } from '@/utils/createStore';
import { CancelledError } from '@/utils/errors';

/**
 * Runs at most one `transferFile(id, { signal, onProgress })` per id. The store has `{ status, fraction }` by
 * id, where `status` is 'queued', 'downloading' or 'failed'.
 */
export function createDownloadManager({ signal, transferFile }) {
  const store = createStore({});
  const downloadsById = new Map();

  async function runDownload(id, downloadSignal) {
    const onProgress = (fraction) => store.setState({ [id]: { status: 'downloading', fraction } });
    let finalState;
    try {
      if (downloadSignal.aborted) throw new CancelledError();
      onProgress(0);
      await transferFile(id, { signal: downloadSignal, onProgress });
    } catch (error) {
      if (downloadSignal.aborted) throw new CancelledError();
      finalState = { status: 'failed' };
      throw error;
    } finally {
      downloadsById.get(id).controller.abort();
      downloadsById.delete(id);
      store.setState({ [id]: finalState });
    }
  }

  function registerDownload(id) {
    const controller = new AbortController();
    let completion;
    const startDownload = () =>
      (completion ??= runDownload(id, AbortSignal.any([signal, controller.signal])));
    downloadsById.set(id, { controller, startDownload });
    store.setState({ [id]: { status: 'queued' } });
  }

  /** Resolves when `id` has been transferred: in its turn in `queue`, a p-limit function, or else at once. */
  function downloadFile(id, queue) {
    if (!downloadsById.has(id)) registerDownload(id);
    const { startDownload } = downloadsById.get(id);
    return queue ? queue(startDownload) : startDownload();
  }

  /** Resolves when the downloads of `ids`, running or queued, have ended. Earlier failures are cleared. */
  function cancelDownloads(ids) {
    const downloads = ids.flatMap((id) => downloadsById.get(id) ?? []);
    store.setState(Object.fromEntries(ids.map((id) => [id, undefined])));
    for (const { controller } of downloads) controller.abort();
    return Promise.allSettled(downloads.map(({ startDownload }) => startDownload()));
  }

  return { store, downloadFile, cancelDownloads };
}
