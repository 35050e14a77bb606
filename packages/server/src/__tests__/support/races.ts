import { expect } from 'vitest';
import { runInTransaction } from '../../db/query';
import { queryTestDatabase, server } from './testServer';

export async function hasBlockedStatement() {
  const statements = await queryTestDatabase(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`
  );
  return statements.length > 0;
}

/**
 * Sends `request` while the changes of `operation` are uncommitted, and commits
 * them once the request is answered or waits for a lock. Returns the response.
 */
export async function sendDuringTransaction(request, operation) {
  let response;
  let isAnswered = false;
  await runInTransaction(server.context.pool, async db => {
    await operation(db);
    response = Promise.resolve(request).finally(() => {
      isAnswered = true;
    });
    await expect
      .poll(() => isAnswered || hasBlockedStatement(), { interval: 5 })
      .toBe(true);
  });
  return response;
}
