import { z } from 'zod';
import { namedUserSchema } from '../accounts/schemas';
import { idSchema, MINUTE_MS, timestampSchema } from '../common';

const STATUS_STALE_AFTER_MS = 10 * MINUTE_MS;

/** A satellite receiver reports a few km/h for a car that stands still. */
export const MAX_STATIONARY_SPEED_KMH = 3;

/** A phone that connects up to this long before the engine starts names the driver. */
export const DRIVER_CONNECTION_LEAD_MS = 5 * MINUTE_MS;

const flagSchema = z.boolean().nullable();
const readingSchema = z.number().nullable();

/** A field is null when the unit does not report it or the user may not see it. */
export const carStatusSchema = z.object({
  carId: idSchema,
  lat: readingSchema,
  lon: readingSchema,
  positionUpdatedAt: timestampSchema.nullable(),
  speedKmh: readingSchema,
  locked: flagSchema,
  /** True means open. */
  doors: z.object({
    fl: flagSchema,
    fr: flagSchema,
    rl: flagSchema,
    rr: flagSchema,
    trunk: flagSchema,
  }),
  windowsClosed: flagSchema,
  lightsOn: flagSchema,
  hazardsOn: flagSchema,
  engineOn: flagSchema,
  /** When `engineOn` last changed. */
  engineChangedAt: timestampSchema.nullable(),
  /** True while a remote start or the auxiliary heater runs. */
  climateOn: flagSchema,
  batteryV: readingSchema,
  fuelPct: readingSchema,
  odometerKm: readingSchema,
  immobilized: flagSchema,
  /** When the latest start permit ends or ended. Null once it is used, and while the car is immobilized. */
  startPermitEndsAt: timestampSchema.nullable(),
  /** Whether a driver's phone connected for the current or latest engine run. */
  isDriverRecognised: z.boolean(),
  /** That driver, for users who may see the trip. */
  driver: namedUserSchema.nullable(),
  /** Null until the unit's first record. */
  updatedAt: timestampSchema.nullable(),
});
export type CarStatus = z.infer<typeof carStatusSchema>;

export function isStatusStale(
  status: Pick<CarStatus, 'updatedAt'>,
  now: Date
): boolean {
  return (
    status.updatedAt === null ||
    now.getTime() - Date.parse(status.updatedAt) > STATUS_STALE_AFTER_MS
  );
}

export function isCarMoving(status: CarStatus): boolean {
  return (status.speedKmh ?? 0) > MAX_STATIONARY_SPEED_KMH;
}

export type StatusWarning = 'unlockedParked' | 'runningWithoutDriver';

/** Returns the dashboard's warning. An unknown value never causes one. */
export function getStatusWarning(status: CarStatus): StatusWarning | null {
  if (isCarMoving(status)) {
    return null;
  }
  if (status.engineOn === false && status.locked === false) {
    return 'unlockedParked';
  }
  return status.engineOn && !status.isDriverRecognised
    ? 'runningWithoutDriver'
    : null;
}
