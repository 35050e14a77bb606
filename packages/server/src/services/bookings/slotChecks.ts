import { findBookingConflict, getSlotErrors } from '@fobless/shared';
import type { Access, TimeSlot } from '@fobless/shared';
import type { Database } from '../../db/query';
import { ApiError, createInvalidInputError } from '../../helpers/ApiError';
import { createBookingView } from './bookingView';
import { selectUpcomingBookings } from './queries';

/**
 * Throws a 409 for `fieldName` that shows `access` the overlapping booking,
 * so `access` must not be a renter's. The caller has locked the car, and the
 * constraint bookings_no_overlap holds against any writer that has not.
 */
export async function assertSlotFree(
  db: Database,
  access: Access,
  slot: TimeSlot & { id?: string },
  fieldName: 'startAt' | 'validFrom',
  now: Date
): Promise<void> {
  const rows = await selectUpcomingBookings(
    db,
    access.carId,
    new Date(slot.startAt)
  );
  const bookings = rows.map(row => createBookingView(row, access, now));
  const conflict = findBookingConflict(slot, bookings, now);
  if (conflict) {
    throw new ApiError(
      'bookingOverlap',
      `The slot from ${slot.startAt} to ${slot.endAt} overlaps booking ${conflict.booking.id}`,
      { fields: { [fieldName]: 'bookingOverlap' }, details: conflict }
    );
  }
}

/** Checks the slot that `access` books for a person who has the window `validity`. */
export async function assertSlotBookable(
  db: Database,
  access: Access,
  slot: TimeSlot & { id?: string },
  validity: Pick<Access, 'validFrom' | 'validTo'>,
  now: Date
): Promise<void> {
  if (new Date(slot.endAt) <= new Date(slot.startAt)) {
    throw createInvalidInputError({ endAt: 'endBeforeStart' });
  }
  await assertSlotFree(db, access, slot, 'startAt', now);
  const fieldErrors = getSlotErrors(slot, validity, now);
  if (fieldErrors) {
    throw createInvalidInputError(fieldErrors);
  }
}
