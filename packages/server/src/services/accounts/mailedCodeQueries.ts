import type { AppLinkType, Locale } from '@fobless/shared';
import { queryOptionalRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

export type CodePurpose = Exclude<AppLinkType, 'invite'>;

export interface MailedCode {
  codeHash: Buffer;
  purpose: CodePurpose;
  email: string;
  locale: Locale;
}

export async function insertMailedCode(
  db: Database,
  code: MailedCode,
  expiresAt: Date
): Promise<void> {
  await queryRows(
    db,
    `INSERT INTO mailed_codes (code_hash, purpose, email, locale, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [code.codeHash, code.purpose, code.email, code.locale, expiresAt]
  );
}

export function selectMailedCode(
  db: Database,
  codeHash: Buffer,
  purpose: CodePurpose,
  now: Date
): Promise<MailedCode | null> {
  return queryOptionalRow(
    db,
    `SELECT code_hash AS "codeHash", purpose, email, locale
     FROM mailed_codes
     WHERE code_hash = $1 AND purpose = $2 AND expires_at > $3`,
    [codeHash, purpose, now]
  );
}

/** Returns false if the code was already deleted. */
export async function deleteMailedCode(
  db: Database,
  codeHash: Buffer
): Promise<boolean> {
  const rows = await queryRows(
    db,
    'DELETE FROM mailed_codes WHERE code_hash = $1 RETURNING email',
    [codeHash]
  );
  return rows.length > 0;
}

export async function deleteResetCodes(
  db: Database,
  email: string
): Promise<void> {
  await queryRows(
    db,
    `DELETE FROM mailed_codes WHERE email = $1 AND purpose = 'reset-password'`,
    [email]
  );
}

export async function deleteExpiredCodes(
  db: Database,
  now: Date
): Promise<void> {
  await queryRows(db, 'DELETE FROM mailed_codes WHERE expires_at <= $1', [now]);
}
