import { describe, expect, it } from 'vitest';
import { deriveTrips } from '../deriveTrips';

const TANK_LITRES = 50;

function getTime(timeOfDay) {
  return new Date(`2027-01-08T${timeOfDay}Z`);
}

/** Derives trips from `[timeOfDay, engineOn, odometerKm]` rows, as `[start, end, distanceKm]`. */
function summarizeTrips(rows) {
  const records = rows.map(([timeOfDay, engineOn, odometerKm], index) => ({
    timeMs: getTime(timeOfDay).getTime(),
    sequenceNumber: index,
    status: { engineOn, odometerKm },
  }));
  return deriveTrips(records, TANK_LITRES, getTime('23:00')).trips.map(trip => [
    trip.startAt.slice(11, 16),
    trip.endAt.slice(11, 16),
    trip.distanceKm,
  ]);
}

/** Derives the trip of `statuses`, which are one minute and by default 1 km apart. */
function deriveSingleTrip(
  statuses,
  { parkedStatus, tankLitres = TANK_LITRES } = {}
) {
  const tripStatuses = statuses.map((status, index) => ({
    engineOn: index < statuses.length - 1,
    odometerKm: 1000 + index,
    ...status,
  }));
  const records = [{ engineOn: false, ...parkedStatus }, ...tripStatuses].map(
    (status, index) => ({
      timeMs: index * 60_000,
      sequenceNumber: index,
      status,
    })
  );
  return deriveTrips(records, tankLitres, getTime('23:00')).trips[0];
}

function deriveFromReadings(field, values, options) {
  return deriveSingleTrip(
    values.map(value => ({ [field]: value })),
    options
  );
}

describe('trip boundaries', () => {
  it('runs from engine on to the next engine off', () => {
    expect(
      summarizeTrips([
        ['09:55', false, 1000],
        ['10:00', true, 1000],
        ['10:10', false, 1008],
        ['10:15', false, 1008],
      ])
    ).toEqual([['10:00', '10:10', 8]]);
  });

  it('continues through a record without engineOn', () => {
    expect(
      summarizeTrips([
        ['10:00', true, 1000],
        ['10:05', undefined, 1004],
        ['10:10', false, 1008],
      ])
    ).toEqual([['10:00', '10:10', 8]]);
  });

  it.each([
    [48_213.09, 0],
    [48_213.1, 1],
  ])('counts a run from 48,213 to %s km as %s trips', (endKm, expected) => {
    expect(
      summarizeTrips([
        ['10:00', true, 48_213],
        ['10:01', false, endKm],
      ])
    ).toHaveLength(expected);
  });

  it('ends at the last record before a silence without movement', () => {
    expect(
      summarizeTrips([
        ['10:00', true, 1000],
        ['10:10', true, 1008],
        ['10:26', true, 1008.9],
        ['10:30', false, 1012],
      ])
    ).toEqual([
      ['10:00', '10:10', 8],
      ['10:26', '10:30', 3.1],
    ]);
  });

  it('continues through a silence in which the car moved 1 km', () => {
    expect(
      summarizeTrips([
        ['10:00', true, 1000],
        ['10:10', true, 1008],
        ['10:40', false, 1009],
      ])
    ).toEqual([['10:00', '10:40', 9]]);
  });

  it('does not take a bad reading after a silence for movement', () => {
    expect(
      summarizeTrips([
        ['10:00', true, 1000],
        ['10:10', true, 1008],
        ['18:00', true, 2032],
        ['18:01', true, 1008.5],
        ['18:05', false, 1012],
      ])
    ).toEqual([
      ['10:00', '10:10', 8],
      ['18:00', '18:05', 3.5],
    ]);
  });
});

