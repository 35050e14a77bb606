// Builds what one user may see of a booking.
import { getBookingState } from '@fobless/shared';
import type { Access, Booking } from '@fobless/shared';
import type { BookingRow } from './queries';

/** A renter learns nothing about other people's bookings. */
export function isBookingVisible(booking: BookingRow, access: Access): boolean {
  return access.role !== 'renter' || booking.userId === access.userId;
}

/** The view of the car's owner and of the booking's holder. */
export function createFullBookingView(booking: BookingRow, now: Date): Booking {
  return { ...booking, state: getBookingState(booking, now) };
}

export function createBookingView(
  booking: BookingRow,
  access: Access,
  now: Date
): Booking {
  const fullView = createFullBookingView(booking, now);
  if (access.role === 'owner' || booking.userId === access.userId) {
    return fullView;
  }
  return {
    ...fullView,
    displayName: booking.userId === null ? null : booking.displayName,
    startReading: null,
    endReading: null,
  };
}
