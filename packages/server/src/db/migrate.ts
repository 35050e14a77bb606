import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../config/paths';
import { DEFAULT_TIMEOUTS } from '../config/timeouts';

/** Applies pending migrations. If another process is migrating, waits for it. */
export async function applyMigrations(
  databaseUrl: string,
  logger: Logger
): Promise<void> {
  const migrations = await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      // A process that becomes unreachable in mid-migration must not keep tables locked.
      idle_in_transaction_session_timeout: DEFAULT_TIMEOUTS.idleTransactionMs,
    },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.trace(message),
  });
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'Migration applied');
  }
}
