/** The server answered with an error; `code` is the one in its JSON body. */
export class ResponseError extends Error {
  constructor(status, code) {
    super(`the server answered with status ${status} (${code})`);
    this.status = status;
    this.code = code;
  }
}

/** The server did not answer. `isIntercepted` is set when something else did, such as a Wi-Fi portal. */
export class NetworkError extends Error {
  constructor({ isIntercepted }) {
    super(isIntercepted ? 'the response did not come from the API' : 'the request received no response');
    this.isIntercepted = isIntercepted;
  }
}

/** The operation was abandoned, by the user or by a sign-out. Nothing is shown for it. */
export class CancelledError extends Error {}

/** The app refused an input that the server would refuse with the same `code`. */
export class ValidationError extends Error {
  constructor(code) {
    super(`the input was refused (${code})`);
    this.code = code;
  }
}

/** The device's storage is full or locked. */
export class StorageError extends Error {}

export function rethrowAsStorageError(cause) {
  throw new StorageError('device storage failed', { cause });
}

const EXPECTED_ERROR_CLASSES = [ResponseError, NetworkError, CancelledError, ValidationError, StorageError];

/** Returns whether `error` comes from the network, the server, the storage or the user, and not from a defect. */
export function isExpectedError(error) {
  return EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass);
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRejection(error) {
  return error instanceof ResponseError && [400, 404, 409, 413, 415].includes(error.status);
}

const TEXT_KEYS_BY_CODE = {
  invalid_credentials: 'errors.invalidCredentials',
  access_revoked: 'errors.accessRevoked',
  evaluation_closed: 'evaluation.closedTitle',
  not_found: 'errors.notFound',
  payload_too_large: 'photo.tooLarge',
  unsupported_media_type: 'photo.unsupported',
  rate_limited: 'errors.rateLimited',
};

/** Returns the key of the text that tells the user about `error`. */
export function getErrorKey(error) {
  if (error instanceof NetworkError) return 'errors.network';
  if (error instanceof StorageError) return 'errors.storage';
  return TEXT_KEYS_BY_CODE[error.code] ?? 'errors.unknown';
}
