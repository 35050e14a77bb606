import {
  bookingQuerySchema,
  bookingSchema,
  createBookingRequestSchema,
  createPageSchema,
  idParamsSchema,
  updateBookingRequestSchema,
} from '@fobless/shared';
import { createBooking } from '../../services/bookings/createBooking';
import { getBooking, listBookings } from '../../services/bookings/readBookings';
import { updateBooking } from '../../services/bookings/updateBooking';
import { defineRoute } from '../defineRoute';

export const bookingRoutes = [
  defineRoute({
    method: 'post',
    path: '/bookings',
    summary:
      'Book a car. A 409 names the overlapping booking and the next free slot',
    body: createBookingRequestSchema,
    result: bookingSchema,
    status: 201,
    handle: ({ context, getScope, body }) =>
      createBooking(context, getScope(body.carId), body),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings',
    summary: "List a car's bookings in every state, earliest first",
    query: bookingQuerySchema,
    result: createPageSchema(bookingSchema),
    handle: ({ context, getScope, query }) =>
      listBookings(context, getScope(query.carId), query),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/:id',
    summary: 'Read a booking',
    params: idParamsSchema,
    result: bookingSchema,
    handle: ({ context, userId, params }) =>
      getBooking(context, userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/bookings/:id',
    summary: 'Approve, cancel, end, move or extend a booking',
    params: idParamsSchema,
    body: updateBookingRequestSchema,
    result: bookingSchema,
    handle: ({ context, userId, params, body }) =>
      updateBooking(context, userId, params.id, body),
  }),
];
