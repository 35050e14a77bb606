import { createI18n } from '../../i18n/createI18n';
import { getOutcomeExplanation } from '../commandTexts';

const { t } = createI18n('en');

describe('getOutcomeExplanation', () => {
  it.each([
    [
      'unlock',
      true,
      { state: 'timeout', mayHaveRun: false },
      "won't run later",
    ],
    ['unlock', true, { state: 'timeout', mayHaveRun: true }, "won't run later"],
    ['unlock', false, { state: 'timeout', mayHaveRun: true }, 'may have run'],
    [
      'unlock',
      true,
      { state: 'failed', error: 'noResult', mayHaveRun: true },
      'may have run',
    ],
    [
      'unlock',
      true,
      { state: 'failed', error: 'accessExpired' },
      'access to this car has ended',
    ],
    ['unlock', true, { state: 'failed', error: 'E42' }, 'The car refused'],
    ['immobilize', true, { state: 'timeout' }, "We'll send it again"],
  ])(
    'for %s with hasCommandExpiry %s and %j says "%s"',
    (type, hasCommandExpiry, command, expectedText) => {
      expect(
        getOutcomeExplanation(t, { type, hasCommandExpiry, command })
      ).toContain(expectedText);
    }
  );
});
