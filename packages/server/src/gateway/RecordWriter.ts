import type { Context } from '../context';
import { createBatcher } from '../helpers/batcher';
import type { Metrics } from '../metrics/Metrics';
import { storeRecords } from '../services/records/storeRecords';
import type { IncomingRecord } from '../services/records/storeRecords';

// Back-to-back commits of a few records each would take most of a core, and
// commands would queue behind them for the lock that NOTIFY holds during a commit.
const MIN_BATCH_INTERVAL_MS = 20;

type RecordQueue = (record: IncomingRecord) => Promise<void>;

/** Stores the records of all of a process's units by group commit. */
export class RecordWriter {
  // With two queues, this process prepares one batch while PostgreSQL runs the other.
  private readonly evenUnitQueue = this.createQueue(MIN_BATCH_INTERVAL_MS);
  private readonly oddUnitQueue = this.createQueue(MIN_BATCH_INTERVAL_MS);
  private readonly priorityQueue = this.createQueue(0);

  constructor(
    private readonly context: Context,
    private readonly metrics: Metrics
  ) {}

  /** Resolves after the commit. One unit's records commit in the order of the calls. */
  storeRecord(record: IncomingRecord): Promise<void> {
    const isEven = parseInt(record.unitId.charAt(0), 16) % 2 === 0;
    return isEven ? this.evenUnitQueue(record) : this.oddUnitQueue(record);
  }

  /** Waits for no batch of `storeRecord`, so the caller must keep its unit's order. */
  storePriorityRecord(record: IncomingRecord): Promise<void> {
    return this.priorityQueue(record);
  }

  private createQueue(minIntervalMs: number): RecordQueue {
    return createBatcher(records => this.storeBatch(records), minIntervalMs);
  }

  private async storeBatch(records: IncomingRecord[]): Promise<void> {
    const stopTimer = this.metrics.recordBatchDuration.startTimer();
    try {
      await storeRecords(this.context, records);
      stopTimer({ result: 'ok' });
      this.metrics.committedRecords.inc(records.length);
    } catch (error) {
      stopTimer({ result: 'failed' });
      this.context.logger.error(
        { err: error, recordCount: records.length },
        'Failed to store records'
      );
      throw error;
    }
  }
}
