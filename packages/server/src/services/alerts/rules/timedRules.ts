import { engineLeftOnRule } from './engineLeftOn';
import { lowBatteryRule } from './lowBattery';
import type { TimedRule } from './TimedRule';
import { unlockedParkedRule } from './unlockedParked';

export const TIMED_ALERT_TYPES = [
  'unlockedParked',
  'engineLeftOn',
  'lowBattery',
] as const;
export type TimedAlertType = (typeof TIMED_ALERT_TYPES)[number];

export const TIMED_RULES: Record<TimedAlertType, TimedRule> = {
  unlockedParked: unlockedParkedRule,
  engineLeftOn: engineLeftOnRule,
  lowBattery: lowBatteryRule,
};
