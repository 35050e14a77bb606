import { createI18n } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import { getStraightRoute } from '../mapGeometry';
import {
  describeCarActivity,
  describePositionAge,
  describeRoute,
} from '../mapTexts';

const { t } = createI18n('en');
const format = createFormatters('en-GB', t);
const NOW = new Date('2027-01-08T12:00:00Z');

describe('describeRoute', () => {
  it.each([
    [{ lat: 50.0001, lon: 14 }, 'Right next to you'],
    [{ lat: 50.002, lon: 13.9999 }, '225\u00A0m north'],
    [{ lat: 49.99102, lon: 14 }, '1.0\u00A0km south'],
    [{ lat: 50, lon: 14.02 }, '1.4\u00A0km east'],
    [{ lat: 50, lon: 13 }, '71\u00A0km west'],
  ])('describes the way from 50, 14 to %j as %s', (position, expectedText) => {
    const route = getStraightRoute({ lat: 50, lon: 14 }, position);

    expect(describeRoute(t, format, route)).toBe(expectedText);
  });
});

describe('describeCarActivity', () => {
  it.each([
    ['2027-01-08T11:59:50Z', 'Moving at 50 km/h'],
    ['2027-01-08T11:30:00Z', 'Last known position'],
  ])(
    'describes a car that was moving at %s as %s',
    (updatedAt, expectedText) => {
      const status = { engineOn: true, speedKmh: 50, driver: null, updatedAt };

      expect(describeCarActivity(t, format, status, NOW)).toBe(expectedText);
    }
  );
});

describe('describePositionAge', () => {
  it.each([
    ['2027-01-08T12:00:03Z', 'Position updated just now'],
    ['2027-01-08T11:59:56Z', 'Position updated 4 s ago'],
    ['2027-01-08T11:33:00Z', 'Position updated 27 min ago'],
  ])('describes %s as %s', (positionUpdatedAt, expectedText) => {
    expect(describePositionAge(t, format, positionUpdatedAt, NOW)).toBe(
      expectedText
    );
  });
});
