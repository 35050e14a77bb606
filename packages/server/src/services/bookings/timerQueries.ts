import { DAY_MS } from '@fobless/shared';
import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { RANGES } from '../alerts/recordQueries';
import type { ChangedRange } from '../records/changedRanges';
import { ACTUAL_END_AT } from './queries';
import type { BookingRow } from './queries';

// Keeps a unit whose clock has reset to 1970 from reopening every rental of its car.
const MAX_READING_AGE_MS = 30 * DAY_MS;

export interface BookingTimer {
  type:
    | 'requestExpiry'
    | 'reminder'
    | 'rentalStart'
    | 'rentalEnd'
    | 'rentalCorrection';
  dueAt: string;
}

export async function replaceTimers(
  db: Database,
  booking: BookingRow,
  timers: BookingTimer[]
): Promise<void> {
  await queryRows(db, 'DELETE FROM booking_timers WHERE booking_id = $1', [
    booking.id,
  ]);
  await queryRows(
    db,
    `INSERT INTO booking_timers (car_id, booking_id, type, due_at)
     SELECT $1, $2, type, "dueAt" FROM json_to_recordset($3) AS timer (type text, "dueAt" timestamptz)`,
    [booking.carId, booking.id, JSON.stringify(timers)]
  );
}

/** Sets a due timer on each rental that has a new record from before a start or end that has passed. */
export async function scheduleRentalCorrections(
  db: Database,
  ranges: ChangedRange[],
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO booking_timers (car_id, booking_id, type, due_at)
     SELECT "carId", rentals.id, 'rentalCorrection', rentals.start_at
     FROM ${RANGES}, LATERAL (
       SELECT id, start_at FROM bookings
       WHERE car_id = "carId" AND end_at >= "from"
         AND start_at <= least($2, cancelled_at, "to" + $3 * interval '1 ms')
         AND (start_at >= "from" OR ${ACTUAL_END_AT} BETWEEN "from" AND $2)
         AND (SELECT role FROM accesses WHERE accesses.id = access_id) = 'renter'
       -- Keeps the subquery from being flattened, so each range is one index lookup.
       ORDER BY end_at) AS rentals
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(ranges), now, MAX_READING_AGE_MS]
  );
}

export function selectCarsWithDueTimers(
  db: Database,
  now: Date
): Promise<{ carId: string }[]> {
  return queryRows(
    db,
    'SELECT DISTINCT car_id AS "carId" FROM booking_timers WHERE due_at <= $1',
    [now]
  );
}

/** Deletes and returns the car's due timers. */
export function claimDueTimers(
  db: Database,
  carId: string,
  now: Date
): Promise<(BookingTimer & { bookingId: string })[]> {
  return queryRows(
    db,
    `DELETE FROM booking_timers WHERE car_id = $1 AND due_at <= $2
     RETURNING booking_id AS "bookingId", type, due_at AS "dueAt"`,
    [carId, now]
  );
}
