import { realpath } from 'node:fs/promises';
import path from 'node:path';
import { CellError } from '../importErrors.js';

/** Returns the path that the `file` cell `relativePath` names, which must lie within `directory`. */
export async function resolveDocumentFile(directory, relativePath) {
  const rootPath = await realpath(directory);
  const filePath = await realpath(path.resolve(rootPath, relativePath.replaceAll('\\', '/')));
  // Otherwise a row could publish any file that the operator can read, such as .env.
  if (!filePath.startsWith(path.join(rootPath, path.sep))) {
    throw new CellError('must be in the directory of the imported file, or below it');
  }
  return filePath;
}
