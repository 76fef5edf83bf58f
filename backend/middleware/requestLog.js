/**
 * Logs failed requests at info level and the rest at debug level. It logs the route pattern,
 * never the URL, which can hold a search or a share token.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const level = response.statusCode >= 400 ? 'info' : 'debug';
      logger[level](
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
