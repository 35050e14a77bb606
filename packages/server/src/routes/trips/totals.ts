import {
  idParamsSchema,
  logbookTotalsSchema,
  periodQuerySchema,
  recentConsumptionSchema,
  statisticsQuerySchema,
  tripFilterSchema,
  tripStatisticsSchema,
  usageSchema,
} from '@fobless/shared';
import {
  getLogbookTotals,
  getRecentConsumption,
  getTripStatistics,
  getUsage,
} from '../../services/trips/totals';
import { defineRoute } from '../defineRoute';

export const totalsRoutes = [
  defineRoute({
    method: 'get',
    path: '/cars/:id/statistics',
    summary:
      "Sum the trips that the user may see by week, month or year of the car's time zone",
    params: idParamsSchema,
    query: statisticsQuerySchema,
    result: tripStatisticsSchema,
    handle: ({ context, getScope, params, query }) =>
      getTripStatistics(context, getScope(params.id), query.interval),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/consumption',
    summary: "Read the car's recent average consumption, to estimate its range",
    params: idParamsSchema,
    result: recentConsumptionSchema,
    handle: ({ context, getScope, params }) =>
      getRecentConsumption(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/logbook/totals',
    summary: 'Sum the trips that the user may see and that match the filters',
    params: idParamsSchema,
    query: tripFilterSchema,
    result: logbookTotalsSchema,
    handle: ({ context, getScope, params, query }) =>
      getLogbookTotals(context, getScope(params.id), query),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/usage',
    summary:
      "Read each driver's distance, hours and share of the costs. Owner only",
    params: idParamsSchema,
    query: periodQuerySchema,
    result: usageSchema,
    handle: ({ context, getScope, params, query }) =>
      getUsage(context, getScope(params.id), query),
  }),
];
