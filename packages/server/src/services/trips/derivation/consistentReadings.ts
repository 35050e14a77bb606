// Removes sensor glitches from a series of readings. Unlike the live status,
// a trip can also weigh a reading against the ones that follow it.
import type { UnitStatus } from '@fobless/shared';
import type { Reading } from '../../records/sensorTracking';

// A series can skip two readings, and the best series so far any number.
const RECENT_SERIES_COUNT = 3;
// The reading from before the trip settles a tie, and never outvotes one of the trip's own.
const PARKED_READING_WEIGHT = 0.5;
// Fewer readings do not show what is typical of a unit.
const MIN_STRICT_READING_COUNT = 5;

export interface TripRecord {
  timeMs: number;
  sequenceNumber: number;
  status: UnitStatus;
}

/** Consecutive records, of which the first has the engine on. */
export interface EngineRun {
  records: TripRecord[];
  /** The engine-off record directly before `records`, if there is one. */
  parkedRecord?: TripRecord;
}

export interface Sensor<Value> {
  getValue: (status: UnitStatus) => Value | undefined;
  isPlausibleChange: (from: Reading<Value>, to: Reading<Value>) => boolean;
  /** A stricter check. It applies to a run in which at most one reading fails it. */
  isTypicalChange?: Sensor<Value>['isPlausibleChange'];
  measureChange: (from: Value, to: Value) => number;
}

/** A linked list of readings, each a plausible change from the one before. */
interface Series<Value> {
  lastReading: Reading<Value>;
  previous?: Series<Value>;
  weight: number;
  totalChange: number;
}

export function measureDifference(from: number, to: number): number {
  return Math.abs(to - from);
}

/** More readings win, and of as many, the smoother ones. */
function isBetterSeries<Value>(
  series: Series<Value>,
  other: Series<Value>
): boolean {
  return series.weight === other.weight
    ? series.totalChange < other.totalChange
    : series.weight > other.weight;
}

/** Returns the best series that ends with `reading`. */
function extendBestSeries<Value>(
  candidates: Series<Value>[],
  reading: Reading<Value>,
  sensor: Sensor<Value>
): Series<Value> {
  let best: Series<Value> = { lastReading: reading, weight: 1, totalChange: 0 };
  for (const previous of candidates) {
    const { lastReading, weight, totalChange } = previous;
    if (
      weight + 1 >= best.weight &&
      sensor.isPlausibleChange(lastReading, reading)
    ) {
      const extended = {
        lastReading: reading,
        previous,
        weight: weight + 1,
        totalChange:
          totalChange + sensor.measureChange(lastReading.value, reading.value),
      };
      best = isBetterSeries(extended, best) ? extended : best;
    }
  }
  return best;
}

function listSeriesReadings<Value>(series?: Series<Value>): Reading<Value>[] {
  const readings = [];
  for (let node = series; node; node = node.previous) {
    readings.push(node.lastReading);
  }
  return readings.reverse();
}

/** Returns the longest series of `readings`, which `parkedReading` may precede. */
function findLongestSeries<Value>(
  readings: Reading<Value>[],
  parkedReading: Reading<Value> | undefined,
  sensor: Sensor<Value>
): Reading<Value>[] {
  let best: Series<Value> | undefined = parkedReading && {
    lastReading: parkedReading,
    weight: PARKED_READING_WEIGHT,
    totalChange: 0,
  };
  let recent = best ? [best] : [];
  for (const reading of readings) {
    const series = extendBestSeries(
      best ? [best, ...recent] : [],
      reading,
      sensor
    );
    recent = [series, ...recent.slice(0, RECENT_SERIES_COUNT - 1)];
    best = best && !isBetterSeries(series, best) ? best : series;
  }
  return listSeriesReadings(best);
}

function findConsistentSeries<Value>(
  readings: Reading<Value>[],
  parkedReading: Reading<Value> | undefined,
  sensor: Sensor<Value>
): Reading<Value>[] {
  if (sensor.isTypicalChange && readings.length >= MIN_STRICT_READING_COUNT) {
    const strictSensor = {
      ...sensor,
      isPlausibleChange: sensor.isTypicalChange,
    };
    const series = findLongestSeries(readings, parkedReading, strictSensor);
    const keptCount = series.length - (series[0] === parkedReading ? 1 : 0);
    if (readings.length - keptCount <= 1) {
      return series;
    }
  }
  return findLongestSeries(readings, parkedReading, sensor);
}

export function readSensor<Value>(
  { timeMs, status }: TripRecord,
  sensor: Sensor<Value>
): Reading<Value> | undefined {
  const value = sensor.getValue(status);
  return value === undefined ? undefined : { value, timeMs };
}

/**
 * Returns the largest set of the run's readings that agree with each other, oldest
 * first. The parked record's reading replaces a first one that is bad or missing.
 */
export function listConsistentReadings<Value>(
  { records, parkedRecord }: EngineRun,
  sensor: Sensor<Value>
): Reading<Value>[] {
  const readings = records.map(record => readSensor(record, sensor));
  // A parked car does not move, so the parked reading counts as taken at the start.
  const parkedReading =
    parkedRecord &&
    records[0] &&
    readSensor({ ...records[0], status: parkedRecord.status }, sensor);
  const series = findConsistentSeries(
    readings.filter(reading => reading !== undefined),
    parkedReading,
    sensor
  );
  const isParkedReadingRedundant =
    series[0] === parkedReading && series[1] === readings[0];
  return isParkedReadingRedundant ? series.slice(1) : series;
}
