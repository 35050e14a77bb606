import { getAccessState } from '@fobless/shared';
import type {
  AccessDetails,
  AccessQuery,
  Page,
  PageQuery,
} from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import type { PageBounds } from '../../db/pagination';
import type { Database } from '../../db/query';
import { createNotFoundError } from '../../helpers/ApiError';
import { createFullBookingView } from '../bookings/bookingView';
import { selectRentals } from '../bookings/queries';
import type { BookingRow } from '../bookings/queries';
import { selectUser } from '../accounts/userQueries';
import { requireOwnerAccess } from './accessControl';
import type { CarScope } from './accessControl';
import {
  selectAccessDetails,
  selectCarAccessDetails,
  selectOpenInvites,
} from './queries';
import type { AccessDetailsRow } from './queries';

function createAccessView(
  access: AccessDetailsRow,
  rentals: BookingRow[],
  now: Date
): AccessDetails {
  const rental = rentals.find(({ accessId }) => accessId === access.id);
  return {
    ...access,
    state: getAccessState(access, now),
    rental: rental ? createFullBookingView(rental, now) : null,
  };
}

async function createAccessPage(
  db: Database,
  rows: AccessDetailsRow[],
  bounds: PageBounds,
  now: Date
): Promise<Page<AccessDetails>> {
  const rentals = await selectRentals(
    db,
    rows.map(({ id }) => id)
  );
  const accesses = rows.map(row => createAccessView(row, rentals, now));
  return createPage(accesses, bounds, access => access.createdAt);
}

/** Loads an access without checking who may see it. */
export async function getAccessDetails(
  db: Database,
  accessId: string,
  now: Date
): Promise<AccessDetails> {
  const access = await selectAccessDetails(db, accessId);
  if (!access) {
    throw createNotFoundError('Access', accessId);
  }
  return createAccessView(access, await selectRentals(db, [accessId]), now);
}

/** The holder can still read an access that has ended, to see how to reach the owner. */
export async function getAccess(
  { pool, clock }: Context,
  userId: string,
  accessId: string
): Promise<AccessDetails> {
  const now = clock.now();
  const access = await getAccessDetails(pool, accessId, now);
  if (access.userId !== userId) {
    await requireOwnerAccess(pool, { userId, carId: access.carId, now });
  }
  return access;
}

export async function listCarAccesses(
  { pool }: Context,
  scope: CarScope,
  { period, ...pageQuery }: AccessQuery
): Promise<Page<AccessDetails>> {
  const { carId, now } = scope;
  await requireOwnerAccess(pool, scope);
  const bounds = getPageBounds(pageQuery);
  const rows = await selectCarAccessDetails(
    pool,
    { carId, period },
    now,
    bounds
  );
  return createAccessPage(pool, rows, bounds, now);
}

/** Empty for an unconfirmed user, because anyone can register any address. */
export async function listOwnInvites(
  { pool, clock }: Context,
  userId: string,
  query: PageQuery
): Promise<Page<AccessDetails>> {
  const now = clock.now();
  const bounds = getPageBounds(query);
  const { email, isEmailConfirmed } = await selectUser(pool, userId);
  const rows = isEmailConfirmed
    ? await selectOpenInvites(pool, email, now, bounds)
    : [];
  return createAccessPage(pool, rows, bounds, now);
}
