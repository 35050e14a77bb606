import { queryRow, queryRows } from '../../../db/query';
import type { Database } from '../../../db/query';
import type { ConditionChange } from './conditionQueries';

/** A change to `met` whose `dueAt` has passed. */
export interface Timer extends Omit<ConditionChange, 'state' | 'dueAt'> {
  /** The time of the rule's next change. Null while the condition is still met. */
  endedAt: string | null;
}

interface Episode {
  hasAlert: boolean;
  isCleared: boolean;
}

/**
 * Marks due timers as fired and returns them oldest first. It also locks their
 * cars, so that two processes cannot both alert for one episode.
 */
export function claimDueTimers(
  db: Database,
  now: Date,
  maxCount: number
): Promise<Timer[]> {
  return queryRows(
    db,
    `WITH due AS (
       SELECT car_id, alert_type, recorded_at, sequence_number
       FROM condition_changes JOIN cars ON cars.id = car_id
       WHERE due_at <= $1
       ORDER BY due_at, recorded_at
       LIMIT $2
       FOR NO KEY UPDATE SKIP LOCKED
     ), fired AS (
       UPDATE condition_changes SET due_at = NULL
       WHERE due_at <= $1 AND (car_id, alert_type, recorded_at, sequence_number) IN (SELECT * FROM due))
     SELECT car_id AS "carId", alert_type AS "alertType", recorded_at AS "recordedAt",
            sequence_number AS "sequenceNumber",
            (SELECT min(later.recorded_at) FROM condition_changes AS later
             WHERE later.car_id = due.car_id AND later.alert_type = due.alert_type
               AND (later.recorded_at, later.sequence_number) > (due.recorded_at, due.sequence_number)
            ) AS "endedAt"
     FROM due
     ORDER BY recorded_at`,
    [now, maxCount]
  );
}

export async function rescheduleTimer(
  db: Database,
  { carId, alertType, recordedAt, sequenceNumber }: Timer,
  dueAt: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE condition_changes SET due_at = $5
     WHERE (car_id, alert_type, recorded_at, sequence_number) = ($1, $2, $3, $4)`,
    [carId, alertType, recordedAt, sequenceNumber, dueAt]
  );
}

/** Describes the timer's episode: the time between the `cleared` before it and the one after. */
export function selectEpisode(db: Database, timer: Timer): Promise<Episode> {
  return queryRow(
    db,
    `WITH clearings AS NOT MATERIALIZED (
       SELECT recorded_at FROM condition_changes
       WHERE car_id = $1 AND alert_type = $2 AND state = 'cleared'
     ), episode AS (
       SELECT (SELECT max(recorded_at) FROM clearings WHERE recorded_at <= $3) AS start_at,
              (SELECT min(recorded_at) FROM clearings WHERE recorded_at > $3) AS end_at)
     SELECT end_at IS NOT NULL AS "isCleared", EXISTS (
       SELECT FROM alerts
       WHERE car_id = $1 AND type = $2
         AND recorded_at >= coalesce(start_at, '-infinity')
         AND recorded_at < coalesce(end_at, 'infinity')) AS "hasAlert"
     FROM episode`,
    [timer.carId, timer.alertType, timer.recordedAt]
  );
}
