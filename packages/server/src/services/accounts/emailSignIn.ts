// Signing in with a mailed code: the magic link and the password reset.
import { DEFAULT_LOCALE, HOUR_MS, normalizeCode } from '@fobless/shared';
import type {
  MagicLinkRequest,
  SignInResult,
  User,
  VerifyMagicLinkRequest,
  VerifyPasswordResetRequest,
} from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import type { RateLimit } from '../rateLimiter';
import type { MailedCode } from './mailedCodeQueries';
import {
  createInvalidCodeError,
  getMailedCode,
  MAILED_CODES_PER_EMAIL,
  sendCode,
} from './mailedCodes';
import { hashPassword, replacePassword } from './passwords';
import { acceptEmailProof, getDefaultDisplayName } from './registration';
import { createSession } from './sessions';
import {
  insertUser,
  selectOwnedPlates,
  selectUser,
  selectUserByEmail,
} from './userQueries';

const PLATE_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'plateAttempts',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export async function requestMagicLink(
  context: Context,
  { email, locale = DEFAULT_LOCALE, client }: MagicLinkRequest
): Promise<void> {
  await context.rateLimiter.countUse(MAILED_CODES_PER_EMAIL, email);
  const user = await selectUserByEmail(context.pool, email);
  await sendCode(
    context,
    { purpose: 'sign-in', email, locale: user?.locale ?? locale },
    client === 'portal' ? '/portal/sign-in' : undefined
  );
}

export async function requestPasswordReset(
  context: Context,
  email: string
): Promise<void> {
  await context.rateLimiter.countUse(MAILED_CODES_PER_EMAIL, email);
  const user = await selectUserByEmail(context.pool, email);
  if (user) {
    await sendCode(context, {
      purpose: 'reset-password',
      email,
      locale: user.locale,
    });
  }
}

/**
 * An unconfirmed address may be mistyped and so reach a stranger. If such an
 * account owns a car, the holder of the code must also know the car's plate.
 */
async function assertPlateKnown(
  { pool, rateLimiter }: Context,
  user: User,
  plate: string | undefined
): Promise<void> {
  const ownedPlates = user.isEmailConfirmed
    ? []
    : await selectOwnedPlates(pool, user.id);
  if (ownedPlates.length === 0) {
    return;
  }
  await rateLimiter.countUse(PLATE_ATTEMPTS_PER_EMAIL, user.email);
  if (
    !plate ||
    !ownedPlates.map(normalizeCode).includes(normalizeCode(plate))
  ) {
    throw new ApiError(
      'plateRequired',
      "plate must be that of one of the account's cars",
      {
        fields: { plate: plate ? 'plateMismatch' : 'required' },
      }
    );
  }
}

async function createPasswordlessUser(
  db: Database,
  { email, locale }: MailedCode,
  now: Date
): Promise<User> {
  const displayName = getDefaultDisplayName(email);
  const user = await insertUser(
    db,
    { email, locale, displayName, passwordHash: null },
    now
  );
  if (!user) {
    throw createInvalidCodeError();
  }
  return user;
}

async function completeSignIn(
  db: Database,
  userId: string,
  deviceName: string | undefined,
  now: Date
): Promise<SignInResult> {
  return {
    token: await createSession(db, { userId, deviceName }, now),
    user: await selectUser(db, userId),
  };
}

export async function verifyMagicLink(
  context: Context,
  { code, plate, deviceName }: VerifyMagicLinkRequest
): Promise<SignInResult> {
  const mailedCode = await getMailedCode(context, 'sign-in', code);
  const existingUser = await selectUserByEmail(context.pool, mailedCode.email);
  if (existingUser) {
    await assertPlateKnown(context, existingUser, plate);
  }
  const now = context.clock.now();
  return runInTransaction(context.pool, async db => {
    const user =
      existingUser ?? (await createPasswordlessUser(db, mailedCode, now));
    await acceptEmailProof(db, user, mailedCode, now);
    if (!user.isEmailConfirmed) {
      // Whoever registered the address never proved that it is theirs.
      await replacePassword(db, user, null);
    }
    return completeSignIn(db, user.id, deviceName, now);
  });
}

export async function verifyPasswordReset(
  context: Context,
  { code, plate, password, deviceName }: VerifyPasswordResetRequest
): Promise<SignInResult> {
  const mailedCode = await getMailedCode(context, 'reset-password', code);
  const user = await selectUserByEmail(context.pool, mailedCode.email);
  if (!user) {
    throw createInvalidCodeError();
  }
  await assertPlateKnown(context, user, plate);
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();
  return runInTransaction(context.pool, async db => {
    await acceptEmailProof(db, user, mailedCode, now);
    await replacePassword(db, user, passwordHash);
    return completeSignIn(db, user.id, deviceName, now);
  });
}
