// Turns a car's outings into ten weeks of trips, with the same variation on every run.
import { createHash } from 'node:crypto';
import { HOUR_MS, roundToDecimals } from '@fobless/shared';
import { addHours } from 'date-fns/addHours';
import { estimateDriveDurationMs } from '../simulator/simulateDrive';
import type { Drive } from '../simulator/simulateDrive';
import type { Outing, Place } from './outings';
import { getSeedDay } from './seedDay';

const DAY_COUNT = 70;
const LITRES_PER_KM = 0.058;
const COLD_START_LITRES = 0.12;
const MAX_DELAY_HOURS = 0.4;
const UNRECOGNISED_DRIVER_SHARE = 0.09;
// The car has been home for a while, whatever the time of the seed.
const MIN_PARKED_DURATION_MS = HOUR_MS / 2;

export interface PlannedTrip extends Drive {
  outing: Outing;
  origin: Place;
  destination: Place;
  isDriverRecognised: boolean;
}

/** Returns a pseudorandom number in [0, 1) that depends only on `keys`. */
function hashToFraction(...keys: (string | number)[]): number {
  return (
    createHash('sha256').update(keys.join()).digest().readUInt32BE() / 2 ** 32
  );
}

/** An outing on a fixed day has the car to itself. */
function listDayOutings(
  outings: Outing[],
  dayOffset: number,
  weekday: number
): Outing[] {
  const fixedOutings = outings.filter(
    ({ schedule }) =>
      'dayOffset' in schedule && schedule.dayOffset === dayOffset
  );
  const weeklyOutings = outings.filter(
    ({ schedule, place }) =>
      'weekdays' in schedule &&
      schedule.weekdays.includes(weekday) &&
      hashToFraction(place.name, dayOffset) * 100 < schedule.probabilityPct
  );
  return fixedOutings.length > 0 ? fixedOutings : weeklyOutings;
}

function planOuting(
  outing: Outing,
  home: Place,
  dayOffset: number,
  day: Date
): PlannedTrip[] {
  const { place, hours } = outing;
  return hours.map((startHour, index) => {
    function getVariation(quantity: string): number {
      return hashToFraction(quantity, place.name, dayOffset, index);
    }
    const distanceKm = roundToDecimals(
      place.distanceKm * (1 + getVariation('distance') / 12),
      1
    );
    const fuelLitres =
      COLD_START_LITRES +
      distanceKm * LITRES_PER_KM * (1 + getVariation('fuel') / 6);
    return {
      outing,
      startAt: addHours(
        day,
        startHour + getVariation('delay') * MAX_DELAY_HOURS
      ),
      origin: index === 0 ? home : place,
      destination: index === 0 ? place : home,
      distanceKm,
      fuelLitres: roundToDecimals(fuelLitres, 2),
      isDriverRecognised:
        hashToFraction('phone', place.name, dayOffset) >=
        UNRECOGNISED_DRIVER_SHARE,
    };
  });
}

/** Returns the trips oldest first. The last one ends at `home`. */
export function planTrips(
  outings: Outing[],
  home: Place,
  now: Date
): PlannedTrip[] {
  function hasEnded({ startAt, distanceKm }: PlannedTrip): boolean {
    return (
      startAt.getTime() + estimateDriveDurationMs(distanceKm) <
      now.getTime() - MIN_PARKED_DURATION_MS
    );
  }
  const dayOffsets = Array.from(
    { length: DAY_COUNT },
    (_, index) => index + 1 - DAY_COUNT
  );
  return dayOffsets.flatMap(dayOffset => {
    const { startAt, weekday } = getSeedDay(now, dayOffset);
    return listDayOutings(outings, dayOffset, weekday)
      .map(outing => planOuting(outing, home, dayOffset, startAt))
      .filter(trips => trips.every(hasEnded))
      .flat();
  });
}
