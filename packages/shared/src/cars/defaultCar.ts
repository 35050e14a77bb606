// The car that voice, shortcuts and the watch act on.
import { z } from 'zod';
import { errorCodeSchema } from '../common';
import { carSchema } from './schemas';
import type { Car } from './schemas';
import { carStatusSchema } from './status';

/** All that a limited token can read. It holds no position. */
export const carOverviewSchema = z.object({
  ...carSchema.pick({ id: true, name: true }).shape,
  ...carStatusSchema.pick({
    locked: true,
    engineOn: true,
    fuelPct: true,
    updatedAt: true,
  }).shape,
  /** Why lock and unlock are refused, or null if they are allowed. */
  lockRefusal: errorCodeSchema.nullable(),
});
export type CarOverview = z.infer<typeof carOverviewSchema>;

function compareAcceptanceTimes(car: Car, other: Car): number {
  return (car.access.acceptedAt ?? '').localeCompare(
    other.access.acceptedAt ?? ''
  );
}

/**
 * Returns the chosen car. If none in `cars` is chosen, returns the one that the
 * user has had longest, so that a new car never takes over a spoken "unlock".
 */
export function findDefaultCar(
  cars: Car[],
  defaultCarId: string | null
): Car | undefined {
  return (
    cars.find(car => car.id === defaultCarId) ??
    [...cars].sort(compareAcceptanceTimes)[0]
  );
}
