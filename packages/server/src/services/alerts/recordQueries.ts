// What the alert rules read from stored records. Each query is a short index scan.
import type { Position, UnitRecord, UnitStatus } from '@fobless/shared';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { ChangedRange } from '../records/changedRanges';

// Bounds the search for a position. A parked car sends this many in 3.5 days.
const MAX_SEARCHED_RECORD_COUNT = 1000;

export interface StoredRecord extends UnitRecord {
  carId: string;
}

const RECORD_COLUMNS = `
  car_id AS "carId", recorded_at AS "recordedAt", sequence_number AS "sequenceNumber",
  event_type AS "eventType", status`;

/** The table `ranges`, from a JSON array of ChangedRange in $1. */
export const RANGES = `
  json_to_recordset($1) AS ranges ("carId" uuid, "from" timestamptz, "to" timestamptz)`;

export async function selectPreviousStatus(
  db: Database,
  { carId, recordedAt, sequenceNumber }: StoredRecord
): Promise<UnitStatus | null> {
  const record = await queryOptionalRow<{ status: UnitStatus }>(
    db,
    `SELECT status FROM records
     WHERE car_id = $1 AND (recorded_at, sequence_number) < ($2, $3)
     ORDER BY recorded_at DESC, sequence_number DESC
     LIMIT 1`,
    [carId, recordedAt, sequenceNumber]
  );
  return record?.status ?? null;
}

/** Returns the time of the car's first record at or after `startAt`. */
export async function selectNextRecordTime(
  db: Database,
  carId: string,
  startAt: Date
): Promise<string | null> {
  const { recordedAt } = await queryRow<{ recordedAt: string | null }>(
    db,
    'SELECT min(recorded_at) AS "recordedAt" FROM records WHERE car_id = $1 AND recorded_at >= $2',
    [carId, startAt]
  );
  return recordedAt;
}

/** A coordinate of 0 means no fix, as in `getReportedPosition`. */
export function selectEarlierPosition(
  db: Database,
  carId: string,
  recordedAt: string
): Promise<(Position & { updatedAt: string }) | null> {
  return queryOptionalRow(
    db,
    `SELECT * FROM (
       SELECT (status->>'lat')::numeric AS lat, (status->>'lon')::numeric AS lon,
              recorded_at AS "updatedAt"
       FROM records
       WHERE car_id = $1 AND recorded_at <= $2
       ORDER BY recorded_at DESC
       LIMIT $3) AS earlier
     WHERE lat <> 0 AND lon <> 0
     ORDER BY "updatedAt" DESC
     LIMIT 1`,
    [carId, recordedAt, MAX_SEARCHED_RECORD_COUNT]
  );
}

/** Returns the car's records in order, from `first` inclusive to `endAt` exclusive. */
export function selectRecordsUntil(
  db: Database,
  first: Omit<StoredRecord, 'status'>,
  endAt: Date
): Promise<StoredRecord[]> {
  return queryRows(
    db,
    `SELECT ${RECORD_COLUMNS} FROM records
     WHERE car_id = $1 AND (recorded_at, sequence_number) >= ($2, $3) AND recorded_at < $4
     ORDER BY recorded_at, sequence_number`,
    [first.carId, first.recordedAt, first.sequenceNumber, endAt]
  );
}

/**
 * Returns the records of all `ranges`, each car's together and in order. It skips
 * those without an event that have the condition key of the one before.
 */
export function selectRangeRecords(
  db: Database,
  ranges: ChangedRange[]
): Promise<StoredRecord[]> {
  return queryRows(
    db,
    `SELECT ${RECORD_COLUMNS} FROM ${RANGES}, LATERAL (
       SELECT *, lag(condition_key) OVER (ORDER BY recorded_at, sequence_number) AS previous_key
       FROM records
       WHERE car_id = ranges."carId" AND recorded_at BETWEEN "from" AND "to") AS records
     WHERE condition_key IS DISTINCT FROM previous_key OR event_type IS NOT NULL
     ORDER BY car_id, recorded_at, sequence_number`,
    [JSON.stringify(ranges)]
  );
}
