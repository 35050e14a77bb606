// Assembles a server process from the dependencies that an entry point hands in.
import { randomUUID } from 'node:crypto';
import { DEFAULT_TIMEOUTS } from './config/timeouts';
import type { Context, Dependencies } from './context';
import { applyMigrations } from './db/migrate';
import { createPool } from './db/pool';
import { SignalListener } from './db/SignalListener';
import { createEventsEndpoint } from './events/endpoint';
import { startTeltonikaListener } from './gateway/teltonika/listener';
import { UnitGateway } from './gateway/UnitGateway';
import { createUnitEndpoint } from './gateway/websocket/endpoint';
import { waitForStopSignal } from './helpers/runMain';
import { startHttpServer } from './httpServer';
import { jobs } from './jobs';
import { startJob } from './jobs/startJob';
import { Metrics } from './metrics/Metrics';
import { startMetricsServer } from './metrics/metricsServer';
import { RateLimiter } from './services/rateLimiter';

export interface RunningServer {
  context: Context;
  port: number;
  /** Null unless TELTONIKA_PORT is set. */
  teltonikaPort: number | null;
  /** Null unless METRICS_PORT is set. */
  metricsPort: number | null;
  /** Stops accepting work, finishes what is under way, and closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  timeouts = DEFAULT_TIMEOUTS
): Promise<RunningServer> {
  const { config, logger } = dependencies;
  await applyMigrations(config.DATABASE_URL, logger);

  const pool = createPool(config.DATABASE_URL, logger, {
    maxConnectionCount: config.DATABASE_POOL_SIZE,
    timeouts,
  });
  const context: Context = {
    ...dependencies,
    processId: randomUUID(),
    pool,
    rateLimiter: new RateLimiter(pool),
  };
  const signals = new SignalListener(config.DATABASE_URL, logger, timeouts);
  await signals.start();

  const metrics = new Metrics();
  const metricsServer = await startMetricsServer(context, signals, metrics);
  const runningJobs = jobs.map(job => startJob(context, signals, metrics, job));
  const gateway = new UnitGateway(context, signals, metrics);
  const teltonikaListener = await startTeltonikaListener(context, gateway);
  const { pingIntervalMs } = timeouts;
  const httpServer = await startHttpServer(
    context,
    metrics,
    new Map([
      ['/units/connect', createUnitEndpoint(context, gateway, pingIntervalMs)],
      ['/events', createEventsEndpoint(context, signals, pingIntervalMs)],
    ])
  );
  logger.info({ host: config.HOST, port: httpServer.port }, 'Server listening');

  return {
    context,
    port: httpServer.port,
    teltonikaPort: teltonikaListener?.port ?? null,
    metricsPort: metricsServer?.port ?? null,
    async stop() {
      await Promise.all([httpServer.stop(), teltonikaListener?.stop()]);
      await Promise.all([
        signals.stop(),
        metricsServer?.stop(),
        gateway.stop(),
        ...runningJobs.map(job => job.stop()),
      ]);
      await pool.end();
      logger.info('Server stopped');
    },
  };
}

/**
 * Stops `server` on SIGINT or SIGTERM. If a peer still holds the process after
 * `timeoutMs`, it exits with status 1, and another process resumes its work.
 */
export async function stopServerOnSignal(
  server: RunningServer,
  timeoutMs = DEFAULT_TIMEOUTS.shutdownMs
): Promise<void> {
  await waitForStopSignal();
  // Not cleared after the stop, because mails with codes can still be under way.
  setTimeout(() => {
    server.context.logger.error({ timeoutMs }, 'Shutdown timed out');
    process.exit(1);
  }, timeoutMs).unref();
  await server.stop();
}
