import type { Context } from '@fobless/server/context';
import { selectUpcomingBookings } from '@fobless/server/services/bookings/queries';
import type { BookingRow } from '@fobless/server/services/bookings/queries';
import { updateBooking } from '@fobless/server/services/bookings/updateBooking';
import { getCarRow } from '@fobless/server/services/cars/readCars';
import {
  areSlotsOverlapping,
  getBookingState,
  MINUTE_MS,
} from '@fobless/shared';
import type { UpdateBookingRequest } from '@fobless/shared';
import { z } from 'zod';
import type { SimulatorAction } from './SimulatorAction';

async function updateBookingAsOwner(
  context: Context,
  booking: BookingRow,
  request: UpdateBookingRequest
): Promise<void> {
  const { ownerId } = await getCarRow(context.pool, booking.carId);
  await updateBooking(context, ownerId, booking.id, request);
}

async function getNextRental(
  { pool, clock }: Context,
  carId: string
): Promise<BookingRow> {
  const bookings = await selectUpcomingBookings(pool, carId, clock.now());
  const rental = bookings.find(booking => booking.isRental);
  if (!rental) {
    throw new Error('This car has no current or upcoming rental');
  }
  return rental;
}

/** Cancels the bookings that overlap the rental's new slot. */
async function startRentalNow(
  context: Context,
  rental: BookingRow,
  durationMs: number
): Promise<void> {
  const now = context.clock.now();
  const slot = {
    startAt: now.toISOString(),
    endAt: new Date(now.getTime() + durationMs).toISOString(),
  };
  const bookings = await selectUpcomingBookings(
    context.pool,
    rental.carId,
    now
  );
  for (const booking of bookings) {
    if (booking.id !== rental.id && areSlotsOverlapping(booking, slot)) {
      await updateBookingAsOwner(context, booking, { state: 'cancelled' });
    }
  }
  await updateBookingAsOwner(context, rental, slot);
}

export const sharingActions: SimulatorAction[] = [
  {
    name: 'startRental',
    group: 'Rental',
    label: 'Start the rental now',
    parameters: [{ name: 'minutes', label: 'Minutes', defaultValue: '90' }],
    run: async ({ server: { context }, fleet, unit, parameters }) => {
      const minuteCount = z.coerce
        .number()
        .positive()
        .parse(parameters.minutes);
      const carId = await fleet.getCarId(unit.serial);
      const rental = await getNextRental(context, carId);
      await startRentalNow(context, rental, minuteCount * MINUTE_MS);
    },
  },
  {
    name: 'expireRental',
    group: 'Rental',
    label: 'Expire the rental',
    run: async ({ server: { context }, fleet, unit }) => {
      const carId = await fleet.getCarId(unit.serial);
      const rental = await getNextRental(context, carId);
      if (getBookingState(rental, context.clock.now()) !== 'active') {
        await startRentalNow(context, rental, MINUTE_MS);
      }
      await updateBookingAsOwner(context, rental, { state: 'finished' });
    },
  },
];
