import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import type { ReceiptVerifier } from './services/addOns/receiptVerifier';
import type { MailSender } from './services/mail/mailSender';
import type { PushSender } from './services/notifications/pushSender';
import type { SmsSender } from './services/notifications/smsSender';
import type { RateLimiter } from './services/rateLimiter';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What an entry point builds and hands to `startServer`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  mailSender: MailSender;
  /** Null if the operator has not configured SMS. */
  smsSender: SmsSender | null;
  /** Null if the operator has not configured APNs. */
  apnsSender: PushSender<'apns'> | null;
  webPushSender: PushSender<'unifiedPush'>;
  /** Null if the operator sells no add-ons in the app. Every receipt is then refused. */
  receiptVerifier: ReceiptVerifier | null;
  /** The start of a URL that opens the app, such as `fobless://`. */
  appUrlPrefix: string;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  /** Identifies this process among those that share the database. */
  processId: string;
  pool: Pool;
  rateLimiter: RateLimiter;
}
