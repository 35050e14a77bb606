import {
  createPageSchema,
  currentTripResultSchema,
  recentConsumptionSchema,
  tripDetailsSchema,
  tripDriverSchema,
  tripSchema,
  tripStatisticsSchema,
  usageSchema,
} from '@fobless/shared';
import type {
  CurrentTripResult,
  Page,
  RecentConsumption,
  StatisticsInterval,
  Trip,
  TripDetails,
  TripDriver,
  TripFilter,
  TripStatistics,
  UpdateTripRequest,
  Usage,
} from '@fobless/shared';
import { api } from './api';
import { CURSOR_PAGINATION } from './pagination';
import type { Cursor } from './pagination';

export const tripsApi = api.injectEndpoints({
  endpoints: build => ({
    listTrips: build.infiniteQuery<
      Page<Trip>,
      TripFilter & { carId: string },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/trips',
        carId: queryArg.carId,
        params: { ...queryArg, cursor },
      }),
      responseSchema: createPageSchema(tripSchema),
      providesTags: ['trips'],
    }),
    getTrip: build.query<TripDetails, string>({
      query: tripId => ({ url: `/trips/${tripId}` }),
      responseSchema: tripDetailsSchema,
      providesTags: ['trips'],
    }),
    updateTrip: build.mutation<
      TripDetails,
      { tripId: string; changes: UpdateTripRequest }
    >({
      query: ({ tripId, changes }) => ({
        url: `/trips/${tripId}`,
        method: 'PATCH',
        data: changes,
      }),
      responseSchema: tripDetailsSchema,
      invalidatesTags: ['trips'],
    }),
    getCurrentTrip: build.query<CurrentTripResult, string>({
      query: carId => ({ url: `/cars/${carId}/current-trip`, carId }),
      responseSchema: currentTripResultSchema,
      providesTags: ['trips'],
    }),
    listTripDrivers: build.query<TripDriver[], string>({
      query: carId => ({
        url: `/cars/${carId}/drivers`,
        carId,
        loadsAllPages: true,
      }),
      responseSchema: tripDriverSchema.array(),
      providesTags: ['access'],
    }),
    getTripStatistics: build.query<
      TripStatistics,
      { carId: string; interval: StatisticsInterval }
    >({
      query: ({ carId, interval }) => ({
        url: `/cars/${carId}/statistics`,
        carId,
        params: { interval },
      }),
      responseSchema: tripStatisticsSchema,
      providesTags: ['trips'],
    }),
    getRecentConsumption: build.query<RecentConsumption, string>({
      query: carId => ({ url: `/cars/${carId}/consumption`, carId }),
      responseSchema: recentConsumptionSchema,
      providesTags: ['trips'],
    }),
    getUsage: build.query<Usage, { carId: string; month: string }>({
      query: ({ carId, month }) => ({
        url: `/cars/${carId}/usage`,
        carId,
        params: { month },
      }),
      responseSchema: usageSchema,
      providesTags: ['trips'],
    }),
  }),
});
