import type { SeedContext } from './SeedContext';

export async function seedUnpairedTracker({
  fleet,
}: SeedContext): Promise<void> {
  await fleet.createTracker(
    { tier: 'exclusive', addOns: ['climate', 'siren'] },
    { lat: 50.0755, lon: 14.4378, fuelPct: 57, odometerKm: 91_340 }
  );
}
