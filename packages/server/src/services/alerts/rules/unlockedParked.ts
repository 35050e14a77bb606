import { MINUTE_MS } from '@fobless/shared';
import type { TimedRule } from './TimedRule';

export const unlockedParkedRule: TimedRule = {
  durationMs: 5 * MINUTE_MS,
  getConditionState({ locked, engineOn }) {
    if (locked === false && engineOn === false) {
      return 'met';
    }
    return locked || engineOn ? 'cleared' : 'indeterminate';
  },
};
