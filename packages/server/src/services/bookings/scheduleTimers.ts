import { MINUTE_MS } from '@fobless/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Database } from '../../db/query';
import type { BookingRow } from './queries';
import { replaceTimers } from './timerQueries';
import type { BookingTimer } from './timerQueries';

const REMINDER_LEAD_TIMES_MS = [60 * MINUTE_MS, 15 * MINUTE_MS];

/** Omits a reminder whose time has passed or is not after the start. */
function listReminders(
  { startAt, endAt }: BookingRow,
  now: Date
): BookingTimer[] {
  return REMINDER_LEAD_TIMES_MS.map(leadTimeMs =>
    subMilliseconds(endAt, leadTimeMs)
  )
    .filter(dueAt => dueAt > now && dueAt > new Date(startAt))
    .map(dueAt => ({ type: 'reminder', dueAt: dueAt.toISOString() }));
}

function listRentalTimers(
  { state, startAt, endAt }: BookingRow,
  now: Date
): BookingTimer[] {
  const isCancelled = state === 'cancelled';
  if (isCancelled && now < new Date(startAt)) {
    return [];
  }
  return [
    { type: 'rentalStart', dueAt: startAt },
    { type: 'rentalEnd', dueAt: isCancelled ? now.toISOString() : endAt },
  ];
}

/** Replaces the booking's timers with those for its present state and times. */
export function scheduleTimers(
  db: Database,
  booking: BookingRow,
  now: Date
): Promise<void> {
  const timers = booking.isRental ? listRentalTimers(booking, now) : [];
  if (booking.state === 'requested') {
    timers.push({ type: 'requestExpiry', dueAt: booking.endAt });
  }
  if (booking.state === 'confirmed') {
    timers.push(...listReminders(booking, now));
  }
  return replaceTimers(db, booking, timers);
}
