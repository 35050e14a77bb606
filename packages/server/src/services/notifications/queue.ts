// Queues messages in the caller's transaction. Workers send them after its commit.
import { randomUUID } from 'node:crypto';
import type {
  DeliveryChannel,
  Locale,
  NotificationChannel,
  NotificationTarget,
  PushPayload,
} from '@fobless/shared';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import type { Mail } from '../mail/mailSender';
import { insertDeliveries } from './deliveryQueries';
import type { DeliveryCause, OutgoingMessage } from './deliveryQueries';
import { selectRecipients } from './recipientQueries';
import type { UserRecipient } from './recipientQueries';

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notification extends DeliveryCause {
  userId: string;
  target: NotificationTarget;
  /** The default is `updates`. */
  channel?: NotificationChannel;
  /** Called with the user's language. */
  renderText: (locale: Locale) => NotificationText;
}

export function getDeliveryJobName(channel: DeliveryChannel): string {
  return `sendDeliveries:${channel}`;
}

export function createPushMessages(
  user: UserRecipient,
  payload: PushPayload
): OutgoingMessage[] {
  return user.pushSessionIds.map(sessionId => ({
    channel: 'push',
    address: sessionId,
    userId: user.id,
    content: payload,
  }));
}

/** Queues each of `messages` whose address has none with the same `key` yet. */
export async function queueMessages(
  db: Database,
  cause: DeliveryCause,
  messages: OutgoingMessage[],
  now: Date
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  await insertDeliveries(db, cause, messages, now);
  // PostgreSQL delivers identical signals of one transaction once.
  await publishSignals(
    db,
    messages.map(({ channel }) => ({
      type: 'jobDue',
      jobName: getDeliveryJobName(channel),
    }))
  );
}

/** Queues a push to each phone on which the user is signed in. */
export async function queueNotification(
  db: Database,
  { userId, target, channel = 'updates', renderText, ...cause }: Notification,
  now: Date
): Promise<void> {
  const recipients = await selectRecipients(db, [userId]);
  const messages = recipients.flatMap(user =>
    createPushMessages(user, {
      id: randomUUID(),
      ...renderText(user.locale),
      channel,
      target,
    })
  );
  await queueMessages(db, cause, messages, now);
}

export function queueMail(
  db: Database,
  { mail, ...cause }: DeliveryCause & { mail: Mail },
  now: Date
): Promise<void> {
  return queueMessages(
    db,
    cause,
    [{ channel: 'mail', address: mail.to, content: mail }],
    now
  );
}
