import { getUnitRefusal } from '@fobless/shared';
import type {
  Car,
  CarDetails,
  UnitCapabilities,
  UpdateCarRequest,
} from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError, createInvalidInputError } from '../../helpers/ApiError';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { scheduleTripsWithoutFuel } from '../trips/derivation/scheduleQueries';
import { createCarView } from './carView';
import { lockCar, updateCarDetails } from './queries';
import { getCarRow } from './readCars';

const DEFAULT_DETAILS = {
  color: 'white',
  tankLitres: null,
  fuelPricePerLitre: null,
  fuelEconomyRefId: null,
  currency: 'EUR',
  timeZone: 'UTC',
  isStartPermitRequired: false,
} satisfies Partial<CarDetails>;

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also accepts an offset such as +01:00, which ignores daylight saving time.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

/** Applies the checks that need the server's time zone database or the unit. */
export function assertCarDetailsValid(
  details: Partial<CarDetails>,
  unit: UnitCapabilities
): void {
  if (details.timeZone && !isTimeZoneName(details.timeZone)) {
    throw createInvalidInputError({ timeZone: 'invalidTimeZone' });
  }
  const refusal = getUnitRefusal(unit, 'startPermit');
  if (details.isStartPermitRequired && refusal) {
    throw new ApiError(
      refusal,
      'isStartPermitRequired needs a unit that supports startPermit',
      {
        fields: { isStartPermitRequired: 'invalid' },
      }
    );
  }
}

export function applyDefaultDetails(details: CarDetails): Required<CarDetails> {
  return { ...DEFAULT_DETAILS, ...details };
}

export function updateCar(
  { pool }: Context,
  scope: CarScope,
  changes: UpdateCarRequest
): Promise<Car> {
  const { carId } = scope;
  return runInTransaction(pool, async db => {
    const access = await requireOwnerAccess(db, scope);
    await lockCar(db, carId);
    const previousCar = await getCarRow(db, carId);
    const car = { ...previousCar, ...changes };
    assertCarDetailsValid(changes, car.unit);
    await updateCarDetails(db, carId, car);
    // The gauge gives no litres without a tank size.
    if (previousCar.tankLitres === null && car.tankLitres !== null) {
      await scheduleTripsWithoutFuel(db, carId, scope.now);
    }
    await publishSignals(db, [
      { type: 'carResourceChanged', carId, resourceType: 'cars' },
      { type: 'unitConfigChanged', unitId: car.unitId },
    ]);
    return createCarView(car, access);
  });
}
