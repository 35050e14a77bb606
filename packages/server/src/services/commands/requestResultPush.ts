import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import { selectCommand } from './queries';
import { getCommand } from './readCommands';
import { queueResultPushIfRequested } from './resultPush';
import { markResultPushRequested } from './resultPushQueries';

/** Pushes the command's result once: when it ends, or now if it has ended. */
export async function requestResultPush(
  context: Context,
  userId: string,
  commandId: string
): Promise<void> {
  const { userId: senderId } = await getCommand(context, userId, commandId);
  if (senderId !== userId) {
    throw new ApiError(
      'permissionMissing',
      `Only the sender of command ${commandId} may request its result`
    );
  }
  await runInTransaction(context.pool, async db => {
    // The row lock orders this transaction and the one that ends the command,
    // and whichever comes second queues the push.
    await markResultPushRequested(db, commandId);
    const command = await selectCommand(db, commandId);
    if (command) {
      await queueResultPushIfRequested(db, command);
    }
  });
}
