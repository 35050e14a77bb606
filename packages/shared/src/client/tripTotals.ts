// The server sums unknown values to 0, which must not be shown as a result.
import type { TripTotals } from '../trips';

export function isCostKnown({
  tripCount,
  tripCountWithoutCost,
}: Pick<TripTotals, 'tripCount' | 'tripCountWithoutCost'>): boolean {
  return tripCount === 0 || tripCountWithoutCost < tripCount;
}

export function isFuelKnown({
  tripCount,
  fuelLitres,
  litresPer100Km,
}: TripTotals): boolean {
  return tripCount === 0 || fuelLitres > 0 || litresPer100Km !== null;
}
