import { describe, expect, it } from 'vitest';
import { parseFilters, serializeFilters } from '../filters';

function parseSearch(search) {
  return parseFilters(new URLSearchParams(search), 'car-1', '2027-01-08');
}

describe('filters in the URL', () => {
  it.each([
    { period: null },
    { period: { firstDate: '2026-12-05', lastDate: '2026-12-05' } },
    { period: null, driverUserId: 'unknown', purpose: 'unset' },
  ])('reads back %j', fields => {
    const filters = { carId: 'car-1', ...fields };

    expect(parseSearch(serializeFilters(filters))).toEqual(filters);
  });

  it.each([
    '',
    'period=2026-12-01',
    'period=2026-12-31_2026-12-01',
    'period=2026-02-01_2026-02-30',
    'driver=anna&purpose=holiday',
  ])('falls back to all trips of this month for "%s"', search => {
    expect(parseSearch(search)).toEqual({
      carId: 'car-1',
      period: { firstDate: '2027-01-01', lastDate: '2027-01-31' },
    });
  });
});
