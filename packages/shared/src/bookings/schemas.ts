import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

/** `startAt` is inclusive and `endAt` is exclusive. */
const timeSlotSchema = z.object({
  startAt: timestampSchema,
  endAt: timestampSchema,
});
export type TimeSlot = z.infer<typeof timeSlotSchema>;

export const bookingStateSchema = z.enum([
  'requested',
  'confirmed',
  'active',
  'finished',
  'cancelled',
]);
export type BookingState = z.infer<typeof bookingStateSchema>;

/** The car at one end of a rental. A field is null if the unit had not reported it. */
const rentalReadingSchema = z.object({
  odometerKm: z.number().nullable(),
  fuelPct: z.number().nullable(),
  locked: z.boolean().nullable(),
  engineOn: z.boolean().nullable(),
  /** The time of the unit's last record up to that end. */
  recordedAt: timestampSchema,
});
export type RentalReading = z.infer<typeof rentalReadingSchema>;

export const bookingSchema = timeSlotSchema.extend({
  id: idSchema,
  carId: idSchema,
  accessId: idSchema,
  /** Null until a renter accepts the invite. */
  userId: idSchema.nullable(),
  /** Until a renter accepts: the invited address for the owner, and null for others. */
  displayName: z.string().nullable(),
  state: bookingStateSchema,
  isRental: z.boolean(),
  /** The readings exist only for a rental, and only the owner and the renter see them. */
  startReading: rentalReadingSchema.nullable(),
  endReading: rentalReadingSchema.nullable(),
  createdAt: timestampSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

/** The `details` of a `bookingOverlap` error. */
export const bookingConflictSchema = z.object({
  /** The earliest booking that overlaps. */
  booking: bookingSchema,
  nextFreeSlot: timeSlotSchema,
});
export type BookingConflict = z.infer<typeof bookingConflictSchema>;
