import { CancelledError, NetworkError, rethrowAsStorageError } from '@/utils/errors';

export const ACCOUNT_DIRECTORY = 'account';
const STALL_TIMEOUT_MS = 30_000;

let downloadCount = 0;

/** Keeps downloaded files in `directoryName`, each alone in a directory named after its key. */
export function createFileCache({ api, apiUrl, device: { files, lifecycle }, reportError }, directoryName) {
  const directoryPath = [ACCOUNT_DIRECTORY, directoryName];
  const incomingPath = [ACCOUNT_DIRECTORY, `${directoryName}-incoming`];
  const previousDownloadCleanup = files.deleteDirectory(incomingPath).catch(reportError);

  async function transferFile({ urlPath, signal, onProgress }, targetPath, accessToken) {
    const controller = new AbortController();
    let timeoutId;
    // iOS continues the transfer for a suspended app and reports no progress, so only the foreground counts.
    function restartStallTimeout() {
      clearTimeout(timeoutId);
      if (lifecycle.isForeground()) timeoutId = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    }
    const unsubscribe = lifecycle.subscribe(restartStallTimeout);
    restartStallTimeout();
    try {
      return await files.downloadFile(apiUrl + urlPath, targetPath, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: AbortSignal.any([signal, controller.signal]),
        onProgress(byteCount) {
          restartStallTimeout();
          onProgress?.(byteCount);
        },
      });
    } catch {
      throw new NetworkError({ isIntercepted: false });
    } finally {
      clearTimeout(timeoutId);
      unsubscribe();
      // Removes the listener that AbortSignal.any has added to `signal`.
      controller.abort();
    }
  }

  // A native download does not report the status it failed with, so an API request checks the token.
  async function transferWithValidToken(download, targetPath) {
    const accessToken = await api.getVerifiedAccessToken(download.signal);
    try {
      return await transferFile(download, targetPath, accessToken);
    } catch (error) {
      const currentToken = await api.getVerifiedAccessToken(download.signal);
      if (currentToken === accessToken) throw error;
      return transferFile(download, targetPath, currentToken);
    }
  }

  /** Stores `download.urlPath` as `download.fileName` under `download.key`, either whole or not at all. */
  async function downloadFile(download) {
    const { key, fileName, expectedSize, signal } = download;
    const temporaryPath = [...incomingPath, String(++downloadCount), 'file'];
    await previousDownloadCleanup;
    try {
      await transferWithValidToken(download, temporaryPath);
      const size = await files.getFileSize(temporaryPath);
      if (signal.aborted) throw new CancelledError();
      if (size !== (expectedSize ?? size)) throw new NetworkError({ isIntercepted: true });
      await files.moveFile(temporaryPath, [...directoryPath, key, fileName]).catch(rethrowAsStorageError);
    } catch (error) {
      throw signal.aborted ? new CancelledError() : error;
    } finally {
      await files.deleteDirectory(temporaryPath.slice(0, -1)).catch(reportError);
    }
  }

  /** Resolves with `{ key, path, sizeBytes }` for each stored file. */
  async function listStoredFiles() {
    const relativePaths = await files.listFiles(directoryPath);
    return Promise.all(
      relativePaths.map(async (relativePath) => {
        const path = [...directoryPath, ...relativePath];
        return { key: relativePath[0], path, sizeBytes: await files.getFileSize(path) };
      }),
    );
  }

  return {
    downloadFile,
    listStoredFiles,
    deleteFile: (key) => files.deleteDirectory([...directoryPath, key]),
  };
}
