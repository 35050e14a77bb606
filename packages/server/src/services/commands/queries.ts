// Each update names the states that it may leave, so a final state never changes.
import { COMMAND_TIMEOUT_MS } from '@fobless/shared';
import type { Command } from '@fobless/shared';
import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { SIGNAL_CHANNEL } from '../../db/signals';
import type { ConnectionIds } from '../units/presenceQueries';

export interface CommandRow extends Command {
  unitId: string;
  isResultPushRequested: boolean;
}

export type NewCommand = Pick<
  CommandRow,
  'id' | 'carId' | 'unitId' | 'userId' | 'type'
>;

/** A unit may only report on its own commands. */
export interface UnitCommandIds {
  unitId: string;
  commandId: string;
}

/** Formats a time as the API does, which JSON made by PostgreSQL would not. */
function formatTimeColumn(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const COMMAND_COLUMNS = `
  id, car_id AS "carId", unit_id AS "unitId", user_id AS "userId", type, state, error,
  sent_at IS NOT NULL AND (state = 'timeout' OR error IS NOT DISTINCT FROM 'noResult') AS "mayHaveRun",
  ${formatTimeColumn('created_at')} AS "createdAt", ${formatTimeColumn('sent_at')} AS "sentAt",
  ${formatTimeColumn('acked_at')} AS "ackedAt", ${formatTimeColumn('updated_at')} AS "updatedAt",
  ${formatTimeColumn('expires_at')} AS "expiresAt", is_result_push_requested AS "isResultPushRequested"`;

/**
 * Runs an INSERT or UPDATE of commands, and publishes a `commandChanged` signal
 * for each row. As one statement, it needs no transaction around it.
 */
function changeCommands(
  db: Database,
  sql: string,
  values: unknown[]
): Promise<CommandRow[]> {
  return queryRows(
    db,
    `WITH changed AS (${sql} RETURNING ${COMMAND_COLUMNS})
     SELECT changed.* FROM changed, pg_notify('${SIGNAL_CHANNEL}', json_build_object(
       'type', 'commandChanged', 'unitId', "unitId",
       'command', to_jsonb(changed) - 'unitId' - 'isResultPushRequested')::text)`,
    values
  );
}

/** Returns no row if a command has the id. */
export function insertCommand(
  db: Database,
  command: NewCommand,
  now: Date
): Promise<CommandRow[]> {
  return changeCommands(
    db,
    `INSERT INTO commands (id, car_id, unit_id, user_id, type, state, created_at, updated_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, 'queued', $6, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [
      command.id,
      command.carId,
      command.unitId,
      command.userId,
      command.type,
      now,
      new Date(now.getTime() + COMMAND_TIMEOUT_MS),
    ]
  );
}

export function selectCommand(
  db: Database,
  commandId: string
): Promise<CommandRow | null> {
  return queryOptionalRow(
    db,
    `SELECT ${COMMAND_COLUMNS} FROM commands WHERE id = $1`,
    [commandId]
  );
}

/**
 * Returns the oldest command to send on a connection, or null if that is not
 * the unit's newest. `isResendSafe` adds unacked commands of earlier connections.
 */
export function selectNextCommand(
  db: Database,
  { unitId, connectionId }: ConnectionIds,
  isResendSafe: boolean,
  now: Date
): Promise<CommandRow | null> {
  return queryOptionalRow(
    db,
    `SELECT ${COMMAND_COLUMNS} FROM commands
     WHERE unit_id = $1 AND state IN ('queued', 'sent') AND expires_at > $4
       AND (state = 'queued' OR ($3 AND connection_id <> $2))
       AND EXISTS (SELECT FROM units WHERE units.id = $1 AND units.connection_id = $2)
     ORDER BY ordinal
     LIMIT 1`,
    [unitId, connectionId, isResendSafe, now]
  );
}

/** Returns no row if the command has left `command.state` or has expired. */
export function markCommandSent(
  db: Database,
  command: CommandRow,
  connectionId: string,
  now: Date
): Promise<CommandRow[]> {
  return changeCommands(
    db,
    `UPDATE commands
     SET state = 'sent', connection_id = $3, sent_at = coalesce(sent_at, $4), updated_at = $4
     WHERE id = $1 AND state = $2 AND expires_at > $4`,
    [command.id, command.state, connectionId, now]
  );
}

export function markCommandAcked(
  db: Database,
  { unitId, commandId }: UnitCommandIds,
  now: Date
): Promise<CommandRow[]> {
  return changeCommands(
    db,
    `UPDATE commands SET state = 'acked', acked_at = $3, updated_at = $3
     WHERE id = $1 AND unit_id = $2 AND state = 'sent' AND expires_at > $3`,
    [commandId, unitId, now]
  );
}

/** Sets `done`, or `failed` if `errorCode` is not null. */
export function markCommandCompleted(
  db: Database,
  { unitId, commandId }: UnitCommandIds,
  errorCode: string | null,
  now: Date
): Promise<CommandRow[]> {
  return changeCommands(
    db,
    `UPDATE commands
     SET state = CASE WHEN $3::text IS NULL THEN 'done' ELSE 'failed' END, error = $3, updated_at = $4
     WHERE id = $1 AND unit_id = $2 AND state IN ('sent', 'acked') AND expires_at > $4`,
    [commandId, unitId, errorCode, now]
  );
}

/** Fails a command that must not be sent. One that was sent before may have run. */
export function markCommandWithdrawn(
  db: Database,
  commandId: string,
  reason: string,
  now: Date
): Promise<CommandRow[]> {
  return changeCommands(
    db,
    `UPDATE commands
     SET state = 'failed', error = CASE state WHEN 'queued' THEN $2 ELSE 'noResult' END, updated_at = $3
     WHERE id = $1 AND state IN ('queued', 'sent')`,
    [commandId, reason, now]
  );
}

export function markCommandsExpired(
  db: Database,
  now: Date
): Promise<CommandRow[]> {
  return changeCommands(
    db,
    `UPDATE commands SET
       state = CASE state WHEN 'acked' THEN 'failed' ELSE 'timeout' END,
       error = CASE state WHEN 'acked' THEN 'noResult' END,
       updated_at = $1
     WHERE id IN (
       SELECT id FROM commands
       WHERE state IN ('queued', 'sent', 'acked') AND expires_at <= $1
       FOR NO KEY UPDATE SKIP LOCKED)`,
    [now]
  );
}
