import { deriveAllTrips } from '@fobless/dev/src/server/deriveAllTrips';
import { HOUR_MS } from '@fobless/shared';
import { storeRecords } from '../../services/records/storeRecords';
import { createTestDriver, pairTestCar } from './fixtures';
import { getTestTime, queryTestDatabase, server } from './testServer';

/** Pairs a car in Prague that has all that costs need. */
export function pairPricedCar(details = {}) {
  return pairTestCar({
    tankLitres: 50,
    fuelPricePerLitre: 1.65,
    timeZone: 'Europe/Prague',
    ...details,
  });
}

/** Returns a record for each `[timeOfDay, engineOn, odometerKm, furtherStatus]`. */
export function createTestRecords(rows) {
  return rows.map(([timeOfDay, engineOn, odometerKm, status], index) => ({
    sequenceNumber: index,
    recordedAt: getTestTime(timeOfDay),
    status: { engineOn, odometerKm, ...status },
  }));
}

export function waitForDerivation() {
  return deriveAllTrips(server.context);
}

/** Stores `records` in one commit, and waits for their trips. */
export async function storeTestRecords(car, records) {
  await storeRecords(
    server.context,
    records.map(record => ({ ...record, unitId: car.unitId }))
  );
  await waitForDerivation();
}

/** Stores the records of a one-hour trip, and returns its id. */
export async function driveTestTrip(
  car,
  {
    startAt = getTestTime('10:00'),
    startKm = 1000,
    distanceKm = 100,
    fuelLitres = 6.5,
    startPosition,
    endPosition,
  } = {}
) {
  const hasFuel = fuelLitres !== null;
  await storeTestRecords(car, [
    {
      sequenceNumber: 1,
      recordedAt: new Date(startAt).toISOString(),
      status: {
        engineOn: true,
        odometerKm: startKm,
        fuelConsumedLitres: hasFuel ? 3100 : undefined,
        ...startPosition,
      },
    },
    {
      sequenceNumber: 2,
      recordedAt: new Date(Date.parse(startAt) + HOUR_MS).toISOString(),
      status: {
        engineOn: false,
        odometerKm: startKm + distanceKm,
        fuelConsumedLitres: hasFuel ? 3100 + fuelLitres : undefined,
        ...endPosition,
      },
    },
  ]);
  const [trip] = await queryTestDatabase(
    'SELECT id FROM trips WHERE car_id = $1 AND start_at = $2',
    [car.id, startAt]
  );
  return trip.id;
}

export async function listTestTrips(user, car, filter = {}) {
  const { body } = await user.api
    .get('/trips')
    .query({ carId: car.id, ...filter })
    .expect(200);
  return body.items;
}

export async function getTestTrip(user, tripId) {
  return (await user.api.get(`/trips/${tripId}`).expect(200)).body;
}

export function requestTripEdit(user, tripId, changes) {
  return user.api.patch(`/trips/${tripId}`).send(changes);
}

export async function editTestTrip(user, tripId, changes) {
  return (await requestTripEdit(user, tripId, changes).expect(200)).body;
}

export function requestEnrolment(user, car, fields = {}) {
  return user.api.post('/driver-devices').send({
    carId: car.id,
    deviceId: 'phone-1',
    bluetoothId: 'C4:7C:8D:6A:12:01',
    ...fields,
  });
}

/** Enrols the user's phone, and reports that it connected. Returns the response. */
export async function reportTestConnection(user, car, connectedAt) {
  const { body: device } = await requestEnrolment(user, car).expect(201);
  return user.api
    .post(`/driver-devices/${device.id}/connections`)
    .send({ connectedAt });
}

/** Returns a driver whose access was accepted before the test's trips. */
export async function createEarlierDriver(
  car,
  { acceptedAt = '2026-01-01T00:00:00Z', ...fields } = {}
) {
  const driver = await createTestDriver(car, fields);
  await queryTestDatabase(
    'UPDATE accesses SET accepted_at = $2 WHERE id = $1',
    [driver.accessId, acceptedAt]
  );
  return driver;
}

export async function countTestRecords(car) {
  return (
    await queryTestDatabase('SELECT FROM records WHERE car_id = $1', [car.id])
  ).length;
}
