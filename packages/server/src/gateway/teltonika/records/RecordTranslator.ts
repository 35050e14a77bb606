import { createHash } from 'node:crypto';
import type { UnitRecord } from '@fobless/shared';
import type { CompletedRecord } from '../../../services/records/storeRecords';
import type { AvlRecord } from '../codec/avlRecord';
import type { Tracker, TrackerState } from '../queries';
import { detectEvents } from './eventDetection';
import { StatusCache } from './StatusCache';
import { mapStatus, trackCounterIds } from './statusMapping';

// 48 bits, which a JavaScript number holds exactly.
const SEQUENCE_NUMBER_BYTES = 6;
// A 64-bit time can exceed the four-digit years of ISO 8601.
const MAX_RECORD_TIME_MS = Date.UTC(9999, 0, 1);

/** The protocol numbers no records, but a resent one has the same bytes. */
function deriveSequenceNumber({ bytes }: AvlRecord): number {
  const digest = createHash('sha256').update(bytes).digest();
  return digest.readUIntBE(0, SEQUENCE_NUMBER_BYTES);
}

/**
 * Turns one connection's AVL records into unit records. It assumes that each
 * result gets stored, so it must be discarded when one does not.
 */
export class RecordTranslator {
  readonly statusCache: StatusCache;
  state: TrackerState;

  constructor(private readonly tracker: Tracker) {
    this.statusCache = new StatusCache(tracker.snapshot);
    this.state = tracker.state;
  }

  translateRecords(avlRecords: AvlRecord[], now: Date): CompletedRecord[] {
    const records = avlRecords
      .toSorted((first, second) => first.timeMs - second.timeMs)
      .flatMap(avlRecord => this.translateRecord(avlRecord))
      .map(record => this.statusCache.completeRecord(record, now));
    const correction = this.statusCache.createCorrection();
    return correction ? [...records, correction] : records;
  }

  /** A unit record holds one event, so an AVL record with several gives one for each. */
  private translateRecord(avlRecord: AvlRecord): UnitRecord[] {
    const counterIds = trackCounterIds(this.state.counterIds, avlRecord);
    const { eventTypes, activeEventFlags } = detectEvents(
      this.state.activeEventFlags,
      avlRecord
    );
    this.state = { activeEventFlags, counterIds };

    const { heaterOutput } = this.tracker;
    const timeMs = Math.min(avlRecord.timeMs, MAX_RECORD_TIME_MS);
    const record = {
      sequenceNumber: deriveSequenceNumber(avlRecord),
      recordedAt: new Date(timeMs).toISOString(),
      status: mapStatus(avlRecord, { counterIds, heaterOutput }),
    };
    if (eventTypes.length === 0) {
      return [record];
    }
    return eventTypes.map((eventType, index) => ({
      ...record,
      sequenceNumber: record.sequenceNumber + index,
      eventType,
    }));
  }
}
