import { setImmediate, setTimeout } from 'node:timers/promises';
import { DatabaseUnavailableError } from '../db/errors';

// Bounds the duration of one statement, and so the wait of the next batch.
const MAX_BATCH_SIZE = 1000;

interface QueuedInput<Input, Result> {
  input: Input;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Implements group commit. One batch runs at a time, and the inputs that
 * arrive meanwhile form the next one, in order. Each caller gets the result of
 * the batch that held its input. A failed batch is run again in halves, so that
 * one unit's input cannot fail another's: `processBatch` must be idempotent.
 * While inputs keep arriving, batches start at least `minIntervalMs` apart.
 */
export function createBatcher<Input, Result>(
  processBatch: (inputs: Input[]) => Promise<Result>,
  minIntervalMs = 0
): (input: Input) => Promise<Result> {
  const queue: QueuedInput<Input, Result>[] = [];
  let isDraining = false;

  /** Rejects only if the database is unavailable. */
  async function runBatch(batch: QueuedInput<Input, Result>[]): Promise<void> {
    try {
      const result = await processBatch(batch.map(({ input }) => input));
      batch.forEach(({ resolve }) => resolve(result));
    } catch (error) {
      if (error instanceof DatabaseUnavailableError) {
        throw error;
      }
      if (batch.length === 1) {
        batch.forEach(({ reject }) => reject(error));
        return;
      }
      const middleIndex = Math.floor(batch.length / 2);
      await runBatch(batch.slice(0, middleIndex));
      await runBatch(batch.slice(middleIndex));
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    // Inputs from the current turn of the event loop join the first batch.
    await setImmediate();
    while (queue.length > 0) {
      const nextStartMs = performance.now() + minIntervalMs;
      const batch = queue.splice(0, MAX_BATCH_SIZE);
      await runBatch(batch).catch((error: unknown) => {
        // At one timeout for each batch, the queue would grow throughout an outage.
        [...batch, ...queue.splice(0)].forEach(({ reject }) => reject(error));
      });
      const delayMs = nextStartMs - performance.now();
      if (queue.length > 0 && delayMs > 0) {
        await setTimeout(delayMs);
      }
    }
    isDraining = false;
  }

  return input =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isDraining) {
        void drainQueue();
      }
    });
}
