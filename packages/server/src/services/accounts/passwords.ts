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

async function isPasswordCorrect(
  db: Database,
  userId: string,
  password: string
): Promise<boolean> {
  const passwordHash = await selectPasswordHash(db, userId);
  return (
    passwordHash !== null && verify(passwordHash, password.normalize('NFC'))
  );
}

async function verifyCredentials(
  db: Database,
  { email, password }: LoginRequest
): Promise<User> {
  const user = await selectUserByEmail(db, email);
  if (!user || !(await isPasswordCorrect(db, user.id, password))) {
    throw new ApiError('credentialsInvalid', 'email or password is incorrect');
  }
  return user;
}

export async function signInWithPassword(
  { pool, clock, rateLimiter }: Context,
  request: LoginRequest,
  ipAddress: string
): Promise<SignInResult> {
  const { email, deviceName } = request;
  const user = await rateLimiter.countFailure(
    FAILURES_PER_EMAIL_AND_CLIENT,
    `${email} ${ipAddress}`,
    () =>
      rateLimiter.countFailure(FAILURES_PER_EMAIL, email, () =>
        verifyCredentials(pool, request)
      )
  );
  const session = { userId: user.id, deviceName };
  return { token: await createSession(pool, session, clock.now()), user };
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
  await rateLimiter.countFailure(
    FAILURES_PER_EMAIL_AND_CLIENT,
    `${user.email} ${session.id}`,
    async () => {
      if (
        user.hasPassword &&
        !(await isPasswordCorrect(pool, user.id, currentPassword))
      ) {
        throw createInvalidInputError({ currentPassword: 'passwordIncorrect' });
      }
    }
  );
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(pool, db =>
    replacePassword(db, user, passwordHash, session.id)
  );
}
