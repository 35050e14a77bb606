import { getNewBookingRefusal } from '@fobless/shared';
import type { Access, Booking, CreateBookingRequest } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError, createInvalidInputError } from '../../helpers/ApiError';
import { findAccess, requireActiveAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { lockCar } from '../cars/queries';
import { createBookingView } from './bookingView';
import { notifyBookingChange } from './notifications';
import { assertSlotBookable } from './slotChecks';
import { addBooking } from './transitions';

/** Returns the access of the user whom a booking is for. */
async function getHolderAccess(db: Database, scope: CarScope): Promise<Access> {
  const access = await findAccess(db, scope);
  if (access?.state !== 'active' || access.role === 'renter') {
    throw createInvalidInputError({ userId: 'invalid' });
  }
  return access;
}

export function createBooking(
  { pool }: Context,
  scope: CarScope,
  { startAt, endAt, userId = scope.userId }: CreateBookingRequest
): Promise<Booking> {
  const { carId, now } = scope;
  return runInTransaction(pool, async db => {
    await lockCar(db, carId);
    const access = await requireActiveAccess(db, scope);
    const refusal = getNewBookingRefusal(access, userId);
    if (refusal) {
      throw new ApiError(
        refusal,
        `A ${access.role} may not book car ${carId} for user ${userId}`
      );
    }
    const holderAccess = await getHolderAccess(db, { userId, carId, now });
    await assertSlotBookable(db, access, { startAt, endAt }, holderAccess, now);

    const state = access.requiresBooking ? 'requested' : 'confirmed';
    const booking = await addBooking(
      db,
      { carId, accessId: holderAccess.id, startAt, endAt, state },
      now
    );
    await notifyBookingChange(
      db,
      booking,
      state === 'requested' ? 'requested' : 'assigned',
      scope
    );
    return createBookingView(booking, access, now);
  });
}
