// A queue of the time ranges in which each car has new records. `insertNewRecords`
// fills it, and trips and timed alerts are derived from it in another transaction.
import { queryRow } from '../../db/query';
import type { Database } from '../../db/query';

// Bounds one derivation after an outage of the worker.
const MAX_CLAIMED_ROW_COUNT = 2000;

/** The `recordedAt` of a car's oldest and newest new record, both inclusive. */
export interface ChangedRange {
  carId: string;
  from: string;
  to: string;
}

/**
 * Removes and returns queued ranges, one for each car. A rollback of `db`'s
 * transaction puts them back. Returns null while another process holds the
 * queue, so that no car is derived twice at once. A range can name a car that
 * has since been deleted.
 */
export async function claimChangedRanges(
  db: Database
): Promise<ChangedRange[] | null> {
  const { isLocked } = await queryRow<{ isLocked: boolean }>(
    db,
    `SELECT pg_try_advisory_xact_lock(hashtext('changed_record_ranges')) AS "isLocked"`
  );
  if (!isLocked) {
    return null;
  }
  // One JSON value parses several times faster than a row for each car.
  const { ranges } = await queryRow<{ ranges: ChangedRange[] }>(
    db,
    `WITH claimed AS (
       DELETE FROM changed_record_ranges
       WHERE id = ANY(ARRAY(SELECT id FROM changed_record_ranges ORDER BY id LIMIT $1))
       RETURNING ranges
     ), merged AS (
       SELECT "carId", min("from") AS "from", max("to") AS "to"
       FROM claimed, json_to_recordset(ranges) AS changed ("carId" uuid, "from" timestamptz, "to" timestamptz)
       GROUP BY "carId"
     )
     SELECT coalesce(json_agg(merged), '[]') AS ranges FROM merged`,
    [MAX_CLAIMED_ROW_COUNT]
  );
  return ranges;
}
