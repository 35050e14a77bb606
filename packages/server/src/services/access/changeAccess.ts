// Editing and ending an access.
import type {
  Access,
  AccessChangeType,
  AccessDetails,
  UpdateAccessRequest,
} from '@fobless/shared';
import { getBookingRefusal } from '@fobless/shared';
import type { Clock, Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import { recordAccessChange } from '../activity/recordActivity';
import { selectUpcomingBookings } from '../bookings/queries';
import type { BookingRow } from '../bookings/queries';
import { getBookingRow } from '../bookings/readBookings';
import { cancelBooking, moveBooking } from '../bookings/transitions';
import { lockCar } from '../cars/queries';
import { listActiveUserAccesses, requireOwnerAccess } from './accessControl';
import type { CarScope } from './accessControl';
import { selectListedCarIds } from './accessControlQueries';
import {
  claimExpiredAccesses,
  markAccessRevoked,
  updateAccessTerms,
} from './queries';
import { getAccessDetails } from './readAccesses';
import {
  assertValidityAllowed,
  clampSlotToValidity,
  getRentalSlot,
} from './validity';

/** Locks the access's car, and returns the access and the user's scope as they are under that lock. */
export async function lockAccess(
  db: Database,
  clock: Clock,
  userId: string,
  accessId: string
): Promise<{ access: AccessDetails; scope: CarScope }> {
  const { carId } = await getAccessDetails(db, accessId, clock.now());
  await lockCar(db, carId);
  const now = clock.now();
  const access = await getAccessDetails(db, accessId, now);
  return { access, scope: { userId, carId, now } };
}

export function createAccessStateError({ id, state }: Access): ApiError {
  return new ApiError('stateConflict', `Access ${id} is ${state}`);
}

async function listUnfinishedBookings(
  db: Database,
  access: Access,
  now: Date
): Promise<BookingRow[]> {
  const bookings = await selectUpcomingBookings(db, access.carId, now);
  return bookings.filter(({ accessId }) => accessId === access.id);
}

/** Shortens each booking to its part inside the access's window, and cancels one that has none. */
async function clampBookingsToValidity(
  db: Database,
  access: Access,
  scope: CarScope
): Promise<void> {
  for (const booking of await listUnfinishedBookings(db, access, scope.now)) {
    const slot = clampSlotToValidity(booking, access);
    if (slot) {
      await moveBooking(db, booking, slot, scope);
    } else {
      await cancelBooking(db, booking, scope);
    }
  }
}

function isAccessCurrent({ state }: Access): boolean {
  return state === 'invited' || state === 'active';
}

/** An access that has ended is final, except for a rental that can still be extended. */
function isAccessEditable(
  ownerAccess: Access,
  access: AccessDetails,
  now: Date
): boolean {
  if (access.state === 'expired' && access.rental) {
    return (
      getBookingRefusal(ownerAccess, access.rental, 'extend', now) === null
    );
  }
  return isAccessCurrent(access);
}

function assertNotOwnerAccess({ id, role }: Access): void {
  if (role === 'owner') {
    throw new ApiError(
      'roleForbidden',
      `Access ${id} is the owner's, and ends only by deleting or transferring the car`
    );
  }
}

export function updateAccess(
  { pool, clock }: Context,
  userId: string,
  accessId: string,
  changes: UpdateAccessRequest
): Promise<AccessDetails> {
  return runInTransaction(pool, async db => {
    const { access: previousAccess, scope } = await lockAccess(
      db,
      clock,
      userId,
      accessId
    );
    const { now } = scope;
    const ownerAccess = await requireOwnerAccess(db, scope);
    assertNotOwnerAccess(previousAccess);
    if (!isAccessEditable(ownerAccess, previousAccess, now)) {
      throw createAccessStateError(previousAccess);
    }
    const access = { ...previousAccess, ...changes };
    await assertValidityAllowed(db, ownerAccess, access, now);

    const storedAccess = await updateAccessTerms(db, access, now);
    const rentalSlot = getRentalSlot(access);
    if (access.rental && rentalSlot) {
      const rental = await getBookingRow(db, access.rental.id);
      await moveBooking(db, rental, rentalSlot, scope);
    } else {
      await clampBookingsToValidity(db, access, scope);
    }
    await recordAccessChange(db, 'accessUpdated', storedAccess, scope);
    return getAccessDetails(db, accessId, now);
  });
}

/** Ends `access` for good and frees its slots. The caller has locked the car. */
export async function revokeAccess(
  db: Database,
  access: Access,
  scope: CarScope,
  changeType: AccessChangeType = access.userId === scope.userId
    ? 'accessLeft'
    : 'accessRevoked'
): Promise<void> {
  await markAccessRevoked(db, access.id);
  for (const booking of await listUnfinishedBookings(db, access, scope.now)) {
    await cancelBooking(db, booking, scope);
  }
  await recordAccessChange(db, changeType, access, scope);
}

/** The owner revokes an access, or its holder leaves the car. An ended access stays as it is. */
export function removeAccess(
  { pool, clock }: Context,
  userId: string,
  accessId: string
): Promise<void> {
  return runInTransaction(pool, async db => {
    const { access, scope } = await lockAccess(db, clock, userId, accessId);
    if (access.userId !== userId) {
      await requireOwnerAccess(db, scope);
    }
    assertNotOwnerAccess(access);
    if (isAccessCurrent(access)) {
      await revokeAccess(db, access, scope);
    }
  });
}

/** Logs that the user leaves each car. Deleting the user then deletes their accesses and bookings. */
export async function recordAccountDeletion(
  db: Database,
  userId: string,
  now: Date
): Promise<void> {
  const carIds = await selectListedCarIds(db, userId, now);
  for (const access of await listActiveUserAccesses(db, userId, carIds, now)) {
    await recordAccessChange(db, 'accessLeft', access, { userId, now });
  }
}

/** Logs expiries and takes the car off their holders' sockets. Access checks never wait for it. */
export async function recordExpiries(
  db: Database,
  carId: string,
  now: Date
): Promise<void> {
  for (const access of await claimExpiredAccesses(db, carId, now)) {
    await recordAccessChange(db, 'accessExpired', access, {
      userId: null,
      now: new Date(access.validTo),
    });
  }
}
