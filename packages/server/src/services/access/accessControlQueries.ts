import { PERMISSIONS } from '@fobless/shared';
import type { Access, ConfirmedBooking } from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryRows } from '../../db/query';
import type { Database } from '../../db/query';

/** All that `evaluateAccess` needs. */
export interface AccessRow extends Access {
  upcomingBookings: ConfirmedBooking[];
}

export const ACCESS_COLUMNS = `
  accesses.id, accesses.car_id AS "carId", accesses.user_id AS "userId",
  accesses.invite_email AS "inviteEmail", accesses.role, accesses.permissions,
  accesses.valid_from AS "validFrom", accesses.valid_to AS "validTo",
  accesses.requires_booking AS "requiresBooking", accesses.state,
  accesses.accepted_at AS "acceptedAt", accesses.transfer_offered_at AS "transferOfferedAt",
  accesses.created_at AS "createdAt"`;

// The first one decides. The others let a phone without a connection look ahead.
const MAX_UPCOMING_BOOKING_COUNT = 50;

// In both fragments, $1 is the current time. Bookings affect only a driver.
const SELECT_ACCESS_ROWS = `
  SELECT ${ACCESS_COLUMNS},
    array(
      SELECT json_build_object(
        'accessId', holder.id, 'isRental', holder.role = 'renter',
        'startAt', bookings.start_at, 'endAt', bookings.end_at)
      FROM bookings
      JOIN accesses AS holder ON holder.id = bookings.access_id AND holder.state = 'active'
      WHERE accesses.role = 'driver' AND (holder.id = accesses.id OR holder.role = 'renter')
        AND bookings.car_id = accesses.car_id AND bookings.state = 'confirmed'
        AND bookings.end_at > $1
      ORDER BY bookings.end_at
      LIMIT ${MAX_UPCOMING_BOOKING_COUNT}) AS "upcomingBookings"
  FROM accesses`;

const IS_ACTIVE = `accesses.state = 'active' AND coalesce(accesses.valid_to > $1, true)`;

/** Returns every access that the user has or had to the car, newest first. */
export function selectUserCarAccesses(
  db: Database,
  userId: string,
  carId: string,
  now: Date
): Promise<AccessRow[]> {
  return queryRows(
    db,
    `${SELECT_ACCESS_ROWS}
     WHERE accesses.user_id = $2 AND accesses.car_id = $3
     ORDER BY accesses.created_at DESC`,
    [now, userId, carId]
  );
}

export function selectActiveCarAccesses(
  db: Database,
  carId: string,
  now: Date
): Promise<AccessRow[]> {
  return queryRows(
    db,
    `${SELECT_ACCESS_ROWS} WHERE accesses.car_id = $2 AND ${IS_ACTIVE}`,
    [now, carId]
  );
}

export function selectActiveUserAccesses(
  db: Database,
  userId: string,
  carIds: string[],
  now: Date
): Promise<AccessRow[]> {
  return queryRows(
    db,
    `${SELECT_ACCESS_ROWS}
     WHERE accesses.user_id = $2 AND accesses.car_id = ANY($3) AND ${IS_ACTIVE}`,
    [now, userId, carIds]
  );
}

/** Returns the cars to which the user has an active access, oldest first. Without `bounds`, all. */
export async function selectListedCarIds(
  db: Database,
  userId: string,
  now: Date,
  bounds?: PageBounds
): Promise<string[]> {
  const cars = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM cars
     WHERE id IN (SELECT car_id FROM accesses WHERE user_id = $2 AND ${IS_ACTIVE})
       AND ($3::timestamptz IS NULL OR (created_at, id) > ($3, $4))
     ORDER BY created_at, id
     LIMIT $5`,
    [now, userId, bounds?.cursorTime, bounds?.cursorId, bounds?.rowLimit]
  );
  return cars.map(car => car.id);
}

export async function insertOwnerAccess(
  db: Database,
  ownerId: string,
  carId: string,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO accesses (car_id, user_id, invite_email, role, permissions, state, accepted_at, created_at)
     SELECT $2, id, email, 'owner', $3, 'active', $4, $4 FROM users WHERE id = $1`,
    [ownerId, carId, PERMISSIONS, now]
  );
}
