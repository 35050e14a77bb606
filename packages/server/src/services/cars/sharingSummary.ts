import { RENTAL_EXTENSION_GRACE_MS } from '@fobless/shared';
import type { Booking, SharingSummary } from '@fobless/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Context } from '../../context';
import { getPageBounds } from '../../db/pagination';
import type { Database } from '../../db/query';
import { requireActiveAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { selectCarAccessDetails } from '../access/queries';
import { selectActivityEntries } from '../activity/queries';
import { createBookingView, isBookingVisible } from '../bookings/bookingView';
import { selectUpcomingBookings } from '../bookings/queries';

async function getOwnerSummary(
  db: Database,
  { carId, now }: CarScope,
  bookings: Booking[]
): Promise<SharingSummary['ownerSummary']> {
  const accesses = await selectCarAccessDetails(
    db,
    { carId, period: 'current' },
    now
  );
  const activeAccesses = accesses.filter(({ state }) => state === 'active');
  const endedRentals = bookings.filter(
    ({ isRental, userId, state }) =>
      isRental && userId !== null && state === 'finished'
  );
  const [latestActivity = null] = await selectActivityEntries(
    db,
    carId,
    getPageBounds({ limit: 1 })
  );
  return {
    driverCount: activeAccesses.filter(({ role }) => role === 'driver').length,
    renterCount: activeAccesses.filter(({ role }) => role === 'renter').length,
    inviteCount: accesses.length - activeAccesses.length,
    requestedBookings: bookings.filter(({ state }) => state === 'requested'),
    endedRental: endedRentals.at(-1) ?? null,
    latestActivity,
  };
}

export async function getSharingSummary(
  { pool }: Context,
  scope: CarScope
): Promise<SharingSummary> {
  const { carId, now } = scope;
  const access = await requireActiveAccess(pool, scope);
  const graceStart = subMilliseconds(now, RENTAL_EXTENSION_GRACE_MS);
  const bookings = (await selectUpcomingBookings(pool, carId, graceStart))
    .filter(booking => isBookingVisible(booking, access))
    .map(booking => createBookingView(booking, access, now));
  return {
    currentBooking: bookings.find(({ state }) => state === 'active') ?? null,
    nextBooking: bookings.find(({ state }) => state === 'confirmed') ?? null,
    ownerSummary:
      access.role === 'owner'
        ? await getOwnerSummary(pool, scope, bookings)
        : null,
  };
}
