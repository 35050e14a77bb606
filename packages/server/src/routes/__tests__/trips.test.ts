import { HOUR_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  getError,
  getTestTime,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import {
  createTestBooking,
  requestBookingUpdate,
} from '../../__tests__/support/sharing';
import {
  createTestRecords,
  driveTestTrip,
  editTestTrip,
  getTestTrip,
  listTestTrips,
  pairPricedCar,
  storeTestRecords,
} from '../../__tests__/support/trips';
import { createSharedTrip, HOME, insertBookingAroundTrip } from './sharedTrip';

setUpTestServer();

async function listTripIds(user, car, filter) {
  return (await listTestTrips(user, car, filter)).map(trip => trip.id);
}

describe('GET /trips', () => {
  it('pages newest first', async () => {
    const { owner, car, tripId } = await createSharedTrip();
    const olderId = await driveTestTrip(car, {
      startAt: getTestTime('07:00'),
      startKm: 900,
    });

    const { body } = await owner.api
      .get('/trips')
      .query({ carId: car.id, limit: 1 });

    expect(body.items).toMatchObject([{ id: tripId }]);
    expect(await listTripIds(owner, car, { cursor: body.nextCursor })).toEqual([
      olderId,
    ]);
  });

  it.each([
    [{ from: getTestTime('10:00') }, 1],
    [{ to: getTestTime('10:00') }, 0],
    [{ firstDate: '2027-01-08', lastDate: '2027-01-08' }, 1],
    [{ lastDate: '2027-01-07' }, 0],
    [{ month: '2026-12' }, 0],
    [{ driverUserId: 'unknown' }, 1],
    [{ driverUserId: '00000000-0000-0000-0000-000000000000' }, 0],
    [{ purpose: 'unset' }, 1],
    [{ purpose: 'business' }, 0],
  ])('with the filter %o returns %s trips', async (filter, expectedCount) => {
    const { owner, car } = await pairPricedCar();
    await driveTestTrip(car);

    expect(await listTestTrips(owner, car, filter)).toHaveLength(expectedCount);
  });

  it.each([
    [{ month: '2026-13' }, { month: 'invalidTime' }],
    [{ firstDate: '2026-02-30' }, { firstDate: 'invalidTime' }],
    [
      { from: getTestTime('11:00'), to: getTestTime('10:00') },
      { to: 'endBeforeStart' },
    ],
  ])('returns 400 for %o', async (filter, fields) => {
    const { owner, car } = await pairPricedCar();

    const response = await owner.api
      .get('/trips')
      .query({ carId: car.id, ...filter });

    expect(getError(response)).toEqual({
      status: 400,
      code: 'invalidInput',
      fields,
    });
  });

  it('shows the odometer gap to a previous trip that the filter leaves out', async () => {
    const { owner, car } = await createSharedTrip();
    await driveTestTrip(car, { startAt: getTestTime('07:00'), startKm: 888 });

    expect(
      await listTestTrips(owner, car, { from: getTestTime('09:00') })
    ).toMatchObject([{ odometerGapKm: 12 }]);
  });
});

describe('trip visibility', () => {
  it('shows a driver who was added today no earlier trip', async () => {
    const { car } = await createSharedTrip();

    expect(await listTestTrips(await createTestDriver(car), car)).toEqual([]);
  });

  it('shows only their own trips to a driver without viewStats', async () => {
    const { owner, car, driver, tripId } = await createSharedTrip({
      permissions: [],
    });
    await driveTestTrip(car, { startAt: getTestTime('07:00'), startKm: 900 });
    await editTestTrip(owner, tripId, { driverUserId: driver.id });

    expect(await listTripIds(driver, car)).toEqual([tripId]);
  });

  it('shows an Unknown trip in their booking to a driver without viewStats', async () => {
    const { car, driver } = await createSharedTrip({
      permissions: [],
      requiresBooking: true,
    });
    await insertBookingAroundTrip(car, driver);

    expect(await listTestTrips(driver, car)).toMatchObject([
      { canClaim: true, canEdit: false },
    ]);
  });

  it('hides an Unknown trip from a driver who books its time afterwards', async () => {
    const { car, driver } = await createSharedTrip({ permissions: [] });

    await createTestBooking(driver, car, '09:30', '13:00');

    expect(await listTestTrips(driver, car)).toEqual([]);
  });

  it('hides an Unknown trip from a driver who moves a booking back over it', async () => {
    const { car, driver } = await createSharedTrip({ permissions: [] });
    const booking = await createTestBooking(driver, car, '16:00', '17:00');
    server.clock.advanceBy(3 * HOUR_MS);
    await driveTestTrip(car, { startAt: getTestTime('13:00'), startKm: 1100 });

    await requestBookingUpdate(driver, booking.id, {
      startAt: getTestTime('09:30'),
    }).expect(200);

    expect(await listTestTrips(driver, car)).toEqual([]);
  });

  it('keeps showing the Unknown trip of a running booking that is moved', async () => {
    const { car, driver } = await createSharedTrip({ permissions: [] });
    const booking = await createTestBooking(driver, car, '12:30', '17:00');
    server.clock.advanceBy(3 * HOUR_MS);
    const tripId = await driveTestTrip(car, {
      startAt: getTestTime('13:00'),
      startKm: 1100,
    });

    await requestBookingUpdate(driver, booking.id, {
      startAt: getTestTime('09:30'),
    }).expect(200);

    expect(await listTripIds(driver, car)).toEqual([tripId]);
  });

  it('hides the trip in progress from a driver without viewStats', async () => {
    const { car, driver } = await createSharedTrip({ permissions: [] });
    await storeTestRecords(
      car,
      createTestRecords([
        ['11:50', true, 1100],
        ['11:55', true, 1104],
      ])
    );

    const { body } = await driver.api.get(`/cars/${car.id}/current-trip`);

    expect(body).toEqual({ trip: null });
  });

  it('hides positions and place names from a driver without viewLocation', async () => {
    const { owner, driver, tripId } = await createSharedTrip({
      permissions: ['viewStats'],
    });
    await editTestTrip(owner, tripId, { origin: 'Home' });

    expect(await getTestTrip(driver, tripId)).toMatchObject({
      startPosition: null,
      endPosition: null,
      origin: '',
      suggestedOrigin: null,
      edits: [],
    });
  });

  it('lists to a driver only the people whose trips they see', async () => {
    const { car, driver } = await createSharedTrip();

    const { body } = await driver.api.get(`/cars/${car.id}/drivers`);

    expect(body.items).toEqual([
      { id: driver.id, displayName: 'Tomáš', hasAccess: true },
    ]);
  });
});

describe('GET /trips/:id', () => {
  it('suggests the holder of the booking, and does not assume them', async () => {
    const { owner, car, driver, tripId } = await createSharedTrip();
    await insertBookingAroundTrip(car, driver);

    expect(await getTestTrip(owner, tripId)).toMatchObject({
      driverUserId: null,
      suggestedDriver: { id: driver.id, displayName: 'Tomáš' },
    });
  });

  it.each([
    [140, 'Home'],
    [160, null],
  ])(
    'for a place %s m from a named one suggests %s',
    async (distanceMetres, expected) => {
      const { owner, car, tripId } = await createSharedTrip();
      await editTestTrip(owner, tripId, { origin: 'Home' });
      const endPosition = { ...HOME, lat: HOME.lat + distanceMetres / 111_195 };

      const otherId = await driveTestTrip(car, {
        startAt: getTestTime('07:00'),
        startKm: 900,
        endPosition,
      });

      expect((await getTestTrip(owner, otherId)).suggestedDestination).toBe(
        expected
      );
    }
  );

  it("shows a deleted driver's trip as Unknown, also in its edits", async () => {
    const { owner, driver, tripId } = await createSharedTrip();
    await editTestTrip(driver, tripId, { driverUserId: driver.id });

    await driver.api.delete('/me').expect(204);

    expect(await getTestTrip(owner, tripId)).toMatchObject({
      driverName: null,
      edits: [{ newValue: null, editorName: null }],
    });
  });
});
