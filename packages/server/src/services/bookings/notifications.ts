import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@fobless/shared';
import type { NotificationTarget, RentalEndWarning } from '@fobless/shared';
import type { Database } from '../../db/query';
import { SHARING_TEXTS } from '../../i18n/sharing';
import type { BookingChange } from '../../i18n/sharing';
import { formatTimeSlot } from '../../i18n/timeSlots';
import type { CarScope } from '../access/accessControl';
import { getCarRow } from '../cars/readCars';
import { queueNotification } from '../notifications/queue';
import type { BookingRow } from './queries';

/** A rental opens its access, which the renter can still read after the end. */
function getBookingTarget({
  id,
  carId,
  accessId,
  isRental,
}: BookingRow): NotificationTarget {
  return isRental
    ? { screen: 'access', carId, accessId }
    : { screen: 'booking', carId, bookingId: id };
}

/** The holder hears of the owner's changes, and the owner of those to requests and rentals. */
function getRecipientId(
  booking: BookingRow,
  ownerId: string,
  actorId: string
): string | null {
  if (actorId === ownerId) {
    return booking.userId === ownerId ? null : booking.userId;
  }
  return booking.isRental || booking.state === 'requested' ? ownerId : null;
}

export async function notifyBookingChange(
  db: Database,
  booking: BookingRow,
  change: BookingChange,
  { userId: actorId, carId, now }: CarScope
): Promise<void> {
  const car = await getCarRow(db, carId);
  const userId = getRecipientId(booking, car.ownerId, actorId);
  if (!userId) {
    return;
  }
  const holderPrefix =
    userId === booking.userId ? '' : `${booking.displayName} · `;
  await queueNotification(
    db,
    {
      userId,
      carId,
      key: `booking ${randomUUID()}`,
      target: getBookingTarget(booking),
      renderText: locale => ({
        title: `${car.name}: ${SHARING_TEXTS[locale].bookingChanges[change]}`,
        body: `${holderPrefix}${formatTimeSlot(booking, locale, car.timeZone)}`,
      }),
    },
    now
  );
}

/** The time left is part of the key, so two reminders that are overdue together become one. */
export async function notifyBookingEndsSoon(
  db: Database,
  booking: BookingRow,
  userId: string,
  now: Date
): Promise<void> {
  const { name, owner } = await getCarRow(db, booking.carId);
  const minuteCount = Math.ceil(
    (Date.parse(booking.endAt) - now.getTime()) / MINUTE_MS
  );
  await queueNotification(
    db,
    {
      userId,
      carId: booking.carId,
      key: `reminder ${booking.id} ${booking.endAt} ${minuteCount}`,
      target: getBookingTarget(booking),
      renderText: locale => ({
        title: `${name}: ${SHARING_TEXTS[locale].formatTimeLeft(minuteCount)}`,
        body: SHARING_TEXTS[locale].formatReminder(
          `${owner.displayName} (${owner.email})`
        ),
      }),
    },
    now
  );
}

export async function notifyRentalEndWarning(
  db: Database,
  rental: BookingRow,
  warning: RentalEndWarning,
  now: Date
): Promise<void> {
  const { name, ownerId } = await getCarRow(db, rental.carId);
  await queueNotification(
    db,
    {
      userId: ownerId,
      carId: rental.carId,
      key: `rentalEnd ${rental.id} ${rental.endAt}`,
      target: getBookingTarget(rental),
      renderText: locale => ({
        title: `${name}: ${SHARING_TEXTS[locale].rentalEndWarnings[warning]}`,
        body: SHARING_TEXTS[locale].formatRentalEndAdvice(rental.displayName),
      }),
    },
    now
  );
}
