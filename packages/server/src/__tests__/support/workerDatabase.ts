import pg from 'pg';
import { inject } from 'vitest';

/** Deletes the rows that earlier test files left in this worker's database, and returns its URL. */
export async function resetWorkerDatabase() {
  const databaseUrl = inject('databaseUrls')[process.env.VITEST_POOL_ID - 1];
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows: tables } = await client.query(
    `SELECT relid::regclass AS name FROM pg_stat_user_tables
     WHERE relname <> 'migrations'`
  );
  if (tables.length > 0) {
    // Foreign keys are checked at the end of the statement, so the order is free.
    const deletions = tables.map(
      ({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`
    );
    await client.query(`WITH ${deletions.join(', ')} SELECT`);
  }
  await client.end();
  return databaseUrl;
}
