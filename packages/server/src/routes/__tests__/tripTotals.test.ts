import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../__tests__/support';
import {
  createEarlierDriver,
  driveTestTrip,
  editTestTrip,
  pairPricedCar,
} from '../../__tests__/support/trips';

setUpTestServer();

/** Returns a car with three trips. In Prague, the second starts at 00:30 on 1 January. */
async function createCarWithTrips() {
  const { owner, car } = await pairPricedCar();
  const tripIds = [
    await driveTestTrip(car, { startAt: '2026-12-30T10:00:00Z' }),
    await driveTestTrip(car, {
      startAt: '2026-12-31T23:30:00Z',
      startKm: 1100,
      distanceKm: 50,
      fuelLitres: 4,
    }),
    await driveTestTrip(car, {
      startAt: '2027-01-05T10:00:00Z',
      startKm: 1150,
      distanceKm: 25,
      fuelLitres: null,
    }),
  ];
  return { owner, car, tripIds };
}

async function getCarResource(user, car, resourcePath, query = {}) {
  return (
    await user.api
      .get(`/cars/${car.id}/${resourcePath}`)
      .query(query)
      .expect(200)
  ).body;
}

async function listYearlyDistancesKm(user, car) {
  const { buckets } = await getCarResource(user, car, 'statistics', {
    interval: 'year',
  });
  return buckets.map(bucket => bucket.distanceKm);
}

describe('GET /cars/:id/statistics', () => {
  it('returns eight ISO weeks that end with the current one', async () => {
    const { owner, car } = await pairPricedCar();

    const { buckets } = await getCarResource(owner, car, 'statistics');

    expect(buckets.map(bucket => bucket.weekNumber)).toEqual([
      47, 48, 49, 50, 51, 52, 53, 1,
    ]);
  });

  it("sums a month of the car's time zone", async () => {
    const { owner, car } = await createCarWithTrips();

    const { buckets } = await getCarResource(owner, car, 'statistics', {
      interval: 'month',
    });

    expect(buckets.at(-1)).toMatchObject({
      from: '2026-12-31T23:00:00.000Z',
      firstDate: '2027-01-01',
      lastDate: '2027-01-31',
      tripCount: 2,
      distanceKm: 75,
      fuelLitres: 4,
      litresPer100Km: 8,
      cost: 6.6,
      tripCountWithoutCost: 1,
    });
  });

  it("leaves out the trips from before a driver's access", async () => {
    const { car } = await createCarWithTrips();
    const driver = await createEarlierDriver(car, {
      acceptedAt: '2026-12-30T10:30:00Z',
    });

    expect(await listYearlyDistancesKm(driver, car)).toEqual([0, 0, 0, 0, 75]);
  });

  it('sums only their own trips for a driver without viewStats', async () => {
    const { owner, car, tripIds } = await createCarWithTrips();
    const driver = await createEarlierDriver(car, { permissions: [] });
    await editTestTrip(owner, tripIds[2], { driverUserId: driver.id });

    expect(await listYearlyDistancesKm(driver, car)).toEqual([0, 0, 0, 0, 25]);
  });
});

describe('GET /cars/:id/consumption', () => {
  it('averages the trips whose fuel is known', async () => {
    const { owner, car } = await createCarWithTrips();

    expect(await getCarResource(owner, car, 'consumption')).toEqual({
      litresPer100Km: 7,
    });
  });

  it('is null for a car without trips', async () => {
    const { owner, car } = await pairPricedCar();

    expect(await getCarResource(owner, car, 'consumption')).toEqual({
      litresPer100Km: null,
    });
  });
});

describe('GET /cars/:id/logbook/totals', () => {
  it('sums all trips and each purpose', async () => {
    const { owner, car, tripIds } = await createCarWithTrips();
    await editTestTrip(owner, tripIds[0], { purpose: 'business' });

    expect(await getCarResource(owner, car, 'logbook/totals')).toMatchObject({
      distanceKm: 175,
      cost: 17.33,
      byPurpose: {
        business: { tripCount: 1, distanceKm: 100 },
        private: { tripCount: 0, distanceKm: 0 },
        unset: { tripCount: 2, distanceKm: 75 },
      },
    });
  });

  it('adds no costs from an earlier currency of the car', async () => {
    const { owner, car } = await createCarWithTrips();

    await owner.api.patch(`/cars/${car.id}`).send({ currency: 'CZK' });

    expect(await getCarResource(owner, car, 'logbook/totals')).toMatchObject({
      cost: 0,
      currency: 'CZK',
      tripCountWithoutCost: 3,
    });
  });
});

describe('GET /cars/:id/usage', () => {
  it('splits the total cost by distance, with Unknown last', async () => {
    const { owner, car, tripIds } = await createCarWithTrips();
    const driver = await createEarlierDriver(car, { displayName: 'Tomáš' });
    await editTestTrip(owner, tripIds[1], { driverUserId: driver.id });
    await editTestTrip(owner, tripIds[2], { driverUserId: owner.id });

    const usage = await getCarResource(owner, car, 'usage', {
      from: '2026-12-01T00:00:00+01:00',
      to: '2027-02-01T00:00:00+01:00',
    });

    expect(usage).toMatchObject({
      totalDistanceKm: 175,
      totalDurationHours: 3,
      totalCost: 17.33,
      items: [
        { displayName: 'Tomáš', durationHours: 1, sharePct: 29, cost: 4.95 },
        { userId: owner.id, distanceKm: 25, sharePct: 14, cost: 2.48 },
        { userId: null, tripCount: 1, sharePct: 57, cost: 9.9 },
      ],
    });
  });

  it("resolves a month in the car's time zone", async () => {
    const { owner, car } = await createCarWithTrips();

    const usage = await getCarResource(owner, car, 'usage', {
      month: '2026-12',
    });

    expect(usage.totalDistanceKm).toBe(100);
  });
});
