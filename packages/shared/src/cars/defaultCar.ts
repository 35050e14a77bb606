// The car that voice, shortcuts and the watch act on.
import { z } from 'zod';
import { errorCodeSchema } from '../common';
import { carSchema } from './schemas';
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

/** Returns the chosen car, or the first one if none in `cars` is chosen. */
export function findDefaultCar<Car extends { id: string }>(
  cars: Car[],
  defaultCarId: string | null
): Car | undefined {
  return cars.find(car => car.id === defaultCarId) ?? cars[0];
}
