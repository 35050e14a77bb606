// Creating an account and confirming its address.
import { DEFAULT_LOCALE, MAX_DISPLAY_NAME_LENGTH } from '@fobless/shared';
import type { RegisterRequest, SignInResult, User } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError } from '../../helpers/ApiError';
import type { MailedCode } from './mailedCodeQueries';
import {
  consumeMailedCode,
  createInvalidCodeError,
  getMailedCode,
  MAILED_CODES_PER_EMAIL,
  sendCode,
} from './mailedCodes';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import {
  insertUser,
  markEmailConfirmed,
  selectUser,
  selectUserByEmail,
} from './userQueries';

export function getDefaultDisplayName(email: string): string {
  return email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
}

export function createEmailTakenError(): ApiError {
  return new ApiError('emailTaken', 'email belongs to another account', {
    fields: { email: 'emailTaken' },
  });
}

export async function registerUser(
  context: Context,
  request: RegisterRequest
): Promise<SignInResult> {
  const {
    email,
    deviceName,
    displayName = '',
    locale = DEFAULT_LOCALE,
  } = request;
  // Checked first, so that a refused request uses none of the address's mailed codes.
  if (await selectUserByEmail(context.pool, email)) {
    throw createEmailTakenError();
  }
  await context.rateLimiter.countUse(MAILED_CODES_PER_EMAIL, email);

  const newUser = {
    email,
    locale,
    displayName: displayName || getDefaultDisplayName(email),
    passwordHash: await hashPassword(request.password),
  };
  const now = context.clock.now();
  const result = await runInTransaction(context.pool, async db => {
    const user = await insertUser(db, newUser, now);
    if (!user) {
      throw createEmailTakenError();
    }
    const token = await createSession(db, { userId: user.id, deviceName }, now);
    return { token, user };
  });
  await sendCode(context, { purpose: 'confirm-email', email, locale });
  return result;
}

export async function resendConfirmation(
  context: Context,
  userId: string
): Promise<void> {
  const { email, locale, isEmailConfirmed } = await selectUser(
    context.pool,
    userId
  );
  if (isEmailConfirmed) {
    throw new ApiError('stateConflict', 'email is already confirmed');
  }
  await context.rateLimiter.countUse(MAILED_CODES_PER_EMAIL, email);
  await sendCode(context, { purpose: 'confirm-email', email, locale });
}

/** Uses `mailedCode` up, and confirms `user`'s address if the code was sent to it. */
export async function acceptEmailProof(
  db: Database,
  user: User,
  mailedCode: MailedCode,
  now: Date
): Promise<void> {
  await consumeMailedCode(db, mailedCode);
  if (
    mailedCode.email !== user.email ||
    !(await markEmailConfirmed(db, user, now))
  ) {
    throw createInvalidCodeError();
  }
  // Invites to the address are visible from now on.
  await publishSignals(db, [
    { type: 'userResourceChanged', userId: user.id, resourceType: 'user' },
    { type: 'userResourceChanged', userId: user.id, resourceType: 'access' },
  ]);
}

export async function confirmEmail(
  context: Context,
  userId: string,
  code: string
): Promise<User> {
  const mailedCode = await getMailedCode(context, 'confirm-email', code);
  return runInTransaction(context.pool, async db => {
    const user = await selectUser(db, userId);
    await acceptEmailProof(db, user, mailedCode, context.clock.now());
    return { ...user, isEmailConfirmed: true };
  });
}
