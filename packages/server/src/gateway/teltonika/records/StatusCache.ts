import { isDeepStrictEqual } from 'node:util';
import type { UnitRecord, UnitStatus } from '@fobless/shared';
import { applyRecord } from '../../../services/records/statusSnapshot';
import type { StatusSnapshot } from '../../../services/records/statusSnapshot';
import { MAX_CLOCK_SKEW_MS } from '../../../services/records/storeRecords';
import type { CompletedRecord } from '../../../services/records/storeRecords';

interface ReadingTimes {
  /** The time by which the value's record is ordered. */
  recordedAtMs: number;
  /** The value is known to have been true this recently. 0 if its age is unknown. */
  observedAtMs: number;
}

/**
 * The newest value of each status field, with its age. The services take a
 * record as a full snapshot, but a tracker's record may carry a single element.
 */
export class StatusCache {
  private readonly readingsByField = new Map<
    string,
    ReadingTimes & { value: unknown }
  >();

  /** `snapshot` is the stored status. It is kept in step as records are completed. */
  constructor(private snapshot: StatusSnapshot | null) {
    // A stored value may itself have been copied from an earlier record.
    this.updateReadings(snapshot?.status ?? {}, {
      recordedAtMs: this.newestRecordedAtMs,
      observedAtMs: 0,
    });
  }

  get newestRecordedAtMs(): number {
    return this.snapshot ? Date.parse(this.snapshot.recordedAt) : 0;
  }

  /** Returns the fields whose newest value passes `isIncluded`. */
  getStatus(
    isIncluded: (times: ReadingTimes) => boolean = () => true
  ): UnitStatus {
    return Object.fromEntries(
      [...this.readingsByField]
        .filter(([, reading]) => isIncluded(reading))
        .map(([field, { value }]) => [field, value])
    );
  }

  /** Fills the fields that `record` lacks with earlier values, never with later ones. */
  completeRecord(record: UnitRecord, now: Date): CompletedRecord {
    const nowMs = now.getTime();
    const timeMs = Date.parse(record.recordedAt);
    const times =
      timeMs > nowMs + MAX_CLOCK_SKEW_MS
        ? { recordedAtMs: nowMs, observedAtMs: 0 }
        : { recordedAtMs: timeMs, observedAtMs: Math.min(timeMs, nowMs) };
    const status = {
      ...this.getStatus(reading => reading.recordedAtMs <= times.recordedAtMs),
      ...record.status,
    };
    this.updateReadings(record.status, times);
    this.snapshot = applyRecord(this.snapshot, {
      ...record,
      recordedAt: new Date(times.recordedAtMs).toISOString(),
      status,
    });
    return {
      ...record,
      status,
      isEngineStateAssumed: this.isEngineStateAssumed(times.recordedAtMs),
    };
  }

  /**
   * A backlog that arrives newest first can show that the newest record was
   * completed with outdated values. Returns a record that supersedes it, if so.
   */
  createCorrection(): CompletedRecord | null {
    if (!this.snapshot) {
      return null;
    }
    const { recordedAt, sequenceNumber, status } = this.snapshot;
    const correction = {
      recordedAt,
      sequenceNumber: sequenceNumber + 1,
      status: { ...status, ...this.getStatus() },
    };
    if (isDeepStrictEqual(correction.status, status)) {
      return null;
    }
    this.snapshot = applyRecord(this.snapshot, correction);
    return {
      ...correction,
      isEngineStateAssumed: this.isEngineStateAssumed(this.newestRecordedAtMs),
    };
  }

  private isEngineStateAssumed(timeMs: number): boolean {
    const { engineOn } = this.getStatus(
      reading => reading.recordedAtMs < timeMs
    );
    return engineOn !== undefined;
  }

  private updateReadings(status: UnitStatus, times: ReadingTimes): void {
    // A position is shown with its own time, so a copy would pass as a new fix.
    const { lat, lon, ...values } = status;
    for (const [field, value] of Object.entries(values)) {
      const reading = this.readingsByField.get(field);
      if (!reading || reading.recordedAtMs <= times.recordedAtMs) {
        this.readingsByField.set(field, { ...times, value });
      }
    }
  }
}
