import { createI18n } from '../../i18n/createI18n';
import { describeContactsReached } from '../alertTexts';

const { t } = createI18n('en');

describe('describeContactsReached', () => {
  it.each([
    [0, 0, 0, 'notConfigured', 'No emergency contacts were set up'],
    [2, 0, 2, 'pending', '0 of 2 emergency contacts notified. Still trying…'],
    [2, 1, 0, 'failed', '1 of 2 emergency contacts notified'],
    [2, 2, 0, 'sent', '2 of 2 emergency contacts notified'],
  ])(
    'describes %i contacts, %i notified and %i pending, as %s',
    (contactCount, notifiedContactCount, pendingContactCount, state, text) => {
      expect(
        describeContactsReached(t, {
          contactCount,
          notifiedContactCount,
          pendingContactCount,
        })
      ).toEqual({ state, text });
    }
  );
});
