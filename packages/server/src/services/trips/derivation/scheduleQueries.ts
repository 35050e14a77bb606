// Tracks, for each car, which records its stored trips do not reflect yet.
import { SECOND_MS } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { queryRows } from '../../../db/query';
import type { Database } from '../../../db/query';
import type { ChangedRange } from '../../records/changedRanges';
import { MAX_TRIP_SILENCE_MS } from './deriveTrips';

// A unit that never stops sending late records still gets its trips.
const MAX_POSTPONEMENT_MS = 30 * SECOND_MS;

// A trip whose last record is older has ended. $1 is the current time.
const SILENCE_THRESHOLD = `$1::timestamptz - interval '${MAX_TRIP_SILENCE_MS} ms'`;

export type PendingCar = ChangedRange &
  Pick<Car, 'tankLitres' | 'fuelPricePerLitre' | 'currency'>;

/** What remains pending after a derivation. */
export interface DerivationProgress extends Partial<ChangedRange> {
  carId: string;
  dueAt?: Date;
}

/**
 * Adds `ranges` to each car's pending records. They make the car due unless they
 * only extend its trip in progress, whose records are so read once, when it ends.
 */
export async function scheduleDerivations(
  db: Database,
  ranges: ChangedRange[],
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO trip_derivations AS stored (
       car_id, newest_record_at, pending_from, pending_to, due_at, last_arrival_at)
     SELECT "carId", "to", "from", "to", $1::timestamptz, $1
     FROM json_to_recordset($2) AS ranges ("carId" uuid, "from" timestamptz, "to" timestamptz)
     ON CONFLICT (car_id) DO UPDATE SET
       newest_record_at = greatest(stored.newest_record_at, excluded.pending_to),
       pending_from = least(stored.pending_from, excluded.pending_from),
       pending_to = greatest(stored.pending_to, excluded.pending_to),
       last_arrival_at = $1,
       last_late_arrival_at = CASE
         WHEN excluded.pending_from < stored.newest_record_at THEN $1 ELSE stored.last_late_arrival_at END,
       due_at = coalesce(stored.due_at, (
         SELECT CASE
           -- A late record can change a stored trip.
           WHEN excluded.pending_from < stored.newest_record_at THEN excluded.due_at
           WHEN bool_or(NOT engine_on) THEN excluded.due_at
           -- A trip starts, or resumes after a silence had ended it.
           WHEN bool_or(engine_on) AND excluded.pending_to >= ${SILENCE_THRESHOLD}
             AND coalesce(stored.pending_to < ${SILENCE_THRESHOLD}, true) THEN excluded.due_at END
         FROM records
         WHERE car_id = excluded.car_id
           AND recorded_at BETWEEN excluded.pending_from AND excluded.pending_to))`,
    [now, JSON.stringify(ranges)]
  );
}

/**
 * Returns the cars to derive, longest due first: those with changes, and those
 * whose trip in progress has gone silent. A backlog is derived once, when none
 * of its records has arrived for `uploadIdleMs`.
 */
export async function selectDueCarIds(
  db: Database,
  uploadIdleMs: number,
  now: Date
): Promise<string[]> {
  const cars = await queryRows<{ carId: string }>(
    db,
    `SELECT car_id AS "carId"
     FROM trip_derivations
     WHERE pending_from IS NOT NULL AND CASE
       WHEN due_at IS NULL THEN pending_to < ${SILENCE_THRESHOLD} AND last_arrival_at <= $2
       WHEN last_late_arrival_at > $2 THEN due_at <= $1::timestamptz - interval '${MAX_POSTPONEMENT_MS} ms'
       ELSE due_at <= $1 END
       -- A deleted car's row stays until the next purge.
       AND (SELECT true FROM cars WHERE cars.id = car_id)
     ORDER BY due_at NULLS FIRST`,
    [now, subMilliseconds(now, uploadIdleMs)]
  );
  return cars.map(car => car.carId);
}

/** Skips a car that another transaction is deriving, editing or deleting. */
export function lockPendingCars(
  db: Database,
  carIds: string[]
): Promise<PendingCar[]> {
  return queryRows(
    db,
    `SELECT car_id AS "carId", pending_from AS "from", pending_to AS "to",
            tank_litres AS "tankLitres", fuel_price_per_litre AS "fuelPricePerLitre", currency
     FROM trip_derivations JOIN cars ON cars.id = car_id
     WHERE car_id = ANY($1) AND pending_to IS NOT NULL
     FOR UPDATE OF trip_derivations SKIP LOCKED
     FOR KEY SHARE OF cars SKIP LOCKED`,
    [carIds]
  );
}

/** Waits for any other change of the car's trips, and blocks further ones until `db` commits. */
export async function lockCarTrips(db: Database, carId: string): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO trip_derivations (car_id) VALUES ($1)
     ON CONFLICT (car_id) DO UPDATE SET due_at = trip_derivations.due_at`,
    [carId]
  );
}

export async function updateDerivationProgress(
  db: Database,
  cars: DerivationProgress[]
): Promise<void> {
  await queryRows(
    db,
    `UPDATE trip_derivations SET pending_from = "from", pending_to = "to", due_at = "dueAt"
     FROM json_to_recordset($1) AS progress (
       "carId" uuid, "from" timestamptz, "to" timestamptz, "dueAt" timestamptz)
     WHERE car_id = "carId"`,
    [JSON.stringify(cars)]
  );
}

/** Makes the car's trips with unknown fuel due again. */
export async function scheduleTripsWithoutFuel(
  db: Database,
  carId: string,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE trip_derivations
     SET pending_from = least(pending_from, "from"), pending_to = greatest(pending_to, "to"), due_at = $2
     FROM (SELECT min(start_at) AS "from", max(end_at) AS "to" FROM trips
           WHERE car_id = $1 AND fuel_litres IS NULL) AS range
     WHERE car_id = $1 AND "from" IS NOT NULL`,
    [carId, now]
  );
}

export async function postponeDerivation(
  db: Database,
  carId: string,
  dueAt: Date
): Promise<void> {
  await queryRows(
    db,
    'UPDATE trip_derivations SET due_at = $2 WHERE car_id = $1',
    [carId, dueAt]
  );
}

export async function deleteDerivationsOfDeletedCars(
  db: Database
): Promise<void> {
  await queryRows(
    db,
    `DELETE FROM trip_derivations WHERE car_id IN (
       SELECT car_id FROM trip_derivations
       WHERE NOT EXISTS (SELECT FROM cars WHERE cars.id = car_id)
       FOR UPDATE SKIP LOCKED)`
  );
}
