// Stores one batch of records, from any number of units, in one transaction.
import { MINUTE_MS } from '@fobless/shared';
import type { UnitRecord } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import { createStatusSignals, publishSignals } from '../../db/signals';
import { raiseEventAlerts } from '../alerts/eventAlerts';
import type { StoredRecord } from '../alerts/recordQueries';
import { getConditionKey } from '../alerts/timed/deriveTimedAlerts';
import { retryPendingImmobilize } from '../commands/pendingImmobilize';
import { insertNewRecords, lockUnitStatuses, updateSnapshots } from './queries';
import type { RecordRow, UnitStatusRow } from './queries';
import { applyRecord } from './statusSnapshot';

// A record dated further ahead would hide every later one until its time came.
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface CompletedRecord extends UnitRecord {
  /**
   * `engineOn` was copied from an earlier record. It starts and ends no trip,
   * because a backlog may yet show that it had changed.
   */
  isEngineStateAssumed?: boolean;
}

export interface IncomingRecord extends CompletedRecord {
  unitId: string;
}

interface BatchEffects {
  /** Each has its new snapshot. */
  changedUnits: UnitStatusRow[];
  eventRecords: StoredRecord[];
}

function createRecordRows(records: IncomingRecord[], now: Date): RecordRow[] {
  const receivedAt = now.toISOString();
  const latestPlausibleAt = new Date(
    now.getTime() + MAX_CLOCK_SKEW_MS
  ).toISOString();
  return records.map((record, index) => ({
    index,
    unitId: record.unitId,
    sequenceNumber: record.sequenceNumber,
    reportedAt: record.recordedAt,
    recordedAt:
      record.recordedAt > latestPlausibleAt ? receivedAt : record.recordedAt,
    engineOn: record.isEngineStateAssumed ? undefined : record.status.engineOn,
    conditionKey: getConditionKey(record.status),
    eventType: record.eventType,
    status: record.status,
  }));
}

/** Updates the snapshots of `units` in place. */
function applyRecords(
  units: UnitStatusRow[],
  records: RecordRow[]
): BatchEffects {
  const unitsById = new Map(units.map(unit => [unit.unitId, unit]));
  const changedUnits = new Set<UnitStatusRow>();
  const eventRecords: StoredRecord[] = [];
  for (const record of records) {
    const unit = unitsById.get(record.unitId);
    if (unit) {
      unit.snapshot = applyRecord(unit.snapshot, record);
      changedUnits.add(unit);
      if (unit.carId && record.eventType) {
        eventRecords.push({ ...record, carId: unit.carId });
      }
    }
  }
  return { changedUnits: [...changedUnits], eventRecords };
}

function getCarIds(units: UnitStatusRow[]): string[] {
  return units.flatMap(unit => unit.carId ?? []);
}

/** Resolves after the commit, when every record may be acknowledged, duplicates included. */
export function storeRecords(
  { pool, clock, config }: Context,
  incomingRecords: IncomingRecord[]
): Promise<void> {
  const now = clock.now();
  const records = createRecordRows(incomingRecords, now);
  const unitIds = records.map(record => record.unitId);
  return runInTransaction(pool, async db => {
    // The statements run in order, and share one round trip.
    const [units, newIndexes] = await Promise.all([
      lockUnitStatuses(db, unitIds),
      insertNewRecords(db, records, now),
    ]);
    const { changedUnits, eventRecords } = applyRecords(
      units,
      records.filter(record => newIndexes.has(record.index))
    );
    await updateSnapshots(db, changedUnits);
    await raiseEventAlerts(db, config, eventRecords, now);
    await publishSignals(db, createStatusSignals(getCarIds(changedUnits)));

    const stoppedUnits = changedUnits.filter(
      unit => unit.snapshot?.status.engineOn === false
    );
    await retryPendingImmobilize(db, getCarIds(stoppedUnits), now);
  });
}
