import type { Booking, BookingQuery, UnitRecord } from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

/** A booking as stored, before the clock and a user's access are applied. Never send one to a client. */
export interface BookingRow extends Booking {
  state: 'requested' | 'confirmed' | 'cancelled';
  displayName: string;
}

export type NewBooking = Pick<
  BookingRow,
  'carId' | 'accessId' | 'startAt' | 'endAt' | 'state'
>;

interface BookingFilter extends Pick<BookingQuery, 'carId' | 'from' | 'to'> {
  /** Null selects the bookings of every user. */
  userId: string | null;
}

export const ACTUAL_END_AT = 'least(end_at, cancelled_at)';

const SELECT_BOOKINGS = `
  SELECT bookings.id, bookings.car_id AS "carId", access_id AS "accessId",
    accesses.user_id AS "userId", coalesce(display_name, invite_email) AS "displayName",
    start_at AS "startAt", end_at AS "endAt", bookings.state, role = 'renter' AS "isRental",
    start_reading AS "startReading", end_reading AS "endReading",
    bookings.created_at AS "createdAt"
  FROM bookings
  JOIN accesses ON accesses.id = bookings.access_id
  LEFT JOIN users ON users.id = accesses.user_id`;

export function selectBooking(
  db: Database,
  bookingId: string
): Promise<BookingRow | null> {
  return queryOptionalRow(db, `${SELECT_BOOKINGS} WHERE bookings.id = $1`, [
    bookingId,
  ]);
}

/** Returns bookings in every state, earliest first. */
export function selectBookingPage(
  db: Database,
  { carId, from, to, userId }: BookingFilter,
  bounds: PageBounds
): Promise<BookingRow[]> {
  return queryRows(
    db,
    `${SELECT_BOOKINGS}
     WHERE bookings.car_id = $1 AND tstzrange(start_at, end_at) && tstzrange($2, $3)
       AND ($4::uuid IS NULL OR accesses.user_id = $4)
       AND ($5::timestamptz IS NULL OR (start_at, bookings.id) > ($5, $6))
     ORDER BY start_at, bookings.id
     LIMIT $7`,
    [
      carId,
      from,
      to,
      userId,
      bounds.cursorTime,
      bounds.cursorId,
      bounds.rowLimit,
    ]
  );
}

/** Returns the bookings that hold their slot and end after `time`, earliest first. */
export function selectUpcomingBookings(
  db: Database,
  carId: string,
  time: Date
): Promise<BookingRow[]> {
  return queryRows(
    db,
    `${SELECT_BOOKINGS}
     WHERE bookings.car_id = $1 AND end_at > $2 AND bookings.state <> 'cancelled'
     ORDER BY end_at`,
    [carId, time]
  );
}

export function selectUserBookings(
  db: Database,
  userId: string
): Promise<BookingRow[]> {
  return queryRows(
    db,
    `${SELECT_BOOKINGS} WHERE accesses.user_id = $1 ORDER BY start_at`,
    [userId]
  );
}

/** Returns the booking of each renter among `accessIds`. */
export function selectRentals(
  db: Database,
  accessIds: string[]
): Promise<BookingRow[]> {
  return queryRows(
    db,
    `${SELECT_BOOKINGS} WHERE accesses.id = ANY($1) AND role = 'renter'`,
    [accessIds]
  );
}

export async function insertBooking(
  db: Database,
  booking: NewBooking,
  now: Date
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `INSERT INTO bookings (car_id, access_id, start_at, end_at, state, created_at, held_from)
     VALUES ($1, $2, $3, $4, $5, $6, greatest($3::timestamptz, $6::timestamptz))
     RETURNING id`,
    [
      booking.carId,
      booking.accessId,
      booking.startAt,
      booking.endAt,
      booking.state,
      now,
    ]
  );
  return id;
}

/**
 * Stores the state and the times. An end that moves loses its reading. An
 * earlier `startAt` lowers `held_from` no further than to `now`.
 */
export async function updateBookingRow(
  db: Database,
  booking: BookingRow,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE bookings
     SET state = $2, start_at = $3, end_at = $4,
         held_from = greatest($3, least(coalesce(held_from, start_at), $5)),
         cancelled_at = CASE WHEN $2 = 'cancelled' THEN $5::timestamptz END,
         start_reading = CASE WHEN start_at = $3 THEN start_reading END,
         end_reading = CASE WHEN end_at = $4 THEN end_reading END
     WHERE id = $1`,
    [booking.id, booking.state, booking.startAt, booking.endAt, now]
  );
}

/** Returns when the booking ends, or when it was cancelled if that is earlier. */
export async function selectActualEndTime(
  db: Database,
  bookingId: string
): Promise<string> {
  const { endAt } = await queryRow<{ endAt: string }>(
    db,
    `SELECT ${ACTUAL_END_AT} AS "endAt" FROM bookings WHERE id = $1`,
    [bookingId]
  );
  return endAt;
}

export async function updateRentalReadings(
  db: Database,
  rental: BookingRow
): Promise<void> {
  await queryRows(
    db,
    'UPDATE bookings SET start_reading = $2, end_reading = $3 WHERE id = $1',
    [rental.id, rental.startReading, rental.endReading]
  );
}

/** Returns the car's last `recordCount` records up to `time`, oldest first. */
export async function selectLatestRecords(
  db: Database,
  carId: string,
  time: string,
  recordCount: number
): Promise<UnitRecord[]> {
  const records = await queryRows<UnitRecord>(
    db,
    `SELECT recorded_at AS "recordedAt", sequence_number AS "sequenceNumber", status
     FROM records
     WHERE car_id = $1 AND recorded_at <= $2
     ORDER BY recorded_at DESC, sequence_number DESC
     LIMIT $3`,
    [carId, time, recordCount]
  );
  return records.reverse();
}
