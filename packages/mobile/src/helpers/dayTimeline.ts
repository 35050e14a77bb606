// Lays one day out by elapsed time, not by clock time, so that a day on which
// the clocks change has 23 or 25 rows and each booking has its true length.
import { areSlotsOverlapping, HOUR_MS } from '@fobless/shared';
import type { Booking, TimeSlot } from '@fobless/shared';
import { createSlot, getSlotDurationMs } from './timeSlots';

// One line of text needs this much room.
const MIN_BLOCK_HOURS = 0.5;
const EMPTY_DAY_FOCUS_HOURS = 8;

/** Both numbers are in hours, and `offset` counts from the start of the day. */
export interface TimelineBlock {
  booking: Booking;
  offset: number;
  length: number;
}

export function getHourOffset(day: TimeSlot, time: string | Date): number {
  return (new Date(time).getTime() - Date.parse(day.startAt)) / HOUR_MS;
}

export function listDayHours(day: TimeSlot): TimeSlot[] {
  return Array.from(
    { length: Math.ceil(getSlotDurationMs(day) / HOUR_MS) },
    (_item, index) =>
      createSlot(new Date(Date.parse(day.startAt) + index * HOUR_MS), HOUR_MS)
  );
}

/** A cancelled booking shows until a live one, or a later cancelled one, overlaps it. */
function isReplaced(
  booking: Booking,
  index: number,
  bookings: Booking[]
): boolean {
  return (
    booking.state === 'cancelled' &&
    bookings.some(
      (other, otherIndex) =>
        (other.state !== 'cancelled' || otherIndex > index) &&
        areSlotsOverlapping(booking, other)
    )
  );
}

/** Returns the parts of `bookings`, which are sorted by start, that lie on `day`. No two overlap. */
export function listTimelineBlocks(
  day: TimeSlot,
  bookings: Booking[]
): TimelineBlock[] {
  const visibleBookings = bookings.filter(
    (booking, index) =>
      areSlotsOverlapping(booking, day) && !isReplaced(booking, index, bookings)
  );
  const blocks: TimelineBlock[] = [];
  let freeOffset = 0;
  for (const booking of visibleBookings) {
    const offset = Math.max(freeOffset, getHourOffset(day, booking.startAt));
    const endOffset = Math.min(
      getHourOffset(day, day.endAt),
      getHourOffset(day, booking.endAt)
    );
    const length = Math.max(MIN_BLOCK_HOURS, endOffset - offset);
    blocks.push({ booking, offset, length });
    freeOffset = offset + length;
  }
  return blocks;
}

export function isTimeInSlot(
  time: Date,
  { startAt, endAt }: TimeSlot
): boolean {
  return new Date(startAt) <= time && time < new Date(endAt);
}

/** Returns the offset to show first: the current time today, and the first booking on other days. */
export function getFocusOffset(
  day: TimeSlot,
  blocks: TimelineBlock[],
  now: Date
): number {
  return isTimeInSlot(now, day)
    ? getHourOffset(day, now)
    : (blocks[0]?.offset ?? EMPTY_DAY_FOCUS_HOURS);
}
