import express from 'express';
import type { Express } from 'express';
import { PORTAL_BUILD_DIRECTORY } from './config/paths';
import type { Context } from './context';
import {
  createErrorHandler,
  rejectUnknownRoute,
} from './middleware/errorHandler';
import { createJsonBodyParser } from './middleware/jsonBody';
import { createRequestLogger } from './middleware/requestLogger';
import { createSecurityHeaders } from './middleware/securityHeaders';
import { createRouter } from './routes';
import { createPortalRouter } from './routes/portalFiles';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(createSecurityHeaders(context.config));
  app.get('/', (_request, response) => response.redirect('/portal'));
  app.use('/portal', createPortalRouter(PORTAL_BUILD_DIRECTORY));
  app.use(createJsonBodyParser());
  app.use(createRouter(context));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
