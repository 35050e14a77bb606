// Responses that carry everything that one sharing screen shows.
import { z } from 'zod';
import { namedUserSchema } from '../accounts/schemas';
import { bookingSchema } from '../bookings/schemas';
import { timestampSchema } from '../common';
import { activityEntrySchema } from './activity';
import { accessSchema } from './schemas';

/** An access as the car's owner and the invited person see it. */
export const accessDetailsSchema = accessSchema.extend({
  /** Null until the invite is accepted. */
  displayName: z.string().nullable(),
  carName: z.string(),
  owner: namedUserSchema.extend({ email: z.string() }),
  /** When the invite was last mailed. */
  inviteSentAt: timestampSchema,
  /** A renter's booking. Null for the other roles. */
  rental: bookingSchema.nullable(),
});
export type AccessDetails = z.infer<typeof accessDetailsSchema>;

/** The dashboard's Sharing section. A renter gets only their own bookings. */
export const sharingSummarySchema = z.object({
  /** Who has the car now. */
  currentBooking: bookingSchema.nullable(),
  nextBooking: bookingSchema.nullable(),
  /** Null for everyone but the owner. */
  ownerSummary: z
    .object({
      driverCount: z.int(),
      renterCount: z.int(),
      inviteCount: z.int(),
      /** The bookings that wait for approval, earliest first. */
      requestedBookings: z.array(bookingSchema),
      /** The latest finished rental, while it can still be extended. */
      endedRental: bookingSchema.nullable(),
      latestActivity: activityEntrySchema.nullable(),
    })
    .nullable(),
});
export type SharingSummary = z.infer<typeof sharingSummarySchema>;
