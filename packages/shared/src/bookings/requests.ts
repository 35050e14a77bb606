import { z } from 'zod';
import {
  idSchema,
  pageQuerySchema,
  reportAs,
  timestampInputSchema,
} from '../common';
import { isRangeOrdered, timeRangeQuerySchema } from '../common/timeRange';
import { bookingStateSchema } from './schemas';

export const createBookingRequestSchema = z
  .object({
    carId: idSchema,
    startAt: timestampInputSchema,
    endAt: timestampInputSchema,
    /** Only the owner books for someone else. */
    userId: idSchema.optional(),
  })
  .refine(
    ({ startAt, endAt }) => startAt !== endAt && isRangeOrdered(startAt, endAt),
    {
      path: ['endAt'],
      ...reportAs('endBeforeStart'),
    }
  );
export type CreateBookingRequest = z.infer<typeof createBookingRequestSchema>;

/** Changes either the state or the times. */
export const updateBookingRequestSchema = z
  .object({
    /** `confirmed` approves, `cancelled` cancels or declines, and `finished` ends the booking now. */
    state: bookingStateSchema.extract(['confirmed', 'cancelled', 'finished']),
    startAt: timestampInputSchema,
    endAt: timestampInputSchema,
  })
  .partial()
  .refine(({ state, startAt, endAt }) => !state || (!startAt && !endAt), {
    path: ['state'],
    ...reportAs('invalid'),
  });
export type UpdateBookingRequest = z.infer<typeof updateBookingRequestSchema>;

/** Selects the bookings of which any part lies between `from` and `to`. */
export const bookingQuerySchema = timeRangeQuerySchema.safeExtend({
  carId: idSchema,
  ...pageQuerySchema.shape,
});
export type BookingQuery = z.infer<typeof bookingQuerySchema>;
