// A unit's current status, as a fold over its records in arrival order.
import { MINUTE_MS } from '@fobless/shared';
import type { Position, UnitRecord, UnitStatus } from '@fobless/shared';
import {
  getReportedPosition,
  isPlausibleOdometerChange,
  isPlausiblePositionChange,
  trackReading,
} from './sensorTracking';
import type { TrackedSensor } from './sensorTracking';

// A record's own time lags its arrival: units round to seconds, and their clocks drift.
const MAX_RECORD_LAG_MS = MINUTE_MS;

/** The current engine run, or the latest one if `stoppedAt` is set. */
interface EngineRun {
  startedAt: string;
  stoppedAt?: string;
}

export interface StatusSnapshot {
  /** These four fields are those of the newest record. */
  recordedAt: string;
  sequenceNumber: number;
  status: UnitStatus;
  /** `recordedAt` is the time of arrival, because the unit's clock was ahead. */
  isTimeCorrected?: boolean;
  position?: TrackedSensor<Position>;
  odometer?: TrackedSensor<number>;
  engineRun?: EngineRun;
}

function isNewer(record: UnitRecord, snapshot: StatusSnapshot): boolean {
  // ISO 8601 times in UTC sort as text.
  return record.recordedAt === snapshot.recordedAt
    ? record.sequenceNumber > snapshot.sequenceNumber
    : record.recordedAt > snapshot.recordedAt;
}

function trackEngineRun(
  run: EngineRun | undefined,
  { status, recordedAt }: UnitRecord
): EngineRun | undefined {
  const isRunning = run !== undefined && run.stoppedAt === undefined;
  if (status.engineOn === true && !isRunning) {
    return { startedAt: recordedAt };
  }
  if (status.engineOn === false && isRunning) {
    return { ...run, stoppedAt: recordedAt };
  }
  return run;
}

function backdateSensor<Value>(
  sensor: TrackedSensor<Value> | undefined,
  timeMs: number
): TrackedSensor<Value> | undefined {
  return sensor && sensor.accepted.timeMs > timeMs
    ? { ...sensor, accepted: { ...sensor.accepted, timeMs } }
    : sensor;
}

/** A corrected time is only an upper bound, so it must not hide the record that arrives next. */
function backdateCorrectedSnapshot(
  snapshot: StatusSnapshot,
  record: UnitRecord
): StatusSnapshot {
  const timeMs = Date.parse(record.recordedAt) - 1;
  if (Math.abs(Date.parse(snapshot.recordedAt) - timeMs) > MAX_RECORD_LAG_MS) {
    return snapshot;
  }
  return {
    ...snapshot,
    recordedAt: new Date(timeMs).toISOString(),
    position: backdateSensor(snapshot.position, timeMs),
    odometer: backdateSensor(snapshot.odometer, timeMs),
  };
}

/** A record older than the snapshot can only supply a position or odometer that newer ones lack. */
export function applyRecord(
  previous: StatusSnapshot | null,
  record: UnitRecord & { reportedAt?: string }
): StatusSnapshot {
  const isTimeCorrected = (record.reportedAt ?? '') > record.recordedAt;
  const snapshot =
    previous?.isTimeCorrected && !isTimeCorrected
      ? backdateCorrectedSnapshot(previous, record)
      : previous;
  const { recordedAt, sequenceNumber, status } = record;
  const timeMs = Date.parse(recordedAt);
  const position = trackReading(
    snapshot?.position,
    { value: getReportedPosition(status), timeMs },
    isPlausiblePositionChange
  );
  const odometer = trackReading(
    snapshot?.odometer,
    { value: status.odometerKm, timeMs },
    isPlausibleOdometerChange
  );
  if (snapshot && !isNewer(record, snapshot)) {
    return { ...snapshot, position, odometer };
  }
  const engineRun = trackEngineRun(snapshot?.engineRun, record);
  return {
    recordedAt,
    sequenceNumber,
    status,
    isTimeCorrected,
    position,
    odometer,
    engineRun,
  };
}
