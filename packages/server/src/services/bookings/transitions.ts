// Stores each change of a booking with its timers, signals and push. The
// caller has locked the car and has checked that the change is allowed.
import type { TimeSlot } from '@fobless/shared';
import type { Database } from '../../db/query';
import type { CarScope } from '../access/accessControl';
import { publishSharingChange } from '../access/sharingSignals';
import { notifyBookingChange } from './notifications';
import { insertBooking, updateBookingRow } from './queries';
import type { BookingRow, NewBooking } from './queries';
import { getBookingRow } from './readBookings';
import { scheduleTimers } from './scheduleTimers';

export async function addBooking(
  db: Database,
  newBooking: NewBooking,
  now: Date
): Promise<BookingRow> {
  const bookingId = await insertBooking(db, newBooking, now);
  const booking = await getBookingRow(db, bookingId);
  await scheduleTimers(db, booking, now);
  await publishSharingChange(db, booking.carId);
  return booking;
}

export async function saveBooking(
  db: Database,
  booking: BookingRow,
  now: Date
): Promise<void> {
  await updateBookingRow(db, booking, now);
  await scheduleTimers(db, booking, now);
  await publishSharingChange(db, booking.carId);
}

export async function approveBooking(
  db: Database,
  booking: BookingRow,
  scope: CarScope
): Promise<void> {
  await saveBooking(db, { ...booking, state: 'confirmed' }, scope.now);
  await notifyBookingChange(db, booking, 'approved', scope);
}

export async function cancelBooking(
  db: Database,
  booking: BookingRow,
  scope: CarScope
): Promise<void> {
  const isDeclined =
    booking.state === 'requested' && booking.userId !== scope.userId;
  await saveBooking(db, { ...booking, state: 'cancelled' }, scope.now);
  await notifyBookingChange(
    db,
    booking,
    isDeclined ? 'declined' : 'cancelled',
    scope
  );
}

export async function moveBooking(
  db: Database,
  booking: BookingRow,
  { startAt, endAt }: TimeSlot,
  scope: CarScope
): Promise<void> {
  if (startAt !== booking.startAt || endAt !== booking.endAt) {
    const movedBooking = { ...booking, startAt, endAt };
    await saveBooking(db, movedBooking, scope.now);
    await notifyBookingChange(db, movedBooking, 'moved', scope);
  }
}
