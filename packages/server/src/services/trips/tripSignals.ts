import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';

export function publishTripChanges(
  db: Database,
  carIds: string[]
): Promise<void> {
  return publishSignals(
    db,
    [...new Set(carIds)].map(carId => ({
      type: 'carResourceChanged',
      carId,
      resourceType: 'trips',
    }))
  );
}
