// Creates development and test databases on an existing PostgreSQL server.
import { randomBytes } from 'node:crypto';
import { loadEnvironment } from '@fobless/server/config/environment';
import { describeError } from '@fobless/server/helpers/runMain';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/fobless_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDevDatabaseUrl(): string {
  const { DATABASE_URL = '' } = loadEnvironment();
  return DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function createConnectionError(databaseUrl: string, cause: unknown): Error {
  const { username, host } = new URL(databaseUrl);
  return new Error(
    `Cannot connect to PostgreSQL at ${host} as "${username}": ${describeError(cause)}\n` +
      'Start PostgreSQL, and set DATABASE_URL (in the environment or in .env) to a role that may create databases.'
  );
}

/** Runs `sql` in the server's maintenance database, and returns the row count. */
async function runOnServer(databaseUrl: string, sql: string): Promise<number> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  const { rows } = await client.query(sql).finally(() => client.end());
  return rows.length;
}

export async function createDatabaseIfMissing(
  databaseUrl: string
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const matchCount = await runOnServer(
    databaseUrl,
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`
  );
  if (matchCount === 0) {
    await runOnServer(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`
    );
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `fobless_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await runOnServer(url, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
