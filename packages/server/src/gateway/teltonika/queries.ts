import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { StatusSnapshot } from '../../services/records/statusSnapshot';
import type { EventFlag } from './records/eventDetection';
import type { TrackerOptions } from './schemas';

/** What the reading of a record depends on, apart from status. It rarely changes. */
export interface TrackerState {
  activeEventFlags: EventFlag[];
  counterIds: number[];
}

export interface Tracker extends TrackerOptions {
  unitId: string;
  serial: string;
  state: TrackerState;
  snapshot: StatusSnapshot | null;
}

export async function insertTracker(
  db: Database,
  normalizedSerial: string,
  { imei, sirenOutput, heaterOutput }: TrackerOptions
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO teltonika_trackers (unit_id, imei, siren_output, heater_output)
     SELECT id, $2, $3, $4 FROM units WHERE normalized_serial = $1`,
    [normalizedSerial, imei, sirenOutput, heaterOutput]
  );
}

/** An unpaired tracker starts without counters, because it may be in another car now. */
export function selectTrackers(
  db: Database,
  imeis: string[]
): Promise<Tracker[]> {
  return queryRows(
    db,
    `SELECT unit_id AS "unitId", serial, imei, snapshot,
            siren_output AS "sirenOutput", heater_output AS "heaterOutput",
            json_build_object(
              'activeEventFlags', active_event_flags,
              'counterIds', CASE WHEN car_id IS NULL THEN '{}' ELSE counter_ids END) AS state
     FROM teltonika_trackers
     JOIN unit_statuses USING (unit_id)
     JOIN units ON units.id = unit_id
     WHERE imei = ANY($1)`,
    [imeis]
  );
}

export async function updateTrackerState(
  db: Database,
  unitId: string,
  { activeEventFlags, counterIds }: TrackerState
): Promise<void> {
  await queryRows(
    db,
    'UPDATE teltonika_trackers SET active_event_flags = $2, counter_ids = $3 WHERE unit_id = $1',
    [unitId, activeEventFlags, counterIds]
  );
}
