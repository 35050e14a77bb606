import { getBookingState } from '@fobless/shared';
import type { Booking, BookingState, SharingSummary } from '@fobless/shared';

/** Returns `summary` with the bookings that are current and next at `now`. */
export function advanceSharingSummary(
  summary: SharingSummary,
  now: Date
): SharingSummary {
  function findBooking(state: BookingState): Booking | null {
    return (
      [summary.currentBooking, summary.nextBooking].find(
        booking => booking && getBookingState(booking, now) === state
      ) ?? null
    );
  }
  return {
    ...summary,
    currentBooking: findBooking('active'),
    nextBooking: findBooking('confirmed'),
  };
}
