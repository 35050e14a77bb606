import type { AccessDetails } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError, createNotFoundError } from '../../helpers/ApiError';
import { selectUser } from '../accounts/userQueries';
import { recordAccessChange } from '../activity/recordActivity';
import {
  createAccessStateError,
  lockAccess,
  revokeAccess,
} from './changeAccess';
import { markInviteAccepted } from './queries';
import { getAccessDetails } from './readAccesses';

async function assertInviteAnswerable(
  db: Database,
  invite: AccessDetails,
  userId: string
): Promise<void> {
  const user = await selectUser(db, userId);
  if (user.email !== invite.inviteEmail) {
    throw createNotFoundError('Access', invite.id);
  }
  if (!user.isEmailConfirmed) {
    throw new ApiError(
      'emailUnconfirmed',
      'Answering an invite needs a confirmed email'
    );
  }
  if (invite.state === 'expired') {
    throw new ApiError('accessExpired', `Access ${invite.id} has expired`);
  }
  if (invite.state === 'revoked') {
    throw new ApiError('accessRevoked', `Access ${invite.id} was revoked`);
  }
}

/** A repeat changes nothing, so a client can retry after a lost response. */
export function acceptInvite(
  { pool, clock }: Context,
  userId: string,
  accessId: string
): Promise<AccessDetails> {
  return runInTransaction(pool, async db => {
    const { access: invite, scope } = await lockAccess(
      db,
      clock,
      userId,
      accessId
    );
    await assertInviteAnswerable(db, invite, userId);
    // An owner can correct their own address to one that they have invited.
    if (invite.owner.id === userId) {
      throw new ApiError(
        'roleForbidden',
        `User ${userId} owns car ${invite.carId}`
      );
    }
    if (invite.state === 'invited') {
      await markInviteAccepted(db, accessId, userId, scope.now);
      await recordAccessChange(db, 'inviteAccepted', invite, scope);
    }
    return getAccessDetails(db, accessId, scope.now);
  });
}

export function declineInvite(
  { pool, clock }: Context,
  userId: string,
  accessId: string
): Promise<void> {
  return runInTransaction(pool, async db => {
    const { access: invite, scope } = await lockAccess(
      db,
      clock,
      userId,
      accessId
    );
    await assertInviteAnswerable(db, invite, userId);
    if (invite.state !== 'invited') {
      throw createAccessStateError(invite);
    }
    await revokeAccess(db, invite, scope, 'inviteDeclined');
  });
}
