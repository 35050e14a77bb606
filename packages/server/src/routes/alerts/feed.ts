import {
  alertPageSchema,
  alertQuerySchema,
  alertSchema,
  createPageSchema,
  deliverySchema,
  idParamsSchema,
} from '@fobless/shared';
import {
  acknowledgeAlert,
  getAlert,
  listAlertDeliveries,
  listAlerts,
} from '../../services/alerts/feed';
import { defineRoute } from '../defineRoute';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    summary: 'List the alerts that the user may see, newest first',
    query: alertQuerySchema,
    result: alertPageSchema,
    handle: ({ context, userId, query }) => listAlerts(context, userId, query),
  }),
  defineRoute({
    method: 'get',
    path: '/alerts/:id',
    summary: 'Read an alert',
    params: idParamsSchema,
    result: alertSchema,
    handle: ({ context, userId, params }) =>
      getAlert(context, userId, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/alerts/:id/ack',
    summary: 'Acknowledge an alert. The first acknowledgement stays',
    params: idParamsSchema,
    result: alertSchema,
    handle: ({ context, userId, params }) =>
      acknowledgeAlert(context, userId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/alerts/:id/deliveries',
    summary: "List an alert's messages with their states. Owner only",
    params: idParamsSchema,
    result: createPageSchema(deliverySchema),
    handle: ({ context, userId, params }) =>
      listAlertDeliveries(context, userId, params.id),
  }),
];
