import type { Session } from '@fobless/shared';
import type { PageBounds } from '../../db/pagination';
import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

/** The session that a request or a socket is authenticated with. */
export interface ActiveSession {
  id: string;
  userId: string;
  isLimited: boolean;
  lastUsedAt: string;
}

export interface NewSession {
  userId: string;
  deviceName?: string;
  parentSessionId?: string;
}

/** A limited session replaces the token of its parent's session of the same name. */
export async function insertSession(
  db: Database,
  session: NewSession,
  tokenHash: Buffer,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO sessions (user_id, parent_session_id, device_name, token_hash, created_at, last_used_at)
     VALUES ($1, $2, nullif($3, ''), $4, $5, $5)
     ON CONFLICT (parent_session_id, device_name)
       DO UPDATE SET token_hash = $4, last_used_at = $5`,
    [
      session.userId,
      session.parentSessionId,
      session.deviceName,
      tokenHash,
      now,
    ]
  );
}

export function selectActiveSession(
  db: Database,
  tokenHash: Buffer,
  usedAfter: Date
): Promise<ActiveSession | null> {
  return queryOptionalRow(
    db,
    `SELECT id, user_id AS "userId", parent_session_id IS NOT NULL AS "isLimited",
            last_used_at AS "lastUsedAt"
     FROM sessions
     WHERE token_hash = $1 AND last_used_at > $2`,
    [tokenHash, usedAfter]
  );
}

export function selectSessions(
  db: Database,
  currentSession: ActiveSession,
  usedAfter: Date,
  bounds: PageBounds
): Promise<Session[]> {
  return queryRows(
    db,
    `SELECT id, device_name AS "deviceName", parent_session_id IS NOT NULL AS "isLimited",
            parent_session_id AS "parentSessionId", id = $2 AS "isCurrent",
            created_at AS "createdAt", last_used_at AS "lastUsedAt"
     FROM sessions
     WHERE user_id = $1 AND last_used_at > $3
       AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5))
     ORDER BY created_at DESC, id DESC
     LIMIT $6`,
    [
      currentSession.userId,
      currentSession.id,
      usedAfter,
      bounds.cursorTime,
      bounds.cursorId,
      bounds.rowLimit,
    ]
  );
}

/** Use of a limited session also counts for its parent, whose expiry would end it. */
export async function markSessionUsed(
  db: Database,
  sessionId: string,
  now: Date
): Promise<void> {
  await queryRows(
    db,
    `UPDATE sessions SET last_used_at = $2
     WHERE id IN ($1, (SELECT parent_session_id FROM sessions WHERE id = $1))`,
    [sessionId, now]
  );
}

/** Returns false if the user has no such session. */
export async function deleteSession(
  db: Database,
  userId: string,
  sessionId: string
): Promise<boolean> {
  const rows = await queryRows(
    db,
    'DELETE FROM sessions WHERE user_id = $1 AND id = $2 RETURNING id',
    [userId, sessionId]
  );
  return rows.length > 0;
}

/** Keeps `keptSessionId` and its limited sessions. */
export async function deleteOtherSessions(
  db: Database,
  userId: string,
  keptSessionId: string | null
): Promise<void> {
  await queryRows(
    db,
    `DELETE FROM sessions
     WHERE user_id = $1 AND coalesce(parent_session_id, id) IS DISTINCT FROM $2`,
    [userId, keptSessionId]
  );
}

export function deleteUnusedSessions(
  db: Database,
  usedAfter: Date
): Promise<{ userId: string }[]> {
  return queryRows(
    db,
    'DELETE FROM sessions WHERE last_used_at <= $1 RETURNING user_id AS "userId"',
    [usedAfter]
  );
}
