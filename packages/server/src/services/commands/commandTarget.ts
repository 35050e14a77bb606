import type { Car } from '@fobless/shared';
import type { Pool } from 'pg';
import { findAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { createCarView } from '../cars/carView';
import { selectCar } from '../cars/queries';

/** Returns the car with the user's access in any state, or null if it was never shared with them. */
export async function findCommandTarget(
  pool: Pool,
  scope: CarScope
): Promise<Car | null> {
  const [access, car] = await Promise.all([
    findAccess(pool, scope),
    selectCar(pool, scope.carId),
  ]);
  return access && car && createCarView(car, access);
}
