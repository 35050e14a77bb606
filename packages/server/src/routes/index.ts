import { Router } from 'express';
import type { Context } from '../context';
import { accountRoutes } from './account';
import { addOnRoutes } from './addOns';
import { alertRoutes } from './alerts';
import { appLinkRoutes } from './appLinks';
import { associationFileRoutes } from './associationFiles';
import { authRoutes } from './auth';
import { carRoutes } from './cars';
import { commandRoutes } from './commands';
import { getSuccessStatus } from './defineRoute';
import type { Route } from './defineRoute';
import { portalSessionRoutes } from './portalSession';
import { sharingRoutes } from './sharing';
import { systemRoutes } from './system';
import { tripRoutes } from './trips';

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...portalSessionRoutes,
  ...accountRoutes,
  ...appLinkRoutes,
  ...associationFileRoutes,
  ...carRoutes,
  ...commandRoutes,
  ...addOnRoutes,
  ...sharingRoutes,
  ...alertRoutes,
  ...tripRoutes,
];

export function createRouter(context: Context): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      // Responses hold positions and tokens, so no cache may keep them.
      response.set('Cache-Control', 'no-store');
      response.status(getSuccessStatus(route));
      const body = await route.handleRequest(context, request, response);
      if (route.result) {
        response.json(body);
      } else {
        response.end();
      }
    });
  }
  return router;
}
