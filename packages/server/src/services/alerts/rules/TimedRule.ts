import type { UnitStatus } from '@fobless/shared';
import type { Database } from '../../../db/query';
import type { StoredRecord } from '../recordQueries';

/**
 * - `met` starts the timer, or keeps it running.
 * - `cleared` stops the timer and ends the episode, so the rule can alert again.
 * - `indeterminate` stops the timer, but the episode goes on.
 */
export type ConditionState = 'met' | 'cleared' | 'indeterminate';

/** A period in which every record met a rule's condition. */
export interface ConditionPeriod {
  carId: string;
  firstRecord: StoredRecord;
  lastRecord: StoredRecord;
  endAt: Date;
}

/** Alerts once in each episode, when its condition has been met for `durationMs`. */
export interface TimedRule {
  durationMs: number;
  getConditionState: (status: UnitStatus) => ConditionState;
  /**
   * Applies facts that no single record holds, when the timer fires. Returns
   * `period.endAt` to alert, a later time to wait for, or null for no alert.
   */
  findAlertTime?: (
    db: Database,
    period: ConditionPeriod,
    now: Date
  ) => Promise<Date | null>;
}
