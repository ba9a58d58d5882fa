/** An AsyncStorage that keeps its `entries` in a Map and, like a phone, stores text as UTF-8. */
export function createMemoryKeyValueStore() {
  const entries = new Map();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value.toWellFormed())),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

/** A Files adapter that keeps file contents in `contentsByPath`. */
export function createMemoryFiles(network, createSpy = jest.fn) {
  const contentsByPath = new Map();
  const listPaths = (directoryPath) =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(`${directoryPath.join('/')}/`));
  return {
    contentsByPath,
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.split('/').slice(directoryPath.length)),
    deleteDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => contentsByPath.delete(path)),
    getFileUri: async (path) => `file:///${path.join('/')}`,
    getFileSize: async (path) => contentsByPath.get(path.join('/'))?.length ?? 0,
    async downloadFile(url, path, { headers, signal }) {
      // Android leaves the partial file of a failed download.
      contentsByPath.set(path.join('/'), 'partial');
      const response = await network.fetch(url, { method: 'GET', headers, signal });
      if (!response.ok) throw new Error(`response has status: ${response.status}`);
      contentsByPath.set(path.join('/'), await response.text());
    },
    async moveFile(sourcePath, targetPath) {
      contentsByPath
        .set(targetPath.join('/'), contentsByPath.get(sourcePath.join('/')))
        .delete(sourcePath.join('/'));
    },
    viewFile: createSpy(),
    shareFile: createSpy(),
    openTemporaryFile: createSpy(async () => new Blob(['photo'])),
    deleteTemporaryFile: createSpy(async () => {}),
  };
}

/** A Photos adapter whose user picks a JPEG. */
export function createMemoryPhotos() {
  return {
    requestCameraPermission: jest.fn(async () => true),
    pickPhoto: jest.fn(async () => ({ uri: 'file:///picked', mimeType: 'image/jpeg' })),
    getPendingPhoto: jest.fn(async () => null),
    savePhoto: jest.fn(async () => 'file:///compressed'),
  };
}
