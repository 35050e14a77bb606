import {
  carOverviewSchema,
  carSchema,
  carStatusSchema,
  createCarRequestSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  pairUnitRequestSchema,
  unitActivationSchema,
  unitCapabilitiesSchema,
  updateCarRequestSchema,
} from '@fobless/shared';
import { updateCar } from '../services/cars/carDetails';
import { createCar, deleteCar } from '../services/cars/pairing';
import {
  getCar,
  getCarStatus,
  getDefaultCarOverview,
  listCars,
} from '../services/cars/readCars';
import { validatePairing } from '../services/units/activation';
import { defineRoute } from './defineRoute';

export const carRoutes = [
  defineRoute({
    method: 'post',
    path: '/units/pair',
    summary: 'Check a serial and activation code without using the code up',
    body: pairUnitRequestSchema,
    result: unitCapabilitiesSchema,
    handle: ({ context, userId, body }) =>
      validatePairing(context, userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/cars',
    summary: 'Pair a unit and create its car',
    body: createCarRequestSchema,
    result: carSchema,
    status: 201,
    handle: ({ context, userId, body }) => createCar(context, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/cars',
    summary: 'List the cars to which the user has active access, oldest first',
    query: pageQuerySchema,
    result: createPageSchema(carSchema),
    handle: ({ context, userId, query }) => listCars(context, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id',
    summary: 'Read a car',
    params: idParamsSchema,
    result: carSchema,
    handle: ({ context, getScope, params }) =>
      getCar(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'patch',
    path: '/cars/:id',
    summary: "Change a car's details. Owner only",
    params: idParamsSchema,
    body: updateCarRequestSchema,
    result: carSchema,
    handle: ({ context, getScope, params, body }) =>
      updateCar(context, getScope(params.id), body),
  }),
  defineRoute({
    method: 'delete',
    path: '/cars/:id',
    summary:
      'Delete a car and its history, and get a new activation code. Owner only',
    params: idParamsSchema,
    result: unitActivationSchema,
    handle: ({ context, getScope, params }) =>
      deleteCar(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/cars/:id/status',
    summary: 'Read the stored status. It never contacts the unit',
    params: idParamsSchema,
    result: carStatusSchema,
    handle: ({ context, getScope, params }) =>
      getCarStatus(context, getScope(params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/me/default-car',
    summary: 'Read an overview of the default car, for a watch or a shortcut',
    allowsLimitedToken: true,
    result: carOverviewSchema,
    handle: ({ context, userId }) => getDefaultCarOverview(context, userId),
  }),
];
