import type { Locale, UpdateUserRequest, User } from '@fobless/shared';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

const USER_COLUMNS = `
  id, email, display_name AS "displayName", locale,
  email_confirmed_at IS NOT NULL AS "isEmailConfirmed",
  password_hash IS NOT NULL AS "hasPassword",
  default_car_id AS "defaultCarId", created_at AS "createdAt"`;

interface NewUser {
  email: string;
  displayName: string;
  locale: Locale;
  passwordHash: string | null;
}

/** Returns null if another account has the address. */
export function insertUser(
  db: Database,
  user: NewUser,
  now: Date
): Promise<User | null> {
  return queryOptionalRow(
    db,
    `INSERT INTO users (email, display_name, locale, password_hash, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [user.email, user.displayName, user.locale, user.passwordHash, now]
  );
}

export function selectUser(db: Database, userId: string): Promise<User> {
  return queryRow(db, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
}

export function selectUserByEmail(
  db: Database,
  email: string
): Promise<User | null> {
  return queryOptionalRow(
    db,
    `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`,
    [email]
  );
}

export async function selectPasswordHash(
  db: Database,
  userId: string
): Promise<string | null> {
  const { passwordHash } = await queryRow<{ passwordHash: string | null }>(
    db,
    'SELECT password_hash AS "passwordHash" FROM users WHERE id = $1',
    [userId]
  );
  return passwordHash;
}

/** Keeps the user's password from changing until `db` commits. Returns false if its hash is no longer `passwordHash`. */
export async function lockPasswordHash(
  db: Database,
  userId: string,
  passwordHash: string | null
): Promise<boolean> {
  const rows = await queryRows(
    db,
    `SELECT FROM users WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2
     FOR NO KEY UPDATE`,
    [userId, passwordHash]
  );
  return rows.length > 0;
}

export async function selectOwnedPlates(
  db: Database,
  userId: string
): Promise<string[]> {
  const cars = await queryRows<{ plate: string }>(
    db,
    'SELECT plate FROM cars WHERE owner_id = $1',
    [userId]
  );
  return cars.map(car => car.plate);
}

/** Changes `email` only while it is unconfirmed. */
export function updateUserProfile(
  db: Database,
  userId: string,
  changes: UpdateUserRequest
): Promise<User> {
  return queryRow(
    db,
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       locale = coalesce($3, locale),
       email = CASE WHEN email_confirmed_at IS NULL THEN coalesce($4, email) ELSE email END,
       default_car_id = CASE WHEN $5 THEN $6 ELSE default_car_id END
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [
      userId,
      changes.displayName,
      changes.locale,
      changes.email,
      changes.defaultCarId !== undefined,
      changes.defaultCarId,
    ]
  );
}

export async function updatePasswordHash(
  db: Database,
  userId: string,
  passwordHash: string | null
): Promise<void> {
  await queryRows(db, 'UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

/** Returns false if the account's address is no longer `user.email`. */
export async function markEmailConfirmed(
  db: Database,
  user: User,
  now: Date
): Promise<boolean> {
  const rows = await queryRows(
    db,
    `UPDATE users SET email_confirmed_at = coalesce(email_confirmed_at, $3)
     WHERE id = $1 AND email = $2
     RETURNING id`,
    [user.id, user.email, now]
  );
  return rows.length > 0;
}

export async function deleteUser(db: Database, userId: string): Promise<void> {
  await queryRows(db, 'DELETE FROM users WHERE id = $1', [userId]);
}
