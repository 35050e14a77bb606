import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line for each request. Query, headers and body can hold secrets, so it omits them. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method, path, status: response.statusCode, durationMs },
        'Request completed'
      );
    });
    next();
  };
}
