import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// A path is an array of names below the document directory, which the system never purges. It is resolved at
// each use, because an update can move that directory.
const getFile = (path) => new File(Paths.document, ...path);
const getDirectory = (path) => new Directory(Paths.document, ...path);

function createParentDirectory(path) {
  getDirectory(path.slice(0, -1)).create({ intermediates: true, idempotent: true });
}

function listDescendantFiles(directory) {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listDescendantFiles(entry).map((path) => [entry.name, ...path])
        : [[entry.name]],
    );
}

export const Files = {
  /** Resolves with the path, relative to `directoryPath`, of every file below it. */
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? listDescendantFiles(directory) : [];
  },

  getFileSize: async (path) => getFile(path).size ?? 0,

  /** Continues on iOS while the app is suspended. A failure can leave a partial file. */
  async downloadFile(url, path, { headers, signal, onProgress }) {
    createParentDirectory(path);
    const task = File.createDownloadTask(url, getFile(path), {
      headers,
      signal,
      sessionType: 'background',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await new Promise((resolve, reject) => {
      task.downloadAsync().then(resolve, reject);
      // Android never settles a task that is cancelled between two reads.
      signal.addEventListener('abort', () => reject(new Error(`the download of ${url} was aborted`)));
    });
  },

  async moveFile(sourcePath, targetPath) {
    createParentDirectory(targetPath);
    await getFile(sourcePath).move(getFile(targetPath), { overwrite: true });
  },

  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },

  getFileUri: async (path) => getFile(path).uri,

  /** Resolves with a Blob for `uri`, a file that another adapter has created, to append to FormData. */
  openTemporaryFile: async (uri) => new File(uri),

  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  },

  shareFile: async (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),

  /** Opens a viewer on Android, where sharing would only offer recipients, and the share sheet on iOS. */
  async viewFile(path, mimeType) {
    if (Platform.OS !== 'android') return Files.shareFile(path, mimeType);
    try {
      const intent = {
        data: getFile(path).contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      };
      await startActivityAsync('android.intent.action.VIEW', intent);
    } catch (error) {
      // Any other rejection means that no installed app views this type.
      if (error.code !== 'E_ACTIVITY_ALREADY_STARTED') await Files.shareFile(path, mimeType);
    }
  },
};
