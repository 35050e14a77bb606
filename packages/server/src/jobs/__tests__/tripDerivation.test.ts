import { DAY_MS, SECOND_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  getTestTime,
  refuseRows,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import {
  countTestRecords,
  createEarlierDriver,
  createTestRecords,
  driveTestTrip,
  editTestTrip,
  getTestTrip,
  listTestTrips,
  pairPricedCar,
  storeTestRecords,
  waitForDerivation,
} from '../../__tests__/support/trips';
import { createLogger } from '../../config/logger';
import { purgeExpiredRecords } from '../../services/records/retention';
import { storeRecords } from '../../services/records/storeRecords';

// Some tests make a derivation fail, which the server logs.
setUpTestServer(() => ({ dependencies: { logger: createLogger('silent') } }));

const [START, MIDDLE, LATER, END] = createTestRecords([
  ['11:40', true, 1000, { fuelConsumedLitres: 10 }],
  ['11:50', true, 1008, { fuelConsumedLitres: 10.5 }],
  ['12:20', true, 1030, { fuelConsumedLitres: 11.5 }],
  ['12:25', false, 1035, { fuelConsumedLitres: 12 }],
]);

async function getCurrentTrip(user, car) {
  return (await user.api.get(`/cars/${car.id}/current-trip`).expect(200)).body
    .trip;
}

/** Returns a car whose trip a silence has ended at `MIDDLE`. */
async function createSilentCar() {
  const { owner, car } = await pairPricedCar();
  await storeTestRecords(car, [START]);
  await storeTestRecords(car, [MIDDLE]);
  server.clock.setTime(getTestTime('12:25'));
  await waitForDerivation();
  const [trip] = await listTestTrips(owner, car);
  return { owner, car, trip };
}

describe('a trip in progress', () => {
  it('is the current trip, and not in the list', async () => {
    const { owner, car } = await pairPricedCar();

    await storeTestRecords(car, [START, MIDDLE]);

    expect(await getCurrentTrip(owner, car)).toMatchObject({
      startAt: '2027-01-08T11:40:00.000Z',
      distanceKm: 8,
      fuelLitres: 0.5,
    });
    expect(await listTestTrips(owner, car)).toEqual([]);
  });

  it('is hidden from a booking-only driver outside a booking', async () => {
    const { car } = await pairPricedCar();
    const driver = await createEarlierDriver(car, { requiresBooking: true });

    await storeTestRecords(car, [START, MIDDLE]);

    expect(await getCurrentTrip(driver, car)).toBeNull();
  });

  it('ends after a silence without another record', async () => {
    const { trip } = await createSilentCar();

    expect(trip).toMatchObject({
      endAt: '2027-01-08T11:50:00.000Z',
      distanceKm: 8,
    });
  });

  it('leaves the list again if the car drove on in the silence', async () => {
    const { owner, car } = await createSilentCar();

    await storeTestRecords(car, [LATER]);

    expect(await listTestTrips(owner, car)).toEqual([]);
  });

  it('tells connected apps when it ends', async () => {
    const { owner, car } = await pairPricedCar();
    const events = await connectTestEvents(owner);

    await driveTestTrip(car);

    await expect
      .poll(() => events.messages)
      .toContainEqual({ type: 'invalidate', resourceType: 'trips' });
  });
});

describe('a recomputed trip', () => {
  it('keeps its id, price and edits', async () => {
    const { owner, car, trip } = await createSilentCar();
    await editTestTrip(owner, trip.id, { purpose: 'business' });
    await owner.api.patch(`/cars/${car.id}`).send({ fuelPricePerLitre: 9 });

    await storeTestRecords(car, [LATER]);
    await storeTestRecords(car, [END]);

    expect(await listTestTrips(owner, car)).toMatchObject([
      { id: trip.id, purpose: 'business', distanceKm: 35, cost: 3.3 },
    ]);
  });
});

describe('two trips that a late record joins', () => {
  async function createSplitTrip() {
    const { owner, car } = await pairPricedCar();
    const [lateRecord, ...records] = createTestRecords([
      ['10:20', true, 1008],
      ['10:00', true, 1000],
      ['10:10', true, 1008],
      ['10:30', true, 1008],
      ['10:40', false, 1015],
    ]);
    await storeTestRecords(car, records);
    const [laterTrip, earlierTrip] = await listTestTrips(owner, car);
    return { owner, car, earlierTrip, laterTrip, lateRecord };
  }

  it('have the id of the earlier one', async () => {
    const { owner, car, earlierTrip, lateRecord } = await createSplitTrip();

    await storeTestRecords(car, [lateRecord]);

    expect(await listTestTrips(owner, car)).toMatchObject([
      { id: earlierTrip.id, distanceKm: 15 },
    ]);
  });

  it("have the earlier one's values and the history of both", async () => {
    const { owner, car, earlierTrip, laterTrip, lateRecord } =
      await createSplitTrip();
    await editTestTrip(owner, earlierTrip.id, { note: 'Fair' });
    await editTestTrip(owner, laterTrip.id, { note: 'Hotel' });

    await storeTestRecords(car, [lateRecord]);

    expect(await getTestTrip(owner, earlierTrip.id)).toMatchObject({
      note: 'Fair',
      edits: [{ newValue: 'Hotel' }, { newValue: 'Fair' }],
    });
  });

  it("have the later one's values in blank fields, except for the origin", async () => {
    const { owner, car, laterTrip, lateRecord } = await createSplitTrip();
    const values = {
      purpose: 'business',
      note: 'Fair',
      destination: 'Brno',
      driverUserId: owner.id,
    };
    await editTestTrip(owner, laterTrip.id, { ...values, origin: 'Jihlava' });

    await storeTestRecords(car, [lateRecord]);

    expect(await listTestTrips(owner, car)).toMatchObject([
      { ...values, origin: '' },
    ]);
  });
});

describe('the derivation job', () => {
  /** Stores a trip for each of two cars in one commit. The database refuses the first car's. */
  async function deriveWithFaultyCar() {
    const [faulty, healthy] = [await pairPricedCar(), await pairPricedCar()];
    const acceptRows = await refuseRows('trips', `car_id = '${faulty.car.id}'`);
    server.clock.setTime(getTestTime('12:25'));
    await storeRecords(
      server.context,
      [faulty, healthy].flatMap(({ car }) =>
        [START, END].map(record => ({ ...record, unitId: car.unitId }))
      )
    );
    await waitForDerivation();
    await acceptRows();
    return { faulty, healthy };
  }

  it('derives the other cars when one fails', async () => {
    const { healthy } = await deriveWithFaultyCar();

    expect(await listTestTrips(healthy.owner, healthy.car)).toHaveLength(1);
  });

  it('retries a failed car after 10 s', async () => {
    const { faulty } = await deriveWithFaultyCar();

    server.clock.advanceBy(10 * SECOND_MS);
    await waitForDerivation();

    expect(await listTestTrips(faulty.owner, faulty.car)).toHaveLength(1);
  });

  it('derives a backlog that takes several windows', async () => {
    const { owner, car } = await pairPricedCar();
    const records = Array.from({ length: 4900 }, (_, index) => ({
      sequenceNumber: index,
      recordedAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
      status: { engineOn: index % 70 < 69, odometerKm: 1000 + index },
    }));

    await storeTestRecords(car, records);

    const trips = await listTestTrips(owner, car, { limit: 200 });
    expect(trips.map(trip => trip.distanceKm)).toEqual(Array(70).fill(69));
  });
});

describe('record retention', () => {
  async function purgeAfterDays(dayCount) {
    const { owner, car } = await pairPricedCar();
    await driveTestTrip(car, { startAt: '2026-01-01T10:00:00Z' });
    server.clock.advanceBy(dayCount * DAY_MS);
    await waitForDerivation();
    await purgeExpiredRecords(server.context);
    // The owner's session would have ended.
    server.clock.advanceBy(-dayCount * DAY_MS);
    return { owner, car };
  }

  it.each([
    [89, 2],
    [91, 0],
  ])(
    'after %s days from their arrival leaves %s records',
    async (dayCount, expected) => {
      const { car } = await purgeAfterDays(dayCount);

      expect(await countTestRecords(car)).toBe(expected);
    }
  );

  it('keeps a trip whole when some of its deleted records arrive again', async () => {
    const { owner, car } = await purgeAfterDays(91);

    await storeTestRecords(car, [
      { ...START, recordedAt: '2026-01-01T10:00:00.000Z' },
      { ...MIDDLE, recordedAt: '2026-01-01T10:10:00.000Z' },
    ]);

    expect(await listTestTrips(owner, car)).toMatchObject([
      { distanceKm: 100, fuelLitres: 6.5 },
    ]);
  });

  it('keeps a trip without records when the next one is derived', async () => {
    const { owner, car } = await purgeAfterDays(91);

    await driveTestTrip(car, { startKm: 1100 });

    expect(await listTestTrips(owner, car)).toHaveLength(2);
  });
});
