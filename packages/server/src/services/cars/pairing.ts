// Creating a car on a unit, and deleting it again.
import type {
  Car,
  CarDetails,
  CreateCarRequest,
  UnitActivation,
} from '@fobless/shared';
import type { Context } from '../../context';
import { isConstraintViolation, runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { createNotFoundError } from '../../helpers/ApiError';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { insertOwnerAccess } from '../access/accessControlQueries';
import { selectCarAccessDetails } from '../access/queries';
import { publishAccessChange } from '../access/sharingSignals';
import { attachCarToRecords, deleteCarRecords } from '../records/queries';
import {
  createPairingError,
  generateActivationCode,
  getUnpairedUnit,
} from '../units/activation';
import { updateActivationCode } from '../units/queries';
import { applyDefaultDetails, assertCarDetailsValid } from './carDetails';
import { deleteCarRow, insertCar } from './queries';
import { getCar, getCarRow } from './readCars';

/** Creates a car with its owner's access, and returns the car's id. */
export async function addCarToUnit(
  db: Database,
  { ownerId, unitId }: Pick<Car, 'ownerId' | 'unitId'>,
  details: CarDetails,
  now: Date
): Promise<string> {
  const carId = await insertCar(
    db,
    { ownerId, unitId },
    applyDefaultDetails(details),
    now
  );
  await insertOwnerAccess(db, ownerId, carId, now);
  await attachCarToRecords(db, unitId, carId);
  await publishSignals(db, [
    { type: 'userResourceChanged', userId: ownerId, resourceType: 'cars' },
    { type: 'unitConfigChanged', unitId },
  ]);
  return carId;
}

/** Deletes a car with all of its access, bookings, trips and other history. */
export async function removeCarFromUnit(
  db: Database,
  { id: carId, unitId }: Pick<Car, 'id' | 'unitId'>,
  now: Date
): Promise<void> {
  const accesses = await selectCarAccessDetails(
    db,
    { carId, period: 'current' },
    now
  );
  await deleteCarRecords(db, unitId, carId, now);
  if (!(await deleteCarRow(db, carId))) {
    throw createNotFoundError('Car', carId);
  }
  for (const access of accesses) {
    await publishAccessChange(db, access);
  }
  await publishSignals(db, [{ type: 'unitConfigChanged', unitId }]);
}

export async function createCar(
  context: Context,
  userId: string,
  { serial, code, ...details }: CreateCarRequest
): Promise<Car> {
  const unit = await getUnpairedUnit(context, userId, { serial, code });
  assertCarDetailsValid(details, unit);
  const now = context.clock.now();
  const carId = await runInTransaction(context.pool, async db => {
    await updateActivationCode(db, unit.id, null);
    return addCarToUnit(db, { ownerId: userId, unitId: unit.id }, details, now);
  }).catch((error: unknown) => {
    // A concurrent request paired the unit first.
    throw isConstraintViolation(error, 'cars_unit_id_key')
      ? createPairingError()
      : error;
  });
  return getCar(context, { userId, carId, now });
}

/** Returns the new code with which the unit can be paired again. */
export function deleteCar(
  { pool }: Context,
  scope: CarScope
): Promise<UnitActivation> {
  return runInTransaction(pool, async db => {
    await requireOwnerAccess(db, scope);
    const car = await getCarRow(db, scope.carId);
    const { activationCode, activationCodeHash } = generateActivationCode();
    await updateActivationCode(db, car.unitId, activationCodeHash);
    await removeCarFromUnit(db, car, scope.now);
    return { serial: car.unit.serial, activationCode };
  });
}
