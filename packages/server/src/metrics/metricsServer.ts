// Serves /metrics on a port of its own, which the public proxy does not forward.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isFinalCommandState, SECOND_MS } from '@fobless/shared';
import express from 'express';
import type { Pool } from 'pg';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from '../context';
import type { SignalListener } from '../db/SignalListener';
import type { Signal } from '../db/signals';
import { listenOnPort } from '../helpers/listen';
import { startJob } from '../jobs/startJob';
import type { Job } from '../jobs/startJob';
import type { Metrics } from './Metrics';
import { selectQueueLengths } from './queries';

const QUEUE_MEASUREMENT_INTERVAL_MS = 10 * SECOND_MS;

interface MetricsServer {
  port: number;
  stop(): Promise<void>;
}

/** Queues are measured by a job, so that a scrape needs no database. */
function createQueueJob({ queueLength }: Metrics): Job {
  return {
    name: 'measureQueues',
    intervalMs: QUEUE_MEASUREMENT_INTERVAL_MS,
    async run({ pool }) {
      const lengthsByQueue = await selectQueueLengths(pool);
      for (const [queue, length] of Object.entries(lengthsByQueue)) {
        queueLength.set({ queue }, length);
      }
    },
  };
}

function observeFinishedCommand(metrics: Metrics, signal: Signal): void {
  if (
    signal.type === 'commandChanged' &&
    isFinalCommandState(signal.command.state)
  ) {
    const { state, createdAt, updatedAt } = signal.command;
    const durationMs = Date.parse(updatedAt) - Date.parse(createdAt);
    metrics.commandDuration.observe({ state }, durationMs / SECOND_MS);
  }
}

function measurePool({ poolClients }: Metrics, pool: Pool): void {
  poolClients.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
  poolClients.set({ state: 'idle' }, pool.idleCount);
  poolClients.set({ state: 'waiting' }, pool.waitingCount);
}

/** Resolves with null if METRICS_PORT is not set. */
export async function startMetricsServer(
  context: Context,
  signals: SignalListener,
  metrics: Metrics
): Promise<MetricsServer | null> {
  const { config, logger, pool } = context;
  if (config.METRICS_PORT === undefined) {
    return null;
  }
  const { registry } = metrics;
  const app = express();
  app.get('/metrics', async (_request, response) => {
    measurePool(metrics, pool);
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = createServer(app);
  const port = await listenOnPort(context, server, config.METRICS_PORT);
  logger.info({ host: config.HOST, port }, 'Serving metrics');

  collectDefaultMetrics({ register: registry });
  signals.on('signal', signal => observeFinishedCommand(metrics, signal));
  const queueJob = startJob(context, signals, metrics, createQueueJob(metrics));

  return {
    port,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await Promise.all([closed, queueJob.stop()]);
    },
  };
}
