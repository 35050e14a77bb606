import type { CommandType } from '@fobless/shared';
import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';

export interface UnitConfig {
  isStartPermitRequired: boolean;
}

export interface ConnectionIds {
  unitId: string;
  connectionId: string;
}

export interface UnitDescription {
  firmware: string;
  supportedCommands?: CommandType[] | null;
}

export interface ConnectedUnit extends UnitConfig {
  unitId: string;
  carId: string | null;
  /** The unit's newest connection, on any process. */
  connectionId: string | null;
  isImmobilizePending: boolean;
  hasUnfinishedCommands: boolean;
}

// Heartbeats use the database's clock, which all processes share.
export const IS_UNIT_ONLINE = `EXISTS (
  SELECT FROM server_processes
  WHERE server_processes.id = units.process_id
    AND server_processes.heartbeat_at > now() - interval '20 seconds')`;

export async function upsertProcessHeartbeat(
  db: Database,
  processId: string
): Promise<void> {
  await queryRows(
    db,
    `WITH stopped AS (
       DELETE FROM server_processes WHERE heartbeat_at < now() - interval '1 day' AND id <> $1
     )
     INSERT INTO server_processes (id, heartbeat_at) VALUES ($1, now())
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
    [processId]
  );
}

/**
 * Returns the connections that were replaced. Like `clearUnitConnections`, it
 * locks in id order, so that concurrent batches cannot deadlock.
 */
export function setUnitConnections(
  db: Database,
  connections: (ConnectionIds & UnitDescription)[],
  processId: string
): Promise<ConnectionIds[]> {
  return queryRows(
    db,
    `WITH locked AS (
       SELECT incoming.*, units.connection_id AS replaced_id
       FROM json_to_recordset($1)
         AS incoming ("unitId" uuid, "connectionId" uuid, firmware text, "supportedCommands" text[])
       JOIN units ON units.id = incoming."unitId"
       ORDER BY units.id
       FOR NO KEY UPDATE OF units
     ), updated AS (
       UPDATE units SET
         connection_id = locked."connectionId", process_id = $2,
         firmware = locked.firmware, supported_commands = locked."supportedCommands"
       FROM locked WHERE units.id = locked."unitId"
     )
     SELECT "unitId", replaced_id AS "connectionId" FROM locked WHERE replaced_id <> locked."connectionId"`,
    [JSON.stringify(connections), processId]
  );
}

export function selectConnectedUnits(
  db: Database,
  unitIds: string[]
): Promise<ConnectedUnit[]> {
  return queryRows(
    db,
    `SELECT units.id AS "unitId", units.connection_id AS "connectionId", cars.id AS "carId",
            coalesce(cars.is_start_permit_required, false) AS "isStartPermitRequired",
            coalesce(cars.is_immobilize_pending, false) AS "isImmobilizePending",
            EXISTS (
              SELECT FROM commands
              WHERE commands.unit_id = units.id AND commands.state IN ('queued', 'sent', 'acked')
            ) AS "hasUnfinishedCommands"
     FROM units LEFT JOIN cars ON cars.unit_id = units.id
     WHERE units.id = ANY($1)`,
    [unitIds]
  );
}

/** Ignores connections that were replaced. Returns the cars whose unit went offline. */
export function clearUnitConnections(
  db: Database,
  connections: ConnectionIds[]
): Promise<{ carId: string }[]> {
  return queryRows(
    db,
    `WITH locked AS (
       SELECT id FROM units
       WHERE id = ANY($1) AND connection_id = ANY($2)
       ORDER BY id
       FOR NO KEY UPDATE
     ), updated AS (
       UPDATE units SET connection_id = NULL, process_id = NULL
       FROM locked WHERE units.id = locked.id
     )
     SELECT cars.id AS "carId" FROM locked JOIN cars ON cars.unit_id = locked.id`,
    [
      connections.map(({ unitId }) => unitId),
      connections.map(({ connectionId }) => connectionId),
    ]
  );
}
