// A fuel gauge wobbles by a few percent, so a finer figure would be false precision.
const RANGE_STEP_KM = 10;

interface RangeInputs {
  fuelPct: number | null;
  tankLitres: number | null;
  litresPer100Km: number | null;
}

/** Returns the range, rounded down, or null unless all three inputs are known. */
export function estimateRangeKm({
  fuelPct,
  tankLitres,
  litresPer100Km,
}: RangeInputs): number | null {
  if (fuelPct === null || tankLitres === null || !litresPer100Km) {
    return null;
  }
  const rangeKm = (fuelPct * tankLitres) / litresPer100Km;
  return Math.floor(rangeKm / RANGE_STEP_KM) * RANGE_STEP_KM;
}
