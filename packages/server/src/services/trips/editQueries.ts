import type { TripEdit } from '@fobless/shared';
import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { CarScope } from '../access/accessControl';
import type { TripMerge } from './derivation/reconcileTrips';
import type { TripRow } from './queries';

interface TripEditRow extends TripEdit {
  tripId: string;
}

function createEditValueSql(column: 'old_value' | 'new_value'): string {
  return `CASE field
    WHEN 'driver' THEN (SELECT display_name FROM users WHERE users.id = ${column}::uuid)
    ELSE ${column} END`;
}

/** Returns the edits of the trips, oldest first. */
export function selectTripEdits(
  db: Database,
  tripIds: string[]
): Promise<TripEditRow[]> {
  return queryRows(
    db,
    `SELECT trip_id AS "tripId", field, edited_at AS "editedAt",
            ${createEditValueSql('old_value')} AS "oldValue",
            ${createEditValueSql('new_value')} AS "newValue",
            (SELECT display_name FROM users WHERE users.id = user_id) AS "editorName"
     FROM trip_edits
     WHERE trip_id = ANY($1)
     ORDER BY id`,
    [tripIds]
  );
}

/** Stores the editable fields of `trips`, and one edit for each value that changes. */
export async function updateEditableFields(
  db: Database,
  { userId, now }: CarScope,
  trips: TripRow[]
): Promise<void> {
  await queryRows(
    db,
    // Both parts of the statement see the trips as they were before it.
    `WITH edited AS (
       SELECT * FROM json_to_recordset($1) AS edited (
         id uuid, purpose text, note text, origin text, destination text, "driverUserId" uuid)
     ), updated AS (
       UPDATE trips
       SET purpose = edited.purpose, note = edited.note, origin = edited.origin,
           destination = edited.destination, driver_user_id = "driverUserId",
           is_driver_edited = is_driver_edited OR driver_user_id IS DISTINCT FROM "driverUserId"
       FROM edited
       WHERE trips.id = edited.id
     )
     INSERT INTO trip_edits (trip_id, user_id, edited_at, field, old_value, new_value)
     SELECT id, $2, $3, field, old_value, new_value
     FROM trips JOIN edited USING (id),
          LATERAL (VALUES
            ('driver', driver_user_id::text, "driverUserId"::text),
            ('purpose', trips.purpose, edited.purpose),
            ('origin', trips.origin, edited.origin),
            ('destination', trips.destination, edited.destination),
            ('note', trips.note, edited.note)) AS changes (field, old_value, new_value)
     WHERE old_value IS DISTINCT FROM new_value`,
    [JSON.stringify(trips), userId, now]
  );
}

/**
 * Gives the target the source's history, and its values for the fields that the
 * target has left blank. The source's origin is not where the joined trip starts.
 */
export async function moveTripEdits(
  db: Database,
  { sourceId, targetId }: TripMerge
): Promise<void> {
  await queryRows(
    db,
    `WITH moved AS (UPDATE trip_edits SET trip_id = $2 WHERE trip_id = $1)
     UPDATE trips
     SET purpose = coalesce(nullif(trips.purpose, 'unset'), source.purpose),
         note = coalesce(nullif(trips.note, ''), source.note),
         destination = coalesce(nullif(trips.destination, ''), source.destination),
         driver_user_id = CASE WHEN trips.is_driver_edited THEN trips.driver_user_id
                               ELSE coalesce(trips.driver_user_id, source.driver_user_id) END,
         is_driver_edited = trips.is_driver_edited
                            OR (trips.driver_user_id IS NULL AND source.is_driver_edited)
     FROM trips AS source
     WHERE trips.id = $2 AND source.id = $1`,
    [sourceId, targetId]
  );
}
