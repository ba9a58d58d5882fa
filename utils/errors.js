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

const MESSAGES_BY_CODE = {
  invalid_credentials: 'Incorrect e-mail or password.',
  access_revoked: 'Your access has been withdrawn.',
  evaluation_closed: 'This evaluation has closed.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That photo is too large. Choose a smaller one.',
  unsupported_media_type: 'That file cannot be used. Choose a JPEG or PNG photo.',
  rate_limited: 'Too many attempts. Try again in a few minutes.',
};

/** Returns the text that tells the user about `error`. */
export function describeError(error) {
  if (error instanceof NetworkError) return 'No connection. Check your network.';
  if (error instanceof StorageError) return 'Could not save on this phone. Free up some space.';
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong.';
}
