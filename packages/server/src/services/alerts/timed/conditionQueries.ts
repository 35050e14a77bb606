// condition_changes is a run-length encoding of each rule's state over a car's
// records, so a new record is evaluated without reading the car's history.
import { queryRows } from '../../../db/query';
import type { Database } from '../../../db/query';
import type { ChangedRange } from '../../records/changedRanges';
import { RANGES } from '../recordQueries';
import type { ConditionState } from '../rules/TimedRule';
import { TIMED_ALERT_TYPES } from '../rules/timedRules';
import type { TimedAlertType } from '../rules/timedRules';

export interface ConditionChange {
  carId: string;
  alertType: TimedAlertType;
  recordedAt: string;
  sequenceNumber: number;
  state: ConditionState;
  /** When the timer fires. Null unless `state` is `met`. */
  dueAt: Date | null;
}

export type ConditionStates = Record<TimedAlertType, ConditionState | null>;

/**
 * Extends each range to the car's next record, which has a new predecessor. Leaves
 * out the ranges that only continue the stored states and have no event, as most do.
 */
export function selectRangesToEvaluate(
  db: Database,
  ranges: ChangedRange[]
): Promise<ChangedRange[]> {
  return queryRows(
    db,
    `SELECT "carId", "from", end_at AS "to"
     FROM ${RANGES},
       LATERAL (
         SELECT coalesce(min(recorded_at), "to") AS end_at FROM records
         WHERE car_id = "carId" AND recorded_at > "to") AS next_record,
       LATERAL (
         -- The format of getConditionKey.
         SELECT string_agg(left(state, 1), '' ORDER BY ordinality) AS stored_key,
                max(recorded_at) AS last_change_at
         FROM unnest($2::text[]) WITH ORDINALITY AS type, LATERAL (
           SELECT state, recorded_at FROM condition_changes
           WHERE car_id = "carId" AND alert_type = type AND recorded_at <= end_at
           ORDER BY recorded_at DESC, sequence_number DESC
           LIMIT 1) AS last_change) AS stored
     WHERE last_change_at >= "from" OR EXISTS (
       SELECT FROM records
       WHERE car_id = "carId" AND recorded_at BETWEEN "from" AND end_at
         AND (condition_key IS DISTINCT FROM stored_key OR event_type IS NOT NULL))`,
    [JSON.stringify(ranges), TIMED_ALERT_TYPES]
  );
}

/**
 * Returns each rule's state just before each range, by car id. It leaves out
 * deleted cars, and blocks the deletion of the others until `db` commits.
 */
export async function selectStatesBeforeRanges(
  db: Database,
  ranges: ChangedRange[]
): Promise<Map<string, ConditionStates>> {
  const rows = await queryRows<{ carId: string; states: ConditionStates }>(
    db,
    `SELECT "carId",
       (SELECT json_object_agg(type, (
          SELECT state FROM condition_changes
          WHERE car_id = "carId" AND alert_type = type AND recorded_at < "from"
          ORDER BY recorded_at DESC, sequence_number DESC
          LIMIT 1))
        FROM unnest($2::text[]) AS type) AS states
     FROM ${RANGES} JOIN cars ON cars.id = "carId"
     FOR KEY SHARE OF cars`,
    [JSON.stringify(ranges), TIMED_ALERT_TYPES]
  );
  return new Map(rows.map(({ carId, states }) => [carId, states]));
}

/** Replaces the stored changes inside `ranges` with `changes`. */
export async function replaceConditionChanges(
  db: Database,
  ranges: ChangedRange[],
  changes: ConditionChange[],
  now: Date
): Promise<void> {
  // The subquery makes one index lookup for each range. A join is planned as a full scan.
  await queryRows(
    db,
    `DELETE FROM condition_changes WHERE ctid = ANY(ARRAY(
       SELECT unnest(ARRAY(
         SELECT ctid FROM condition_changes
         WHERE car_id = "carId" AND alert_type = ANY($2) AND recorded_at BETWEEN "from" AND "to"))
       FROM ${RANGES}))`,
    [JSON.stringify(ranges), TIMED_ALERT_TYPES]
  );
  await queryRows(
    db,
    `INSERT INTO condition_changes (car_id, alert_type, recorded_at, sequence_number, state, due_at, created_at)
     SELECT *, $2 FROM json_to_recordset($1) AS changes (
       "carId" uuid, "alertType" text, "recordedAt" timestamptz, "sequenceNumber" bigint,
       state text, "dueAt" timestamptz)
     -- Two records whose future times were corrected can have the same key.
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(changes), now]
  );
}

/** Keeps each rule's latest `cleared` from before `createdBefore`, and all that follows it. */
export async function deleteEndedEpisodes(
  db: Database,
  createdBefore: Date
): Promise<void> {
  await queryRows(
    db,
    `DELETE FROM condition_changes AS change
     USING (
       SELECT car_id, alert_type, max(recorded_at) AS cleared_at FROM condition_changes
       WHERE state = 'cleared' AND created_at < $1
       GROUP BY car_id, alert_type) AS ended
     WHERE change.car_id = ended.car_id AND change.alert_type = ended.alert_type
       AND change.recorded_at < ended.cleared_at AND change.created_at < $1`,
    [createdBefore]
  );
}
