// Ten weeks of trips for each household car, derived from simulated records.
import type { Context } from '@fobless/server/context';
import { queryRows, runInTransaction } from '@fobless/server/db/query';
import { storeRecords } from '@fobless/server/services/records/storeRecords';
import { updateEditableFields } from '@fobless/server/services/trips/editQueries';
import { selectTripsOldestFirst } from '@fobless/server/services/trips/queries';
import { requireTripSelection } from '@fobless/server/services/trips/tripSelection';
import { sumValues, tierSchema } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { deriveAllTrips } from '../server/deriveAllTrips';
import { resetCarStatus } from '../simulator/shiftRecentHistory';
import { simulateDrive } from '../simulator/simulateDrive';
import { SIMULATED_TANK_LITRES } from '../simulator/SimulatedVehicle';
import type { VehicleStatus } from '../simulator/SimulatedVehicle';
import type { SeedUsers } from './accounts';
import { OUTINGS_BY_CAR } from './outings';
import { planTrips } from './planTrips';
import type { PlannedTrip } from './planTrips';
import type { SeedContext } from './SeedContext';

const MIN_FUEL_PCT = 25;
const EDIT_DELAY_MINUTES = 7;

/** Returns the status from which driving all of `trips` leads to `finalStatus`. */
function getStatusBefore(
  trips: PlannedTrip[],
  finalStatus: VehicleStatus
): VehicleStatus {
  const fuelLitres = sumValues(trips.map(trip => trip.fuelLitres));
  const unwrappedFuelPct =
    finalStatus.fuelPct + (fuelLitres / SIMULATED_TANK_LITRES) * 100;
  return {
    ...finalStatus,
    locked: true,
    odometerKm:
      finalStatus.odometerKm - sumValues(trips.map(trip => trip.distanceKm)),
    fuelConsumedLitres: finalStatus.fuelConsumedLitres - fuelLitres,
    // Each wrap-around is a refuel between two trips.
    fuelPct:
      MIN_FUEL_PCT + ((unwrappedFuelPct - MIN_FUEL_PCT) % (100 - MIN_FUEL_PCT)),
  };
}

function storeTripRecords(
  context: Context,
  car: Car,
  trips: PlannedTrip[],
  finalStatus: VehicleStatus
): Promise<void> {
  const records = trips.flatMap((trip, index) => {
    const { lat, lon } = trip.origin;
    return simulateDrive(
      { ...getStatusBefore(trips.slice(index), finalStatus), lat, lon },
      trip
    );
  });
  return storeRecords(
    context,
    records.map(({ recordedAt, status }, sequenceNumber) => ({
      unitId: car.unitId,
      sequenceNumber,
      recordedAt: recordedAt.toISOString(),
      status,
    }))
  );
}

async function storeConnections(
  { pool }: Context,
  car: Car,
  trips: PlannedTrip[],
  users: SeedUsers
): Promise<void> {
  const recognisedTrips = trips.filter(trip => trip.isDriverRecognised);
  await queryRows(
    pool,
    `INSERT INTO driver_connections (car_id, connected_at, user_id)
     SELECT $1, * FROM unnest($2::timestamptz[], $3::uuid[])`,
    [
      car.id,
      recognisedTrips.map(trip => trip.startAt),
      recognisedTrips.map(trip => users[trip.outing.driver].id),
    ]
  );
}

/** Each recognised driver describes their trip on arrival. Unknown trips stay blank. */
function describeTrips(
  { pool, clock }: Context,
  car: Car,
  plannedTrips: PlannedTrip[]
): Promise<void> {
  return runInTransaction(pool, async db => {
    const selection = await requireTripSelection(db, {
      userId: car.ownerId,
      carId: car.id,
      now: clock.now(),
    });
    const bounds = {
      cursorTime: null,
      cursorId: null,
      rowLimit: plannedTrips.length,
    };
    const trips = await selectTripsOldestFirst(db, selection, bounds);
    for (const [
      index,
      { outing, origin, destination },
    ] of plannedTrips.entries()) {
      const trip = trips[index];
      if (trip?.driverUserId) {
        const now = addMinutes(trip.endAt, EDIT_DELAY_MINUTES);
        const { purpose, note = '' } = outing;
        await updateEditableFields(
          db,
          { userId: trip.driverUserId, carId: car.id, now },
          [
            {
              ...trip,
              purpose,
              note,
              origin: origin.name,
              destination: destination.name,
            },
          ]
        );
      }
    }
  });
}

export async function seedTrips({
  server: { context },
  fleet,
  users,
  cars,
}: SeedContext): Promise<void> {
  for (const tier of tierSchema.options) {
    const car = cars[tier];
    const { vehicle } = fleet.getUnit(car.unit.serial);
    const { status } = vehicle;
    const home = { name: 'Home', lat: status.lat, lon: status.lon };
    const trips = planTrips(OUTINGS_BY_CAR[tier], home, context.clock.now());
    await storeConnections(context, car, trips, users);
    // The status then names who parked the car.
    await resetCarStatus(context.pool, car.id);
    await storeTripRecords(context, car, trips, status);
    vehicle.reportStatus();
    await deriveAllTrips(context);
    await describeTrips(context, car, trips);
  }
}
