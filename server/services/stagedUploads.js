import { createReadStream } from 'node:fs';
import path from 'node:path';
import { ApiError, createValidationError } from '../errors.js';
import {
  deleteStagedFiles,
  deleteSurplusUploads,
  insertStagedUpload,
  listPendingUploads,
  updateUploadResult,
} from '../queries/stagedUploads.js';

const MAX_PENDING_UPLOAD_COUNT = 10;

export async function releaseFiles(files, storageKeys) {
  for (const storageKey of storageKeys) await files.releaseFile(storageKey);
}

/** Stores `uploadedFiles` (`{ name, sizeBytes, readChunks }`) where every server process finds them. Returns the id. */
export function stageUpload(storage, { staffEmail, kind, runId, uploadedFiles }) {
  return storage.runTransaction(async (transaction, files) => {
    await releaseFiles(
      files,
      await deleteSurplusUploads(transaction, staffEmail, MAX_PENDING_UPLOAD_COUNT - 1),
    );
    if ((await listPendingUploads(transaction, staffEmail)).length >= MAX_PENDING_UPLOAD_COUNT) {
      const message = 'Your earlier uploads are still being checked. Try again when they have finished.';
      throw createValidationError([{ field: '', message }]);
    }
    const stagedFiles = [];
    for (const { name, sizeBytes, readChunks } of uploadedFiles) {
      stagedFiles.push({ name, sizeBytes, storageKey: await files.addFile(readChunks()) });
    }
    return insertStagedUpload(transaction, { staffEmail, kind, runId, files: stagedFiles });
  });
}

/** Calls `deleteUploads(transaction)`, one of the deletions in queries/stagedUploads.js, and releases the files. */
export function discardUploads(storage, deleteUploads) {
  return storage.runTransaction(async (transaction, files) =>
    releaseFiles(files, await deleteUploads(transaction)),
  );
}

/** Marks `upload` as applied in the `transaction` that applies it, or throws if it has been applied or discarded. */
export async function completeUpload({ transaction, files }, upload, report) {
  if (!(await updateUploadResult(transaction, upload, { state: 'applied', report }))) {
    throw new ApiError('not_found', { message: `upload ${upload.id} has been applied or discarded` });
  }
  await deleteStagedFiles(transaction, upload.id);
  await releaseFiles(
    files,
    upload.files.map(({ storageKey }) => storageKey),
  );
}

/** Creates the `openFile` of a source whose documents are the files of `upload`. */
export function createStagedFileOpener({ fileDirectory }, upload) {
  return (fileName) => {
    const { sizeBytes, storageKey } = upload.files.find(({ name }) => name === fileName);
    return { sizeBytes, readChunks: () => createReadStream(path.join(fileDirectory, storageKey)) };
  };
}
