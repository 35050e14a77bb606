import {
  createTestUser,
  getTestTime,
  queryTestDatabase,
} from '../../__tests__/support';
import {
  createEarlierDriver,
  driveTestTrip,
  pairPricedCar,
} from '../../__tests__/support/trips';

export const HOME = { lat: 50.0835, lon: 14.4341 };
export const PILSEN = { lat: 49.7475, lon: 13.3776 };

/** Returns a car with one Unknown trip from 10:00 to 11:00, and a driver from before it. */
export async function createSharedTrip(driverFields = {}) {
  const owner = await createTestUser({ displayName: 'Anna' });
  const { car } = await pairPricedCar({ owner });
  const driver = await createEarlierDriver(car, {
    displayName: 'Tomáš',
    ...driverFields,
  });
  const tripId = await driveTestTrip(car, {
    startPosition: HOME,
    endPosition: PILSEN,
  });
  return { owner, car, driver, tripId };
}

export function insertBookingAroundTrip(car, driver) {
  return queryTestDatabase(
    `INSERT INTO bookings (car_id, access_id, start_at, end_at, state, created_at)
     VALUES ($1, $2, $3, $4, 'confirmed', $3)`,
    [car.id, driver.accessId, getTestTime('09:30'), getTestTime('11:30')]
  );
}
