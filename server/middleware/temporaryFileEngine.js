import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import path from 'node:path';
import { finished } from 'node:stream';
import { rethrowStorageError } from '../storage.js';

/**
 * Creates a multer storage engine that spools an upload into an unlinked file in `directory`, which cannot
 * outlive the request or the process. `request.file.readChunks()` reads it.
 */
export function createTemporaryFileEngine(directory) {
  async function spoolUpload(request, stream) {
    const filePath = path.join(directory, `upload-${randomUUID()}`);
    const fileHandle = await open(filePath, 'wx+');
    await unlink(filePath);
    finished(request.res, () => fileHandle.close());
    await fileHandle.writeFile(stream);
    const { size } = await fileHandle.stat();
    return { size, readChunks: () => fileHandle.createReadStream({ start: 0, autoClose: false }) };
  }

  return {
    _handleFile(request, file, callback) {
      spoolUpload(request, file.stream)
        .catch(rethrowStorageError)
        .then((fileFields) => callback(null, fileFields), callback);
    },
    _removeFile: (request, file, callback) => callback(null),
  };
}