describe('one bad reading', () => {
  const GOOD_STATUSES = [0, 1, 2, 3, 4].map(index => ({
    odometerKm: 1000 + index,
    fuelConsumedLitres: 3100 + index / 10,
    lat: 50 + index / 100,
    lon: 14,
  }));
  const BAD_READINGS = [
    { odometerKm: 5 },
    { odometerKm: 1013 },
    { odometerKm: 65_535 },
    { odometerKm: undefined },
    { fuelConsumedLitres: 0 },
    { fuelConsumedLitres: 9999 },
    { lat: 48.2 },
    { lon: 14.12 },
    { lon: 0 },
  ];
  const EXPECTED_TRIP = {
    startKm: 1000,
    endKm: 1004,
    fuelLitres: 0.4,
    startPosition: { lat: 50, lon: 14 },
    endPosition: { lat: 50.04, lon: 14 },
  };

  /** The car stands still between the last two records. */
  function deriveWithBadReading(index, badReading) {
    const statuses = [...GOOD_STATUSES, GOOD_STATUSES.at(-1)];
    return deriveSingleTrip(
      statuses.with(index, { ...statuses[index], ...badReading }),
      {
        parkedStatus: GOOD_STATUSES[0],
      }
    );
  }

  it.each(BAD_READINGS)(
    '%o changes nothing, in whichever record it is',
    badReading => {
      const trips = [0, 1, 2, 3, 4, 5].map(index =>
        deriveWithBadReading(index, badReading)
      );

      expect(trips).toMatchObject(Array(6).fill(EXPECTED_TRIP));
    }
  );

  it('starts at the first valid reading when no parked one exists', () => {
    expect(deriveFromReadings('odometerKm', [9000, 1001, 1002]).startKm).toBe(
      1001
    );
  });

  it("prefers the trip's own first reading to the parked one", () => {
    const trip = deriveFromReadings('odometerKm', [1002, 1003], {
      parkedStatus: { odometerKm: 1000 },
    });

    expect(trip.startKm).toBe(1002);
  });

  it('accepts good readings after a burst of bad ones', () => {
    const readingsKm = [1000, 1001, 9000, 7000, 5000, 3000, 5, 1007, 1008];

    expect(deriveFromReadings('odometerKm', readingsKm).distanceKm).toBe(8);
  });
});

describe('fuel', () => {
  it.each([
    ['leaves out a refuel', [20, 16, 90, 86], 4],
    ['leaves out a refuel of exactly 10 points', [10, 6.4, 16.4, 12], 4],
    ['leaves out a gradual refuel', [20, 16, 24, 32, 40, 36], 4],
    ['adds nothing for a wobble', [60, 57, 61, 56, 60, 55, 58], 1],
    ['is never negative', [60, 61, 63], 0],
    ['ignores a dip', [60, 59, 12, 58], 1],
    ['ignores a spike', [60, 100, 59, 58], 1],
    ['ignores a high first reading', [100, 60, 59, 58], 1],
    ['ignores a low first reading', [0, 60, 59, 58], 1],
    ['ignores a low last reading', [60, 59, 58, 0], 1],
    ['ignores a high last reading', [60, 59, 58, 100], 1],
    ['is unknown if its only change is a refuel', [20, 90], null],
    ['is unknown with one reading', [60, undefined], null],
  ])('from the gauge %s', (_description, levelsPct, expectedLitres) => {
    expect(deriveFromReadings('fuelPct', levelsPct).fuelLitres).toBe(
      expectedLitres
    );
  });

  it('from the gauge is unknown without a tank size', () => {
    expect(
      deriveFromReadings('fuelPct', [60, 58], { tankLitres: null }).fuelLitres
    ).toBeNull();
  });

  it('prefers the counter to the gauge', () => {
    const trip = deriveSingleTrip([
      { fuelPct: 60, fuelConsumedLitres: 3100 },
      { fuelPct: 58, fuelConsumedLitres: 3100.3 },
    ]);

    expect(trip.fuelLitres).toBe(0.3);
  });

  it('adds both parts of a counter that restarts', () => {
    const counterLitres = [3100, 3100.1, 3100.2, 0, 0.1];

    expect(
      deriveFromReadings('fuelConsumedLitres', counterLitres).fuelLitres
    ).toBe(0.3);
  });
});
