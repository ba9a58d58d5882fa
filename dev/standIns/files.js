const CACHE_NAME = 'standInFiles';
const SLOW_CHUNK_DELAY_MS = 1500;

const buildCacheKey = (path) => `${location.origin}/${path.map(encodeURIComponent).join('/')}`;

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createFilesStandIn(phone, network) {
  const openCache = () => caches.open(CACHE_NAME);
  const readResponse = async (path) => (await openCache()).match(buildCacheKey(path));
  // As on a phone, a missing file still has a URI, and a size of 0.
  const readBlob = async (path) => (await readResponse(path))?.blob() ?? new Blob();
  const getFileUri = async (path) => URL.createObjectURL(await readBlob(path));

  async function listFiles(directoryPath) {
    const prefix = `${buildCacheKey(directoryPath)}/`;
    return (await (await openCache()).keys())
      .filter(({ url }) => url.startsWith(prefix))
      .map(({ url }) => url.slice(prefix.length).split('/').map(decodeURIComponent));
  }

  async function downloadFile(url, path, { headers, signal, onProgress }) {
    const response = await network.fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    let byteCount = 0;
    const progressStream = new TransformStream({
      async transform(chunk, controller) {
        if (phone.getState().hasSlowDownloads) {
          await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_DELAY_MS));
        }
        onProgress((byteCount += chunk.length));
        controller.enqueue(chunk);
      },
    });
    await (
      await openCache()
    ).put(buildCacheKey(path), new Response(response.body.pipeThrough(progressStream, { signal }), response));
  }

  return {
    listFiles,
    downloadFile,
    getFileUri,
    getFileSize: async (path) => (await readBlob(path)).size,
    async moveFile(sourcePath, targetPath) {
      const cache = await openCache();
      await cache.put(buildCacheKey(targetPath), await readResponse(sourcePath));
      await cache.delete(buildCacheKey(sourcePath));
    },
    async deleteDirectory(directoryPath) {
      const cache = await openCache();
      for (const path of await listFiles(directoryPath)) {
        await cache.delete(buildCacheKey([...directoryPath, ...path]));
      }
    },
    openTemporaryFile: async (uri) => (await fetch(uri)).blob(),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    viewFile: async (path) => window.open(await getFileUri(path)),
    shareFile: async (path) =>
      Object.assign(document.createElement('a'), {
        href: await getFileUri(path),
        download: path.at(-1),
      }).click(),
  };
}
