// The access decision. Routes, command dispatch, events and pushes all use it.
import type { TimeSlot } from '../bookings';
import type { Access, AccessDenial, EvaluatedAccess } from './schemas';

/** A confirmed booking of the car, held by an accepted access. */
export interface ConfirmedBooking extends TimeSlot {
  accessId: string;
  isRental: boolean;
}

/** Returns the state at `now`: `expired` comes from the clock and is never stored. */
export function getAccessState(
  access: Pick<Access, 'state' | 'validTo'>,
  now: Date
): Access['state'] {
  const hasEnded = access.validTo !== null && new Date(access.validTo) <= now;
  return hasEnded && access.state !== 'revoked' ? 'expired' : access.state;
}

const DENIAL_BY_STATE = {
  invited: 'accessNotAccepted',
  revoked: 'accessRevoked',
  expired: 'accessExpired',
} as const;

function getAccessDenial(
  access: Access,
  bookings: ConfirmedBooking[],
  now: Date
): AccessDenial | null {
  const state = getAccessState(access, now);
  if (state !== 'active') {
    return DENIAL_BY_STATE[state];
  }
  if (access.validFrom !== null && now < new Date(access.validFrom)) {
    return 'accessNotStarted';
  }
  const coveringBooking = bookings.find(
    ({ startAt, endAt }) => new Date(startAt) <= now && now < new Date(endAt)
  );
  if (access.role !== 'driver' || coveringBooking?.accessId === access.id) {
    return null;
  }
  if (coveringBooking?.isRental) {
    return 'carRented';
  }
  return access.requiresBooking ? 'bookingRequired' : null;
}

function listUpcomingChanges(
  access: Access,
  bookings: ConfirmedBooking[],
  now: Date
): EvaluatedAccess['upcomingChanges'] {
  const boundaryTimes = [
    access.validFrom,
    access.validTo,
    ...bookings.flatMap(({ startAt, endAt }) => [startAt, endAt]),
  ]
    .flatMap(time => (time === null ? [] : new Date(time)))
    .filter(time => time > now)
    .sort((time, otherTime) => time.getTime() - otherTime.getTime());

  const changes: EvaluatedAccess['upcomingChanges'] = [];
  let previousDenial = getAccessDenial(access, bookings, now);
  for (const time of boundaryTimes) {
    const denial = getAccessDenial(access, bookings, time);
    if (denial !== previousDenial) {
      changes.push({ at: time.toISOString(), denial });
    }
    previousDenial = denial;
  }
  return changes;
}

/**
 * Decides whether `access` is effective at `now`, if not why, and when that
 * will change. `bookings` are those of its car that end after `now`.
 */
export function evaluateAccess(
  access: Access,
  bookings: ConfirmedBooking[],
  now: Date
): EvaluatedAccess {
  return {
    ...access,
    state: getAccessState(access, now),
    denial: getAccessDenial(access, bookings, now),
    upcomingChanges: listUpcomingChanges(access, bookings, now),
  };
}

export function isAccessEffective(access: EvaluatedAccess): boolean {
  return access.denial === null;
}

/** Applies wherever a position appears: status, events, alerts, pushes and trips. */
export function canViewLocation(access: EvaluatedAccess): boolean {
  return (
    isAccessEffective(access) && access.permissions.includes('viewLocation')
  );
}

/** Returns the time from which the user sees trips and alerts, or null for the whole history. */
export function getHistoryStartTime(access: Access): string | null {
  return access.role === 'owner' ? null : access.acceptedAt;
}
