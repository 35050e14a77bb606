import { DRIVER_CONNECTION_LEAD_MS } from '@fobless/shared';
import type { DriverDevice, EnrolDriverDeviceRequest } from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import type { CarScope } from '../access/accessControl';

const CONNECTION_LEAD = `interval '${DRIVER_CONNECTION_LEAD_MS} ms'`;

/** The user whose phone connected first for a row of `trips`. */
export const RECOGNISED_DRIVER_ID = `
  (SELECT user_id FROM driver_connections
   WHERE driver_connections.car_id = trips.car_id
     AND connected_at BETWEEN trips.start_at - ${CONNECTION_LEAD} AND trips.end_at
   ORDER BY connected_at, user_id
   LIMIT 1)`;

const DEVICE_COLUMNS = `
  id, user_id AS "userId", car_id AS "carId", device_id AS "deviceId",
  bluetooth_id AS "bluetoothId", bluetooth_name AS "bluetoothName",
  last_connected_at AS "lastConnectedAt", created_at AS "createdAt"`;

/** A phone has one enrolment for each car, which a new one replaces. */
export function upsertDriverDevice(
  db: Database,
  { userId, carId, now }: CarScope,
  { deviceId, bluetoothId, bluetoothName }: EnrolDriverDeviceRequest
): Promise<DriverDevice> {
  return queryRow(
    db,
    `INSERT INTO driver_devices (car_id, user_id, device_id, bluetooth_id, bluetooth_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (car_id, user_id, device_id) DO UPDATE SET bluetooth_id = $4, bluetooth_name = $5
     RETURNING ${DEVICE_COLUMNS}`,
    [carId, userId, deviceId, bluetoothId, bluetoothName, now]
  );
}

export async function countDriverDevices(
  db: Database,
  { userId, carId }: CarScope
): Promise<number> {
  const { deviceCount } = await queryRow<{ deviceCount: number }>(
    db,
    'SELECT count(*) AS "deviceCount" FROM driver_devices WHERE car_id = $1 AND user_id = $2',
    [carId, userId]
  );
  return deviceCount;
}

export function selectDriverDevices(
  db: Database,
  userId: string,
  carIds: string[],
  { cursorTime, cursorId, rowLimit }: PageBounds
): Promise<DriverDevice[]> {
  return queryRows(
    db,
    `SELECT ${DEVICE_COLUMNS} FROM driver_devices
     WHERE user_id = $1 AND car_id = ANY($2)
       AND ($3::timestamptz IS NULL OR (created_at, id) > ($3, $4))
     ORDER BY created_at, id
     LIMIT $5`,
    [userId, carIds, cursorTime, cursorId, rowLimit]
  );
}

export function selectDriverDevice(
  db: Database,
  userId: string,
  id: string
): Promise<DriverDevice | null> {
  return queryOptionalRow(
    db,
    `SELECT ${DEVICE_COLUMNS} FROM driver_devices WHERE id = $1 AND user_id = $2`,
    [id, userId]
  );
}

export async function deleteDriverDevice(
  db: Database,
  id: string
): Promise<void> {
  await queryRows(db, 'DELETE FROM driver_devices WHERE id = $1', [id]);
}

/** Ignores a connection that is already stored. */
export async function insertDriverConnection(
  db: Database,
  { id, carId, userId }: DriverDevice,
  connectedAt: string
): Promise<void> {
  await queryRows(
    db,
    `WITH updated AS (
       UPDATE driver_devices SET last_connected_at = greatest(last_connected_at, $4) WHERE id = $1
     )
     INSERT INTO driver_connections (car_id, user_id, connected_at) VALUES ($2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [id, carId, userId, connectedAt]
  );
}

/** Returns the stored trips whose driver a connection at `connectedAt` can decide. */
export async function selectTripIdsAtConnection(
  db: Database,
  carId: string,
  connectedAt: string
): Promise<string[]> {
  const trips = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM trips
     WHERE car_id = $1 AND end_at >= $2 AND start_at - ${CONNECTION_LEAD} <= $2`,
    [carId, connectedAt]
  );
  return trips.map(trip => trip.id);
}

/** Sets the driver of each trip from the phone connections, unless a person has chosen one. */
export async function assignRecognisedDrivers(
  db: Database,
  tripIds: string[]
): Promise<void> {
  await queryRows(
    db,
    `UPDATE trips SET driver_user_id = ${RECOGNISED_DRIVER_ID}
     WHERE id = ANY($1) AND NOT is_driver_edited`,
    [tripIds]
  );
}
