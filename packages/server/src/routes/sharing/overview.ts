import {
  activityEntrySchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  sharingSummarySchema,
} from '@fobless/shared';
import { listActivity } from '../../services/activity/readActivity';
import { getSharingSummary } from '../../services/cars/sharingSummary';
import { defineRoute } from '../defineRoute';

export const overviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/cars/:id/sharing',
    summary: 'Read who has the car now and next, and what waits for the owner',
    params: idParamsSchema,
    result: sharingSummarySchema,
    handle: ({ context, getScope, params }) =>
      getSharingSummary(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/activity',
    summary:
      'List commands, refused commands and access changes, newest first. Owner only',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(activityEntrySchema),
    handle: ({ context, getScope, params, query }) =>
      listActivity(context, getScope(params.id), query),
  }),
];
