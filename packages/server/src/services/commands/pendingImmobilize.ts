// A stolen car is often offline, so an immobilize that gets no result stays
// pending and is sent again, until one is done or the owner withdraws it.
import { isImmobilizeRetried } from '@fobless/shared';
import type { Command } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { lockCar } from '../cars/queries';
import {
  clearImmobilizeRequest,
  selectImmobilizeAttemptId,
  setImmobilizeAttempt,
  setImmobilizePending,
  startImmobilizeAttempts,
} from './immobilizeQueries';
import { insertCommand, markCommandWithdrawn } from './queries';
import { queueResultPushIfRequested } from './resultPush';

function publishCarChange(db: Database, carId: string): Promise<void> {
  return publishSignals(db, [
    { type: 'carResourceChanged', carId, resourceType: 'cars' },
  ]);
}

/** A new `immobilize` opens the request, and a new `release` withdraws it. */
export async function trackCreatedCommand(
  db: Database,
  { id, carId, type }: Command
): Promise<void> {
  if (type === 'immobilize') {
    await setImmobilizeAttempt(db, carId, id);
  } else if (type === 'release') {
    await clearImmobilizeRequest(db, carId);
    await publishCarChange(db, carId);
  }
}

export async function trackImmobilizeResult(
  db: Database,
  { id, carId, type, state, error }: Command
): Promise<void> {
  const isRetryable = isImmobilizeRetried({ state, error });
  if (type === 'immobilize' && (isRetryable || state === 'done')) {
    await setImmobilizePending(db, carId, id, isRetryable);
    await publishCarChange(db, carId);
  }
}

/** Queues a new attempt for each of `carIds` that has a pending request and none under way. */
export async function retryPendingImmobilize(
  db: Database,
  carIds: string[],
  now: Date
): Promise<void> {
  if (carIds.length === 0) {
    return;
  }
  for (const attempt of await startImmobilizeAttempts(db, carIds)) {
    await insertCommand(db, attempt, now);
  }
}

export function cancelPendingImmobilize(
  { pool }: Context,
  scope: CarScope
): Promise<void> {
  const { carId, now } = scope;
  return runInTransaction(pool, async db => {
    await requireOwnerAccess(db, scope);
    await lockCar(db, carId);
    const attemptId = await selectImmobilizeAttemptId(db, carId);
    const [withdrawnAttempt] = attemptId
      ? await markCommandWithdrawn(db, attemptId, 'cancelled', now)
      : [];
    if (withdrawnAttempt) {
      await queueResultPushIfRequested(db, withdrawnAttempt);
    }
    await clearImmobilizeRequest(db, carId);
    await publishCarChange(db, carId);
  });
}
