import { DAY_MS } from '@fobless/shared';
import type { TripPurpose, UsageItem } from '@fobless/shared';
import { queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { intersectPeriods } from './periods';
import type { Period } from './periods';
import {
  canViewAllTrips,
  getSelectionValues,
  IS_SELECTED,
} from './tripSelection';
import type { TripSelection } from './tripSelection';

// About two weeks of daily use: enough to even out single trips, and still follow the season.
const RECENT_TRIP_COUNT = 50;

/** Sums of separate sets of trips can be added field by field. */
export interface TripSums {
  tripCount: number;
  distanceKm: number;
  fuelLitres: number;
  /** The distance of the trips whose fuel is known. */
  distanceWithFuelKm: number;
  /** Both count only trips with a cost in the car's current currency. */
  cost: number;
  tripCountWithCost: number;
}

export type PurposeSums = TripSums & { purpose: TripPurpose };

type DriverSums = TripSums &
  Pick<UsageItem, 'userId' | 'displayName' | 'durationHours'>;

const SUMMAND_COLUMNS = `
  currency, trip_count, distance_km, fuel_litres, distance_with_fuel_km, cost, trip_count_with_cost`;

// Each trip with the columns of a row of daily_trip_sums.
const TRIP_SUMMANDS = `
  (SELECT *, 1 AS trip_count, (cost IS NOT NULL)::integer AS trip_count_with_cost,
          CASE WHEN fuel_litres IS NOT NULL THEN distance_km END AS distance_with_fuel_km
   FROM trips) AS trips`;

// $7 is the car's currency.
const SUMS = `
  coalesce(sum(trip_count), 0) AS "tripCount",
  coalesce(sum(distance_km), 0) AS "distanceKm",
  coalesce(sum(fuel_litres), 0) AS "fuelLitres",
  coalesce(sum(distance_with_fuel_km), 0) AS "distanceWithFuelKm",
  coalesce(sum(cost) FILTER (WHERE currency = $7), 0) AS cost,
  coalesce(sum(trip_count_with_cost) FILTER (WHERE currency = $7), 0) AS "tripCountWithCost"`;

function getSumValues(selection: TripSelection): unknown[] {
  return [...getSelectionValues(selection), selection.car.currency];
}

export function selectSumsByPurpose(
  db: Database,
  selection: TripSelection
): Promise<PurposeSums[]> {
  return queryRows(
    db,
    `SELECT purpose, ${SUMS} FROM ${TRIP_SUMMANDS} WHERE ${IS_SELECTED} GROUP BY purpose`,
    getSumValues(selection)
  );
}

/** Returns the longest distance first, and Unknown last. */
export function selectSumsByDriver(
  db: Database,
  selection: TripSelection
): Promise<DriverSums[]> {
  return queryRows(
    db,
    `SELECT driver_user_id AS "userId",
            (SELECT display_name FROM users WHERE users.id = driver_user_id) AS "displayName",
            round(extract(epoch FROM sum(end_at - start_at)) / 3600, 3) AS "durationHours", ${SUMS}
     FROM ${TRIP_SUMMANDS}
     WHERE ${IS_SELECTED}
     GROUP BY driver_user_id
     ORDER BY driver_user_id IS NULL, "distanceKm" DESC, driver_user_id`,
    getSumValues(selection)
  );
}

/** Returns the whole UTC days in `period`, or null if it has none. */
function getWholeDays({ from, to }: Period): Period | null {
  const start = new Date(Math.ceil(Date.parse(from) / DAY_MS) * DAY_MS);
  const end = new Date(Math.floor(Date.parse(to) / DAY_MS) * DAY_MS);
  return start < end
    ? { from: start.toISOString(), to: end.toISOString() }
    : null;
}

/**
 * Returns the sums for each of `periods`, in their order. For a selection of all
 * of the car's trips, it reads trips only before and after a period's whole days.
 */
export function selectSumsByPeriod(
  db: Database,
  selection: Omit<TripSelection, 'driverUserId' | 'purpose'>,
  periods: Period[]
): Promise<TripSums[]> {
  const splitPeriods = periods.map((period, index) => {
    const { from, to } = intersectPeriods(period, selection.period);
    const days = canViewAllTrips(selection.access)
      ? getWholeDays({ from, to })
      : null;
    return {
      index,
      from,
      daysFrom: days?.from ?? to,
      daysTo: days?.to ?? to,
      to,
    };
  });
  return queryRows(
    db,
    `SELECT sums.*
     FROM json_to_recordset($8) AS periods (
            index integer, "from" timestamptz, "daysFrom" timestamptz,
            "daysTo" timestamptz, "to" timestamptz),
          LATERAL (SELECT ${SUMS} FROM (
            SELECT ${SUMMAND_COLUMNS} FROM ${TRIP_SUMMANDS}
            WHERE ${IS_SELECTED} AND start_at >= "from" AND start_at < "daysFrom"
            UNION ALL
            SELECT ${SUMMAND_COLUMNS} FROM daily_trip_sums
            WHERE car_id = $1 AND start_at >= "daysFrom" AND start_at < "daysTo"
            UNION ALL
            SELECT ${SUMMAND_COLUMNS} FROM ${TRIP_SUMMANDS}
            WHERE ${IS_SELECTED} AND start_at >= "daysTo" AND start_at < "to"
          ) AS summands) AS sums
     ORDER BY index`,
    [...getSumValues(selection), JSON.stringify(splitPeriods)]
  );
}

/** Sums the car's latest trips with known fuel, whoever drove them. */
export function selectRecentFuelSums(
  db: Database,
  carId: string
): Promise<Pick<TripSums, 'fuelLitres' | 'distanceKm'>> {
  return queryRow(
    db,
    `SELECT coalesce(sum(fuel_litres), 0) AS "fuelLitres",
            coalesce(sum(distance_km), 0) AS "distanceKm"
     FROM (SELECT fuel_litres, distance_km FROM trips
           WHERE car_id = $1 AND is_finished
           ORDER BY start_at DESC
           LIMIT $2) AS recent_trips
     WHERE fuel_litres IS NOT NULL`,
    [carId, RECENT_TRIP_COUNT]
  );
}

/** Recomputes daily_trip_sums for each day on which one of `trips` starts or started. */
export async function refreshDailySums(
  db: Database,
  trips: { carId: string; startAt: string }[]
): Promise<void> {
  const days = `
    (SELECT DISTINCT "carId", date_trunc('day', "startAt", 'UTC') AS day
     FROM json_to_recordset($1) AS changed ("carId" uuid, "startAt" timestamptz)) AS days`;
  const values = [JSON.stringify(trips)];
  await queryRows(
    db,
    `DELETE FROM daily_trip_sums USING ${days} WHERE car_id = "carId" AND start_at = day`,
    values
  );
  await queryRows(
    db,
    `INSERT INTO daily_trip_sums (car_id, start_at, ${SUMMAND_COLUMNS})
     SELECT "carId", day, sums.*
     FROM ${days},
          LATERAL (
            SELECT currency, count(*), sum(distance_km), sum(fuel_litres),
                   sum(distance_with_fuel_km), sum(cost), sum(trip_count_with_cost)
            FROM ${TRIP_SUMMANDS}
            WHERE car_id = "carId" AND is_finished
              AND start_at >= day AND start_at < day + interval '24 hours'
            GROUP BY currency) AS sums`,
    values
  );
}
