import { SECOND_MS } from '@fobless/shared';
import type { Context } from '../context';
import type { SignalListener } from '../db/SignalListener';
import type { Metrics } from '../metrics/Metrics';

// Jobs with one interval would otherwise start together, and take the whole pool from commands.
const MAX_PHASE_SHIFT_MS = SECOND_MS;

/** Every process runs every job, so `run` must be safe to run concurrently. */
export interface Job {
  /** A `jobDue` signal with this name runs the job at once. */
  name: string;
  intervalMs: number;
  /** Starts a run without waiting for this process's earlier runs to end. */
  allowsOverlap?: boolean;
  run: (context: Context) => Promise<void>;
}

export interface RunningJob {
  /** Resolves when every run that is under way has ended. */
  stop(): Promise<void>;
}

/** Runs `job` now, at its interval and on its signal, by default one run at a time. */
export function startJob(
  context: Context,
  signals: SignalListener,
  metrics: Metrics,
  job: Job
): RunningJob {
  let allRuns = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;

  async function runJob(): Promise<void> {
    const { name } = job;
    const stopTimer = metrics.jobDuration.startTimer({ name });
    try {
      await job.run(context);
      stopTimer({ result: 'ok' });
    } catch (error) {
      stopTimer({ result: 'failed' });
      context.logger.error({ err: error, job: name }, 'Job failed');
    }
  }

  function queueRun(): void {
    if (isRunQueued || isStopped) {
      return;
    }
    isRunQueued = true;
    const run = (job.allowsOverlap ? Promise.resolve() : allRuns).then(() => {
      isRunQueued = false;
      return isStopped ? undefined : runJob();
    });
    allRuns = allRuns.then(() => run);
  }

  let timer = setTimeout(
    () => {
      timer = setInterval(queueRun, job.intervalMs);
      queueRun();
    },
    job.intervalMs - Math.random() * MAX_PHASE_SHIFT_MS
  );
  signals.on('signal', signal => {
    if (signal.type === 'jobDue' && signal.jobName === job.name) {
      queueRun();
    }
  });
  queueRun();

  return {
    stop() {
      isStopped = true;
      clearInterval(timer);
      return allRuns;
    },
  };
}
