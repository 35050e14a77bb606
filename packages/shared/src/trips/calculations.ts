// Over a shorter distance, the resolution of the sensors dominates the result.
const MIN_CONSUMPTION_DISTANCE_KM = 1;
const CENTS_PER_UNIT = 100;

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns litres per 100 km, or null if the fuel is unknown or the distance is under 1 km. */
export function calculateConsumption(
  fuelLitres: number | null,
  distanceKm: number
): number | null {
  return fuelLitres === null || distanceKm < MIN_CONSUMPTION_DISTANCE_KM
    ? null
    : roundToDecimals((fuelLitres / distanceKm) * 100, 3);
}

/**
 * Splits the integer `total` in proportion to `weights`, into integers that add
 * up to it. The largest remainders are rounded up, and of equal ones the first.
 */
export function apportionInteger(total: number, weights: number[]): number[] {
  const totalWeight = sumValues(weights);
  if (totalWeight === 0) {
    return weights.map(() => 0);
  }
  const parts = weights.map(weight => {
    // Rounding removes the floating-point error that would break a tie.
    const quota = roundToDecimals((total * weight) / totalWeight, 6);
    return {
      floor: Math.floor(quota),
      remainder: roundToDecimals(quota % 1, 6),
    };
  });
  const shortfall = total - sumValues(parts.map(part => part.floor));
  const roundedUpParts = new Set(
    [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, shortfall)
  );
  return parts.map(part => part.floor + (roundedUpParts.has(part) ? 1 : 0));
}

/** Returns each distance's share of `totalCost`. The shares add up to it, to the cent. */
export function calculateCostShares(
  totalCost: number,
  distancesKm: number[]
): number[] {
  const totalCents = Math.round(totalCost * CENTS_PER_UNIT);
  return apportionInteger(totalCents, distancesKm).map(
    cents => cents / CENTS_PER_UNIT
  );
}
