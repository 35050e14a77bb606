import {
  createPageSchema,
  logbookTotalsSchema,
  MINUTE_MS,
  tripDetailsSchema,
  tripDriverSchema,
  tripSchema,
  usageSchema,
} from '@fobless/shared';
import type {
  LogbookQuery,
  LogbookTotals,
  Page,
  SetTripsPurposeRequest,
  Trip,
  TripDetails,
  TripDriver,
  UpdateTripRequest,
  Usage,
} from '@fobless/shared';
import { saveResponseAsFile } from '../helpers/downloads';
import type { Filters } from '../helpers/filters';
import { api } from './api';

// The timeout covers the whole body, and years of trips are several megabytes.
const EXPORT_TIMEOUT_MS = 5 * MINUTE_MS;

export const tripsApi = api.injectEndpoints({
  endpoints: build => ({
    listTrips: build.query<
      Page<Trip>,
      Filters & { limit: number; cursor?: string }
    >({
      query: ({ period, ...params }) => ({
        url: '/trips',
        params: { ...params, ...period },
      }),
      responseSchema: createPageSchema(tripSchema),
      providesTags: ['tripList'],
    }),
    listAllTrips: build.mutation<Trip[], Filters>({
      query: ({ period, ...params }) => ({
        url: '/trips',
        params: { ...params, ...period },
        loadsAllPages: true,
      }),
      responseSchema: tripSchema.array(),
    }),
    getTrip: build.query<TripDetails, string>({
      query: tripId => ({ url: `/trips/${tripId}` }),
      responseSchema: tripDetailsSchema,
      providesTags: ['tripDetails'],
    }),
    // Leaves `tripList` valid: a trip that no longer matches the filters stays while it is edited.
    updateTrip: build.mutation<
      TripDetails,
      { tripId: string; changes: UpdateTripRequest }
    >({
      query: ({ tripId, changes }) => ({
        url: `/trips/${tripId}`,
        method: 'PATCH',
        body: changes,
      }),
      responseSchema: tripDetailsSchema,
      invalidatesTags: trip => (trip ? ['tripDetails', 'totals'] : []),
    }),
    setTripsPurpose: build.mutation<unknown, SetTripsPurposeRequest>({
      query: body => ({ url: '/trips', method: 'PATCH', body }),
      invalidatesTags: (_result, error) =>
        error ? [] : ['tripList', 'tripDetails', 'totals'],
    }),
    listDrivers: build.query<TripDriver[], string>({
      query: carId => ({ url: `/cars/${carId}/drivers`, loadsAllPages: true }),
      responseSchema: tripDriverSchema.array(),
    }),
    getTotals: build.query<LogbookTotals, Filters>({
      query: ({ carId, period, ...params }) => ({
        url: `/cars/${carId}/logbook/totals`,
        params: { ...params, ...period },
      }),
      responseSchema: logbookTotalsSchema,
      providesTags: ['totals'],
    }),
    getUsage: build.query<Usage, Filters>({
      query: ({ carId, period }) => ({
        url: `/cars/${carId}/usage`,
        params: { ...period },
      }),
      responseSchema: usageSchema,
      providesTags: ['totals'],
    }),
    downloadLogbook: build.mutation<
      unknown,
      Filters & Pick<LogbookQuery, 'format' | 'locale'>
    >({
      query: ({ carId, period, ...params }) => ({
        url: `/cars/${carId}/logbook`,
        params: { ...params, ...period },
        timeout: EXPORT_TIMEOUT_MS,
        responseHandler: response =>
          response.ok ? saveResponseAsFile(response) : response.json(),
      }),
    }),
  }),
});
