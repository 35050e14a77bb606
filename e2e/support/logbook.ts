import { deriveAllTrips } from '@fobless/dev/src/server/deriveAllTrips';
import { storeRecords } from '@fobless/server/services/records/storeRecords';
import { HOUR_MS } from '@fobless/shared';

const FIRST_START_MS = Date.parse('2024-03-01T08:00:00Z');
const TRIP_INTERVAL_HOURS = 12;

export const MARCH_2024 = '?period=2024-03-01_2024-03-31';

/**
 * Pairs a car with two trips a day from 1 March 2024: each a loop of one hour,
 * 100 km and 6.5 L, and `gapKm` after the one before.
 */
export async function createLogbook(
  { stack, backend },
  { tripCount = 2, gapKm = 0, details } = {}
) {
  const pairing = await backend.pairCar({ details });
  const records = Array.from({ length: tripCount }).flatMap((_trip, index) =>
    [0, 1].map(progress => ({
      unitId: pairing.car.unitId,
      sequenceNumber: progress,
      recordedAt: new Date(
        FIRST_START_MS + (index * TRIP_INTERVAL_HOURS + progress) * HOUR_MS
      ).toISOString(),
      status: {
        engineOn: progress === 0,
        odometerKm: 1000 + (index + progress) * 100 + index * gapKm,
        fuelConsumedLitres: 100 + (index + progress) * 6.5,
        lat: 50.08,
        lon: 14.42,
      },
    }))
  );
  await storeRecords(stack.server.context, records);
  await deriveAllTrips(stack.server.context);
  return pairing;
}
