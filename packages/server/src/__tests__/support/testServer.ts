import { SettableClock } from '@fobless/dev/src/server/SettableClock';
import { startDevServer } from '@fobless/dev/src/server/startDevServer';
import { beforeAll, beforeEach, onTestFinished } from 'vitest';
import { resetWorkerDatabase } from './workerDatabase';

/** Each test starts at this time, and the clock moves only when the test moves it. */
export const TEST_START_TIME = '2027-01-08T12:00:00.000Z';

/** The server of the current test file, set by `setUpTestServer`. */
export let server;

/**
 * Runs the real server on an empty database for the tests of one file.
 * `getOptions` returns further options of `startDevServer`.
 */
export function setUpTestServer(getOptions = () => ({})) {
  beforeAll(async () => {
    server = await startDevServer({
      databaseUrl: await resetWorkerDatabase(),
      clock: new SettableClock({ now: () => new Date(TEST_START_TIME) }),
      ...getOptions(),
    });
    return server.stop;
  });

  beforeEach(() => server.clock.setTime(TEST_START_TIME));
}

export async function queryTestDatabase(sql, values = []) {
  return (await server.context.pool.query(sql, values)).rows;
}

/** Makes `tableName` refuse the rows that match `condition`, until the test ends or calls the result. */
export async function refuseRows(tableName, condition) {
  function dropConstraint() {
    return queryTestDatabase(
      `ALTER TABLE ${tableName} DROP CONSTRAINT IF EXISTS refused_rows`
    );
  }
  await queryTestDatabase(
    `ALTER TABLE ${tableName} ADD CONSTRAINT refused_rows CHECK (NOT (${condition}))`
  );
  onTestFinished(dropConstraint);
  return dropConstraint;
}

/** Returns a time on the day of `TEST_START_TIME`, from `HH:MM` or `HH:MM:SS` in UTC. */
export function getTestTime(timeOfDay) {
  return new Date(`2027-01-08T${timeOfDay}Z`).toISOString();
}

/** Runs another server on the same database and clock until the test ends. */
export async function startSecondServer(environment) {
  const secondServer = await startDevServer({
    databaseUrl: server.context.config.DATABASE_URL,
    clock: server.clock,
    environment,
  });
  onTestFinished(() => secondServer.stop());
  return secondServer;
}
