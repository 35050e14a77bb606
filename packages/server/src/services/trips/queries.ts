import type {
  CurrentTrip,
  Position,
  Trip,
  TripDetails,
  TripDriver,
} from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { RECOGNISED_DRIVER_ID } from '../drivers/queries';
import {
  BOOKING_HOLDER_ID,
  getSelectionValues,
  IS_SELECTED,
  IS_VISIBLE_MATCH,
} from './tripSelection';
import type { TripSelection } from './tripSelection';

// Bounds the search for a place name. At four trips a day, it covers eight months.
const MAX_NAMED_TRIP_COUNT = 1000;

/** A trip before any user's access is applied. Never send one to a client. */
export type TripRow = Omit<Trip, 'litresPer100Km' | 'canEdit' | 'canClaim'>;

export interface NamedPlace {
  name: string;
  position: Position;
}

const SELECT_TRIP_ROWS = `
  SELECT id, car_id AS "carId", driver_user_id AS "driverUserId",
         (SELECT display_name FROM users WHERE users.id = driver_user_id) AS "driverName",
         start_at AS "startAt", end_at AS "endAt", start_km AS "startKm", end_km AS "endKm",
         distance_km AS "distanceKm", fuel_litres AS "fuelLitres", cost, currency,
         purpose, note, origin, destination,
         start_position AS "startPosition", end_position AS "endPosition",
         start_km - (SELECT previous.end_km FROM trips AS previous
                     WHERE previous.car_id = trips.car_id AND previous.start_at < trips.start_at
                     ORDER BY previous.start_at DESC
                     LIMIT 1) AS "odometerGapKm"
  FROM trips
  WHERE ${IS_SELECTED}`;

export function selectTripsNewestFirst(
  db: Database,
  selection: TripSelection,
  { cursorTime, cursorId, rowLimit }: PageBounds
): Promise<TripRow[]> {
  return queryRows(
    db,
    `${SELECT_TRIP_ROWS}
       AND start_at <= coalesce($7::timestamptz, 'infinity')
       AND ($7 IS NULL OR (start_at, id) < ($7, $8))
     ORDER BY start_at DESC, id DESC
     LIMIT $9`,
    [...getSelectionValues(selection), cursorTime, cursorId, rowLimit]
  );
}

export function selectTripsOldestFirst(
  db: Database,
  selection: TripSelection,
  { cursorTime, cursorId, rowLimit }: PageBounds
): Promise<TripRow[]> {
  return queryRows(
    db,
    `${SELECT_TRIP_ROWS}
       AND start_at >= coalesce($7::timestamptz, '-infinity')
       AND ($7 IS NULL OR (start_at, id) > ($7, $8))
     ORDER BY start_at, id
     LIMIT $9`,
    [...getSelectionValues(selection), cursorTime, cursorId, rowLimit]
  );
}

export function selectTripsById(
  db: Database,
  selection: TripSelection,
  tripIds: string[]
): Promise<TripRow[]> {
  return queryRows(db, `${SELECT_TRIP_ROWS} AND id = ANY($7)`, [
    ...getSelectionValues(selection),
    tripIds,
  ]);
}

export async function selectTripCarId(
  db: Database,
  tripId: string
): Promise<string | null> {
  const trip = await queryOptionalRow<{ carId: string }>(
    db,
    'SELECT car_id AS "carId" FROM trips WHERE id = $1',
    [tripId]
  );
  return trip?.carId ?? null;
}

/** Returns the driver of the trip in progress, or null if `selection` may not see that trip. */
export function selectCurrentTripDriver(
  db: Database,
  selection: TripSelection,
  startAt: string
): Promise<Pick<CurrentTrip, 'driverUserId' | 'driverName'> | null> {
  return queryOptionalRow(
    db,
    `WITH current_trip (car_id, start_at, end_at, purpose) AS (
       VALUES ($1::uuid, $7::timestamptz, 'infinity'::timestamptz, 'unset'))
     SELECT driver_user_id AS "driverUserId", display_name AS "driverName"
     FROM (SELECT *, ${RECOGNISED_DRIVER_ID} AS driver_user_id FROM current_trip AS trips) AS trips
     LEFT JOIN users ON users.id = driver_user_id
     WHERE ${IS_VISIBLE_MATCH}`,
    [...getSelectionValues(selection), startAt]
  );
}

export function selectBookingHolder(
  db: Database,
  tripId: string
): Promise<TripDetails['suggestedDriver']> {
  return queryOptionalRow(
    db,
    `SELECT id, display_name AS "displayName" FROM users
     WHERE id = (SELECT ${BOOKING_HOLDER_ID} FROM trips WHERE trips.id = $1)`,
    [tripId]
  );
}

/** Returns the named ends of the selected trips, newest first. */
export function selectNamedPlaces(
  db: Database,
  selection: TripSelection
): Promise<NamedPlace[]> {
  return queryRows(
    db,
    `SELECT name, position
     FROM (SELECT * FROM trips
           WHERE ${IS_SELECTED} AND (origin <> '' OR destination <> '')
           ORDER BY start_at DESC
           LIMIT $7) AS named_trips,
          LATERAL (VALUES (destination, end_position), (origin, start_position)) AS places (name, position)
     WHERE name <> '' AND position IS NOT NULL
     ORDER BY start_at DESC`,
    [...getSelectionValues(selection), MAX_NAMED_TRIP_COUNT]
  );
}

/** Returns everyone who has or had access to the car, those who still have it first. */
export function selectCarDrivers(
  db: Database,
  carId: string,
  now: Date
): Promise<TripDriver[]> {
  return queryRows(
    db,
    `SELECT users.id, display_name AS "displayName",
            bool_or(state = 'active' AND coalesce(valid_to > $2, true)) AS "hasAccess"
     FROM accesses JOIN users ON users.id = accesses.user_id
     WHERE car_id = $1 AND accepted_at IS NOT NULL
     GROUP BY users.id
     ORDER BY "hasAccess" DESC, display_name, users.id`,
    [carId, now]
  );
}

export async function selectTripDriverIds(
  db: Database,
  selection: TripSelection
): Promise<string[]> {
  const drivers = await queryRows<{ id: string }>(
    db,
    `SELECT DISTINCT driver_user_id AS id FROM trips
     WHERE ${IS_SELECTED} AND driver_user_id IS NOT NULL`,
    getSelectionValues(selection)
  );
  return drivers.map(driver => driver.id);
}
