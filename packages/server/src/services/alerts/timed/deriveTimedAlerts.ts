// Sets the timers of the timed rules from new records, in any order of arrival.
import { DAY_MS, SECOND_MS } from '@fobless/shared';
import type { UnitStatus } from '@fobless/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Context } from '../../../context';
import type { Database } from '../../../db/query';
import type { ChangedRange } from '../../records/changedRanges';
import { recheckEventAlerts } from '../eventAlerts';
import { selectRangeRecords } from '../recordQueries';
import type { StoredRecord } from '../recordQueries';
import { TIMED_ALERT_TYPES, TIMED_RULES } from '../rules/timedRules';
import {
  deleteEndedEpisodes,
  replaceConditionChanges,
  selectRangesToEvaluate,
  selectStatesBeforeRanges,
} from './conditionQueries';
import type { ConditionChange, ConditionStates } from './conditionQueries';

// A timer from an old record is overdue at once, but the record that stops it
// may be next in the unit's backlog.
const BACKLOG_GRACE_MS = 2 * SECOND_MS;
const ENDED_EPISODE_RETENTION_MS = 7 * DAY_MS;

/** Returns the initial of each timed rule's state. */
export function getConditionKey(status: UnitStatus): string {
  return TIMED_ALERT_TYPES.map(alertType =>
    TIMED_RULES[alertType].getConditionState(status).charAt(0)
  ).join('');
}

/** Advances `statesByCarId` through `records`, and returns each change of a state. */
function collectConditionChanges(
  statesByCarId: Map<string, ConditionStates>,
  records: StoredRecord[],
  now: Date
): ConditionChange[] {
  const earliestDueAt = addMilliseconds(now, BACKLOG_GRACE_MS);
  const changes: ConditionChange[] = [];
  for (const { carId, recordedAt, sequenceNumber, status } of records) {
    const states = statesByCarId.get(carId);
    for (const alertType of TIMED_ALERT_TYPES) {
      const { getConditionState, durationMs } = TIMED_RULES[alertType];
      const state = getConditionState(status);
      if (states && states[alertType] !== state) {
        states[alertType] = state;
        const dueAt =
          state === 'met'
            ? max([addMilliseconds(recordedAt, durationMs), earliestDueAt])
            : null;
        changes.push({
          carId,
          alertType,
          recordedAt,
          sequenceNumber,
          state,
          dueAt,
        });
      }
    }
  }
  return changes;
}

/** Takes five statements for any number of cars, and reads no unchanged history. */
export async function deriveTimedAlerts(
  db: Database,
  changedRanges: ChangedRange[],
  now: Date
): Promise<void> {
  const ranges = await selectRangesToEvaluate(db, changedRanges);
  if (ranges.length === 0) {
    return;
  }
  const statesByCarId = await selectStatesBeforeRanges(db, ranges);
  const records = await selectRangeRecords(db, ranges);
  const changes = collectConditionChanges(statesByCarId, records, now);
  await replaceConditionChanges(db, ranges, changes, now);
  await recheckEventAlerts(db, records, now);
}

export function purgeEndedEpisodes({ pool, clock }: Context): Promise<void> {
  return deleteEndedEpisodes(
    pool,
    subMilliseconds(clock.now(), ENDED_EPISODE_RETENTION_MS)
  );
}
