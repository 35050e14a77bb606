import type { UnitRecord } from '@fobless/shared';
import { queryRow, queryRows, sendStatement } from '../../db/query';
import type { Database } from '../../db/query';
import type { StatusSnapshot } from './statusSnapshot';

export interface UnitStatusRow {
  unitId: string;
  carId: string | null;
  snapshot: StatusSnapshot | null;
}

/** With its car and `sequenceNumber`, `reportedAt` identifies a record. */
export interface RecordRow extends UnitRecord {
  /** The record's index in its batch. */
  index: number;
  unitId: string;
  /** The time as the unit sent it. `recordedAt` differs if that was in the future. */
  reportedAt: string;
  /** `status.engineOn`, unless that was only assumed. */
  engineOn?: boolean;
  conditionKey: string;
}

/** Locks in id order, so that concurrent batches cannot deadlock. */
export function lockUnitStatuses(
  db: Database,
  unitIds: string[]
): Promise<UnitStatusRow[]> {
  return queryRows(
    db,
    `SELECT unit_id AS "unitId", car_id AS "carId", snapshot
     FROM unit_statuses
     WHERE unit_id = ANY($1)
     ORDER BY unit_id
     FOR NO KEY UPDATE`,
    [unitIds]
  );
}

/**
 * Inserts records and queues their changed ranges. It drops repeats, and the
 * records of a unit's previous car. Returns the indexes of the others, also those
 * of unpaired units, which are not stored. The units' statuses must be locked.
 */
export async function insertNewRecords(
  db: Database,
  records: RecordRow[],
  receivedAt: Date
): Promise<Set<number>> {
  const { indexes } = await queryRow<{ indexes: number[] }>(
    db,
    `WITH accepted AS (
       SELECT incoming.*, unit.car_id
       FROM json_to_recordset($1) AS incoming (
              index integer, "unitId" uuid, "recordedAt" timestamptz, "sequenceNumber" bigint,
              "reportedAt" timestamptz, "engineOn" boolean, "conditionKey" text, "eventType" text, status json),
            -- The limit makes it one index lookup for each record, whatever the fleet's size.
            LATERAL (SELECT car_id, records_accepted_from FROM unit_statuses WHERE unit_id = "unitId" LIMIT 1) AS unit
       WHERE coalesce("reportedAt" >= records_accepted_from, true)
     ), inserted AS (
       INSERT INTO records (car_id, recorded_at, sequence_number, reported_at, received_at, engine_on,
                            condition_key, event_type, status)
       SELECT car_id, "recordedAt", "sequenceNumber", "reportedAt", $2, "engineOn",
              "conditionKey", "eventType", status
       FROM accepted
       -- The first copy may have been in the future, and so has another recorded_at.
       WHERE car_id IS NOT NULL AND NOT EXISTS (
         SELECT FROM records
         WHERE car_id = accepted.car_id AND reported_at = "reportedAt"
           AND sequence_number = "sequenceNumber" AND reported_at <> recorded_at)
       ON CONFLICT DO NOTHING
       RETURNING car_id, recorded_at, reported_at, sequence_number
     ), queued AS (
       INSERT INTO changed_record_ranges (ranges)
       SELECT json_agg(ranges) FROM (
         SELECT car_id AS "carId", min(recorded_at) AS "from", max(recorded_at) AS "to"
         FROM inserted GROUP BY car_id) AS ranges
       HAVING count(*) > 0
     )
     SELECT to_json(ARRAY(
       SELECT index FROM accepted WHERE car_id IS NULL
       UNION ALL
       SELECT min(index) FROM accepted
       -- IS TRUE makes it a hash lookup. A join can be planned as a nested loop.
       WHERE car_id IS NOT NULL AND ((car_id, "reportedAt", "sequenceNumber") IN (
         SELECT car_id, reported_at, sequence_number FROM inserted)) IS TRUE
       GROUP BY car_id, "reportedAt", "sequenceNumber")) AS indexes`,
    [JSON.stringify(records), receivedAt]
  );
  return new Set(indexes);
}

export function updateSnapshots(
  db: Database,
  units: UnitStatusRow[]
): Promise<void> {
  return sendStatement(
    db,
    `UPDATE unit_statuses SET snapshot = incoming.snapshot
     FROM json_to_recordset($1) AS incoming ("unitId" uuid, snapshot json)
     WHERE unit_id = "unitId"`,
    [
      JSON.stringify(
        units.map(({ unitId, snapshot }) => ({ unitId, snapshot }))
      ),
    ]
  );
}

/** Makes the unit's records count for `carId` from now on. */
export async function attachCarToRecords(
  db: Database,
  unitId: string,
  carId: string
): Promise<void> {
  await queryRows(
    db,
    'UPDATE unit_statuses SET car_id = $2 WHERE unit_id = $1',
    [unitId, carId]
  );
}

/** Deletes the car's records and status, so that the unit's next car gets none of them. */
export async function deleteCarRecords(
  db: Database,
  unitId: string,
  carId: string,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE unit_statuses SET car_id = NULL, snapshot = NULL, records_accepted_from = $2
     WHERE unit_id = $1`,
    [unitId, now]
  );
  await queryRows(db, 'DELETE FROM records WHERE car_id = $1', [carId]);
}
