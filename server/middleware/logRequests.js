/** Logs one line per request. It holds the route pattern, never the URL, whose query can carry a token. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      });
    });
    next();
  };
}
