// Sends queued deliveries, at least once each, and schedules their retries.
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@fobless/shared';
import type {
  DeliveryChannel,
  DeliveryFailure,
  NotificationTarget,
} from '@fobless/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Context } from '../../context';
import { publishSignals } from '../../db/signals';
import { findAccess } from '../access/accessControl';
import { attemptSend, SendError } from './attemptSend';
import {
  claimDueDeliveries,
  deleteOldDeliveries,
  updateDeliveryOutcome,
} from './deliveryQueries';
import type { ClaimedDelivery, DeliveryOutcome } from './deliveryQueries';
import { sendMessage } from './sendMessage';

// Longer than SEND_TIMEOUT_MS, so a lease runs out only if its process has died.
const LEASE_MS = 30 * SECOND_MS;
// Bounds the connections that one run opens.
const MAX_CLAIMED_DELIVERY_COUNT = 100;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const RETRY_PERIOD_MS = DAY_MS;
const RETRYABLE_FAILURES: DeliveryFailure[] = ['unavailable', 'timeout'];
// A `key` prevents repeats for this long.
const RETENTION_MS = 30 * DAY_MS;
// Invites, and messages about an access itself, also go to users without an active one.
const SCREENS_WITHOUT_ACCESS: NotificationTarget['screen'][] = [
  'cars',
  'access',
];

function getOutcome(
  { attemptCount, createdAt }: ClaimedDelivery,
  failure: DeliveryFailure | null,
  now: Date
): DeliveryOutcome {
  if (failure === null) {
    return { state: 'sent', sentAt: now };
  }
  const isExpired = now >= addMilliseconds(createdAt, RETRY_PERIOD_MS);
  if (isExpired || !RETRYABLE_FAILURES.includes(failure)) {
    return { state: 'failed', failure };
  }
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS
  );
  return { state: 'pending', failure, dueAt: addMilliseconds(now, delayMs) };
}

/** A push can be retried for a day, during which its recipient can lose access to the car. */
async function assertRetryAllowed(
  { pool, clock }: Context,
  {
    channel,
    content,
    carId,
    recipientUserId: userId,
    attemptCount,
  }: ClaimedDelivery
): Promise<void> {
  const needsAccess =
    channel === 'push' &&
    !SCREENS_WITHOUT_ACCESS.includes(content.target.screen);
  if (!needsAccess || userId === null || attemptCount === 1) {
    return;
  }
  const access = await findAccess(pool, { userId, carId, now: clock.now() });
  if (access?.state !== 'active') {
    throw new SendError(
      'accessEnded',
      `User ${userId} has no active access to car ${carId}`
    );
  }
}

async function sendDelivery(
  context: Context,
  delivery: ClaimedDelivery
): Promise<void> {
  const { pool, clock, logger } = context;
  const { id, channel, carId, alertId } = delivery;
  const failure = await attemptSend(
    logger.child({ deliveryId: id, channel }),
    async signal => {
      await assertRetryAllowed(context, delivery);
      await sendMessage(context, delivery, signal);
    }
  );
  const outcome = getOutcome(delivery, failure, clock.now());
  await updateDeliveryOutcome(pool, id, outcome);
  if (alertId) {
    await publishSignals(pool, [{ type: 'alertChanged', carId, alertId }]);
  }
}

/** Sends the due deliveries of `channel` concurrently, so that none waits for another. */
export async function sendDueDeliveries(
  context: Context,
  channel: DeliveryChannel
): Promise<void> {
  const now = context.clock.now();
  const deliveries = await claimDueDeliveries(context.pool, {
    channel,
    now,
    leaseEndsAt: addMilliseconds(now, LEASE_MS),
    maxCount: MAX_CLAIMED_DELIVERY_COUNT,
  });
  await Promise.all(
    deliveries.map(delivery => sendDelivery(context, delivery))
  );
}

export function purgeOldDeliveries({ pool, clock }: Context): Promise<void> {
  return deleteOldDeliveries(pool, subMilliseconds(clock.now(), RETENTION_MS));
}
