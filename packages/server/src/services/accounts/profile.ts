import { HOUR_MS } from '@fobless/shared';
import type { UpdateUserRequest, User } from '@fobless/shared';
import type { Context } from '../../context';
import { isConstraintViolation, runInTransaction } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError } from '../../helpers/ApiError';
import { recordAccountDeletion } from '../access/changeAccess';
import { updateOwnerInviteEmail } from '../access/queries';
import { publishNameChange } from '../access/sharingSignals';
import type { RateLimit } from '../rateLimiter';
import { MAILED_CODES_PER_EMAIL, sendCode } from './mailedCodes';
import { createEmailTakenError } from './registration';
import { publishSessionChange } from './sessions';
import { deleteUser, selectUser, updateUserProfile } from './userQueries';

// Each correction mails an address of the user's choice.
const EMAIL_CORRECTIONS_PER_USER: RateLimit = {
  name: 'emailCorrections',
  maxCount: 5,
  windowMs: HOUR_MS,
};

export function getUser({ pool }: Context, userId: string): Promise<User> {
  return selectUser(pool, userId);
}

async function assertEmailCorrectable(
  { rateLimiter }: Context,
  user: User,
  newEmail: string
): Promise<void> {
  if (user.isEmailConfirmed) {
    throw new ApiError('stateConflict', 'A confirmed email cannot be changed', {
      fields: { email: 'invalid' },
    });
  }
  await rateLimiter.countUse(EMAIL_CORRECTIONS_PER_USER, user.id);
  await rateLimiter.countUse(MAILED_CODES_PER_EMAIL, newEmail);
}

export async function updateUser(
  context: Context,
  userId: string,
  changes: UpdateUserRequest
): Promise<User> {
  const { pool } = context;
  const previousUser = await selectUser(pool, userId);
  if (changes.email && changes.email !== previousUser.email) {
    await assertEmailCorrectable(context, previousUser, changes.email);
  }
  const user = await updateUserProfile(pool, userId, changes).catch(
    (error: unknown) => {
      throw isConstraintViolation(error, 'users_email_key')
        ? createEmailTakenError()
        : error;
    }
  );
  if (user.email !== previousUser.email) {
    await updateOwnerInviteEmail(pool, user);
    await sendCode(context, {
      purpose: 'confirm-email',
      email: user.email,
      locale: user.locale,
    });
  }
  if (user.displayName !== previousUser.displayName) {
    await publishNameChange(pool, userId);
  }
  await publishSignals(pool, [
    { type: 'userResourceChanged', userId, resourceType: 'user' },
  ]);
  return user;
}

export function deleteAccount(
  { pool, clock }: Context,
  userId: string
): Promise<void> {
  return runInTransaction(pool, async db => {
    await recordAccountDeletion(db, userId, clock.now());
    await publishNameChange(db, userId);
    await deleteUser(db, userId).catch((error: unknown) => {
      throw isConstraintViolation(error, 'cars_owner_id_fkey')
        ? new ApiError(
            'ownsCars',
            `User ${userId} must first delete or transfer their cars`
          )
        : error;
    });
    await publishSessionChange(db, userId);
  });
}
