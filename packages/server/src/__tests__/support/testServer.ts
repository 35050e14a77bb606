import { createTemporaryDatabase } from '@fobless/dev/src/database';
import { SettableClock } from '@fobless/dev/src/server/SettableClock';
import { startDevServer } from '@fobless/dev/src/server/startDevServer';
import { beforeAll, beforeEach, onTestFinished } from 'vitest';

/** Each test starts at this time, and the clock moves only when the test moves it. */
export const TEST_START_TIME = '2027-01-08T12:00:00.000Z';

/** The server of the current test file, set by `setUpTestServer`. */
export let server;

/**
 * Runs the real server on a database of its own for the tests of one file.
 * `getOptions` returns further options of `startDevServer`.
 */
export function setUpTestServer(getOptions = () => ({})) {
  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    server = await startDevServer({
      databaseUrl: database.url,
      clock: new SettableClock({ now: () => new Date(TEST_START_TIME) }),
      ...(await getOptions(database)),
    });
    return async () => {
      await server.stop();
      await database.drop();
    };
  });

  beforeEach(() => server.clock.setTime(TEST_START_TIME));
}

export async function queryTestDatabase(sql, values = []) {
  return (await server.context.pool.query(sql, values)).rows;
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
