import type {
  DeliveryChannel,
  DeliveryFailure,
  DeliveryState,
  PushPayload,
} from '@fobless/shared';
import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { Mail } from '../mail/mailSender';
import type { Sms } from './smsSender';

export interface DeliveryCause {
  /** Deleting this car deletes the delivery. */
  carId: string;
  /** Names the cause within the car. An address gets one message for each key. */
  key: string;
  alertId?: string;
}

export type OutgoingMessage = {
  /** An email address, a phone number, or the session id of a push registration. */
  address: string;
  /** Set if the recipient is a user. */
  userId?: string;
} & (
  | { channel: 'push'; content: PushPayload }
  | { channel: 'mail'; content: Mail }
  | { channel: 'sms'; content: Sms }
);

export type ClaimedDelivery = OutgoingMessage & {
  id: string;
  carId: string;
  alertId: string | null;
  recipientUserId: string | null;
  /** Includes the attempt for which it was claimed. */
  attemptCount: number;
  createdAt: string;
};

export interface DeliveryOutcome {
  state: DeliveryState;
  failure?: DeliveryFailure;
  sentAt?: Date;
  dueAt?: Date;
}

interface ClaimOptions {
  channel: DeliveryChannel;
  now: Date;
  leaseEndsAt: Date;
  maxCount: number;
}

export async function insertDeliveries(
  db: Database,
  { carId, key, alertId }: DeliveryCause,
  messages: OutgoingMessage[],
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO deliveries (car_id, key, alert_id, channel, address, user_id, content, due_at, created_at)
     SELECT $1, $2, $3, channel, address, "userId", content, $5, $5
     FROM json_to_recordset($4) AS messages (channel text, address text, "userId" uuid, content json)
     ON CONFLICT DO NOTHING`,
    [carId, key, alertId, JSON.stringify(messages), now]
  );
}

/** First attempts come first, so that a backlog of retries cannot delay a new alarm. */
export function claimDueDeliveries(
  db: Database,
  { channel, now, leaseEndsAt, maxCount }: ClaimOptions
): Promise<ClaimedDelivery[]> {
  return queryRows(
    db,
    `UPDATE deliveries SET due_at = $3, attempt_count = attempt_count + 1
     WHERE id = ANY(ARRAY(
       SELECT id FROM deliveries
       WHERE channel = $1 AND state = 'pending' AND due_at <= $2
       ORDER BY attempt_count, due_at
       LIMIT $4
       FOR UPDATE SKIP LOCKED))
     RETURNING id, car_id AS "carId", alert_id AS "alertId", channel, address, content,
               user_id AS "recipientUserId", attempt_count AS "attemptCount", created_at AS "createdAt"`,
    [channel, now, leaseEndsAt, maxCount]
  );
}

export async function updateDeliveryOutcome(
  db: Database,
  deliveryId: string,
  { state, failure, sentAt, dueAt }: DeliveryOutcome
): Promise<void> {
  await queryRows(
    db,
    `UPDATE deliveries SET state = $2, failure = $3, sent_at = $4, due_at = coalesce($5, due_at)
     WHERE id = $1 AND state = 'pending'`,
    [deliveryId, state, failure, sentAt, dueAt]
  );
}

/** An alert's deliveries stay for as long as the alert. */
export async function deleteOldDeliveries(
  db: Database,
  createdBefore: Date
): Promise<void> {
  await queryRows(
    db,
    'DELETE FROM deliveries WHERE alert_id IS NULL AND created_at < $1',
    [createdBefore]
  );
}
