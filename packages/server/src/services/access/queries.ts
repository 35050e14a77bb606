import type {
  Access,
  AccessDetails,
  AccessQuery,
  CreateAccessRequest,
  User,
} from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { ACCESS_COLUMNS } from './accessControlQueries';

/** `state` is the stored one, so it is never `expired`. */
export type AccessDetailsRow = Omit<AccessDetails, 'rental'>;

/** A car is only offered to a driver who has accepted their invite. */
export interface TransferRecipient extends AccessDetailsRow {
  userId: string;
  displayName: string;
}

const SELECT_ACCESS_DETAILS = `
  SELECT ${ACCESS_COLUMNS}, holder.display_name AS "displayName", cars.name AS "carName",
    coalesce(accesses.resent_at, accesses.created_at) AS "inviteSentAt",
    json_build_object('id', owner.id, 'displayName', owner.display_name, 'email', owner.email) AS owner
  FROM accesses
  JOIN cars ON cars.id = accesses.car_id
  JOIN users AS owner ON owner.id = cars.owner_id
  LEFT JOIN users AS holder ON holder.id = accesses.user_id`;

// In these fragments, $1 is the current time, and $2 to $4 are the page's bounds.
const IS_CURRENT = `(accesses.state <> 'revoked' AND coalesce(accesses.valid_to > $1, true))`;
const HAS_UNRECORDED_EXPIRY = `state <> 'revoked' AND NOT is_expiry_recorded AND valid_to <= $1`;
const PAGE_NEWEST_FIRST = `
  ($2::timestamptz IS NULL OR (accesses.created_at, accesses.id) < ($2, $3))
  ORDER BY accesses.created_at DESC, accesses.id DESC
  LIMIT $4`;

export function selectAccessDetails(
  db: Database,
  accessId: string
): Promise<AccessDetailsRow | null> {
  return queryOptionalRow(
    db,
    `${SELECT_ACCESS_DETAILS} WHERE accesses.id = $1`,
    [accessId]
  );
}

/** Without `bounds`, returns all. */
export function selectCarAccessDetails(
  db: Database,
  { carId, period }: { carId: string; period: AccessQuery['period'] },
  now: Date,
  bounds?: PageBounds
): Promise<AccessDetailsRow[]> {
  return queryRows(
    db,
    `${SELECT_ACCESS_DETAILS}
     WHERE accesses.car_id = $5 AND ($6::text IS NULL OR ${IS_CURRENT} = ($6 = 'current'))
       AND ${PAGE_NEWEST_FIRST}`,
    [now, bounds?.cursorTime, bounds?.cursorId, bounds?.rowLimit, carId, period]
  );
}

export function selectOpenInvites(
  db: Database,
  email: string,
  now: Date,
  bounds: PageBounds
): Promise<AccessDetailsRow[]> {
  return queryRows(
    db,
    `${SELECT_ACCESS_DETAILS}
     WHERE accesses.invite_email = $5 AND accesses.state = 'invited' AND ${IS_CURRENT}
       AND ${PAGE_NEWEST_FIRST}`,
    [now, bounds.cursorTime, bounds.cursorId, bounds.rowLimit, email]
  );
}

export function insertInvite(
  db: Database,
  invite: CreateAccessRequest,
  now: Date
): Promise<Access> {
  return queryRow(
    db,
    `INSERT INTO accesses (car_id, invite_email, role, permissions, valid_from, valid_to,
                           requires_booking, state, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7 AND $3 = 'driver', 'invited', $8)
     RETURNING ${ACCESS_COLUMNS}`,
    [
      invite.carId,
      invite.inviteEmail,
      invite.role,
      invite.permissions,
      invite.validFrom,
      invite.validTo,
      invite.requiresBooking,
      now,
    ]
  );
}

/** A `validTo` that has already passed needs no expiry entry beside that of the change. */
export function updateAccessTerms(
  db: Database,
  access: Access,
  now: Date
): Promise<Access> {
  return queryRow(
    db,
    `UPDATE accesses
     SET permissions = $2, valid_from = $3, valid_to = $4, requires_booking = $5 AND role = 'driver',
         is_expiry_recorded = coalesce($4::timestamptz <= $6, false)
     WHERE id = $1
     RETURNING ${ACCESS_COLUMNS}`,
    [
      access.id,
      access.permissions,
      access.validFrom,
      access.validTo,
      access.requiresBooking,
      now,
    ]
  );
}

export async function markInviteResent(
  db: Database,
  accessId: string,
  now: Date
): Promise<void> {
  await queryRows(db, 'UPDATE accesses SET resent_at = $2 WHERE id = $1', [
    accessId,
    now,
  ]);
}

export async function markInviteAccepted(
  db: Database,
  accessId: string,
  userId: string,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE accesses SET state = 'active', user_id = $2, accepted_at = $3 WHERE id = $1`,
    [accessId, userId, now]
  );
}

export async function markAccessRevoked(
  db: Database,
  accessId: string
): Promise<void> {
  await queryRows(
    db,
    `UPDATE accesses SET state = 'revoked', transfer_offered_at = NULL WHERE id = $1`,
    [accessId]
  );
}

export async function updateTransferOffer(
  db: Database,
  accessId: string,
  offeredAt: Date | null
): Promise<void> {
  await queryRows(
    db,
    'UPDATE accesses SET transfer_offered_at = $2 WHERE id = $1',
    [accessId, offeredAt]
  );
}

export function selectTransferRecipient(
  db: Database,
  carId: string
): Promise<TransferRecipient | null> {
  return queryOptionalRow(
    db,
    `${SELECT_ACCESS_DETAILS} WHERE accesses.car_id = $1 AND transfer_offered_at IS NOT NULL`,
    [carId]
  );
}

/** Only an owner can have an access while their address is unconfirmed and so can change. */
export async function updateOwnerInviteEmail(
  db: Database,
  owner: User
): Promise<void> {
  await queryRows(
    db,
    'UPDATE accesses SET invite_email = $2 WHERE user_id = $1',
    [owner.id, owner.email]
  );
}

export function selectCarsWithNewExpiries(
  db: Database,
  now: Date
): Promise<{ carId: string }[]> {
  return queryRows(
    db,
    `SELECT DISTINCT car_id AS "carId" FROM accesses WHERE ${HAS_UNRECORDED_EXPIRY}`,
    [now]
  );
}

/** Returns each access of the car once after it has expired. */
export function claimExpiredAccesses(
  db: Database,
  carId: string,
  now: Date
): Promise<(Access & { validTo: string })[]> {
  return queryRows(
    db,
    `UPDATE accesses SET is_expiry_recorded = true, transfer_offered_at = NULL
     WHERE car_id = $2 AND ${HAS_UNRECORDED_EXPIRY}
     RETURNING ${ACCESS_COLUMNS}`,
    [now, carId]
  );
}

/** Returns each car to which the user has or had an access. */
export function selectAccessedCars(
  db: Database,
  userId: string
): Promise<{ carId: string }[]> {
  return queryRows(
    db,
    'SELECT DISTINCT car_id AS "carId" FROM accesses WHERE user_id = $1',
    [userId]
  );
}
