// Stores an alert and queues its messages, in the caller's transaction.
import { canViewLocation, SEVERITY_BY_ALERT_TYPE } from '@fobless/shared';
import type {
  AlertSeverity,
  EvaluatedAccess,
  NotificationChannel,
} from '@fobless/shared';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { EMERGENCY_CONTACT_TEXTS } from '../../i18n/emergencyContacts';
import { listActiveCarAccesses } from '../access/accessControl';
import type { CarRow } from '../cars/queries';
import { getCarRow } from '../cars/readCars';
import { createContactMessages } from '../emergencyContacts/contactMessages';
import { renderMail } from '../mail/renderMessage';
import type { OutgoingMessage } from '../notifications/deliveryQueries';
import { createPushMessages, queueMessages } from '../notifications/queue';
import { selectRecipients } from '../notifications/recipientQueries';
import type { UserRecipient } from '../notifications/recipientQueries';
import { insertAlert } from './queries';
import type { EmergencyRecipient, NewAlert, StoredAlert } from './queries';
import {
  renderAlertMessage,
  renderAlertPush,
  renderAlertSms,
  renderRedactedAlertMessage,
} from './renderAlert';
import { isAlertVisible } from './visibility';

const CHANNEL_BY_SEVERITY: Record<AlertSeverity, NotificationChannel> = {
  critical: 'crash',
  high: 'alarms',
  warning: 'warnings',
};

function createUserMessages(
  alert: StoredAlert,
  car: CarRow,
  user: UserRecipient,
  access: EvaluatedAccess
): OutgoingMessage[] {
  const severity = SEVERITY_BY_ALERT_TYPE[alert.type];
  const isAlarm = severity !== 'warning';
  const position = isAlarm && canViewLocation(access) ? alert.position : null;
  const messages = createPushMessages(user, {
    id: alert.id,
    ...renderAlertPush({ ...alert, position }, car, user.locale),
    channel: CHANNEL_BY_SEVERITY[severity],
    target: { screen: 'alert', carId: car.id, alertId: alert.id },
  });
  // The owner also gets an alarm by mail, because push may not be set up.
  if (isAlarm && access.role === 'owner') {
    const { id: userId, email, locale } = user;
    const message = user.isEmailConfirmed
      ? renderAlertMessage(alert, car, locale)
      : renderRedactedAlertMessage(alert, car, locale);
    const content = renderMail(email, message);
    messages.push({ channel: 'mail', address: email, userId, content });
  }
  return messages;
}

function createEmergencyMessages(
  alert: StoredAlert,
  car: CarRow,
  recipient: EmergencyRecipient
): OutgoingMessage[] {
  const { type, locale } = recipient;
  const { contactNote, automaticMessageNote } = EMERGENCY_CONTACT_TEXTS[locale];
  return createContactMessages(recipient, renderAlertSms(alert, car, locale), {
    ...renderAlertMessage(alert, car, locale),
    notes:
      type === 'contact'
        ? [contactNote, automaticMessageNote]
        : [automaticMessageNote],
  });
}

async function createAlertMessages(
  db: Database,
  alert: StoredAlert,
  now: Date
): Promise<OutgoingMessage[]> {
  const car = await getCarRow(db, alert.carId);
  const accesses = await listActiveCarAccesses(db, alert.carId, now);
  const users = await selectRecipients(
    db,
    accesses.flatMap(access => access.userId ?? [])
  );
  const userMessages = users.flatMap(user => {
    const access = accesses.find(({ userId }) => userId === user.id);
    const isMuted = user.mutedAlertTypes.some(type => type === alert.type);
    return access && isAlertVisible(access, alert) && !isMuted
      ? createUserMessages(alert, car, user, access)
      : [];
  });
  const emergencyMessages = alert.emergencyRecipients.flatMap(recipient =>
    createEmergencyMessages(alert, car, recipient)
  );
  return [...userMessages, ...emergencyMessages];
}

/** Adds an alert to the feed without notifying anyone. */
export async function addAlertToFeed(
  db: Database,
  newAlert: NewAlert,
  now: Date
): Promise<StoredAlert> {
  const alert = await insertAlert(db, newAlert, now);
  await publishSignals(db, [
    { type: 'alertChanged', carId: alert.carId, alertId: alert.id },
  ]);
  return alert;
}

/** Adds an alert to the feed, and notifies the car's users and its `emergencyRecipients`. */
export async function raiseAlert(
  db: Database,
  newAlert: NewAlert,
  now: Date
): Promise<void> {
  const alert = await addAlertToFeed(db, newAlert, now);
  await queueMessages(
    db,
    { carId: alert.carId, key: `alert:${alert.id}`, alertId: alert.id },
    await createAlertMessages(db, alert, now),
    now
  );
}
