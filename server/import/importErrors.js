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

/** Rejects an import. Each element of `errors` is `{ file, row, column, value, message }`. */
export class ImportRejectedError extends ApiError {
  constructor(errors) {
    const message = `Nothing was imported: ${errors.length} ${errors.length === 1 ? 'error' : 'errors'} found.`;
    super('validation_failed', { message, details: errors });
  }
}

/** Returns the message for a failed file system call, and rethrows any other `error`. */
export function describeFileSystemError(error) {
  if (!error.syscall) throw error;
  return error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
}
