import { ApiError } from '../errors.js';

/** Thrown by a cell parser. The message continues a sentence whose subject is the cell's value. */
export class CellError extends Error {}

/** Thrown when a whole file or worksheet cannot be read. */
export class SourceError extends Error {
  constructor(message, rowNumber) {
    super(message);
    this.rowNumber = rowNumber;
  }
}

export const MAX_ERROR_COUNT = 1000;

/**
 * Rejects an import. Each element of `errors` is `{ file, row, column, value, message }`; `errorCount` also
 * counts those that were not kept.
 */
export class ImportRejectedError extends ApiError {
  constructor(errors, errorCount = errors.length) {
    const details = errors.slice(0, MAX_ERROR_COUNT);
    const omission = errorCount > details.length ? ` ${details.length} of them are listed.` : '';
    const message = `Nothing was imported: ${errorCount} ${errorCount === 1 ? 'error' : 'errors'} found.${omission}`;
    super('validation_failed', { message, details, fields: { errorCount } });
  }
}

/** Returns the message for a failed file system call, and rethrows any other `error`. */
export function describeFileSystemError(error) {
  if (!error.syscall) throw error;
  return error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
}
