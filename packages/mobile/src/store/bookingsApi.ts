import { bookingSchema, SHARING_RESOURCE_TYPES } from '@fobless/shared';
import type {
  Booking,
  BookingQuery,
  CreateBookingRequest,
  UpdateBookingRequest,
} from '@fobless/shared';
import { api } from './api';

export type BookingFilter = Pick<BookingQuery, 'carId' | 'from' | 'to'>;

export const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    listBookings: build.query<Booking[], BookingFilter>({
      query: params => ({
        url: '/bookings',
        carId: params.carId,
        params,
        loadsAllPages: true,
      }),
      responseSchema: bookingSchema.array(),
      providesTags: ['bookings'],
    }),
    getBooking: build.query<Booking, string>({
      query: bookingId => ({ url: `/bookings/${bookingId}` }),
      responseSchema: bookingSchema,
      providesTags: ['bookings'],
    }),
    // A refused request invalidates too, so a form learns of the booking that caused a 409.
    createBooking: build.mutation<Booking, CreateBookingRequest>({
      query: data => ({ url: '/bookings', method: 'POST', data }),
      responseSchema: bookingSchema,
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
    updateBooking: build.mutation<
      Booking,
      { bookingId: string; changes: UpdateBookingRequest }
    >({
      query: ({ bookingId, changes }) => ({
        url: `/bookings/${bookingId}`,
        method: 'PATCH',
        data: changes,
      }),
      responseSchema: bookingSchema,
      invalidatesTags: SHARING_RESOURCE_TYPES,
    }),
  }),
});
