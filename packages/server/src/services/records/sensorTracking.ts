// Keeps the last valid position and odometer reading through sensor glitches.
import {
  getDistanceMetres,
  HOUR_MS,
  MAX_PLAUSIBLE_SPEED_KMH,
} from '@fobless/shared';
import type { Position, UnitStatus } from '@fobless/shared';

// Allows for a delayed satellite fix and for a unit whose clock is corrected.
const DISTANCE_TOLERANCE_KM = 5;

export interface Reading<Value> {
  value: Value;
  timeMs: number;
}

export interface TrackedSensor<Value> {
  accepted: Reading<Value>;
  /**
   * The reading before `accepted`, or a later one that was rejected. A reading
   * that agrees with it is accepted too, so a wrong `accepted` cannot last.
   */
  alternative?: Reading<Value>;
}

type ChangeCheck<Value> = (from: Reading<Value>, to: Reading<Value>) => boolean;

export function getElapsedHours(
  from: Reading<unknown>,
  to: Reading<unknown>
): number {
  return (to.timeMs - from.timeMs) / HOUR_MS;
}

function getMaxDistanceKm(
  from: Reading<unknown>,
  to: Reading<unknown>
): number {
  return getElapsedHours(from, to) * MAX_PLAUSIBLE_SPEED_KMH;
}

export function isPlausiblePositionChange(
  from: Reading<Position>,
  to: Reading<Position>,
  toleranceKm = DISTANCE_TOLERANCE_KM
): boolean {
  const distanceKm = getDistanceMetres(from.value, to.value) / 1000;
  return distanceKm <= getMaxDistanceKm(from, to) + toleranceKm;
}

export function isPlausibleOdometerChange(
  from: Reading<number>,
  to: Reading<number>,
  toleranceKm = DISTANCE_TOLERANCE_KM
): boolean {
  const distanceKm = to.value - from.value;
  return (
    distanceKm >= 0 && distanceKm <= getMaxDistanceKm(from, to) + toleranceKm
  );
}

/** Returns the position, if any. A receiver without a fix reports exactly 0 for a coordinate. */
export function getReportedPosition({
  lat,
  lon,
}: UnitStatus): Position | undefined {
  return lat && lon ? { lat, lon } : undefined;
}

export function trackReading<Value>(
  sensor: TrackedSensor<Value> | undefined,
  { value, timeMs }: Reading<Value | undefined>,
  isPlausibleChange: ChangeCheck<Value>
): TrackedSensor<Value> | undefined {
  if (value === undefined || (sensor && timeMs < sensor.accepted.timeMs)) {
    return sensor;
  }
  const reading = { value, timeMs };
  if (!sensor) {
    return { accepted: reading };
  }
  const agreeingReading = [sensor.accepted, sensor.alternative].find(
    earlier => earlier && isPlausibleChange(earlier, reading)
  );
  return agreeingReading
    ? { accepted: reading, alternative: agreeingReading }
    : { accepted: sensor.accepted, alternative: reading };
}
