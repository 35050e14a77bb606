import {
  appLinkTypeSchema,
  DEFAULT_LOCALE,
  LOCALES,
  localeSchema,
} from '@fobless/shared';
import { z } from 'zod';
import { renderLinkPage } from '../services/accounts/linkPage';
import { definePublicRoute } from './defineRoute';

export const appLinkRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/link/:type',
    summary: 'Show the page that opens the app for a mailed link',
    params: z.object({ type: appLinkTypeSchema }),
    query: z.object({
      code: z
        .string()
        .regex(/^[\w-]{1,64}$/)
        .optional(),
    }),
    status: 200,
    handle: ({ context, params, query, request, response }) => {
      const locale = localeSchema
        .catch(DEFAULT_LOCALE)
        .parse(request.acceptsLanguages(...LOCALES));
      response.send(renderLinkPage(context, { ...params, ...query, locale }));
    },
  }),
];
