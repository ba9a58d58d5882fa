import { createLinkedController, ignoreError } from '@/utils/concurrency';
import { CancelledError } from '@/utils/errors';

export const ACCOUNT_DIRECTORY = 'account';
const STALL_TIMEOUT_MS = 30_000;

let downloadCount = 0;

/** Keeps downloaded files in `directoryName`, each alone in a directory named after its key. */
export function createFileCache({ api, apiUrl, device: { files } }, directoryName) {
  const directoryPath = [ACCOUNT_DIRECTORY, directoryName];
  const incomingPath = [ACCOUNT_DIRECTORY, `${directoryName}-incoming`];
  const previousDownloadCleanup = files.deleteDirectory(incomingPath).catch(ignoreError);

  async function transferFile({ urlPath, signal, onProgress }, targetPath, accessToken) {
    const { controller, unlinkController } = createLinkedController(signal);
    const startTimeout = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    let timeoutId = startTimeout();
    try {
      return await files.downloadFile(apiUrl + urlPath, targetPath, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal: controller.signal,
        onProgress(byteCount) {
          clearTimeout(timeoutId);
          timeoutId = startTimeout();
          onProgress?.(byteCount);
        },
      });
    } finally {
      clearTimeout(timeoutId);
      unlinkController();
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
      const size = await transferWithValidToken(download, temporaryPath);
      if (signal.aborted) throw new CancelledError();
      if (size !== (expectedSize ?? size)) {
        throw new Error(`received ${size} bytes, expectedSize is ${expectedSize}`);
      }
      await files.moveFile(temporaryPath, [...directoryPath, key, fileName]);
    } catch (error) {
      throw signal.aborted ? new CancelledError() : error;
    } finally {
      await files.deleteDirectory(temporaryPath.slice(0, -1)).catch(ignoreError);
    }
  }

  async function listPathsByKey() {
    const relativePaths = await files.listFiles(directoryPath);
    return Object.fromEntries(
      relativePaths.map((relativePath) => [relativePath[0], [...directoryPath, ...relativePath]]),
    );
  }

  return {
    downloadFile,
    listPathsByKey,
    deleteFile: (key) => files.deleteDirectory([...directoryPath, key]),
  };
}
