import {
  createPageSchema,
  driverConnectionRequestSchema,
  driverDeviceSchema,
  enrolDriverDeviceRequestSchema,
  idParamsSchema,
  pageQuerySchema,
} from '@fobless/shared';
import {
  enrolDriverDevice,
  listDriverDevices,
  removeDriverDevice,
  reportDriverConnection,
} from '../../services/drivers/driverDevices';
import { defineRoute } from '../defineRoute';

export const driverDeviceRoutes = [
  defineRoute({
    method: 'post',
    path: '/driver-devices',
    summary:
      "Enrol a phone for driver recognition. It replaces that phone's enrolment for the car",
    body: enrolDriverDeviceRequestSchema,
    result: driverDeviceSchema,
    status: 201,
    handle: ({ context, getScope, body }) =>
      enrolDriverDevice(context, getScope(body.carId), body),
  }),
  defineRoute({
    method: 'get',
    path: '/driver-devices',
    summary: "List the user's enrolments, oldest first",
    query: pageQuerySchema,
    result: createPageSchema(driverDeviceSchema),
    handle: ({ context, userId, query }) =>
      listDriverDevices(context, userId, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/driver-devices/:id',
    summary: 'Remove an enrolment. Past trips keep their driver',
    params: idParamsSchema,
    handle: ({ context, userId, params }) =>
      removeDriverDevice(context, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/driver-devices/:id/connections',
    summary:
      'Report when the phone connected to the car. A late or repeated report is fine',
    params: idParamsSchema,
    body: driverConnectionRequestSchema,
    handle: ({ context, userId, params, body }) =>
      reportDriverConnection(context, userId, params.id, body.connectedAt),
  }),
];
