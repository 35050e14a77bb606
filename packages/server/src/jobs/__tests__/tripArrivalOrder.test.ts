// Sends random records through storage and the incremental derivation.
import { DAY_MS, SECOND_MS, sumValues } from '@fobless/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createTestUser,
  server,
  setUpTestServer,
  TEST_START_TIME,
} from '../../__tests__/support';
import {
  listTestTrips,
  pairPricedCar,
  storeTestRecords,
  waitForDerivation,
} from '../../__tests__/support/trips';
import { deriveTrips } from '../../services/trips/derivation/deriveTrips';

setUpTestServer();

const stepArbitrary = fc.record({
  elapsedSeconds: fc.constantFrom(0, 10, 10, 60, 600, 1200),
  distanceKm: fc.constantFrom(0, 0, 0.05, 0.5, 3),
  engineOn: fc.constantFrom(true, true, true, true, false, false, undefined),
  glitch: fc.constantFrom(
    {},
    {},
    {},
    {},
    { odometerKm: 7 },
    { odometerKm: undefined },
    { fuelPct: 100 },
    { lat: 12 }
  ),
});

function createRecords(steps) {
  let timeMs = Date.parse(TEST_START_TIME);
  let totalKm = 0;
  return steps.map(
    ({ elapsedSeconds, distanceKm, engineOn, glitch }, sequenceNumber) => {
      timeMs += elapsedSeconds * SECOND_MS;
      totalKm += distanceKm;
      const readings = {
        odometerKm: 1000 + totalKm,
        fuelPct: 80 - totalKm / 8,
        lat: 50 + totalKm / 111,
        lon: 14,
      };
      return {
        sequenceNumber,
        timeMs,
        recordedAt: new Date(timeMs).toISOString(),
        status: { engineOn, ...readings, ...glitch },
      };
    }
  );
}

const recordsArbitrary = fc
  .array(stepArbitrary, { minLength: 8, maxLength: 20 })
  .map(createRecords);

/** Every record at least once and some twice, in any order. */
function createShuffledArbitrary(records) {
  return fc.subarray(records).chain(repeats => {
    const all = [...records, ...repeats];
    return fc.shuffledSubarray(all, { minLength: all.length });
  });
}

/** Derives after each commit, while the clock follows the newest record. Ends a day later. */
async function deliverRecords(car, records, commitSize) {
  let nowMs = 0;
  for (let index = 0; index < records.length; index += commitSize) {
    const commit = records.slice(index, index + commitSize);
    nowMs = Math.max(nowMs, ...commit.map(record => record.timeMs));
    server.clock.setTime(new Date(nowMs));
    await storeTestRecords(car, commit);
  }
  server.clock.advanceBy(DAY_MS);
  await waitForDerivation();
}

async function assertForAnyDelivery(
  { createDeliveryArbitrary, runCount },
  check
) {
  const owner = await createTestUser();
  const scenarioArbitrary = recordsArbitrary.chain(records =>
    fc.tuple(
      fc.constant(records),
      createDeliveryArbitrary(records),
      fc.integer({ min: 1, max: 4 })
    )
  );
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ([records, delivery, commitSize]) => {
        const { car } = await pairPricedCar({ owner });
        await deliverRecords(car, delivery, commitSize);
        const expectedTrips = deriveTrips(
          records,
          50,
          server.clock.now()
        ).trips;
        await check({ owner, car, expectedTrips });
      }
    ),
    { seed: 1, numRuns: runCount }
  );
}

async function expectSameTrips({ owner, car, expectedTrips }) {
  const trips = await listTestTrips(owner, car);

  expect(trips.toSorted((a, b) => a.startKm - b.startKm)).toMatchObject(
    expectedTrips.map(({ startSequenceNumber, isFinished, ...trip }) => trip)
  );
}

describe('incremental derivation', { timeout: 120_000 }, () => {
  it('gives the trips of the whole history when records arrive in order', async () => {
    await assertForAnyDelivery(
      { createDeliveryArbitrary: fc.constant, runCount: 15 },
      expectSameTrips
    );
  });

  it('gives the same trips for any order and any repeats', async () => {
    await assertForAnyDelivery(
      { createDeliveryArbitrary: createShuffledArbitrary, runCount: 25 },
      expectSameTrips
    );
  });

  it("keeps the charts' sums equal to those of the trips", async () => {
    await assertForAnyDelivery(
      { createDeliveryArbitrary: createShuffledArbitrary, runCount: 10 },
      async ({ owner, car, expectedTrips }) => {
        const { body } = await owner.api.get(`/cars/${car.id}/statistics`);

        expect(body.buckets.at(-1).distanceKm).toBeCloseTo(
          sumValues(expectedTrips.map(trip => trip.distanceKm))
        );
      }
    );
  });
});
