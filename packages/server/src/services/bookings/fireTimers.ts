import { getRentalEndWarning, isAccessEffective } from '@fobless/shared';
import type { Database } from '../../db/query';
import { findAccess } from '../access/accessControl';
import { publishSharingChange } from '../access/sharingSignals';
import { notifyBookingEndsSoon, notifyRentalEndWarning } from './notifications';
import { selectActualEndTime, updateRentalReadings } from './queries';
import type { BookingRow } from './queries';
import { getBookingRow } from './readBookings';
import { getCorrectedReading, getRentalReading } from './rentalReading';
import { claimDueTimers } from './timerQueries';
import type { BookingTimer } from './timerQueries';
import { saveBooking } from './transitions';

/** `now` is well after `dueAt` if no server was running at that time. */
type TimerHandler = (
  db: Database,
  booking: BookingRow,
  now: Date,
  dueAt: string
) => Promise<void>;

function cancelUnansweredRequest(
  db: Database,
  booking: BookingRow,
  now: Date
): Promise<void> {
  return saveBooking(db, { ...booking, state: 'cancelled' }, now);
}

/** Reminds only a holder who loses control of the car at the end. */
async function sendReminder(
  db: Database,
  booking: BookingRow,
  now: Date
): Promise<void> {
  const { userId, carId, isRental } = booking;
  const endTime = new Date(booking.endAt);
  if (!userId || endTime <= now) {
    return;
  }
  const accessAtEnd = await findAccess(db, { userId, carId, now: endTime });
  if (
    accessAtEnd &&
    (isRental || accessAtEnd.requiresBooking) &&
    !isAccessEffective(accessAtEnd)
  ) {
    await notifyBookingEndsSoon(db, booking, userId, now);
  }
}

async function recordRentalStart(
  db: Database,
  rental: BookingRow
): Promise<void> {
  const startReading =
    rental.startReading ??
    (await getRentalReading(db, rental.carId, rental.startAt));
  await updateRentalReadings(db, { ...rental, startReading });
  await publishSharingChange(db, rental.carId);
}

async function recordRentalEnd(
  db: Database,
  rental: BookingRow,
  now: Date,
  dueAt: string
): Promise<void> {
  const endReading = await getRentalReading(db, rental.carId, dueAt);
  await updateRentalReadings(db, { ...rental, endReading });
  await publishSharingChange(db, rental.carId);
  const warning = getRentalEndWarning({ ...rental, endReading });
  if (warning) {
    await notifyRentalEndWarning(db, rental, warning, now);
  }
}

/** Applies records that arrived late. It warns of nothing, because the upload may not be complete. */
async function correctRentalReadings(
  db: Database,
  rental: BookingRow,
  now: Date
): Promise<void> {
  const { id, carId, startAt } = rental;
  const endAt = await selectActualEndTime(db, id);
  const startReading =
    new Date(startAt) <= now
      ? await getCorrectedReading(db, carId, startAt, rental.startReading)
      : null;
  const endReading =
    new Date(endAt) <= now
      ? await getCorrectedReading(db, carId, endAt, rental.endReading)
      : null;
  await updateRentalReadings(db, { ...rental, startReading, endReading });
  await publishSharingChange(db, carId);
}

const HANDLERS_BY_TYPE: Record<BookingTimer['type'], TimerHandler> = {
  requestExpiry: cancelUnansweredRequest,
  reminder: sendReminder,
  rentalStart: recordRentalStart,
  rentalEnd: recordRentalEnd,
  rentalCorrection: correctRentalReadings,
};

/** The caller has locked the car. */
export async function fireBookingTimers(
  db: Database,
  carId: string,
  now: Date
): Promise<void> {
  const timers = await claimDueTimers(db, carId, now);
  for (const { bookingId, type, dueAt } of timers) {
    const booking = await getBookingRow(db, bookingId);
    await HANDLERS_BY_TYPE[type](db, booking, now, dueAt);
  }
}
