import {
  accessDetailsSchema,
  activityEntrySchema,
  carSchema,
  createPageSchema,
  SHARING_RESOURCE_TYPES,
  sharingSummarySchema,
} from '@fobless/shared';
import type {
  AccessDetails,
  ActivityEntry,
  Car,
  CreateAccessRequest,
  Page,
  SharingSummary,
  UpdateAccessRequest,
} from '@fobless/shared';
import { api } from './api';
import { CURSOR_PAGINATION } from './pagination';
import type { Cursor } from './pagination';

export const accessApi = api.injectEndpoints({
  endpoints: build => ({
    listInvites: build.query<AccessDetails[], void>({
      query: () => ({ url: '/access', loadsAllPages: true }),
      responseSchema: accessDetailsSchema.array(),
      providesTags: ['access'],
    }),
    listCurrentAccesses: build.query<AccessDetails[], string>({
      query: carId => ({
        url: '/access',
        carId,
        params: { carId, period: 'current' },
        loadsAllPages: true,
      }),
      responseSchema: accessDetailsSchema.array(),
      providesTags: ['access'],
    }),
    listEndedAccesses: build.infiniteQuery<Page<AccessDetails>, string, Cursor>(
      {
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: carId, pageParam: cursor }) => ({
          url: '/access',
          carId,
          params: { carId, period: 'ended', cursor },
        }),
        responseSchema: createPageSchema(accessDetailsSchema),
        providesTags: ['access'],
      }
    ),
    getAccess: build.query<AccessDetails, string>({
      query: accessId => ({ url: `/access/${accessId}` }),
      responseSchema: accessDetailsSchema,
      providesTags: ['access'],
    }),
    createAccess: build.mutation<unknown, CreateAccessRequest>({
      query: data => ({ url: '/access', method: 'POST', data }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    updateAccess: build.mutation<
      unknown,
      { accessId: string; changes: UpdateAccessRequest }
    >({
      query: ({ accessId, changes }) => ({
        url: `/access/${accessId}`,
        method: 'PATCH',
        data: changes,
      }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    removeAccess: build.mutation<unknown, string>({
      query: accessId => ({ url: `/access/${accessId}`, method: 'DELETE' }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    updateInvite: build.mutation<
      unknown,
      { accessId: string; action: 'resend' | 'accept' | 'decline' }
    >({
      query: ({ accessId, action }) => ({
        url: `/access/${accessId}/${action}`,
        method: 'POST',
      }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    getSharingSummary: build.query<SharingSummary, string>({
      query: carId => ({ url: `/cars/${carId}/sharing`, carId }),
      responseSchema: sharingSummarySchema,
      providesTags: ['access', 'bookings', 'activity'],
    }),
    listActivity: build.infiniteQuery<Page<ActivityEntry>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: carId, pageParam: cursor }) => ({
        url: `/cars/${carId}/activity`,
        carId,
        params: { cursor },
      }),
      responseSchema: createPageSchema(activityEntrySchema),
      providesTags: ['activity'],
    }),
    offerTransfer: build.mutation<unknown, { carId: string; userId: string }>({
      query: ({ carId, userId }) => ({
        url: `/cars/${carId}/transfer`,
        method: 'POST',
        data: { userId },
      }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    cancelTransfer: build.mutation<unknown, string>({
      query: carId => ({ url: `/cars/${carId}/transfer`, method: 'DELETE' }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    acceptTransfer: build.mutation<Car, string>({
      query: carId => ({
        url: `/cars/${carId}/transfer/accept`,
        method: 'POST',
      }),
      responseSchema: carSchema,
      // The car gets a new id, also as the user's default car.
      invalidatesTags: [...SHARING_RESOURCE_TYPES, 'user'],
    }),
    declineTransfer: build.mutation<unknown, string>({
      query: carId => ({
        url: `/cars/${carId}/transfer/decline`,
        method: 'POST',
      }),
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
  }),
});
