import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateConsumption,
  calculateCostShares,
  sumValues,
} from '../calculations';

describe('calculateConsumption', () => {
  it.each([
    [6.5, 100, 6.5],
    [0.1, 1, 10],
    [0.1, 0.99, null],
    [null, 100, null],
  ])('for %s L over %s km returns %s', (fuelLitres, distanceKm, expected) => {
    expect(calculateConsumption(fuelLitres, distanceKm)).toBe(expected);
  });
});

describe('calculateCostShares', () => {
  function assertForAnyShares(check) {
    const distanceKm = fc.integer({ min: 100, max: 1e8 }).map(n => n / 1000);
    fc.assert(
      fc.property(
        fc.nat(),
        fc.array(distanceKm, { minLength: 1, maxLength: 30 }),
        (totalCents, distancesKm) => {
          const shares = calculateCostShares(totalCents / 100, distancesKm);
          const sharesCents = shares.map(share => Math.round(share * 100));
          check({ totalCents, distancesKm, sharesCents });
        }
      ),
      { seed: 1, numRuns: 1000 }
    );
  }

  it('gives a tied cent to the first share', () => {
    expect(calculateCostShares(128.7, [600, 360, 180, 60])).toEqual([
      64.35, 38.61, 19.31, 6.43,
    ]);
  });

  it('returns shares that add up to the total', () => {
    assertForAnyShares(({ totalCents, sharesCents }) => {
      expect(sumValues(sharesCents)).toBe(totalCents);
    });
  });

  it('keeps each share within a cent of its exact value', () => {
    assertForAnyShares(({ totalCents, distancesKm, sharesCents }) => {
      const centsPerKm = totalCents / sumValues(distancesKm);
      const errors = sharesCents.map((cents, index) =>
        Math.abs(cents - distancesKm[index] * centsPerKm)
      );
      expect(Math.max(...errors)).toBeLessThan(1);
    });
  });
});
