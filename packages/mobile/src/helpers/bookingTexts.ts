import type { Booking, BookingState } from '@fobless/shared';
import type { TFunction } from 'i18next';
import type { Tone } from '../theme/theme';

export const BOOKING_STATE_TONES: Record<BookingState, Tone> = {
  requested: 'warning',
  confirmed: 'primary',
  active: 'success',
  finished: 'neutral',
  cancelled: 'neutral',
};

export function getHolderName(t: TFunction, { displayName }: Booking): string {
  return displayName ?? t('sharing.roles.renter');
}

/** Says who has the car during `booking`, to the user `userId`. */
export function describeCurrentHolder(
  t: TFunction,
  booking: Booking,
  userId: string | null
): string {
  return booking.userId === userId
    ? t('bookings.youHaveCar')
    : t('bookings.hasCar', { name: getHolderName(t, booking) });
}
