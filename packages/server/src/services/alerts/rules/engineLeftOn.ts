import {
  CLIMATE_DURATION_MS,
  getDistanceMetres,
  MAX_STATIONARY_SPEED_KMH,
  MINUTE_MS,
} from '@fobless/shared';
import type { UnitStatus } from '@fobless/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { max } from 'date-fns/max';
import type { Database } from '../../../db/query';
import { getReportedPosition } from '../../records/sensorTracking';
import { selectNextRecordTime, selectRecordsUntil } from '../recordQueries';
import type { StoredRecord } from '../recordQueries';
import { selectEngineRunFacts } from './engineRunQueries';
import type { ConditionPeriod, TimedRule } from './TimedRule';

const DURATION_MS = 10 * MINUTE_MS;
// The position of a standing car drifts by tens of metres.
const MAX_STATIONARY_DISTANCE_METRES = 200;
// The time in which a car at MAX_STATIONARY_SPEED_KMH covers that distance.
const MIN_STOP_DURATION_MS = 4 * MINUTE_MS;

/** Detects a drive of a unit that reports no speed. */
function hasMoved(from: UnitStatus, to: UnitStatus): boolean {
  const fromPosition = getReportedPosition(from);
  const toPosition = getReportedPosition(to);
  const positionMetres =
    fromPosition && toPosition
      ? getDistanceMetres(fromPosition, toPosition)
      : 0;
  const odometerMetres =
    from.odometerKm && to.odometerKm
      ? (to.odometerKm - from.odometerKm) * 1000
      : 0;
  return (
    Math.max(positionMetres, odometerMetres) > MAX_STATIONARY_DISTANCE_METRES
  );
}

/** Returns the record since which the car has stayed in one place. */
async function findStopRecord(
  db: Database,
  { firstRecord, endAt }: ConditionPeriod
): Promise<StoredRecord> {
  const records = await selectRecordsUntil(db, firstRecord, endAt);
  return records.reduce(
    (stopRecord, record) =>
      hasMoved(stopRecord.status, record.status) ? record : stopRecord,
    firstRecord
  );
}

/** Counts from the last movement. Returns `period.endAt`, or a later time to wait for. */
async function findIdleAlertTime(
  db: Database,
  period: ConditionPeriod,
  now: Date
): Promise<Date> {
  const { carId, firstRecord, lastRecord, endAt } = period;
  const stopRecord = await findStopRecord(db, period);
  const alertAt = addMilliseconds(stopRecord.recordedAt, DURATION_MS);
  if (alertAt > endAt) {
    return alertAt;
  }
  const isStopConfirmed =
    stopRecord === firstRecord ||
    differenceInMilliseconds(lastRecord.recordedAt, stopRecord.recordedAt) >=
      MIN_STOP_DURATION_MS;
  if (isStopConfirmed) {
    return endAt;
  }
  // The unit went silent while moving, so the period must include its next record.
  const nextRecordedAt = await selectNextRecordTime(db, carId, endAt);
  return nextRecordedAt
    ? addMilliseconds(nextRecordedAt, 1)
    : addMilliseconds(now, DURATION_MS);
}

export const engineLeftOnRule: TimedRule = {
  durationMs: DURATION_MS,
  getConditionState({ engineOn, speedKmh = 0, climateOn }) {
    if (engineOn === false || speedKmh > MAX_STATIONARY_SPEED_KMH) {
      return 'cleared';
    }
    return engineOn && !climateOn ? 'met' : 'indeterminate';
  },
  async findAlertTime(db, period, now) {
    const { isDriverRecognised, remoteStartedAt } = await selectEngineRunFacts(
      db,
      period
    );
    if (isDriverRecognised) {
      return null;
    }
    const alertAt = await findIdleAlertTime(db, period, now);
    // Without `climateOn`, only the command shows that a remote start is running.
    if (remoteStartedAt && period.firstRecord.status.climateOn === undefined) {
      return max([
        alertAt,
        addMilliseconds(remoteStartedAt, CLIMATE_DURATION_MS + DURATION_MS),
      ]);
    }
    return alertAt;
  },
};
