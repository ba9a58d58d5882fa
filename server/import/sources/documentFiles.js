import { createReadStream } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { CellError } from '../importErrors.js';

const OUTSIDE_DIRECTORY_MESSAGE = 'must be in the directory of the imported file, or below it';

// macOS decomposes accents in file names, and it and Windows ignore case, so the list worked where it was written.
export const foldFileName = (fileName) => fileName.normalize('NFC').toLowerCase().replace(/\s/g, ' ');

async function indexEntryNames(directory) {
  const namesByFoldedName = new Map();
  for (const entryName of await readdir(directory)) {
    const foldedName = foldFileName(entryName);
    namesByFoldedName.set(foldedName, [...(namesByFoldedName.get(foldedName) ?? []), entryName]);
  }
  return namesByFoldedName;
}

/** Creates the function that returns `{ sizeBytes, readChunks }` for a `file` cell, a path within `directory`. */
export function createDocumentOpener(directory) {
  const indexesByDirectory = new Map();

  async function findEntryName(parentPath, name) {
    if (!indexesByDirectory.has(parentPath)) {
      indexesByDirectory.set(parentPath, await indexEntryNames(parentPath));
    }
    const entryNames = indexesByDirectory.get(parentPath).get(foldFileName(name)) ?? [name];
    if (entryNames.includes(name)) return name;
    if (entryNames.length === 1) return entryNames[0];
    throw new CellError(`could be any of ${entryNames.sort().join(', ')}. Write its name exactly`);
  }

  return async function openDocumentFile(fileCell) {
    const rootPath = await realpath(directory);
    // Otherwise a row could publish any file that the operator can read.
    const isInside = (filePath) => filePath.startsWith(path.join(rootPath, path.sep));

    let filePath = path.resolve(rootPath, fileCell.replaceAll('\\', '/'));
    if (isInside(filePath)) {
      const names = path.relative(rootPath, filePath).split(path.sep);
      filePath = rootPath;
      for (const name of names) filePath = path.join(filePath, await findEntryName(filePath, name));
    }
    filePath = await realpath(filePath);
    if (!isInside(filePath)) throw new CellError(OUTSIDE_DIRECTORY_MESSAGE);

    const fileStats = await stat(filePath);
    if (!fileStats.isFile()) throw new CellError('is not a file');
    return {
      sizeBytes: fileStats.size,
      async *readChunks() {
        yield* createReadStream(filePath);
      },
    };
  };
}
