import { queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

export async function selectCarIdsWithRecords(db: Database): Promise<string[]> {
  const cars = await queryRows<{ id: string }>(
    db,
    'SELECT car_id AS id FROM trip_derivations'
  );
  return cars.map(car => car.id);
}

/**
 * Locks and returns those of `carIds` that are not waiting for a derivation,
 * which after a long outage could need records from before `receivedBefore`.
 */
export async function lockDerivedCars(
  db: Database,
  carIds: string[],
  receivedBefore: Date
): Promise<string[]> {
  const cars = await queryRows<{ id: string }>(
    db,
    `SELECT car_id AS id FROM trip_derivations
     WHERE car_id = ANY($1) AND due_at IS NULL AND coalesce(pending_to >= $2, true)
     FOR UPDATE SKIP LOCKED`,
    [carIds, receivedBefore]
  );
  return cars.map(car => car.id);
}

/** Marks the trips that lose a record, and returns the count of deleted records. */
export async function deleteExpiredRecords(
  db: Database,
  carIds: string[],
  receivedBefore: Date,
  maxRecordCount: number
): Promise<number> {
  const { deletedCount } = await queryRow<{ deletedCount: number }>(
    db,
    `WITH deleted AS (
       DELETE FROM records WHERE ctid = ANY(ARRAY(
         SELECT ctid FROM records
         WHERE car_id = ANY($1) AND received_at < $2
           -- Lets the primary key find them: recorded_at is at most minutes after received_at.
           AND recorded_at < $2::timestamptz + interval '1 hour'
         LIMIT $3))
       RETURNING car_id, recorded_at
     ), marked AS (
       UPDATE trips SET has_deleted_records = true
       WHERE NOT has_deleted_records AND id = ANY(ARRAY(
         SELECT DISTINCT next_trip.id FROM deleted, LATERAL (
           SELECT id, start_at FROM trips
           WHERE car_id = deleted.car_id AND end_at >= recorded_at
           -- One trip can end at the time at which the next starts.
           ORDER BY end_at LIMIT 2) AS next_trip
         WHERE next_trip.start_at <= recorded_at))
     )
     SELECT count(*) AS "deletedCount" FROM deleted`,
    [carIds, receivedBefore, maxRecordCount]
  );
  return deletedCount;
}
