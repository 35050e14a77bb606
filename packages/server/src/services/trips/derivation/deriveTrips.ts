// Trips as a pure function of a car's records in order.
import { getDistanceMetres, MINUTE_MS, roundToDecimals } from '@fobless/shared';
import type { Position, Trip } from '@fobless/shared';
import {
  getReportedPosition,
  isPlausibleOdometerChange,
  isPlausiblePositionChange,
} from '../../records/sensorTracking';
import type { Reading } from '../../records/sensorTracking';
import {
  listConsistentReadings,
  measureDifference,
} from './consistentReadings';
import type { EngineRun, Sensor, TripRecord } from './consistentReadings';
import { measureFuelLitres } from './fuel';

export const MIN_TRIP_DISTANCE_KM = 0.1;
/** A longer time without records ends a trip, unless the car moved meanwhile. */
export const MAX_TRIP_SILENCE_MS = 15 * MINUTE_MS;
const MIN_DISTANCE_IN_SILENCE_KM = 1;
// The worst that working sensors give.
const ODOMETER_RESOLUTION_KM = 1;
const POSITION_ACCURACY_KM = 0.1;
// Metres and millilitres.
const MEASUREMENT_DECIMAL_COUNT = 3;

export interface DerivedTrip extends Pick<
  Trip,
  | 'startAt'
  | 'endAt'
  | 'startKm'
  | 'endKm'
  | 'distanceKm'
  | 'fuelLitres'
  | 'startPosition'
  | 'endPosition'
> {
  startSequenceNumber: number;
  isFinished: boolean;
}

interface Derivation {
  trips: DerivedTrip[];
  /** The first and last record's time of an engine run that goes on, even if it is no trip yet. */
  openRun: { from: string; to: string } | null;
}

const ODOMETER: Sensor<number> = {
  getValue: status => status.odometerKm,
  isPlausibleChange: isPlausibleOdometerChange,
  isTypicalChange: (from, to) =>
    isPlausibleOdometerChange(from, to, ODOMETER_RESOLUTION_KM),
  measureChange: measureDifference,
};

const POSITION: Sensor<Position> = {
  getValue: getReportedPosition,
  isPlausibleChange: isPlausiblePositionChange,
  isTypicalChange: (from, to) =>
    isPlausiblePositionChange(from, to, POSITION_ACCURACY_KM),
  measureChange: getDistanceMetres,
};

function roundMeasurement(value: number): number {
  return roundToDecimals(value, MEASUREMENT_DECIMAL_COUNT);
}

function formatRecordTime({ timeMs }: TripRecord): string {
  return new Date(timeMs).toISOString();
}

/**
 * Splits `records` into runs that start at an engine-on record, and end with an
 * engine-off record or before a record for which `isInterrupted` returns true.
 */
function splitIntoRuns(
  { records, parkedRecord }: EngineRun,
  isInterrupted: (previous: TripRecord, record: TripRecord) => boolean
): EngineRun[] {
  const runs: EngineRun[] = [];
  let run: EngineRun | null = null;
  let previous = parkedRecord;
  for (const record of records) {
    const isAfterEngineOff = previous?.status.engineOn === false;
    if (previous && (isAfterEngineOff || isInterrupted(previous, record))) {
      run = null;
    }
    if (!run && record.status.engineOn) {
      run = {
        records: [],
        parkedRecord: isAfterEngineOff ? previous : undefined,
      };
      runs.push(run);
    }
    run?.records.push(record);
    previous = record;
  }
  return runs;
}

function measureDistanceKm(
  odometer: Reading<number>[],
  from: TripRecord,
  to: TripRecord
): number {
  const before = odometer.findLast(({ timeMs }) => timeMs <= from.timeMs);
  const after = odometer.find(({ timeMs }) => timeMs >= to.timeMs);
  return before && after ? roundMeasurement(after.value - before.value) : 0;
}

function splitAtSilences(run: EngineRun): EngineRun[] {
  let odometer: Reading<number>[] | undefined;
  return splitIntoRuns(run, (previous, record) => {
    if (record.timeMs - previous.timeMs <= MAX_TRIP_SILENCE_MS) {
      return false;
    }
    odometer ??= listConsistentReadings(run, ODOMETER);
    return (
      measureDistanceKm(odometer, previous, record) < MIN_DISTANCE_IN_SILENCE_KM
    );
  });
}

/** Returns null if the run is too short to be a trip. */
function measureTrip(
  run: EngineRun,
  tankLitres: number | null
): Omit<DerivedTrip, 'isFinished'> | null {
  const [firstRecord, lastRecord] = [run.records[0], run.records.at(-1)];
  const odometer = listConsistentReadings(run, ODOMETER);
  const startKm = roundMeasurement(odometer[0]?.value ?? 0);
  const endKm = roundMeasurement(odometer.at(-1)?.value ?? 0);
  const distanceKm = roundMeasurement(endKm - startKm);
  if (!firstRecord || !lastRecord || distanceKm < MIN_TRIP_DISTANCE_KM) {
    return null;
  }
  const fuelLitres = measureFuelLitres(run, tankLitres);
  const positions = listConsistentReadings(run, POSITION);
  return {
    startAt: formatRecordTime(firstRecord),
    startSequenceNumber: firstRecord.sequenceNumber,
    endAt: formatRecordTime(lastRecord),
    startKm,
    endKm,
    distanceKm,
    fuelLitres: fuelLitres === null ? null : roundMeasurement(fuelLitres),
    startPosition: positions[0]?.value ?? null,
    endPosition: positions.at(-1)?.value ?? null,
  };
}

/** `records` are in order, and start with an engine-off record or the car's first. */
export function deriveTrips(
  records: TripRecord[],
  tankLitres: number | null,
  now: Date
): Derivation {
  const runs = splitIntoRuns({ records }, () => false).flatMap(splitAtSilences);
  const lastRun = runs.at(-1);
  const [first, last] = [lastRun?.records[0], lastRun?.records.at(-1)];
  const isOpen =
    first &&
    last &&
    last === records.at(-1) &&
    last.status.engineOn !== false &&
    now.getTime() - last.timeMs <= MAX_TRIP_SILENCE_MS;
  return {
    trips: runs.flatMap(run => {
      const trip = measureTrip(run, tankLitres);
      return trip ? { ...trip, isFinished: !isOpen || run !== lastRun } : [];
    }),
    openRun: isOpen
      ? { from: formatRecordTime(first), to: formatRecordTime(last) }
      : null,
  };
}
