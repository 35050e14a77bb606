// A password is verified outside any transaction, because argon2 is slow. The
// transaction that relies on the result then checks that the hash is unchanged.
import { MINUTE_MS } from '@fobless/shared';
import type {
  ChangePasswordRequest,
  LoginRequest,
  SignInResult,
  User,
} from '@fobless/shared';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { ApiError, createInvalidInputError } from '../../helpers/ApiError';
import type { RateLimit } from '../rateLimiter';
import { deleteResetCodes } from './mailedCodeQueries';
import type { ActiveSession } from './sessionQueries';
import { createSession, endOtherSessions } from './sessions';
import {
  lockPasswordHash,
  selectPasswordHash,
  selectUser,
  selectUserByEmail,
  updatePasswordHash,
} from './userQueries';

const FAILURES_PER_EMAIL_AND_CLIENT: RateLimit = {
  name: 'passwordFailuresPerClient',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

const FAILURES_PER_EMAIL: RateLimit = {
  name: 'passwordFailuresPerEmail',
  maxCount: 100,
  windowMs: 15 * MINUTE_MS,
};

/** Hashes with argon2id. Keyboards encode accented letters in different ways, hence NFC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

function isPasswordCorrect(
  passwordHash: string,
  password: string
): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFC'));
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('credentialsInvalid', 'email or password is incorrect');
}

function createIncorrectPasswordError(): ApiError {
  return createInvalidInputError({ currentPassword: 'passwordIncorrect' });
}

async function verifyCredentials(
  db: Database,
  { email, password }: LoginRequest
): Promise<{ user: User; passwordHash: string }> {
  const user = await selectUserByEmail(db, email);
  const passwordHash = user && (await selectPasswordHash(db, user.id));
  if (!passwordHash || !(await isPasswordCorrect(passwordHash, password))) {
    throw createInvalidCredentialsError();
  }
  return { user, passwordHash };
}

export async function signInWithPassword(
  { pool, clock, rateLimiter }: Context,
  request: LoginRequest,
  ipAddress: string
): Promise<SignInResult> {
  const { email, deviceName } = request;
  const { user, passwordHash } = await rateLimiter.countFailure(
    FAILURES_PER_EMAIL_AND_CLIENT,
    `${email} ${ipAddress}`,
    () =>
      rateLimiter.countFailure(FAILURES_PER_EMAIL, email, () =>
        verifyCredentials(pool, request)
      )
  );
  return runInTransaction(pool, async db => {
    if (!(await lockPasswordHash(db, user.id, passwordHash))) {
      throw createInvalidCredentialsError();
    }
    const session = { userId: user.id, deviceName };
    return { token: await createSession(db, session, clock.now()), user };
  });
}

/** Sets or removes the password, and ends everything that the earlier one allowed. */
export async function replacePassword(
  db: Database,
  user: User,
  passwordHash: string | null,
  keptSessionId: string | null = null
): Promise<void> {
  await updatePasswordHash(db, user.id, passwordHash);
  await deleteResetCodes(db, user.email);
  await endOtherSessions(db, user.id, keptSessionId);
}

export async function changePassword(
  { pool, rateLimiter }: Context,
  session: ActiveSession,
  { currentPassword = '', newPassword }: ChangePasswordRequest
): Promise<void> {
  const user = await selectUser(pool, session.userId);
  const currentHash = await selectPasswordHash(pool, user.id);
  await rateLimiter.countFailure(
    FAILURES_PER_EMAIL_AND_CLIENT,
    `${user.email} ${session.id}`,
    async () => {
      if (
        currentHash &&
        !(await isPasswordCorrect(currentHash, currentPassword))
      ) {
        throw createIncorrectPasswordError();
      }
    }
  );
  const newHash = await hashPassword(newPassword);
  await runInTransaction(pool, async db => {
    if (!(await lockPasswordHash(db, user.id, currentHash))) {
      throw createIncorrectPasswordError();
    }
    await replacePassword(db, user, newHash, session.id);
  });
}
