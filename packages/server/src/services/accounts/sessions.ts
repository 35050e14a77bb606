import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fobless/shared';
import type { LimitedToken, Page, PageQuery, Session } from '@fobless/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { ApiError, createNotFoundError } from '../../helpers/ApiError';
import { generateToken, hashSecret } from '../../helpers/secrets';
import type { RateLimit } from '../rateLimiter';
import {
  deleteOtherSessions,
  deleteSession,
  deleteUnusedSessions,
  insertSession,
  markSessionUsed,
  selectActiveSession,
  selectSessions,
} from './sessionQueries';
import type { ActiveSession, NewSession } from './sessionQueries';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Spares most requests a write.
const LAST_USED_RESOLUTION_MS = 5 * MINUTE_MS;

const LIMITED_TOKENS_PER_USER: RateLimit = {
  name: 'limitedTokens',
  maxCount: 30,
  windowMs: HOUR_MS,
};

function getIdleCutoff(now: Date): Date {
  return subMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
}

/** Makes each of the user's sockets check its session, and close if that has ended. */
export function publishSessionChange(
  db: Database,
  userId: string
): Promise<void> {
  return publishSignals(db, [
    { type: 'userResourceChanged', userId, resourceType: 'sessions' },
  ]);
}

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(
  db: Database,
  session: NewSession,
  now: Date
): Promise<string> {
  const token = generateToken();
  await insertSession(db, session, hashSecret(token), now);
  return token;
}

/** Creates the token of a watch or of system shortcuts. It ends with `parent`. */
export async function createLimitedToken(
  { pool, clock, rateLimiter }: Context,
  parent: ActiveSession,
  deviceName: string
): Promise<LimitedToken> {
  await rateLimiter.countUse(LIMITED_TOKENS_PER_USER, parent.userId);
  const session = {
    userId: parent.userId,
    parentSessionId: parent.id,
    deviceName,
  };
  return { token: await createSession(pool, session, clock.now()) };
}

export async function authenticateToken(
  { pool, clock }: Context,
  token: string
): Promise<ActiveSession> {
  const now = clock.now();
  const session = await selectActiveSession(
    pool,
    hashSecret(token),
    getIdleCutoff(now)
  );
  if (!session) {
    throw new ApiError('unauthenticated', 'The token has no active session');
  }
  if (
    now.getTime() - Date.parse(session.lastUsedAt) >
    LAST_USED_RESOLUTION_MS
  ) {
    await markSessionUsed(pool, session.id, now);
  }
  return session;
}

export async function listSessions(
  { pool, clock }: Context,
  currentSession: ActiveSession,
  query: PageQuery
): Promise<Page<Session>> {
  const bounds = getPageBounds(query);
  const usedAfter = getIdleCutoff(clock.now());
  const sessions = await selectSessions(
    pool,
    currentSession,
    usedAfter,
    bounds
  );
  return createPage(sessions, bounds, session => session.createdAt);
}

export function endSession(
  { pool }: Context,
  userId: string,
  sessionId: string
): Promise<void> {
  return runInTransaction(pool, async db => {
    if (!(await deleteSession(db, userId, sessionId))) {
      throw createNotFoundError('Session', sessionId);
    }
    await publishSessionChange(db, userId);
  });
}

/** Ends every session of the user except `keptSessionId`. */
export async function endOtherSessions(
  db: Database,
  userId: string,
  keptSessionId: string | null
): Promise<void> {
  await deleteOtherSessions(db, userId, keptSessionId);
  await publishSessionChange(db, userId);
}

export function purgeExpiredSessions({ pool, clock }: Context): Promise<void> {
  return runInTransaction(pool, async db => {
    const sessions = await deleteUnusedSessions(db, getIdleCutoff(clock.now()));
    for (const { userId } of sessions) {
      await publishSessionChange(db, userId);
    }
  });
}

export function assertFullSession(session: ActiveSession): void {
  if (session.isLimited) {
    throw new ApiError(
      'sessionLimited',
      'A limited token cannot use this endpoint'
    );
  }
}
