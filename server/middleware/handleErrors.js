import { ApiError } from '../errors.js';
import { createPageContext } from '../i18n.js';
import { renderErrorPage } from '../templates/passwordPages.js';

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // The remaining errors with a status come from the body parsers and the router.
  if (error.status === 413) return new ApiError('payload_too_large');
  if (error.status === 415) return new ApiError('unsupported_media_type', { message: error.message });
  // The parser's own message quotes the body, which can hold a password.
  if (error.status === 400) {
    return new ApiError('validation_failed', { message: 'the request is malformed', details: [] });
  }
  return new ApiError('internal_error');
}

function sendPageOrJson(response, apiError, config) {
  if (response.locals.isPage) {
    response.send(renderErrorPage(createPageContext(config, response.req), apiError));
  } else response.type('json').json(apiError);
}

export function createErrorHandler({ config, logger }, sendErrorBody = sendPageOrJson) {
  // Express recognises an error handler by its four parameters.
  return (error, request, response, _next) => {
    // The client has disconnected, which dropped its queued work or ended its download.
    if (response.destroyed && (error.name === 'AbortError' || error.code === 'ERR_STREAM_PREMATURE_CLOSE')) {
      return;
    }
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) logger.error({ error, route: request.route?.path }, 'request failed');
    if (response.headersSent) return response.destroy();

    response.status(apiError.status);
    if (apiError.retryAfterSeconds !== undefined) response.set('Retry-After', apiError.retryAfterSeconds);
    sendErrorBody(response, apiError, config);
  };
}
