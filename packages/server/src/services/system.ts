import type { ServerInfo } from '@fobless/shared';
import type { Context } from '../context';
import { queryRow } from '../db/query';
import { ApiError } from '../helpers/ApiError';

export async function assertDatabaseAvailable({
  pool,
  logger,
}: Context): Promise<void> {
  try {
    await queryRow(pool, 'SELECT 1');
  } catch (error) {
    logger.warn({ err: error }, 'Health check failed');
    throw new ApiError('unavailable', 'The database does not answer');
  }
}

export function getServerInfo({
  config,
  smsSender,
  apnsSender,
  receiptVerifier,
}: Context): ServerInfo {
  const isSmsConfigured = smsSender !== null;
  return {
    portalUrl: `${config.PUBLIC_URL}/portal`,
    // MAIL_FROM is `address` or `Name <address>`.
    operatorEmail:
      config.OPERATOR_EMAIL ?? config.MAIL_FROM.replace(/^.*<|>.*$/g, ''),
    isSmsConfigured,
    isAssistanceDeskConfigured:
      config.ASSISTANCE_EMAIL !== undefined ||
      (config.ASSISTANCE_PHONE !== undefined && isSmsConfigured),
    isApnsConfigured: apnsSender !== null,
    isBillingConfigured: receiptVerifier !== null,
    pushAllowedHosts: config.PUSH_ALLOWED_HOSTS,
    vapidPublicKey: config.VAPID_PUBLIC_KEY ?? null,
  };
}
