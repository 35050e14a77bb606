import { getBookingRefusal, getRentalEndWarning } from '@fobless/shared';
import type { Booking, Car, RentalEndWarning } from '@fobless/shared';

/** Returns the warning of an ended rental, while the owner can extend it and the car is not locked with its engine off. */
export function getOpenRentalWarning(
  { access, status }: Car,
  rental: Booking,
  now: Date
): RentalEndWarning | null {
  const isCarUnsecured = status?.locked === false || status?.engineOn === true;
  const canExtend = getBookingRefusal(access, rental, 'extend', now) === null;
  return isCarUnsecured && canExtend ? getRentalEndWarning(rental) : null;
}
