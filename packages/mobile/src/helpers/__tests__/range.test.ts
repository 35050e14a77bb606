import { estimateRangeKm } from '../range';

const INPUTS = { fuelPct: 69, tankLitres: 50, litresPer100Km: 6.52 };

describe('estimateRangeKm', () => {
  it('rounds 529 km down to 520 km', () => {
    expect(estimateRangeKm(INPUTS)).toBe(520);
  });

  it('returns 0 for an empty tank', () => {
    expect(estimateRangeKm({ ...INPUTS, fuelPct: 0 })).toBe(0);
  });

  it.each(Object.keys(INPUTS))('returns null without %s', name => {
    expect(estimateRangeKm({ ...INPUTS, [name]: null })).toBeNull();
  });
});
