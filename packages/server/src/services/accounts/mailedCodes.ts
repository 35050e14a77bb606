// Single-use codes that prove control of an email address.
import {
  DAY_MS,
  HOUR_MS,
  MAILED_CODE_LIFETIME_MINUTES,
  MINUTE_MS,
  normalizeCode,
} from '@fobless/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../context';
import type { Database } from '../../db/query';
import { ApiError } from '../../helpers/ApiError';
import { generateCode, hashSecret } from '../../helpers/secrets';
import { ACCOUNT_TEXTS } from '../../i18n/accounts';
import { renderMail } from '../mail/renderMessage';
import type { RateLimit } from '../rateLimiter';
import {
  deleteExpiredCodes,
  deleteMailedCode,
  insertMailedCode,
  selectMailedCode,
} from './mailedCodeQueries';
import type { CodePurpose, MailedCode } from './mailedCodeQueries';

// 79 bits: the code alone identifies the account, so it must be unguessable.
const CODE_GROUP_COUNT = 4;

const LIFETIME_MS_BY_PURPOSE: Record<CodePurpose, number> = {
  'sign-in': MAILED_CODE_LIFETIME_MINUTES * MINUTE_MS,
  'reset-password': MAILED_CODE_LIFETIME_MINUTES * MINUTE_MS,
  'confirm-email': DAY_MS,
};

export const MAILED_CODES_PER_EMAIL: RateLimit = {
  name: 'mailedCodes',
  maxCount: 5,
  windowMs: HOUR_MS,
};

export function createInvalidCodeError(): ApiError {
  return new ApiError('codeInvalid', 'code is unknown, used or expired', {
    fields: { code: 'codeInvalid' },
  });
}

/**
 * Stores a new code and mails a link with it. Does not wait for the mail
 * server, whose delay or failure would reveal that an account exists.
 */
export async function sendCode(
  { pool, clock, config, logger, mailSender }: Context,
  recipient: Omit<MailedCode, 'codeHash'>,
  linkPath = `/link/${recipient.purpose}`
): Promise<void> {
  const { purpose, email, locale } = recipient;
  const code = generateCode(CODE_GROUP_COUNT);
  await insertMailedCode(
    pool,
    { purpose, email, locale, codeHash: hashSecret(normalizeCode(code)) },
    addMilliseconds(clock.now(), LIFETIME_MS_BY_PURPOSE[purpose])
  );

  const texts = ACCOUNT_TEXTS[locale];
  const mail = renderMail(email, {
    locale,
    title: texts[purpose].title,
    paragraphs: [texts[purpose].body],
    action: {
      label: texts[purpose].action,
      url: `${config.PUBLIC_URL}${linkPath}?code=${code}`,
    },
    notes: [texts.formatCodeNote(code), texts.ignoreNote],
  });
  mailSender.sendMail(mail).catch((error: unknown) => {
    logger.error({ err: error, purpose }, 'Failed to mail a code');
  });
}

/** Looks a normalized code up without using it. */
export async function getMailedCode(
  { pool, clock }: Context,
  purpose: CodePurpose,
  code: string
): Promise<MailedCode> {
  const mailedCode = await selectMailedCode(
    pool,
    hashSecret(code),
    purpose,
    clock.now()
  );
  if (!mailedCode) {
    throw createInvalidCodeError();
  }
  return mailedCode;
}

/** Throws if a concurrent request has used the code. */
export async function consumeMailedCode(
  db: Database,
  { codeHash }: MailedCode
): Promise<void> {
  if (!(await deleteMailedCode(db, codeHash))) {
    throw createInvalidCodeError();
  }
}

export function purgeExpiredCodes({ pool, clock }: Context): Promise<void> {
  return deleteExpiredCodes(pool, clock.now());
}
