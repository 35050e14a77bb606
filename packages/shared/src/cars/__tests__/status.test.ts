import { describe, expect, it } from 'vitest';
import { getStatusWarning, isStatusStale } from '..';

describe('isStatusStale', () => {
  it.each([
    ['2027-01-08T11:50:00Z', false],
    ['2027-01-08T11:49:59Z', true],
    [null, true],
  ])('at 12:00, for a status of %s, is %s', (updatedAt, expected) => {
    expect(isStatusStale({ updatedAt }, new Date('2027-01-08T12:00:00Z'))).toBe(
      expected
    );
  });
});

describe('getStatusWarning', () => {
  it.each([
    [{ engineOn: false, locked: false }, 'unlockedParked'],
    [{ engineOn: false, locked: null }, null],
    [{ engineOn: null, locked: false }, null],
    [
      { engineOn: true, speedKmh: 0, isDriverRecognised: false },
      'runningWithoutDriver',
    ],
    [{ engineOn: true, speedKmh: 0, isDriverRecognised: true }, null],
    [{ engineOn: true, speedKmh: 50, isDriverRecognised: false }, null],
  ])('for %j is %s', (status, expected) => {
    expect(getStatusWarning(status)).toBe(expected);
  });
});
