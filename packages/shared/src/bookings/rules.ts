// Decides who may do what to a booking. The app uses it to offer a button, and
// the server to accept the request.
import type { Access } from '../access';
import { DAY_MS } from '../common';
import type { FieldErrors } from '../common';
import type { Booking, BookingState, TimeSlot } from './schemas';

// Long enough for an owner who reads a late renter's message the next morning.
export const RENTAL_EXTENSION_GRACE_MS = DAY_MS;

/** `move` changes both times, and `extend` only the end of a rental. */
export type BookingAction = 'approve' | 'cancel' | 'end' | 'move' | 'extend';

/** Why an action is refused. Each value is also an API error code. */
type BookingRefusal = 'ownerRequired' | 'roleForbidden' | 'stateConflict';

type ActingAccess = Pick<Access, 'userId' | 'role' | 'requiresBooking'>;

const STATES_BY_ACTION: Record<BookingAction, BookingState[]> = {
  approve: ['requested'],
  cancel: ['requested', 'confirmed', 'active'],
  end: ['active'],
  move: ['requested', 'confirmed', 'active'],
  extend: ['active', 'finished'],
};

/** Returns the state at `now`: `active` and `finished` come from the clock and are never stored. */
export function getBookingState(
  { state, startAt, endAt }: Pick<Booking, 'state' | 'startAt' | 'endAt'>,
  now: Date
): BookingState {
  if (state === 'requested' || state === 'cancelled') {
    return state;
  }
  if (now < new Date(startAt)) {
    return 'confirmed';
  }
  return now < new Date(endAt) ? 'active' : 'finished';
}

/** Returns why `access` may not book for the user `userId`, or null if it may. */
export function getNewBookingRefusal(
  access: ActingAccess,
  userId: string
): BookingRefusal | null {
  if (access.role === 'renter') {
    return 'roleForbidden';
  }
  return access.role === 'owner' || access.userId === userId
    ? null
    : 'ownerRequired';
}

function isActionPermitted(
  access: ActingAccess,
  booking: Booking,
  action: BookingAction
): boolean {
  if (access.role === 'owner') {
    return true;
  }
  if (booking.userId !== access.userId) {
    return false;
  }
  if (action === 'move') {
    return access.role === 'driver' && !access.requiresBooking;
  }
  return action === 'cancel' || action === 'end';
}

function isActionApplicable(
  booking: Booking,
  action: BookingAction,
  now: Date
): boolean {
  if (!STATES_BY_ACTION[action].includes(getBookingState(booking, now))) {
    return false;
  }
  const timeSinceEndMs = now.getTime() - Date.parse(booking.endAt);
  return action === 'extend'
    ? booking.isRental && timeSinceEndMs < RENTAL_EXTENSION_GRACE_MS
    : timeSinceEndMs < 0;
}

/** Returns why `access` may not apply `action` to `booking`, or null if it may. */
export function getBookingRefusal(
  access: ActingAccess,
  booking: Booking,
  action: BookingAction,
  now: Date
): BookingRefusal | null {
  if (!isActionPermitted(access, booking, action)) {
    return 'ownerRequired';
  }
  return isActionApplicable(booking, action, now) ? null : 'stateConflict';
}

/**
 * Checks a slot against the clock and the validity window of the person it is
 * for. An overlap (`findBookingConflict`) is reported before these errors.
 */
export function getSlotErrors(
  { startAt, endAt }: TimeSlot,
  { validFrom, validTo }: Pick<Access, 'validFrom' | 'validTo'>,
  now: Date
): FieldErrors | null {
  if (new Date(endAt) <= now) {
    return { endAt: 'inPast' };
  }
  if (validFrom !== null && new Date(startAt) < new Date(validFrom)) {
    return { startAt: 'outsideAccess' };
  }
  if (validTo !== null && new Date(endAt) > new Date(validTo)) {
    return { endAt: 'outsideAccess' };
  }
  return null;
}

export type RentalEndWarning = 'leftRunning' | 'leftUnlocked';

/** Returns what was wrong with the car when a rental ended. An unknown value never causes a warning. */
export function getRentalEndWarning({
  userId,
  endReading,
}: Pick<Booking, 'userId' | 'endReading'>): RentalEndWarning | null {
  // A renter who did not accept never had the car.
  if (userId === null) {
    return null;
  }
  if (endReading?.engineOn) {
    return 'leftRunning';
  }
  return endReading?.locked === false ? 'leftUnlocked' : null;
}
