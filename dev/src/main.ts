// `npm run dev`: runs the server, the portal, simulated units, Metro and the browser preview on loopback.
import { createLogger } from '@fobless/server/config/logger';
import { runMain, waitForStopSignal } from '@fobless/server/helpers/runMain';
import createPrettyStream from 'pino-pretty';
import { createServer as createViteServer } from 'vite';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database';
import { watchPortal } from './portalBuild';
import { assertPortFree } from './ports';
import { createPreviewConfig, createPreviewProxy } from './previewConfig';
import { seedDatabaseOnce } from './seed';
import { SEED_ACCOUNTS, SEED_PASSWORD } from './seed/accounts';
import { selectSimulatedUnits } from './simulator/fleetQueries';
import { startBackend } from './startBackend';
import type { Backend } from './startBackend';
import { startMetro } from './startMetro';

const SERVER_PORT = 3000;
const PREVIEW_PORT = 5173;
const METRO_PORT = 8081;
const SERVER_URL = `http://localhost:${SERVER_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}/`;

async function printSummary({ server }: Backend): Promise<void> {
  const units = await selectSimulatedUnits(server.context.pool);
  const pairableUnits = units
    .filter(unit => unit.isActivationCodeValid)
    .map(
      ({ identity: { serial, activationCode, tracker, tier } }) =>
        `    serial ${serial}, code ${activationCode} (${tracker ? 'Teltonika tracker' : tier})`
    );
  const logins = Object.entries(SEED_ACCOUNTS).map(
    ([role, { email }]) =>
      `    ${email.padEnd(22)}${role.replace(/[A-Z]/g, ' $&').toLowerCase()}`
  );
  console.log(`
  Fobless is running. Ctrl-C stops it.

  App preview    ${PREVIEW_URL}
  Web portal     ${SERVER_URL}/portal
  Server         ${SERVER_URL}
  Metro          http://localhost:${METRO_PORT}

  Test logins, each with the password ${SEED_PASSWORD}
${logins.join('\n')}

  Unpaired units
${pairableUnits.join('\n') || '    none left: create one in the preview'}
`);
}

runMain(async () => {
  await Promise.all([SERVER_PORT, PREVIEW_PORT].map(assertPortFree));
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger(
    'warn',
    createPrettyStream({ singleLine: true, ignore: 'pid,hostname' })
  );
  // Quiet during the seed. Requests are never logged, or they would scroll the logins away.
  const outboxLogger = logger.child({});
  const backend = await startBackend({
    databaseUrl,
    outboxLogger,
    environment: { PORT: String(SERVER_PORT), PUBLIC_URL: SERVER_URL },
    dependencies: { logger, appUrlPrefix: PREVIEW_URL },
  });
  await seedDatabaseOnce(backend.server, backend.fleet);

  const preview = await createViteServer({
    ...createPreviewConfig(),
    server: {
      host: '127.0.0.1',
      port: PREVIEW_PORT,
      strictPort: true,
      proxy: createPreviewProxy(backend),
    },
  });
  await preview.listen();
  // After the preview: the first call of Vite sets NODE_ENV, and a build would set `production`.
  const stopPortalBuild = await watchPortal();
  const metro = startMetro(METRO_PORT);
  process.on('exit', () => metro.kill());
  await printSummary(backend);
  outboxLogger.level = 'info';

  await waitForStopSignal();
  metro.kill();
  await stopPortalBuild();
  await preview.close();
  await backend.stop();
});
