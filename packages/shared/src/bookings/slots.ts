// The overlap rule. The app applies it before submitting, and the server after.
import { MINUTE_MS } from '../common';
import type { Booking, BookingConflict, TimeSlot } from './schemas';

/** Back-to-back slots do not overlap. */
export function areSlotsOverlapping(slot: TimeSlot, other: TimeSlot): boolean {
  return (
    Date.parse(slot.endAt) > Date.parse(other.startAt) &&
    Date.parse(slot.startAt) < Date.parse(other.endAt)
  );
}

function shiftSlot({ startAt, endAt }: TimeSlot, startMs: number): TimeSlot {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  return {
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + durationMs).toISOString(),
  };
}

/** Returns the first free slot of the same length that starts at or after both `slot` and `now`. */
function findNextFreeSlot(
  slot: TimeSlot,
  sortedBookings: Booking[],
  now: Date
): TimeSlot {
  const nextMinuteMs = Math.ceil(now.getTime() / MINUTE_MS) * MINUTE_MS;
  let candidate = shiftSlot(
    slot,
    Math.max(Date.parse(slot.startAt), nextMinuteMs)
  );
  for (const booking of sortedBookings) {
    if (areSlotsOverlapping(candidate, booking)) {
      candidate = shiftSlot(slot, Date.parse(booking.endAt));
    }
  }
  return candidate;
}

/**
 * Returns null if `slot` is free. When a booking is moved, pass its `id`, so
 * that it does not conflict with itself.
 */
export function findBookingConflict(
  slot: TimeSlot & { id?: string },
  bookings: Booking[],
  now: Date
): BookingConflict | null {
  const sortedBookings = bookings
    .filter(({ id, state }) => state !== 'cancelled' && id !== slot.id)
    .sort(
      (booking, other) =>
        Date.parse(booking.startAt) - Date.parse(other.startAt)
    );
  const booking = sortedBookings.find(other =>
    areSlotsOverlapping(slot, other)
  );
  return booking
    ? { booking, nextFreeSlot: findNextFreeSlot(slot, sortedBookings, now) }
    : null;
}
