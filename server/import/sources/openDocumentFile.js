import { createReadStream } from 'node:fs';
import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { CellError } from '../importErrors.js';

/** Returns `{ sizeBytes, readChunks }` for the `file` cell `relativePath`, which must lie within `directory`. */
export async function openDocumentFile(directory, relativePath) {
  const rootPath = await realpath(directory);
  const filePath = await realpath(path.resolve(rootPath, relativePath.replaceAll('\\', '/')));
  // Otherwise a row could publish any file that the operator can read.
  if (!filePath.startsWith(path.join(rootPath, path.sep))) {
    throw new CellError('must be in the directory of the imported file, or below it');
  }
  const fileStats = await stat(filePath);
  if (!fileStats.isFile()) throw new CellError('is not a file');
  return {
    sizeBytes: fileStats.size,
    async *readChunks() {
      yield* createReadStream(filePath);
    },
  };
}
