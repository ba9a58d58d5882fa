// The status that nginx logs for a client that disconnected before the response.
const CLIENT_CLOSED_STATUS = 499;

/** Logs and measures each request by its route pattern, never its URL, whose query can carry a token. */
export function createRequestLogger({ logger, metrics }) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const durationMs = performance.now() - startMs;
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.headersSent ? response.statusCode : CLIENT_CLOSED_STATUS,
        durationMs: Math.round(durationMs),
      };
      logger.info(entry);
      metrics.observeRequest(entry, durationMs);
    });
    next();
  };
}
