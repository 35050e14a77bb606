import { getValidityErrors } from '@fobless/shared';
import type { Access, AccessDetails, TimeSlot } from '@fobless/shared';
import type { Database } from '../../db/query';
import { createInvalidInputError } from '../../helpers/ApiError';
import { assertSlotFree } from '../bookings/slotChecks';

type Validity = Pick<Access, 'role' | 'validFrom' | 'validTo'>;

/** Returns the slot that a renter's window books, or null for another role. */
export function getRentalSlot({
  role,
  validFrom,
  validTo,
}: Validity): TimeSlot | null {
  return role === 'renter' && validFrom && validTo
    ? { startAt: validFrom, endAt: validTo }
    : null;
}

/** Returns the part of `slot` that lies inside the window, or null if none does. */
export function clampSlotToValidity(
  slot: TimeSlot,
  { validFrom, validTo }: Validity
): TimeSlot | null {
  // ISO 8601 times in UTC sort as text.
  const startAt =
    validFrom && validFrom > slot.startAt ? validFrom : slot.startAt;
  const endAt = validTo && validTo < slot.endAt ? validTo : slot.endAt;
  return startAt < endAt ? { startAt, endAt } : null;
}

/** Checks the window of a new or edited access. An overlap is reported before an end in the past. */
export async function assertValidityAllowed(
  db: Database,
  ownerAccess: Access,
  access: Validity & Partial<Pick<AccessDetails, 'rental'>>,
  now: Date
): Promise<void> {
  const fieldErrors = getValidityErrors(access);
  if (fieldErrors) {
    throw createInvalidInputError(fieldErrors);
  }
  const slot = getRentalSlot(access);
  if (slot) {
    await assertSlotFree(
      db,
      ownerAccess,
      { ...slot, id: access.rental?.id },
      'validFrom',
      now
    );
  }
  if (access.validTo !== null && new Date(access.validTo) <= now) {
    throw createInvalidInputError({ validTo: 'inPast' });
  }
}
