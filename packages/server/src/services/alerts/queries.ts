import type {
  Alert,
  AlertQuery,
  Delivery,
  DeliveryState,
  EmergencyContact,
  Position,
} from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { AlertVisibility } from './visibility';

export interface AlertPosition extends Position {
  updatedAt: string;
  isLastKnown: boolean;
}

/** An emergency contact, or the assistance desk, whose `label` is null. */
export interface EmergencyRecipient extends Pick<
  EmergencyContact,
  'phone' | 'email' | 'locale'
> {
  type: 'contact' | 'assistanceDesk';
  label: string | null;
}

export interface NewAlert extends Pick<
  Alert,
  'carId' | 'type' | 'createdAt' | 'batteryV'
> {
  /** The time of the record that had the event, or that first showed the condition. */
  recordedAt: string;
  position: AlertPosition | null;
  emergencyRecipients: EmergencyRecipient[];
}

export interface StoredAlert extends NewAlert {
  id: string;
}

/** An alert before any user's access is applied. Never send one to a client. */
export interface AlertRow extends StoredAlert {
  carName: string;
  receivedAt: string;
  acknowledgedAt: string | null;
  acknowledgedBy: string | null;
  acknowledgedByName: string | null;
  /** Empty unless the alert is a crash. */
  deliveryStatesByAddress: Record<string, DeliveryState>;
}

export interface DeliveryRow extends Omit<
  Delivery,
  'recipientType' | 'recipientName'
> {
  address: string;
  /** Null if the recipient is not a user. */
  userName: string | null;
}

const ALERT_COLUMNS = `
  alerts.id, alerts.car_id AS "carId", alerts.type, alerts.position,
  alerts.battery_v AS "batteryV", alerts.emergency_recipients AS "emergencyRecipients",
  alerts.recorded_at AS "recordedAt", alerts.created_at AS "createdAt",
  alerts.received_at AS "receivedAt", alerts.acknowledged_at AS "acknowledgedAt",
  alerts.acknowledged_by AS "acknowledgedBy",
  (SELECT name FROM cars WHERE cars.id = alerts.car_id) AS "carName",
  (SELECT display_name FROM users WHERE users.id = alerts.acknowledged_by) AS "acknowledgedByName",
  (SELECT coalesce(json_object_agg(address, state), '{}') FROM deliveries
   WHERE alerts.type = 'crash' AND deliveries.alert_id = alerts.id) AS "deliveryStatesByAddress"`;

// $1 is a JSON array of AlertVisibility.
const VISIBILITIES = `
  json_to_recordset($1) AS visibility ("carId" uuid, types text[], "from" timestamptz)`;
const IS_VISIBLE = `
  alerts.car_id = visibility."carId" AND alerts.type = ANY(visibility.types)
  AND alerts.created_at >= coalesce(visibility."from", '-infinity')`;

export async function insertAlert(
  db: Database,
  alert: NewAlert,
  now: Date
): Promise<StoredAlert> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `INSERT INTO alerts (car_id, type, recorded_at, created_at, received_at, position, battery_v, emergency_recipients)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [
      alert.carId,
      alert.type,
      alert.recordedAt,
      alert.createdAt,
      now,
      alert.position,
      alert.batteryV,
      JSON.stringify(alert.emergencyRecipients),
    ]
  );
  return { ...alert, id };
}

/** Returns whether an alert of the same type lies at most `windowMs` before or after. */
export async function hasAlertWithin(
  db: Database,
  { carId, type, recordedAt }: Pick<NewAlert, 'carId' | 'type' | 'recordedAt'>,
  windowMs: number
): Promise<boolean> {
  const alerts = await queryRows(
    db,
    `SELECT FROM alerts
     WHERE car_id = $1 AND type = $2
       AND recorded_at BETWEEN $3::timestamptz - $4 * interval '1 ms' AND $3 + $4 * interval '1 ms'`,
    [carId, type, recordedAt, windowMs]
  );
  return alerts.length > 0;
}

export function selectAlert(
  db: Database,
  alertId: string
): Promise<AlertRow | null> {
  return queryOptionalRow(
    db,
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE id = $1`,
    [alertId]
  );
}

/** Returns the alerts newest first. It reads at most one page of each car. */
export function selectVisibleAlerts(
  db: Database,
  visibilities: AlertVisibility[],
  { isAcknowledged, type }: AlertQuery,
  { cursorTime, cursorId, rowLimit }: PageBounds
): Promise<AlertRow[]> {
  return queryRows(
    db,
    `SELECT ${ALERT_COLUMNS}
     FROM ${VISIBILITIES}, LATERAL (
       SELECT * FROM alerts
       WHERE ${IS_VISIBLE}
         AND ($2::boolean IS NULL OR $2 = (acknowledged_at IS NOT NULL))
         AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
         AND ($6::text IS NULL OR type = $6)
       ORDER BY created_at DESC, id DESC
       LIMIT $5) AS alerts
     ORDER BY alerts.created_at DESC, alerts.id DESC
     LIMIT $5`,
    [
      JSON.stringify(visibilities),
      isAcknowledged,
      cursorTime,
      cursorId,
      rowLimit,
      type,
    ]
  );
}

export async function countUnacknowledgedAlerts(
  db: Database,
  visibilities: AlertVisibility[]
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    `SELECT count(*) FROM ${VISIBILITIES}
     JOIN alerts ON ${IS_VISIBLE} AND alerts.acknowledged_at IS NULL`,
    [JSON.stringify(visibilities)]
  );
  return count;
}

/** The first acknowledgement stays. */
export async function markAlertAcknowledged(
  db: Database,
  alertId: string,
  userId: string,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE alerts SET acknowledged_by = $2, acknowledged_at = $3
     WHERE id = $1 AND acknowledged_at IS NULL`,
    [alertId, userId, now]
  );
}

export function selectAlertDeliveries(
  db: Database,
  alertId: string
): Promise<DeliveryRow[]> {
  return queryRows(
    db,
    `SELECT deliveries.id, channel, address, state, failure, attempt_count AS "attemptCount",
            sent_at AS "sentAt", users.display_name AS "userName"
     FROM deliveries LEFT JOIN users ON users.id = deliveries.user_id
     WHERE alert_id = $1
     ORDER BY users.display_name NULLS FIRST, channel, address`,
    [alertId]
  );
}
