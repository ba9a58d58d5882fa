import { coalesceCalls, createLinkedController, ignoreError } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { buildDocumentFileName } from '@/utils/domain/documents';
import { CancelledError } from '@/utils/errors';
import { createFileCache } from './FileCache';

export const getFileKey = ({ id, storageKey }) => `${id}_${storageKey}`;
const getDocumentId = (fileKey) => fileKey.split('_')[0];

/** Returns 'available', 'downloading', 'failed' or 'remote' for `document` in the service's `state`. */
export function getDownloadStatus(state, document) {
  const fileKey = getFileKey(document);
  return state.pathsByKey[fileKey] ? 'available' : (state.transfersByKey[fileKey]?.status ?? 'remote');
}

export function getDownloadFraction(state, document) {
  return (state.transfersByKey[getFileKey(document)]?.byteCount ?? 0) / document.sizeBytes;
}

/** Downloads documents. Whether one is available offline is read from the file system, never remembered. */
export function createDocumentService({ api, apiUrl, cache, connectivity, device, signal, sync }) {
  const fileCache = createFileCache({ api, apiUrl, device }, 'documents');
  const store = createStore({ pathsByKey: {}, transfersByKey: {} });
  const activeDownloads = new Map();
  const cancelledKeys = new Set();

  const isAvailable = (document) => getDownloadStatus(store.getState(), document) === 'available';

  const readStoredFiles = coalesceCalls(async () =>
    store.setState({ pathsByKey: await fileCache.listPathsByKey() }),
  );

  /** Returns the path of `document` or, while its replacement is missing, of its previous version. */
  function getFilePath(document) {
    const { pathsByKey } = store.getState();
    const anyVersionKey = Object.keys(pathsByKey).find((fileKey) => getDocumentId(fileKey) === document.id);
    return pathsByKey[getFileKey(document)] ?? pathsByKey[anyVersionKey];
  }

  async function runDownload(document, downloadSignal) {
    const key = getFileKey(document);
    const setTransfer = (transfer) =>
      store.setState({ transfersByKey: { ...store.getState().transfersByKey, [key]: transfer } });
    setTransfer({ status: 'downloading' });
    try {
      await fileCache.downloadFile({
        key,
        fileName: buildDocumentFileName(document),
        urlPath: `/documents/${document.id}/file`,
        expectedSize: document.sizeBytes,
        signal: downloadSignal,
        onProgress: (byteCount) => setTransfer({ status: 'downloading', byteCount }),
      });
      await readStoredFiles();
      setTransfer(undefined);
    } catch (error) {
      setTransfer(error instanceof CancelledError ? undefined : { status: 'failed' });
      throw error;
    }
  }

  /** Resolves when `document` is available offline. Concurrent calls share one download. */
  async function downloadDocument(document) {
    if (isAvailable(document)) return;
    const fileKey = getFileKey(document);
    if (!activeDownloads.has(fileKey)) {
      const { controller, unlinkController } = createLinkedController(signal);
      const completion = runDownload(document, controller.signal).finally(() => {
        activeDownloads.delete(fileKey);
        unlinkController();
      });
      activeDownloads.set(fileKey, { controller, completion });
    }
    await activeDownloads.get(fileKey).completion;
  }

  /** Downloads `documents` one at a time. A failure shows in that document's status. */
  async function downloadDocuments(documents) {
    for (const document of documents) await downloadDocument(document).catch(ignoreError);
  }

  async function deleteFiles(shouldDelete) {
    const fileKeys = Object.keys(store.getState().pathsByKey).filter(shouldDelete);
    for (const fileKey of fileKeys) await fileCache.deleteFile(fileKey);
    if (fileKeys.length > 0) await readStoredFiles();
  }

  const reconcileFiles = coalesceCalls(async () => {
    await readStoredFiles();
    const documents = cache.getResource('documents')?.items;
    if (!documents) return;
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    // The previous version of a replaced document stays until the new one has arrived, so a failed download is repeated.
    const isObsolete = (fileKey) => {
      const document = documentsById.get(getDocumentId(fileKey));
      return !document || (fileKey !== getFileKey(document) && isAvailable(document));
    };
    await deleteFiles(isObsolete);
    if (connectivity.store.getState().isOffline) return;

    const storedKeys = Object.keys(store.getState().pathsByKey);
    const storedIds = new Set(storedKeys.map(getDocumentId));
    await downloadDocuments(
      documents
        .filter(({ id, kind }) => kind === 'certificate' || storedIds.has(id))
        .filter((document) => !cancelledKeys.has(getFileKey(document))),
    );
    await deleteFiles((fileKey) => storedKeys.includes(fileKey) && isObsolete(fileKey));
  });

  function startService() {
    readStoredFiles().catch(ignoreError);
    return sync?.subscribeToSyncs ? [sync.subscribeToSyncs(() => reconcileFiles().catch(ignoreError))] : [];
  }

  return {
    store,
    startService,
    reconcileFiles,
    downloadDocument,
    downloadDocuments,
    hasAnyVersion: (document) => Boolean(getFilePath(document)),
    cancelDownload(document) {
      cancelledKeys.add(getFileKey(document));
      activeDownloads.get(getFileKey(document))?.controller.abort();
    },
    removeDownloads: (documents) =>
      deleteFiles((fileKey) => documents.some(({ id }) => id === getDocumentId(fileKey))),
    viewDocument: (document) => device.files.viewFile(getFilePath(document), document.mimeType),
    shareDocument: (document) => device.files.shareFile(getFilePath(document), document.mimeType),
  };
}
