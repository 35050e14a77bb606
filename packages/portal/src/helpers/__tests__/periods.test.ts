import { describe, expect, it } from 'vitest';
import { getAdjacentRange, getCalendarRange, getToday } from '../periods';

describe('getToday', () => {
  it.each([
    ['Europe/Prague', '2027-01-01'],
    ['America/New_York', '2026-12-31'],
  ])('returns the date in %s', (timeZone, expectedDate) => {
    expect(getToday(timeZone, new Date('2026-12-31T23:30:00Z'))).toBe(
      expectedDate
    );
  });
});

describe('getCalendarRange', () => {
  it.each([
    ['month', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['quarter', '2027-01-08', '2026-10-01', '2026-12-31'],
    ['year', '2027-01-08', '2026-01-01', '2026-12-31'],
  ])('returns the %s before %s', (unit, date, firstDate, lastDate) => {
    expect(getCalendarRange(unit, date, -1)).toEqual({ firstDate, lastDate });
  });
});

describe('getAdjacentRange', () => {
  it('steps from a month to a longer month', () => {
    expect(
      getAdjacentRange({ firstDate: '2027-02-01', lastDate: '2027-02-28' }, 1)
    ).toEqual({ firstDate: '2027-03-01', lastDate: '2027-03-31' });
  });

  it('steps any other range by its number of days', () => {
    expect(
      getAdjacentRange({ firstDate: '2027-03-29', lastDate: '2027-04-04' }, -1)
    ).toEqual({ firstDate: '2027-03-22', lastDate: '2027-03-28' });
  });
});
