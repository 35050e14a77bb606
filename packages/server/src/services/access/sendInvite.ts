import { areSlotsOverlapping, HOUR_MS } from '@fobless/shared';
import type {
  Access,
  AccessDetails,
  CreateAccessRequest,
} from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError, createInvalidInputError } from '../../helpers/ApiError';
import { recordAccessChange } from '../activity/recordActivity';
import { addBooking } from '../bookings/transitions';
import { lockCar } from '../cars/queries';
import type { RateLimit } from '../rateLimiter';
import { requireOwnerAccess } from './accessControl';
import type { CarScope } from './accessControl';
import { createAccessStateError, lockAccess } from './changeAccess';
import { queueInviteMessages } from './inviteMessages';
import {
  insertInvite,
  markInviteResent,
  selectCarAccessDetails,
} from './queries';
import { getAccessDetails } from './readAccesses';
import { assertValidityAllowed, getRentalSlot } from './validity';

// Each invite mails an address of the owner's choice.
const INVITES_PER_USER: RateLimit = {
  name: 'invites',
  maxCount: 30,
  windowMs: HOUR_MS,
};

const RESENDS_PER_INVITE: RateLimit = {
  name: 'inviteResends',
  maxCount: 3,
  windowMs: HOUR_MS,
};

/** One person can hold several rentals at different times, and otherwise one access. */
function isRepeatedInvite(
  request: CreateAccessRequest,
  access: Access
): boolean {
  const slot = getRentalSlot(request);
  const otherSlot = getRentalSlot(access);
  const isSeparateRental =
    slot && otherSlot && !areSlotsOverlapping(slot, otherSlot);
  return access.inviteEmail === request.inviteEmail && !isSeparateRental;
}

async function assertInviteeAllowed(
  db: Database,
  ownerAccess: Access,
  request: CreateAccessRequest,
  now: Date
): Promise<void> {
  const { carId, inviteEmail } = request;
  if (inviteEmail === ownerAccess.inviteEmail) {
    throw createInvalidInputError({ inviteEmail: 'selfInvite' });
  }
  const accesses = await selectCarAccessDetails(
    db,
    { carId, period: 'current' },
    now
  );
  if (accesses.some(access => isRepeatedInvite(request, access))) {
    throw new ApiError(
      'alreadyInvited',
      `inviteEmail already has an invite or an access to car ${carId}`,
      { fields: { inviteEmail: 'alreadyInvited' } }
    );
  }
}

/** A renter's booking is made in the same transaction, and holds the slot from now on. */
export async function createInvite(
  { pool, config, rateLimiter }: Context,
  scope: CarScope,
  request: CreateAccessRequest
): Promise<AccessDetails> {
  const { userId, carId, now } = scope;
  await rateLimiter.countUse(INVITES_PER_USER, userId);
  return runInTransaction(pool, async db => {
    await lockCar(db, carId);
    const ownerAccess = await requireOwnerAccess(db, scope);
    await assertInviteeAllowed(db, ownerAccess, request, now);
    await assertValidityAllowed(db, ownerAccess, request, now);

    const access = await insertInvite(db, request, now);
    const rentalSlot = getRentalSlot(access);
    if (rentalSlot) {
      await addBooking(
        db,
        { ...rentalSlot, carId, accessId: access.id, state: 'confirmed' },
        now
      );
    }
    const invite = await getAccessDetails(db, access.id, now);
    await queueInviteMessages(db, invite, config.PUBLIC_URL, now);
    await recordAccessChange(db, 'inviteSent', invite, scope);
    return invite;
  });
}

export async function resendInvite(
  { pool, clock, config, rateLimiter }: Context,
  userId: string,
  accessId: string
): Promise<AccessDetails> {
  await rateLimiter.countUse(RESENDS_PER_INVITE, `${userId} ${accessId}`);
  await rateLimiter.countUse(INVITES_PER_USER, userId);
  return runInTransaction(pool, async db => {
    const { access: invite, scope } = await lockAccess(
      db,
      clock,
      userId,
      accessId
    );
    await requireOwnerAccess(db, scope);
    if (invite.state !== 'invited') {
      throw createAccessStateError(invite);
    }
    await markInviteResent(db, accessId, scope.now);
    await queueInviteMessages(db, invite, config.PUBLIC_URL, scope.now);
    await recordAccessChange(db, 'inviteResent', invite, scope);
    return getAccessDetails(db, accessId, scope.now);
  });
}
