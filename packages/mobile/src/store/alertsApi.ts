import { alertPageSchema, alertSchema, deliverySchema } from '@fobless/shared';
import type { Alert, AlertPage, AlertQuery, Delivery } from '@fobless/shared';
import { api } from './api';
import { CURSOR_PAGINATION } from './pagination';
import type { Cursor } from './pagination';

export type AlertFilter = Pick<AlertQuery, 'carId' | 'isAcknowledged' | 'type'>;

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.infiniteQuery<AlertPage, AlertFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/alerts',
        carId: filter.carId,
        params: { ...filter, cursor },
      }),
      responseSchema: alertPageSchema,
      providesTags: ['alerts'],
    }),
    getAlert: build.query<Alert, string>({
      query: alertId => ({ url: `/alerts/${alertId}` }),
      responseSchema: alertSchema,
      providesTags: ['alerts'],
    }),
    acknowledgeAlert: build.mutation<unknown, string>({
      query: alertId => ({ url: `/alerts/${alertId}/ack`, method: 'POST' }),
      invalidatesTags: ['alerts'],
    }),
    listAlertDeliveries: build.query<Delivery[], string>({
      query: alertId => ({
        url: `/alerts/${alertId}/deliveries`,
        loadsAllPages: true,
      }),
      responseSchema: deliverySchema.array(),
      providesTags: ['alerts'],
    }),
  }),
});
