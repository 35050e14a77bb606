import { COMMAND_TIMEOUT_MS, DRIVER_CONNECTION_LEAD_MS } from '@fobless/shared';
import { queryRow } from '../../../db/query';
import type { Database } from '../../../db/query';
import type { ConditionPeriod } from './TimedRule';

interface EngineRunFacts {
  isDriverRecognised: boolean;
  /** When the latest remote start of the run was sent, if it may have started the engine. */
  remoteStartedAt: string | null;
}

/** Describes the engine run that contains `period`, up to the period's end. */
export function selectEngineRunFacts(
  db: Database,
  { carId, firstRecord, endAt }: ConditionPeriod
): Promise<EngineRunFacts> {
  return queryRow(
    db,
    `WITH run AS (
       SELECT min(recorded_at) AS started_at FROM records
       WHERE car_id = $1 AND engine_on AND recorded_at >= coalesce(
         (SELECT max(recorded_at) FROM records WHERE car_id = $1 AND NOT engine_on AND recorded_at <= $2),
         '-infinity'))
     SELECT
       EXISTS (
         SELECT FROM driver_connections
         WHERE car_id = $1 AND connected_at BETWEEN started_at - $4 * interval '1 ms' AND $3
       ) AS "isDriverRecognised",
       (SELECT max(sent_at) FROM commands
        WHERE car_id = $1 AND type = 'remoteStart'
          AND created_at BETWEEN started_at - $5 * interval '1 ms' AND $3
          AND (state <> 'failed' OR error = 'noResult')) AS "remoteStartedAt"
     FROM run`,
    [
      carId,
      firstRecord.recordedAt,
      endAt,
      DRIVER_CONNECTION_LEAD_MS,
      COMMAND_TIMEOUT_MS,
    ]
  );
}
