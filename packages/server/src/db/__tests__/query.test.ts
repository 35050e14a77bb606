import { describe, expect, it } from 'vitest';
import { server, setUpTestServer } from '../../__tests__/support';
import { createLogger } from '../../config/logger';
import { DatabaseUnavailableError } from '../errors';
import { queryRows, runInTransaction, sendStatement } from '../query';

setUpTestServer(() => ({ dependencies: { logger: createLogger('silent') } }));

function runStatement(sql) {
  return runInTransaction(server.context.pool, db => queryRows(db, sql));
}

describe('runInTransaction', () => {
  it('runs the victim of a deadlock again', async () => {
    let attemptCount = 0;
    function takeLocks(firstKey, secondKey) {
      return runInTransaction(server.context.pool, async db => {
        await queryRows(db, 'SELECT pg_advisory_xact_lock($1)', [firstKey]);
        attemptCount += 1;
        await expect.poll(() => attemptCount).toBeGreaterThan(1);
        await queryRows(db, 'SELECT pg_advisory_xact_lock($1)', [secondKey]);
      });
    }

    await Promise.all([takeLocks(1, 2), takeLocks(2, 1)]);

    expect(attemptCount).toBe(3);
  });

  it('reports a terminated connection as unavailable', async () => {
    await expect(
      runStatement('SELECT pg_terminate_backend(pg_backend_pid())')
    ).rejects.toThrow(DatabaseUnavailableError);
  });

  it("passes on a statement's own error", async () => {
    await expect(runStatement('SELECT 1 / 0')).rejects.toMatchObject({
      code: '22012',
    });
  });
});

describe('sendStatement', () => {
  it('rejects the transaction if the statement fails', async () => {
    const transaction = runInTransaction(server.context.pool, db =>
      sendStatement(db, 'SELECT 1 / 0')
    );

    await expect(transaction).rejects.toMatchObject({ code: '22012' });
  });

  it('reports its own error, not that of the next statement', async () => {
    const transaction = runInTransaction(server.context.pool, async db => {
      await sendStatement(db, 'SELECT 1 / 0');
      await queryRows(db, 'SELECT 1');
    });

    await expect(transaction).rejects.toMatchObject({ code: '22012' });
  });

  it('waits for the statement outside a transaction', async () => {
    await expect(
      sendStatement(server.context.pool, 'SELECT 1 / 0')
    ).rejects.toMatchObject({ code: '22012' });
  });
});
