import {
  createPageSchema,
  currentTripResultSchema,
  idParamsSchema,
  setTripsPurposeRequestSchema,
  tripDetailsSchema,
  tripDriverSchema,
  tripListQuerySchema,
  tripSchema,
  updateTripRequestSchema,
} from '@fobless/shared';
import { setTripsPurpose, updateTrip } from '../../services/trips/editTrips';
import {
  getCurrentTrip,
  getTripDetails,
  listTripDrivers,
  listTrips,
} from '../../services/trips/readTrips';
import { defineRoute } from '../defineRoute';

export const tripListRoutes = [
  defineRoute({
    method: 'get',
    path: '/trips',
    summary:
      'List the finished trips of a car that the user may see, newest first',
    query: tripListQuerySchema,
    result: createPageSchema(tripSchema),
    handle: ({ context, getScope, query }) =>
      listTrips(context, getScope(query.carId), query),
  }),
  defineRoute({
    method: 'patch',
    path: '/trips',
    summary: 'Set the purpose of several trips of a car, all or none',
    body: setTripsPurposeRequestSchema,
    handle: ({ context, getScope, body }) =>
      setTripsPurpose(context, getScope(body.carId), body),
  }),
  defineRoute({
    method: 'get',
    path: '/trips/:id',
    summary: 'Read a trip with its edits and suggestions',
    params: idParamsSchema,
    result: tripDetailsSchema,
    handle: ({ context, userId, params }) =>
      getTripDetails(context, userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/trips/:id',
    summary: 'Describe a trip, assign it as the owner, or claim an Unknown one',
    params: idParamsSchema,
    body: updateTripRequestSchema,
    result: tripDetailsSchema,
    handle: ({ context, userId, params, body }) =>
      updateTrip(context, userId, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/current-trip',
    summary: 'Read the trip in progress, if there is one that the user may see',
    params: idParamsSchema,
    result: currentTripResultSchema,
    handle: ({ context, getScope, params }) =>
      getCurrentTrip(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/drivers',
    summary: 'List the drivers to filter trips by, or to assign a trip to',
    params: idParamsSchema,
    result: createPageSchema(tripDriverSchema),
    handle: ({ context, getScope, params }) =>
      listTripDrivers(context, getScope(params.id)),
  }),
];
