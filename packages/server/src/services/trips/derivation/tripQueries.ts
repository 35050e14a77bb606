import { queryRows } from '../../../db/query';
import type { Database } from '../../../db/query';
import type { StoredTrip, TripToStore } from './reconcileTrips';
import { WINDOWS } from './recordQueries';
import type { RecordWindow } from './recordQueries';

/** Returns, oldest first, the trips that start in a window, and those with deleted records that reach into one. */
export function selectWindowTrips(
  db: Database,
  windows: RecordWindow[]
): Promise<StoredTrip[]> {
  return queryRows(
    db,
    `SELECT window_trips.* FROM ${WINDOWS}, LATERAL (
       SELECT id, car_id AS "carId", start_at AS "startAt", end_at AS "endAt",
              start_sequence_number AS "startSequenceNumber",
              start_km AS "startKm", end_km AS "endKm", distance_km AS "distanceKm",
              start_position AS "startPosition", end_position AS "endPosition",
              fuel_litres AS "fuelLitres", fuel_price_per_litre AS "fuelPricePerLitre", currency,
              is_finished AS "isFinished", has_deleted_records AS "hasDeletedRecords"
       FROM trips
       WHERE car_id = windows."carId" AND end_at >= windows."startAt"
         AND (start_at, start_sequence_number) < (windows."endAt", windows."endSequenceNumber")
         AND (has_deleted_records
              OR (start_at, start_sequence_number) > (windows."startAt", windows."startSequenceNumber"))
       ORDER BY end_at, start_sequence_number) AS window_trips`,
    [JSON.stringify(windows)]
  );
}

export async function deleteTrips(
  db: Database,
  tripIds: string[]
): Promise<void> {
  await queryRows(db, 'DELETE FROM trips WHERE id = ANY($1)', [tripIds]);
}

/** Inserts new trips, updates the measurements of stored ones, and returns all their ids. */
export async function upsertTrips(
  db: Database,
  trips: TripToStore[]
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `INSERT INTO trips (
       id, car_id, fuel_price_per_litre, currency, start_at, start_sequence_number, end_at,
       start_km, end_km, start_position, end_position, fuel_litres, is_finished)
     SELECT coalesce(id, gen_random_uuid()), "carId", "fuelPricePerLitre", currency,
            "startAt", "startSequenceNumber", "endAt", "startKm", "endKm",
            "startPosition", "endPosition", "fuelLitres", "isFinished"
     FROM json_to_recordset($1) AS derived (
       id uuid, "carId" uuid, "fuelPricePerLitre" numeric, currency text,
       "startAt" timestamptz, "startSequenceNumber" bigint, "endAt" timestamptz,
       "startKm" numeric, "endKm" numeric, "startPosition" jsonb, "endPosition" jsonb,
       "fuelLitres" numeric, "isFinished" boolean)
     ON CONFLICT (id) DO UPDATE SET
       start_at = excluded.start_at, start_sequence_number = excluded.start_sequence_number,
       end_at = excluded.end_at, start_km = excluded.start_km, end_km = excluded.end_km,
       start_position = excluded.start_position, end_position = excluded.end_position,
       fuel_litres = excluded.fuel_litres, is_finished = excluded.is_finished
     RETURNING id`,
    [JSON.stringify(trips)]
  );
  return rows.map(row => row.id);
}
