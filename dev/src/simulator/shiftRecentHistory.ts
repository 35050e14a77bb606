// A drive that takes an hour can end now only if the car stood still for the past hour.
import type { Context } from '@fobless/server/context';
import {
  queryRow,
  queryRows,
  runInTransaction,
} from '@fobless/server/db/query';
import type { Database } from '@fobless/server/db/query';
import { publishSharingChange } from '@fobless/server/services/access/sharingSignals';
import { lockCarTrips } from '@fobless/server/services/trips/derivation/scheduleQueries';
import { refreshDailySums } from '@fobless/server/services/trips/sumQueries';

// In each statement, $1 is the car and $2 is the shift in milliseconds.
const SHIFT = `$2 * interval '1 ms'`;

/** Returns a time near the end of the latest stop that is long enough to lose `shiftMs`. */
async function findShiftStart(
  db: Database,
  carId: string,
  shiftMs: number,
  now: Date
): Promise<string> {
  const { shiftFrom } = await queryRow<{ shiftFrom: string }>(
    db,
    `SELECT max(recorded_at) - interval '5 minutes' AS "shiftFrom"
     FROM (SELECT recorded_at, recorded_at - lag(recorded_at) OVER (ORDER BY recorded_at) AS stop_duration
           FROM (SELECT recorded_at FROM records WHERE car_id = $1 AND engine_on
                 UNION SELECT $3) AS running_times) AS stops
     WHERE coalesce(stop_duration > ${SHIFT} + interval '20 minutes', true)`,
    [carId, shiftMs, now]
  );
  return shiftFrom;
}

/** Makes the status start anew, because it ignores records that are older than its newest. */
export async function resetCarStatus(
  db: Database,
  carId: string
): Promise<void> {
  await queryRows(
    db,
    'UPDATE unit_statuses SET snapshot = NULL WHERE car_id = $1',
    [carId]
  );
}

/** Starts a running rental earlier, so that the drive lies inside it. Cancels the bookings in its way. */
async function shiftRentalStart(
  db: Database,
  carId: string,
  shiftMs: number,
  now: Date
): Promise<void> {
  const [renter] = await queryRows<{ id: string; validFrom: string }>(
    db,
    `UPDATE accesses
     SET valid_from = valid_from - ${SHIFT}, accepted_at = least(accepted_at, valid_from - ${SHIFT})
     WHERE car_id = $1 AND role = 'renter' AND state = 'active' AND valid_from <= $3 AND valid_to > $3
     RETURNING id, valid_from AS "validFrom"`,
    [carId, shiftMs, now]
  );
  if (!renter) {
    return;
  }
  await queryRows(
    db,
    `UPDATE bookings SET state = 'cancelled' WHERE car_id = $1 AND end_at > $2 AND end_at <= $3`,
    [carId, renter.validFrom, now]
  );
  await queryRows(
    db,
    'UPDATE bookings SET start_at = $2, held_from = $2 WHERE access_id = $1',
    [renter.id, renter.validFrom]
  );
  await publishSharingChange(db, carId);
}

/** Moves the car's latest records, trips, phone connections and rental start `shiftMs` into the past. */
export function shiftRecentHistory(
  { pool, clock }: Context,
  carId: string,
  shiftMs: number
): Promise<void> {
  return runInTransaction(pool, async db => {
    await resetCarStatus(db, carId);
    await lockCarTrips(db, carId);
    await shiftRentalStart(db, carId, shiftMs, clock.now());
    const values = [
      carId,
      shiftMs,
      await findShiftStart(db, carId, shiftMs, clock.now()),
    ];
    await queryRows(
      db,
      `DELETE FROM records
       WHERE car_id = $1 AND recorded_at < $3 AND recorded_at + ${SHIFT} >= $3`,
      values
    );
    await queryRows(
      db,
      `UPDATE records SET recorded_at = recorded_at - ${SHIFT}, reported_at = reported_at - ${SHIFT}
       WHERE car_id = $1 AND recorded_at >= $3`,
      values
    );
    await queryRows(
      db,
      `UPDATE driver_connections SET connected_at = connected_at - ${SHIFT}
       WHERE car_id = $1 AND connected_at >= $3`,
      values
    );
    const changedTrips = await queryRows<{ carId: string; startAt: string }>(
      db,
      `WITH shifted AS (
         UPDATE trips SET start_at = start_at - ${SHIFT}, end_at = end_at - ${SHIFT}
         WHERE car_id = $1 AND start_at >= $3
         RETURNING car_id, start_at)
       SELECT car_id AS "carId", unnest(ARRAY[start_at, start_at + ${SHIFT}]) AS "startAt" FROM shifted`,
      values
    );
    await refreshDailySums(db, changedTrips);
  });
}
