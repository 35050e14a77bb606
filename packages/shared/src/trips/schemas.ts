import { z } from 'zod';
import { namedUserSchema } from '../accounts/schemas';
import { idSchema, timestampSchema } from '../common';

export const TRIP_PURPOSES = ['business', 'private', 'unset'] as const;
export const tripPurposeSchema = z.enum(TRIP_PURPOSES);
export type TripPurpose = z.infer<typeof tripPurposeSchema>;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

/** A finished trip as one user sees it. */
export const tripSchema = z.object({
  id: idSchema,
  carId: idSchema,
  /** Both are null for an unknown driver. */
  driverUserId: idSchema.nullable(),
  driverName: z.string().nullable(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  startKm: z.number(),
  endKm: z.number(),
  distanceKm: z.number(),
  /** `startKm` minus the `endKm` of the car's previous trip. Null if there is no gap. */
  odometerGapKm: z.number().nullable(),
  fuelLitres: z.number().nullable(),
  litresPer100Km: z.number().nullable(),
  cost: z.number().nullable(),
  currency: z.string(),
  purpose: tripPurposeSchema,
  note: z.string(),
  /** Empty until someone names them, and on other people's trips without `viewLocation`. */
  origin: z.string(),
  destination: z.string(),
  /** Null without a satellite fix or without `viewLocation`. */
  startPosition: positionSchema.nullable(),
  endPosition: positionSchema.nullable(),
  /** Whether the user may set the purpose, note, origin and destination. */
  canEdit: z.boolean(),
  /** Whether the user may name themselves as the driver. The owner may name anyone at any time. */
  canClaim: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;

const tripEditSchema = z.object({
  field: z.enum(['purpose', 'note', 'origin', 'destination', 'driver']),
  /** For `driver`, a display name, or null for Unknown. */
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
  /** Null once that account is deleted. */
  editorName: z.string().nullable(),
  editedAt: timestampSchema,
});
export type TripEdit = z.infer<typeof tripEditSchema>;

export const tripDetailsSchema = tripSchema.extend({
  /** Newest first. */
  edits: z.array(tripEditSchema),
  /** For an unknown driver, the holder of the booking in which the trip started. */
  suggestedDriver: namedUserSchema.nullable(),
  /** For an unnamed end, the latest name given to a place within 150 m. */
  suggestedOrigin: z.string().nullable(),
  suggestedDestination: z.string().nullable(),
});
export type TripDetails = z.infer<typeof tripDetailsSchema>;

/** The trip in progress, as far as the record of `updatedAt`. */
const currentTripSchema = tripSchema
  .pick({
    driverUserId: true,
    driverName: true,
    startAt: true,
    distanceKm: true,
    fuelLitres: true,
    litresPer100Km: true,
  })
  .extend({ updatedAt: timestampSchema });
export type CurrentTrip = z.infer<typeof currentTripSchema>;

export const currentTripResultSchema = z.object({
  trip: currentTripSchema.nullable(),
});
export type CurrentTripResult = z.infer<typeof currentTripResultSchema>;

/** A choice in a driver filter or picker. */
export const tripDriverSchema = namedUserSchema.extend({
  /** False for a former driver or renter. */
  hasAccess: z.boolean(),
});
export type TripDriver = z.infer<typeof tripDriverSchema>;
