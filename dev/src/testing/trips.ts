// Arranges trips for screen and end-to-end tests.
import { SECOND_MS } from '@fobless/shared';
import type { Car, Page, Trip } from '@fobless/shared';
import type { BackendClient, TestUser } from './BackendClient';

const SHORT_TRIP_DISTANCE_KM = 0.5;
const SHORT_TRIP_DURATION_MS = 30 * SECOND_MS;

async function findLatestTrip(
  backend: BackendClient,
  owner: TestUser,
  car: Car
): Promise<Trip | undefined> {
  const { items } = await backend.callApi<Page<Trip>>(
    owner,
    'GET',
    `/trips?carId=${car.id}&limit=1`
  );
  return items[0];
}

async function waitForTrip(
  backend: BackendClient,
  owner: TestUser,
  car: Car
): Promise<Trip> {
  return (
    (await findLatestTrip(backend, owner, car)) ??
    waitForTrip(backend, owner, car)
  );
}

/** Drives a trip that ends now, with an unknown driver. */
export async function driveTrip(
  backend: BackendClient,
  owner: TestUser,
  car: Car,
  { distanceKm = 100, fuelLitres = 6.5 } = {}
): Promise<Trip> {
  await backend.runSimulatorAction(car, 'driveTrip', {
    distanceKm: String(distanceKm),
    fuelLitres: String(fuelLitres),
  });
  return waitForTrip(backend, owner, car);
}

/** Starts a new car's first trip, and reports 0.5 km of it. */
export async function startShortTrip(
  backend: BackendClient,
  car: Car
): Promise<void> {
  const odometerKm = (car.status?.odometerKm ?? 0) + SHORT_TRIP_DISTANCE_KM;
  await backend.sendRecord(car, { status: { engineOn: true } });
  await backend.sendRecord(car, {
    status: { odometerKm },
    recordedAt: new Date(Date.now() + SHORT_TRIP_DURATION_MS),
  });
}

/** Drives a new car's first trip. It starts now, so a driver who was just added may see it. */
export async function driveShortTrip(
  backend: BackendClient,
  owner: TestUser,
  car: Car
): Promise<Trip> {
  await startShortTrip(backend, car);
  await backend.sendRecord(car, {
    status: { engineOn: false },
    recordedAt: new Date(Date.now() + SHORT_TRIP_DURATION_MS),
  });
  return waitForTrip(backend, owner, car);
}
