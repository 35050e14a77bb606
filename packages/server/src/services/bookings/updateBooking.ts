// Approving, moving, ending and cancelling a booking. A renter's access follows their booking.
import { getBookingRefusal, getBookingState } from '@fobless/shared';
import type {
  Access,
  AccessChangeType,
  Booking,
  BookingAction,
  TimeSlot,
  UpdateBookingRequest,
} from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import type { CarScope } from '../access/accessControl';
import { revokeAccess } from '../access/changeAccess';
import { updateAccessTerms } from '../access/queries';
import { getAccessDetails } from '../access/readAccesses';
import { recordAccessChange } from '../activity/recordActivity';
import { lockCar } from '../cars/queries';
import { createBookingView } from './bookingView';
import type { BookingRow } from './queries';
import { getBookingRow, requireBookingAccess } from './readBookings';
import { assertSlotBookable } from './slotChecks';
import { approveBooking, cancelBooking, moveBooking } from './transitions';

interface BookingUpdate {
  booking: BookingRow;
  request: UpdateBookingRequest;
  scope: CarScope;
  actorAccess: Access;
  holderAccess: Access;
}

const UNLIMITED_VALIDITY = { validFrom: null, validTo: null };

async function updateRenterValidity(
  db: Database,
  { holderAccess, scope }: BookingUpdate,
  { startAt, endAt }: TimeSlot,
  changeType: AccessChangeType
): Promise<void> {
  const access = { ...holderAccess, validFrom: startAt, validTo: endAt };
  await updateAccessTerms(db, access, scope.now);
  await recordAccessChange(db, changeType, access, scope);
}

function handleCancel(
  db: Database,
  { booking, holderAccess, scope }: BookingUpdate
): Promise<void> {
  return booking.isRental
    ? revokeAccess(db, holderAccess, scope)
    : cancelBooking(db, booking, scope);
}

async function handleEnd(db: Database, update: BookingUpdate): Promise<void> {
  const { booking, scope } = update;
  const slot = { startAt: booking.startAt, endAt: scope.now.toISOString() };
  // A booking without duration cannot be stored.
  if (slot.endAt === slot.startAt) {
    return handleCancel(db, update);
  }
  await moveBooking(db, booking, slot, scope);
  if (booking.isRental) {
    await updateRenterValidity(db, update, slot, 'rentalEnded');
  }
}

async function handleMove(db: Database, update: BookingUpdate): Promise<void> {
  const { booking, request, scope, actorAccess, holderAccess } = update;
  const { startAt = booking.startAt, endAt = booking.endAt } = request;
  const slot = { id: booking.id, startAt, endAt };
  const validity = booking.isRental ? UNLIMITED_VALIDITY : holderAccess;
  await assertSlotBookable(db, actorAccess, slot, validity, scope.now);
  await moveBooking(db, booking, slot, scope);
  if (booking.isRental) {
    await updateRenterValidity(db, update, slot, 'accessUpdated');
  }
}

const HANDLERS_BY_ACTION: Record<
  BookingAction,
  (db: Database, update: BookingUpdate) => Promise<void>
> = {
  approve: (db, { booking, scope }) => approveBooking(db, booking, scope),
  cancel: handleCancel,
  end: handleEnd,
  move: handleMove,
  extend: handleMove,
};

const ACTIONS_BY_STATE = {
  confirmed: 'approve',
  cancelled: 'cancel',
  finished: 'end',
} as const;

function getRequestedAction(
  booking: BookingRow,
  { state }: UpdateBookingRequest,
  now: Date
): BookingAction {
  if (state) {
    return ACTIONS_BY_STATE[state];
  }
  const isEndedRental =
    booking.isRental && getBookingState(booking, now) === 'finished';
  return isEndedRental ? 'extend' : 'move';
}

export function updateBooking(
  { pool, clock }: Context,
  userId: string,
  bookingId: string,
  request: UpdateBookingRequest
): Promise<Booking> {
  return runInTransaction(pool, async db => {
    const { carId } = await getBookingRow(db, bookingId);
    await lockCar(db, carId);
    const now = clock.now();
    const scope = { userId, carId, now };
    const booking = await getBookingRow(db, bookingId);
    const actorAccess = await requireBookingAccess(db, booking, scope);
    const action = getRequestedAction(booking, request, now);
    const refusal = getBookingRefusal(actorAccess, booking, action, now);
    if (refusal) {
      throw new ApiError(
        refusal,
        `Action ${action} is refused for booking ${bookingId}: ${refusal}`
      );
    }

    const holderAccess = await getAccessDetails(db, booking.accessId, now);
    await HANDLERS_BY_ACTION[action](db, {
      booking,
      request,
      scope,
      actorAccess,
      holderAccess,
    });
    return createBookingView(
      await getBookingRow(db, bookingId),
      actorAccess,
      now
    );
  });
}
