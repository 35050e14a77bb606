// Moves commands from queued through sent and acked to a final state.
import { getCommandRefusal } from '@fobless/shared';
import type { Command, CommandRefusal } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import type { ConnectionIds } from '../units/presenceQueries';
import { findCommandTarget } from './commandTarget';
import { trackImmobilizeResult } from './pendingImmobilize';
import {
  markCommandAcked,
  markCommandCompleted,
  markCommandSent,
  markCommandsExpired,
  markCommandWithdrawn,
  selectNextCommand,
} from './queries';
import type { CommandRow, UnitCommandIds } from './queries';
import { queueResultPushIfRequested } from './resultPush';
import { trackStartPermit } from './startPermit';

/** Runs an update to a final state, and its consequences, in a transaction. */
function finishCommands(
  { pool, clock }: Context,
  updateCommands: (db: Database, now: Date) => Promise<CommandRow[]>
): Promise<CommandRow[]> {
  return runInTransaction(pool, async db => {
    const commands = await updateCommands(db, clock.now());
    for (const command of commands) {
      await trackImmobilizeResult(db, command);
      await trackStartPermit(db, command);
      await queueResultPushIfRequested(db, command);
    }
    return commands;
  });
}

/** Repeats the check made on acceptance, because access may have ended since. */
async function findCurrentRefusal(
  { pool, clock }: Context,
  { userId, carId, type }: Command
): Promise<CommandRefusal | null> {
  const car =
    userId &&
    (await findCommandTarget(pool, { userId, carId, now: clock.now() }));
  return car ? getCommandRefusal(car, type) : 'accessRevoked';
}

/**
 * Marks the unit's oldest allowed command as sent and returns it, or returns
 * null if there is none. Commands that are no longer allowed fail.
 */
export async function claimNextCommand(
  context: Context,
  connection: ConnectionIds,
  isResendSafe: boolean
): Promise<Command | null> {
  const nextCommand = await selectNextCommand(
    context.pool,
    connection,
    isResendSafe,
    context.clock.now()
  );
  if (!nextCommand) {
    return null;
  }
  const refusal = await findCurrentRefusal(context, nextCommand);
  const [command] = refusal
    ? await finishCommands(context, (db, now) =>
        markCommandWithdrawn(db, nextCommand.id, refusal, now)
      )
    : await markCommandSent(
        context.pool,
        nextCommand,
        connection.connectionId,
        context.clock.now()
      );
  // A slow commit can outlast the command, and a tracker cannot check the expiry itself.
  return command?.state === 'sent' &&
    new Date(command.expiresAt) > context.clock.now()
    ? command
    : claimNextCommand(context, connection, isResendSafe);
}

export async function acknowledgeCommand(
  { pool, clock }: Context,
  ids: UnitCommandIds
): Promise<void> {
  await markCommandAcked(pool, ids, clock.now());
}

export async function completeCommand(
  context: Context,
  ids: UnitCommandIds,
  errorCode: string | null
): Promise<void> {
  await finishCommands(context, (db, now) =>
    markCommandCompleted(db, ids, errorCode, now)
  );
}

/** Ends overdue commands: `timeout` without an ack, else `failed` with `noResult`. */
export async function expireCommands(context: Context): Promise<void> {
  await finishCommands(context, markCommandsExpired);
}
