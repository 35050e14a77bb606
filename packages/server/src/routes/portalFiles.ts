import path from 'node:path';
import express, { Router } from 'express';
import { ApiError } from '../helpers/ApiError';
import { rejectUnknownRoute } from '../middleware/errorHandler';

/** Serves the built portal. Every path outside assets/ is a route of its one page. */
export function createPortalRouter(buildDirectory: string): Router {
  const router = Router();
  router.use(
    '/assets',
    // Each file's name holds a hash of its content.
    express.static(path.join(buildDirectory, 'assets'), {
      immutable: true,
      maxAge: '1y',
    }),
    rejectUnknownRoute
  );
  router.get('/{*pagePath}', (_request, response, next) => {
    response.set('Cache-Control', 'no-cache');
    response.sendFile(
      'index.html',
      { root: buildDirectory },
      (error?: Error) => {
        if (error && !response.headersSent) {
          next(
            new ApiError(
              'notFound',
              'The portal has no index.html: run npm run build'
            )
          );
        }
      }
    );
  });
  return router;
}
