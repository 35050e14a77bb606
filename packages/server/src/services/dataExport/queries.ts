import type { Access } from '@fobless/shared';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { ACCESS_COLUMNS } from '../access/accessControlQueries';

const IS_OWNED_CAR = 'car_id IN (SELECT id FROM cars WHERE owner_id = $1)';

// Includes open and declined invites, which an unconfirmed user may not see.
const OWN_ACCESS_IDS = `
  SELECT id FROM accesses
  WHERE user_id = $1 OR (user_id IS NULL AND invite_email = (
    SELECT email FROM users WHERE id = $1 AND email_confirmed_at IS NOT NULL))`;

// $1 is the user. Columns are listed, so that a new secret is never exported by accident.
const SECTION_QUERIES = {
  cars: `
    SELECT id, name, plate, make, model, year, color, fuel_type AS "fuelType",
           tank_litres AS "tankLitres", fuel_price_per_litre AS "fuelPricePerLitre", currency,
           fuel_economy_ref_id AS "fuelEconomyRefId",
           is_start_permit_required AS "isStartPermitRequired",
           time_zone AS "timeZone", created_at AS "createdAt",
           (SELECT serial FROM units WHERE units.id = unit_id) AS "unitSerial"
    FROM cars WHERE owner_id = $1 ORDER BY created_at`,
  addOnPurchases: `
    SELECT cars.id AS "carId", add_on AS "addOn", transaction_id AS "transactionId",
           purchases.created_at AS "createdAt"
    FROM add_on_purchases AS purchases JOIN cars USING (unit_id)
    WHERE owner_id = $1 AND purchases.created_at >= cars.created_at
    ORDER BY purchases.created_at`,
  commands: `
    SELECT id, car_id AS "carId", type, state, error, created_at AS "createdAt"
    FROM commands WHERE user_id = $1 ORDER BY ordinal`,
  activity: `
    SELECT car_id AS "carId", type, details, created_at AS "createdAt",
           actor_id IS NOT DISTINCT FROM $1 AS "isOwnAction"
    FROM activity_entries
    WHERE actor_id = $1 OR access_id = ANY(ARRAY(${OWN_ACCESS_IDS}))
    ORDER BY created_at`,
  trips: `
    SELECT trips.id, car_id AS "carId", start_at AS "startAt", end_at AS "endAt",
           start_km AS "startKm", end_km AS "endKm", fuel_litres AS "fuelLitres", cost, currency,
           purpose, note, origin, destination, driver_user_id AS "driverUserId",
           CASE WHEN locatable_cars.id IS NOT NULL THEN start_position END AS "startPosition",
           CASE WHEN locatable_cars.id IS NOT NULL THEN end_position END AS "endPosition"
    FROM trips LEFT JOIN locatable_cars ON locatable_cars.id = car_id
    -- The array lets an index find the user's cars. EXISTS alone reads every car's trips.
    WHERE car_id = ANY(ARRAY(SELECT car_id FROM accesses WHERE user_id = $1)) AND is_finished AND EXISTS (
      SELECT FROM accesses
      WHERE accesses.car_id = trips.car_id AND user_id = $1
        AND (role = 'owner' OR (driver_user_id = $1 AND accepted_at <= start_at)))
    ORDER BY start_at`,
  tripEdits: `
    SELECT trip_id AS "tripId", field, new_value AS "newValue", edited_at AS "editedAt"
    FROM trip_edits WHERE user_id = $1 ORDER BY id`,
  driverDevices: `
    SELECT car_id AS "carId", device_id AS "deviceId", bluetooth_id AS "bluetoothId",
           bluetooth_name AS "bluetoothName", created_at AS "createdAt"
    FROM driver_devices WHERE user_id = $1 ORDER BY created_at`,
  driverConnections: `
    SELECT car_id AS "carId", connected_at AS "connectedAt"
    FROM driver_connections WHERE user_id = $1 ORDER BY connected_at`,
  alerts: `
    SELECT id, car_id AS "carId", type, position, created_at AS "createdAt"
    FROM alerts WHERE ${IS_OWNED_CAR} ORDER BY created_at`,
  alertAcknowledgements: `
    SELECT id AS "alertId", car_id AS "carId", acknowledged_at AS "acknowledgedAt"
    FROM alerts WHERE acknowledged_by = $1 ORDER BY acknowledged_at`,
  mutedAlerts:
    'SELECT unnest(muted_alert_types) AS type FROM users WHERE id = $1',
  emergencyContacts: `
    SELECT car_id AS "carId", label, phone, email, locale
    FROM emergency_contacts WHERE ${IS_OWNED_CAR} ORDER BY created_at`,
  notifications: `
    SELECT car_id AS "carId", channel, state, created_at AS "createdAt", sent_at AS "sentAt"
    FROM deliveries WHERE user_id = $1 ORDER BY created_at`,
  sessions: `
    SELECT device_name AS "deviceName", created_at AS "createdAt", last_used_at AS "lastUsedAt",
           EXISTS (SELECT FROM push_registrations WHERE session_id = id) AS "hasPushRegistration"
    FROM sessions WHERE user_id = $1 ORDER BY created_at`,
};

export function selectOwnAccesses(
  db: Database,
  userId: string
): Promise<Access[]> {
  return queryRows(
    db,
    `SELECT ${ACCESS_COLUMNS} FROM accesses WHERE id IN (${OWN_ACCESS_IDS}) ORDER BY created_at`,
    [userId]
  );
}

/** Yields each section's name and its rows as JSON text, which the server never parses. */
export async function* selectSections(
  db: Database,
  userId: string,
  locatableCarIds: string[]
): AsyncGenerator<{ name: string; json: string }> {
  for (const [name, sql] of Object.entries(SECTION_QUERIES)) {
    const { json } = await queryRow<{ json: string }>(
      db,
      `WITH locatable_cars AS (SELECT unnest($2::uuid[]) AS id)
       SELECT coalesce(json_agg(section), '[]')::text AS json FROM (${sql}) AS section`,
      [userId, locatableCarIds]
    );
    yield { name, json };
  }
}

/** A session has one link, which a new one replaces. */
export async function upsertExportLink(
  db: Database,
  sessionId: string,
  tokenHash: Buffer,
  expiresAt: string
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO data_export_links (session_id, token_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (session_id) DO UPDATE SET token_hash = $2, expires_at = $3`,
    [sessionId, tokenHash, expiresAt]
  );
}

export async function selectExportLinkUserId(
  db: Database,
  tokenHash: Buffer,
  now: Date
): Promise<string | null> {
  const link = await queryOptionalRow<{ userId: string }>(
    db,
    `SELECT user_id AS "userId"
     FROM data_export_links JOIN sessions ON sessions.id = session_id
     WHERE data_export_links.token_hash = $1 AND expires_at > $2`,
    [tokenHash, now]
  );
  return link?.userId ?? null;
}
