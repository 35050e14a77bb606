import type { Command } from '@fobless/shared';
import type { Context } from '../../context';
import { ApiError, createNotFoundError } from '../../helpers/ApiError';
import { requireActiveAccess } from '../access/accessControl';
import { createCommandView } from './commandView';
import { selectCommand } from './queries';

/** The owner sees every command of a car, and other users see their own. */
export async function assertCommandVisible(
  { pool, clock }: Context,
  userId: string,
  command: Command
): Promise<void> {
  const access = await requireActiveAccess(pool, {
    userId,
    carId: command.carId,
    now: clock.now(),
  });
  if (access.role !== 'owner' && command.userId !== userId) {
    throw new ApiError(
      'ownerRequired',
      `Command ${command.id} belongs to another user`
    );
  }
}

export async function getCommand(
  context: Context,
  userId: string,
  commandId: string
): Promise<Command> {
  const command = await selectCommand(context.pool, commandId);
  if (!command) {
    throw createNotFoundError('Command', commandId);
  }
  await assertCommandVisible(context, userId, command);
  return createCommandView(command);
}
