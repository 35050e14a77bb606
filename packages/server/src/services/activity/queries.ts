import type { ActivityEntry } from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';

interface NewActivityEntry extends Pick<ActivityEntry, 'carId' | 'type'> {
  actorId: string | null;
  accessId?: string;
  /** The fields that are particular to `type`. */
  details: object;
}

type ActivityRow = Pick<
  ActivityEntry,
  'id' | 'carId' | 'type' | 'actor' | 'createdAt'
> & { details: object };

export async function insertActivityEntry(
  db: Database,
  entry: NewActivityEntry,
  createdAt: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO activity_entries (car_id, actor_id, access_id, type, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      entry.carId,
      entry.actorId,
      entry.accessId,
      entry.type,
      entry.details,
      createdAt,
    ]
  );
}

// Applied to each table, so that neither is read past the page.
const PAGE_OF_ENTRIES = `
  WHERE entry.car_id = $1
    AND entry.created_at <= coalesce($2::timestamptz, 'infinity')
    AND ($2 IS NULL OR (entry.created_at, entry.id) < ($2, $3))
  ORDER BY entry.created_at DESC, entry.id DESC
  LIMIT $4`;

/** Returns the car's entries and commands, newest first. */
export async function selectActivityEntries(
  db: Database,
  carId: string,
  bounds: PageBounds
): Promise<ActivityEntry[]> {
  const rows = await queryRows<ActivityRow>(
    db,
    `SELECT entry.id, entry.car_id AS "carId", entry.type, entry.details,
            entry.created_at AS "createdAt",
            (SELECT json_build_object('id', id, 'displayName', display_name)
             FROM users WHERE id = entry.actor_id) AS actor
     FROM (
       (SELECT entry.id, entry.car_id, actor_id, type, entry.created_at,
               CASE type WHEN 'commandRefused' THEN details
                 ELSE details || jsonb_build_object('subjectName', coalesce(display_name, invite_email))
               END AS details
        FROM activity_entries AS entry
        LEFT JOIN accesses ON accesses.id = entry.access_id
        LEFT JOIN users ON users.id = accesses.user_id
        ${PAGE_OF_ENTRIES})
       UNION ALL
       (SELECT id, car_id, user_id, 'command', created_at,
               jsonb_build_object('commandType', type, 'state', state, 'error', error)
        FROM commands AS entry
        ${PAGE_OF_ENTRIES})
     ) AS entry
     ${PAGE_OF_ENTRIES}`,
    [carId, bounds.cursorTime, bounds.cursorId, bounds.rowLimit]
  );
  // The cast holds because `details` has the remaining fields of each row's `type`.
  return rows.map(
    ({ details, ...entry }) => ({ ...entry, ...details }) as ActivityEntry
  );
}
