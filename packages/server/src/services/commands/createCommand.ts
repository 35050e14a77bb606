import { randomUUID } from 'node:crypto';
import { getCommandRefusal, MINUTE_MS } from '@fobless/shared';
import type { Command, CreateCommandRequest } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError, createNotFoundError } from '../../helpers/ApiError';
import type { CarScope } from '../access/accessControl';
import { recordRefusedCommand } from '../activity/recordActivity';
import { lockCar } from '../cars/queries';
import { getDefaultCarId } from '../cars/readCars';
import type { RateLimit } from '../rateLimiter';
import { findCommandTarget } from './commandTarget';
import { createCommandView } from './commandView';
import { trackCreatedCommand } from './pendingImmobilize';
import { insertCommand, selectCommand } from './queries';
import type { NewCommand } from './queries';

const COMMANDS_PER_USER_AND_CAR: RateLimit = {
  name: 'commands',
  maxCount: 30,
  windowMs: MINUTE_MS,
};

/** Returns the command that this user already created for this car with the same id. */
async function findRepeatedCommand(
  db: Database,
  { id, userId, carId }: Pick<NewCommand, 'id' | 'userId' | 'carId'>
): Promise<Command | null> {
  const command = await selectCommand(db, id);
  const isRepeat = command?.userId === userId && command.carId === carId;
  return isRepeat ? createCommandView(command) : null;
}

async function queueCommand(
  db: Database,
  newCommand: NewCommand,
  now: Date
): Promise<Command> {
  const [command] = await insertCommand(db, newCommand, now);
  if (command) {
    await trackCreatedCommand(db, command);
    return createCommandView(command);
  }
  const concurrentCommand = await findRepeatedCommand(db, newCommand);
  if (!concurrentCommand) {
    throw new ApiError(
      'idConflict',
      `id ${newCommand.id} belongs to another command`,
      {
        fields: { id: 'invalid' },
      }
    );
  }
  return concurrentCommand;
}

export async function createCommand(
  context: Context,
  scope: CarScope,
  { id, type }: CreateCommandRequest
): Promise<Command> {
  const { userId, carId, now } = scope;
  // Not requireActiveAccess: an attempt with an ended access belongs in the activity log.
  const [car, repeatedCommand] = await Promise.all([
    findCommandTarget(context.pool, scope),
    id ? findRepeatedCommand(context.pool, { id, userId, carId }) : null,
  ]);
  if (!car) {
    throw createNotFoundError('Car', carId);
  }
  if (repeatedCommand && car.access.state === 'active') {
    return repeatedCommand;
  }

  await context.rateLimiter.countUse(
    COMMANDS_PER_USER_AND_CAR,
    `${userId} ${carId}`
  );
  const refusal = getCommandRefusal(car, type);
  if (refusal) {
    await recordRefusedCommand(
      context.pool,
      car,
      { commandType: type, refusal },
      scope
    );
    throw new ApiError(
      refusal,
      `Command ${type} is refused for car ${carId}: ${refusal}`
    );
  }
  const newCommand = {
    id: id ?? randomUUID(),
    type,
    userId,
    carId,
    unitId: car.unitId,
  };
  // Only these two types write more than the command's row.
  if (type === 'immobilize' || type === 'release') {
    return runInTransaction(context.pool, async db => {
      // Locked before the insert, so that no retry of an immobilize is queued behind a release.
      await lockCar(db, carId);
      return queueCommand(db, newCommand, now);
    });
  }
  return queueCommand(context.pool, newCommand, now);
}

/** A limited token can only lock and unlock the user's default car. */
export async function createLimitedCommand(
  context: Context,
  scope: CarScope,
  request: CreateCommandRequest
): Promise<Command> {
  const isLockCommand = request.type === 'lock' || request.type === 'unlock';
  if (
    !isLockCommand ||
    scope.carId !== (await getDefaultCarId(context, scope.userId))
  ) {
    throw new ApiError(
      'sessionLimited',
      'A limited token can only lock and unlock the default car'
    );
  }
  return createCommand(context, scope, request);
}
