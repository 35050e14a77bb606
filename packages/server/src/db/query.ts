import pg from 'pg';
import {
  DatabaseUnavailableError,
  isDeadlock,
  rethrowDatabaseError,
} from './errors';

const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

/** The pool, or the client of an open transaction. */
export type Database = pg.Pool | pg.PoolClient;

const statementNamesBySql = new Map<string, string>();
/** For each open transaction, the statements that it must still wait for. */
const sentStatementsByClient = new WeakMap<Database, Promise<unknown>[]>();

/** A named statement is parsed and planned once for each connection. */
function getStatementName(sql: string): string {
  const name =
    statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

/** Runs `sql`, which must be constant text with every value in `values`. */
export async function queryRows<Row extends pg.QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = []
): Promise<Row[]> {
  const name = getStatementName(sql);
  const result = await db
    .query<Row>({ name, text: sql, values })
    .catch(rethrowDatabaseError);
  return result.rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = []
): Promise<Row | null> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row ?? null;
}

export async function queryRow<Row extends pg.QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = []
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) {
    throw new Error(`Expected one row and got none from: ${sql}`);
  }
  return row;
}

/**
 * Runs a statement whose rows are not needed. In a transaction it saves a round
 * trip: it resolves at once, and a failure rejects the transaction instead.
 */
export async function sendStatement(
  db: Database,
  sql: string,
  values: unknown[] = []
): Promise<void> {
  const statement = queryRows(db, sql, values);
  const sentStatements = sentStatementsByClient.get(db);
  if (sentStatements) {
    sentStatements.push(statement);
    // Keeps a rejection from counting as unhandled until the transaction ends.
    statement.catch(() => undefined);
  } else {
    await statement;
  }
}

async function runUntilCommit<Result>(
  client: pg.PoolClient,
  operation: (db: Database) => Promise<Result>
): Promise<Result> {
  const sentStatements: Promise<unknown>[] = [];
  sentStatementsByClient.set(client, sentStatements);
  try {
    await sendStatement(client, 'BEGIN');
    const result = await operation(client);
    await sendStatement(client, 'COMMIT');
    return result;
  } finally {
    sentStatementsByClient.delete(client);
    // A rejection replaces that of `operation`, which it caused by aborting the transaction.
    await Promise.all(sentStatements);
  }
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  operation: (db: Database) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  let isTransactionOpen = true;
  try {
    const result = await runUntilCommit(client, operation);
    isTransactionOpen = false;
    return result;
  } catch (error) {
    // On a dead connection, ROLLBACK would only wait for a second timeout.
    if (!(error instanceof DatabaseUnavailableError)) {
      await client.query('ROLLBACK').catch(rethrowDatabaseError);
      isTransactionOpen = false;
    }
    throw error;
  } finally {
    // A client with an open transaction is destroyed, not reused.
    client.release(isTransactionOpen);
  }
}

/**
 * Commits if `operation` resolves, and rolls back if it rejects. Cascading
 * deletes rule out one lock order for all tables, so the victim of a deadlock
 * runs again: `operation` must have no effect outside the database.
 */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (db: Database) => Promise<Result>
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, operation);
    } catch (error) {
      if (
        !isDeadlock(error) ||
        attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
