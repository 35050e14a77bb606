import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  getTestTime,
  pairTestCar,
  queryTestDatabase,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  createTestRenter,
  requestBookingUpdate,
  runSharingJobsAt,
} from '../../../__tests__/support/sharing';
import {
  createTestRecords,
  storeTestRecords,
} from '../../../__tests__/support/trips';

setUpTestServer();

/** Creates a rental from 14:00 to 16:00 of a car that last reported 1,000 km at 12:00. */
async function setUpRental() {
  const { owner, car } = await pairTestCar();
  const { bookingId } = await createTestRenter(owner, car, '14:00', '16:00');
  await storeTestRecords(
    car,
    createTestRecords([['12:00', false, 1000, { fuelPct: 80 }]])
  );

  /** Ends the rental, uploads `rows` at 17:00, and returns the rental after that. */
  async function uploadLateRecords(rows) {
    await runSharingJobsAt('17:00');
    await storeTestRecords(car, createTestRecords(rows));
    await runSharingJobsAt('17:00');
    return (await owner.api.get(`/bookings/${bookingId}`).expect(200)).body;
  }

  return { owner, car, bookingId, uploadLateRecords };
}

describe("a rental's readings", () => {
  it('follow records that arrive after the end', async () => {
    const { uploadLateRecords } = await setUpRental();

    const rental = await uploadLateRecords([
      ['13:55', false, 1020, { fuelPct: 77 }],
      ['15:55', false, 1120, { fuelPct: 64 }],
      ['16:30', false, 1130, { fuelPct: 63 }],
    ]);

    expect(rental).toMatchObject({
      startReading: { odometerKm: 1020, fuelPct: 77 },
      endReading: { odometerKm: 1120, fuelPct: 64 },
    });
  });

  it('end at the time at which the rental was cancelled', async () => {
    const { owner, bookingId, uploadLateRecords } = await setUpRental();
    server.clock.setTime(getTestTime('15:00'));
    await requestBookingUpdate(owner, bookingId, { state: 'cancelled' });

    const rental = await uploadLateRecords([
      ['14:55', false, 1050],
      ['15:55', false, 1120],
    ]);

    expect(rental.endReading.odometerKm).toBe(1050);
  });

  it.each([
    [false, 64],
    [true, null],
  ])(
    'after a record with engineOn %s and no fuel level have the level %s',
    async (engineOn, expectedPct) => {
      const { uploadLateRecords } = await setUpRental();

      const rental = await uploadLateRecords([
        ['15:00', false, 1050, { fuelPct: 64 }],
        ['15:55', engineOn],
      ]);

      expect(rental.endReading.fuelPct).toBe(expectedPct);
    }
  );

  it('are hidden from a driver', async () => {
    const { car, bookingId } = await setUpRental();
    const driver = await createTestDriver(car);
    await runSharingJobsAt('17:00');

    const { body } = await driver.api.get(`/bookings/${bookingId}`);

    expect(body).toMatchObject({ startReading: null, endReading: null });
  });

  it('stay when an older record arrives after theirs were deleted', async () => {
    const { car, uploadLateRecords } = await setUpRental();
    await uploadLateRecords([
      ['15:55', false, 1120],
      ['16:30', false, 1130],
    ]);
    await queryTestDatabase('DELETE FROM records WHERE car_id = $1', [car.id]);

    const rental = await uploadLateRecords([['14:30', false, 1030]]);

    expect(rental.endReading.odometerKm).toBe(1120);
  });
});
