import { MINUTE_MS } from '@fobless/shared';
import type { TimedRule } from './TimedRule';

const LOW_BATTERY_V = 11.8;
// Well above LOW_BATTERY_V, so that a voltage that hovers around it alerts once.
const RECHARGED_BATTERY_V = 12.4;

export const lowBatteryRule: TimedRule = {
  durationMs: 10 * MINUTE_MS,
  getConditionState({ batteryV, engineOn }) {
    if (batteryV === undefined) {
      return 'indeterminate';
    }
    if (batteryV < LOW_BATTERY_V && engineOn === false) {
      return 'met';
    }
    return batteryV > RECHARGED_BATTERY_V ? 'cleared' : 'indeterminate';
  },
};
