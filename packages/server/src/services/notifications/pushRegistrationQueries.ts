import type { PushRegistration } from '@fobless/shared';
import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';
import { getPushAddress } from './pushSender';

export async function selectPushRegistration(
  db: Database,
  sessionId: string
): Promise<PushRegistration | null> {
  const row = await queryOptionalRow<{ registration: PushRegistration }>(
    db,
    'SELECT registration FROM push_registrations WHERE session_id = $1',
    [sessionId]
  );
  return row?.registration ?? null;
}

/** Serializes the registrations of one session. Returns false if the session has ended. */
export async function lockSession(
  db: Database,
  sessionId: string
): Promise<boolean> {
  const rows = await queryRows(
    db,
    'SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE',
    [sessionId]
  );
  return rows.length > 0;
}

/** Moves the address to `sessionId` if another session has it. */
export async function upsertPushRegistration(
  db: Database,
  sessionId: string,
  registration: PushRegistration
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO push_registrations (session_id, address, registration) VALUES ($1, $2, $3)
     ON CONFLICT (address) DO UPDATE SET session_id = $1, registration = $3`,
    [sessionId, getPushAddress(registration), JSON.stringify(registration)]
  );
}

export async function deleteSessionPushRegistration(
  db: Database,
  sessionId: string
): Promise<void> {
  await queryRows(db, 'DELETE FROM push_registrations WHERE session_id = $1', [
    sessionId,
  ]);
}

export async function deletePushAddress(
  db: Database,
  address: string
): Promise<void> {
  await queryRows(db, 'DELETE FROM push_registrations WHERE address = $1', [
    address,
  ]);
}
