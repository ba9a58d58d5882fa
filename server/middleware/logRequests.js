// The status that nginx logs for a client that disconnected before the response.
const CLIENT_CLOSED_STATUS = 499;

/** Logs one line per request. It holds the route pattern, never the URL, whose query can carry a token. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS,
        durationMs: Math.round(performance.now() - startMs),
      });
    });
    next();
  };
}
