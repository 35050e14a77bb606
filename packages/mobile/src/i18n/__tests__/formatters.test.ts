import { getLanguageTag } from '@fobless/shared';
import { createI18n } from '../createI18n';
import { createFormatters } from '../formatters';

function getFormatters(locale) {
  return createFormatters(getLanguageTag(locale, []), createI18n(locale).t);
}

describe('formatters', () => {
  it('keeps the decimals of a currency that is usually rounded', () => {
    expect(getFormatters('en').formatMoney(10.5, 'HUF')).toMatch(/10\.50$/);
  });

  it.each([
    [20, '0 min'],
    [3590, '1 h'],
    [4320, '1 h 12 min'],
  ])('writes a duration of %d s as %s', (seconds, expected) => {
    expect(
      getFormatters('en')
        .formatDuration(seconds * 1000)
        .replace(/\s/g, ' ')
    ).toBe(expected);
  });

  it.each([
    ['en', '48,213.5 km'],
    ['de', '48.213,5 km'],
    ['pl', '48 213,5 km'],
    ['cs', '48 213,5 km'],
  ])('writes a distance in %s as %s', (locale, expected) => {
    expect(
      getFormatters(locale).formatDistance(48_213.5, 1).replace(/\s/g, ' ')
    ).toBe(expected);
  });

  it.each([
    ['en', '5 Mar 2020, 15:04'],
    ['de', '5. März 2020, 15:04'],
    ['pl', '5 mar 2020, 15:04'],
    ['cs', '5. 3. 2020, 15:04'],
  ])('writes a time in %s as %s', (locale, expected) => {
    expect(
      getFormatters(locale).formatDateTime(new Date(2020, 2, 5, 15, 4))
    ).toBe(expected);
  });

  it.each([
    ['pl', '2027-01-07T12:00Z', '1 dzień temu'],
    ['pl', '2027-01-03T12:00Z', '5 dni temu'],
    ['cs', '2027-01-06T12:00Z', 'před 2 dny'],
    ['en', '2027-01-08T11:33Z', '27 min ago'],
    ['en', '2027-01-08T12:02Z', 'just now'],
  ])('writes the age in %s of %s as "%s"', (locale, time, expected) => {
    expect(
      getFormatters(locale).formatAge(time, new Date('2027-01-08T12:00Z'))
    ).toBe(expected);
  });
});
