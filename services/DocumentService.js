import pLimit from 'p-limit';
import { coalesceCalls } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { findAnyFile, findCurrentFile, getDocumentId, getFileKey } from '@/utils/documentFiles';
import { buildDocumentFileName, isCertificate } from '@/utils/domain/documents';
import { CancelledError, ResponseError } from '@/utils/errors';
import { createDownloadManager } from './DownloadManager';
import { createFileCache } from './FileCache';

/** Downloads documents. Whether one is available offline is read from the file system, never remembered. */
export function createDocumentService({ api, apiUrl, cache, connectivity, device, reportError, signal }) {
  const fileCache = createFileCache({ api, apiUrl, device, reportError }, 'documents');
  const store = createStore({ storedFiles: [] });
  const downloads = createDownloadManager({ signal, transferFile: transferLatestVersion });
  // A certificate never waits behind course material, which can be large.
  const queuesByKind = { certificate: pLimit(1), material: pLimit(1) };
  const cancelledKeys = new Set();

  const findDocument = (documentId) =>
    cache.getResource('documents').items.find(({ id }) => id === documentId);
  const isAvailable = (document) => Boolean(findCurrentFile(store.getState().storedFiles, document));
  const findFile = (document) => findAnyFile(store.getState().storedFiles, document);
  const isOffline = () => connectivity.store.getState().isOffline;

  const readStoredFiles = coalesceCalls(async () =>
    store.setState({ storedFiles: await fileCache.listStoredFiles() }),
  );

  async function deleteFiles(shouldDelete) {
    const deletedFiles = store.getState().storedFiles.filter(shouldDelete);
    for (const { key } of deletedFiles) await fileCache.deleteFile(key);
    if (deletedFiles.length > 0) await readStoredFiles();
  }

  // The previous version of a replaced document stays until the new one has arrived.
  async function deleteObsoleteFiles() {
    await readStoredFiles();
    await deleteFiles((file) => {
      const document = findDocument(getDocumentId(file));
      return !document || (file.key !== getFileKey(document) && isAvailable(document));
    });
  }

  async function transferLatestVersion(documentId, transfer) {
    const document = findDocument(documentId);
    if (!document) throw new ResponseError(404, 'not_found');
    try {
      await fileCache.downloadFile({
        key: getFileKey(document),
        fileName: buildDocumentFileName(document),
        urlPath: `/documents/${documentId}/file`,
        expectedSize: document.sizeBytes,
        signal: transfer.signal,
        onProgress: (byteCount) => transfer.onProgress(byteCount / document.sizeBytes),
      });
    } catch (error) {
      if (error instanceof CancelledError || isOffline()) throw error;
      // The document may have been replaced or withdrawn since the list was fetched.
      await cache.fetchResource('documents');
      if (findDocument(documentId)?.storageKey === document.storageKey) throw error;
    }
    await deleteObsoleteFiles();
    if (findDocument(documentId)?.storageKey !== document.storageKey) {
      await transferLatestVersion(documentId, transfer);
    }
  }

  /** Downloads those of `documents` that are missing, in turn. A failure shows in that document's status. */
  async function queueDownloads(documents) {
    await Promise.all(
      documents
        .filter((document) => !isAvailable(document))
        .map(({ id, kind }) => downloads.downloadFile(id, queuesByKind[kind]).catch(reportError)),
    );
  }

  /** Deletes withdrawn files, and downloads certificates and replacements. Only the certificates are awaited. */
  const reconcileFiles = coalesceCalls(async () => {
    if (!cache.getResource('documents')) return;
    await deleteObsoleteFiles();
    if (isOffline()) return;
    const documents = cache
      .getResource('documents')
      .items.filter((document) => !cancelledKeys.has(getFileKey(document)));
    queueDownloads(documents.filter((document) => !isCertificate(document) && findFile(document)));
    await queueDownloads(documents.filter(isCertificate));
  });

  function cancelDownloads(documents) {
    for (const document of documents) cancelledKeys.add(getFileKey(document));
    return downloads.cancelDownloads(documents.map(({ id }) => id));
  }

  async function removeDownloads(documents) {
    await cancelDownloads(documents);
    await deleteFiles((file) => documents.some(({ id }) => id === getDocumentId(file)));
  }

  /** Downloads `documentId` if necessary, and resolves with `{ path, mimeType, isOutdated }` of its file. */
  async function obtainFile(documentId) {
    try {
      if (!isAvailable(findDocument(documentId))) await downloads.downloadFile(documentId);
    } catch (error) {
      const document = findDocument(documentId);
      if (error instanceof CancelledError || !document || !findFile(document)) throw error;
    }
    const document = findDocument(documentId);
    const { path } = findFile(document);
    // A previous version can be of another type, which the system then takes from its name.
    const mimeType = path.at(-1).endsWith(document.fileExtension) ? document.mimeType : undefined;
    return { path, mimeType, isOutdated: !isAvailable(document) };
  }

  return {
    store,
    transferStore: downloads.store,
    restoreState: () => readStoredFiles().catch(reportError),
    reconcileFiles,
    obtainFile,
    downloadDocument: ({ id }) => downloads.downloadFile(id).catch(reportError),
    queueDownloads,
    cancelDownloads,
    removeDownloads,
  };
}
