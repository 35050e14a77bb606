// Raises crash, break-in and tow alerts from the records that carry an event.
import { MINUTE_MS } from '@fobless/shared';
import type { UnitEventType } from '@fobless/shared';
import type { NotificationsConfig } from '../../config/notifications';
import type { Database } from '../../db/query';
import { findAlertPosition } from './alertPosition';
import { listEmergencyRecipients } from './emergencyRecipients';
import { hasAlertWithin } from './queries';
import type { NewAlert } from './queries';
import { raiseAlert } from './raiseAlert';
import { selectPreviousStatus } from './recordQueries';
import type { StoredRecord } from './recordQueries';
import { EVENT_RULES } from './rules/eventRules';

// A unit repeats an event for as long as its sensor is triggered.
const SAME_EVENT_WINDOW_MS = 5 * MINUTE_MS;

interface EventRecord extends StoredRecord {
  eventType: UnitEventType;
}

function hasEvent(record: StoredRecord): record is EventRecord {
  return Boolean(record.eventType);
}

/** Returns null if the event's rule rejects it, or if it repeats an alert. */
async function createEventAlert(
  db: Database,
  record: EventRecord
): Promise<NewAlert | null> {
  const { carId, eventType: type, recordedAt, status } = record;
  const event = { carId, type, recordedAt };
  if (await hasAlertWithin(db, event, SAME_EVENT_WINDOW_MS)) {
    return null;
  }
  if (!EVENT_RULES[type](status, await selectPreviousStatus(db, record))) {
    return null;
  }
  return {
    ...event,
    createdAt: recordedAt,
    position: await findAlertPosition(db, carId, record),
    batteryV: null,
    emergencyRecipients: [],
  };
}

/** Runs in the transaction that stores `records`. Makes no query if none has an event. */
export async function raiseEventAlerts(
  db: Database,
  config: NotificationsConfig,
  records: StoredRecord[],
  now: Date
): Promise<void> {
  for (const record of records.filter(hasEvent)) {
    const alert = await createEventAlert(db, record);
    if (alert) {
      const emergencyRecipients =
        alert.type === 'crash'
          ? await listEmergencyRecipients(db, config, alert.carId)
          : [];
      await raiseAlert(db, { ...alert, emergencyRecipients }, now);
    }
  }
}

/**
 * Evaluates stored break-in and tow events again. In a backlog sent newest
 * first, the record that shows the car secured arrives after the event.
 */
export async function recheckEventAlerts(
  db: Database,
  records: StoredRecord[],
  now: Date
): Promise<void> {
  const events = records
    .filter(hasEvent)
    .filter(({ eventType }) => eventType !== 'crash');
  for (const record of events) {
    const alert = await createEventAlert(db, record);
    if (alert) {
      await raiseAlert(db, alert, now);
    }
  }
}
