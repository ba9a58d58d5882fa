export const ERROR_CATALOGUE = {
  validation_failed: { status: 400, message: 'the request is invalid' },
  invalid_reset_token: { status: 400, message: 'token is invalid, used or expired' },
  invalid_credentials: { status: 401, message: 'invalid credentials' },
  invalid_access_token: { status: 401, message: 'the access token is missing, invalid or expired' },
  invalid_refresh_token: { status: 401, message: 'refreshToken is invalid' },
  invalid_api_key: { status: 401, message: 'the API key is missing, invalid or revoked' },
  access_revoked: { status: 403, message: 'access has been revoked', fields: { accessStatus: 'revoked' } },
  csrf_check_failed: { status: 403, message: 'the form was not submitted from a current staff page' },
  not_found: { status: 404, message: 'not found' },
  evaluation_closed: { status: 409, message: 'the evaluation has closed' },
  already_submitted: { status: 409, message: 'a response has already been submitted' },
  payload_too_large: { status: 413, message: 'the request body is too large' },
  unsupported_media_type: { status: 415, message: 'the media type is not supported' },
  rate_limited: { status: 429, message: 'too many attempts' },
  internal_error: { status: 500, message: 'internal error' },
  service_unavailable: { status: 503, message: 'the service is temporarily unavailable' },
};

/** An error from ERROR_CATALOGUE. HTTP sends it as JSON; the command line prints its message. */
export class ApiError extends Error {
  constructor(code, { message, details, fields, retryAfterSeconds, cause } = {}) {
    super(message ?? ERROR_CATALOGUE[code].message, { cause });
    this.code = code;
    this.status = ERROR_CATALOGUE[code].status;
    this.details = details;
    this.fields = fields ?? ERROR_CATALOGUE[code].fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    const { code, message, details, fields } = this;
    return { code, message, details, ...fields };
  }
}

/** An error that the operator can correct from its message alone. */
export class OperatorError extends Error {}

/** Returns whether the input caused `error`, rather than a failure of the server. */
export function isRejection(error) {
  return error instanceof OperatorError || (error instanceof ApiError && error.status < 500);
}

/** Returns `record`, or throws `not_found` when the lookup that produced it found nothing. */
export function requireRecord(record, message) {
  if (!record) throw new ApiError('not_found', { message });
  return record;
}

/** Creates `validation_failed` from `details`, a non-empty array of `{ field, message }`. */
export function createValidationError(details) {
  const [{ field, message }] = details;
  return new ApiError('validation_failed', { message: field ? `${field}: ${message}` : message, details });
}
