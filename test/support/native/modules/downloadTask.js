import { createCodedError, SharedObject } from '../nativeObjects.js';

/** Returns expo-file-system's native download task, which takes `fileSystem.downloadDurationMs` and reports no progress. */
export function defineDownloadTask({ platform, network, fileSystem, clock }) {
  return class FileSystemDownloadTask extends SharedObject {
    #cancelTransfer;

    async start(url, file, { headers, sessionType }) {
      fileSystem.sessionTypes.push(sessionType);
      const response = await network.sendRequest(url, { headers: { ...headers } });
      if (!response.ok) throw createCodedError('ERR_UNABLE_TO_DOWNLOAD');
      // Android writes to the destination as it reads; iOS moves the complete file there.
      if (platform === 'android') fileSystem.writeFile(file.uri, Buffer.alloc(1));
      await new Promise((resolve, reject) => {
        const timeoutId = clock.setTimeout(resolve, fileSystem.downloadDurationMs);
        this.#cancelTransfer = () => {
          clock.clearTimeout(timeoutId);
          // Android's read loop returns on cancellation without settling the call.
          if (platform === 'ios') reject(createCodedError('ERR_DOWNLOAD_CANCELLED'));
        };
      });
      fileSystem.writeFile(file.uri, Buffer.from(await response.arrayBuffer()));
      return file.uri;
    }

    cancel() {
      this.#cancelTransfer?.();
    }
  };
}
