import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the path without its query, because a viewport can reveal a home. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs });
    });
    next();
  };
}
