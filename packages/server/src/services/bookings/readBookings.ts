import type {
  Booking,
  BookingQuery,
  EvaluatedAccess,
  Page,
} from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import type { Database } from '../../db/query';
import { createNotFoundError } from '../../helpers/ApiError';
import { requireActiveAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { createBookingView, isBookingVisible } from './bookingView';
import { selectBooking, selectBookingPage } from './queries';
import type { BookingRow } from './queries';

/** Loads a booking without checking access. */
export async function getBookingRow(
  db: Database,
  bookingId: string
): Promise<BookingRow> {
  const booking = await selectBooking(db, bookingId);
  if (!booking) {
    throw createNotFoundError('Booking', bookingId);
  }
  return booking;
}

/** Returns the user's access to the car if they may see `booking`. */
export async function requireBookingAccess(
  db: Database,
  booking: BookingRow,
  scope: CarScope
): Promise<EvaluatedAccess> {
  const access = await requireActiveAccess(db, scope);
  if (!isBookingVisible(booking, access)) {
    throw createNotFoundError('Booking', booking.id);
  }
  return access;
}

export async function getBooking(
  { pool, clock }: Context,
  userId: string,
  bookingId: string
): Promise<Booking> {
  const booking = await getBookingRow(pool, bookingId);
  const scope = { userId, carId: booking.carId, now: clock.now() };
  const access = await requireBookingAccess(pool, booking, scope);
  return createBookingView(booking, access, scope.now);
}

export async function listBookings(
  { pool }: Context,
  scope: CarScope,
  query: BookingQuery
): Promise<Page<Booking>> {
  const access = await requireActiveAccess(pool, scope);
  const bounds = getPageBounds(query);
  const userId = access.role === 'renter' ? scope.userId : null;
  const rows = await selectBookingPage(pool, { ...query, userId }, bounds);
  const bookings = rows.map(row => createBookingView(row, access, scope.now));
  return createPage(bookings, bounds, booking => booking.startAt);
}
