import mimeTypes from 'mime-types';
import { createCodedError, SharedObject } from '../nativeObjects.js';
import { defineDownloadTask } from './downloadTask.js';

const getPath = (uri) => decodeURIComponent(new URL(uri).pathname);

/** expo-file-system on `contentsByPath`. A directory exists while it holds a file. */
export function createFileSystemStub({ platform, network }) {
  const contentsByPath = new Map();
  const listPaths = (directoryUri) =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(getPath(directoryUri)));
  const writeFile = (uri, content) => contentsByPath.set(getPath(uri), content);

  function readFile(uri) {
    if (!contentsByPath.has(getPath(uri))) throw createCodedError('ERR_FILE_NOT_FOUND');
    return contentsByPath.get(getPath(uri));
  }

  class FileSystemPath extends SharedObject {
    constructor(uri) {
      super();
      this.uri = uri;
    }

    validatePath() {}
  }

  class FileSystemFile extends FileSystemPath {
    get size() {
      return contentsByPath.get(getPath(this.uri))?.length ?? null;
    }

    get type() {
      return mimeTypes.lookup(this.uri);
    }

    get contentUri() {
      return this.uri.replace('file://', 'content://files');
    }

    async bytes() {
      return new Uint8Array(readFile(this.uri));
    }

    async move(target) {
      writeFile(target.uri, readFile(this.uri));
      this.delete();
    }

    delete() {
      if (!contentsByPath.delete(getPath(this.uri))) throw createCodedError('ERR_UNABLE_TO_DELETE');
    }
  }

  class FileSystemDirectory extends FileSystemPath {
    constructor(uri) {
      super(uri.replace(/\/?$/, '/'));
    }

    get exists() {
      return listPaths(this.uri).length > 0;
    }

    create() {}

    delete() {
      for (const path of listPaths(this.uri)) contentsByPath.delete(path);
    }

    listAsRecords() {
      const names = listPaths(this.uri).map(
        (path) => path.slice(getPath(this.uri).length).match(/^[^/]+\/?/)[0],
      );
      return [...new Set(names)].map((name) => ({
        uri: this.uri + encodeURI(name),
        isDirectory: name.endsWith('/'),
      }));
    }
  }

  /** Moves the document directory to `targetUri`, as iOS can when it updates the app. */
  function moveDocumentDirectory(targetUri) {
    for (const path of listPaths(stub.documentDirectory)) {
      contentsByPath.set(
        path.replace(getPath(stub.documentDirectory), getPath(targetUri)),
        contentsByPath.get(path),
      );
      contentsByPath.delete(path);
    }
    stub.documentDirectory = targetUri;
  }

  function createModules({ clock }) {
    const { documentDirectory, cacheDirectory } = stub;
    const FileSystemDownloadTask = defineDownloadTask({ platform, network, fileSystem: stub, clock });
    const FileSystem = {
      documentDirectory,
      cacheDirectory,
      FileSystemFile,
      FileSystemDirectory,
      FileSystemDownloadTask,
    };
    return { expoModules: { FileSystem } };
  }

  const stub = {
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
    downloadDurationMs: 50,
    sessionTypes: [],
    listPaths,
    readFile,
    writeFile,
    moveDocumentDirectory,
    createModules,
  };
  return stub;
}
