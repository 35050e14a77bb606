import type { Command } from '@fobless/shared';
import type { Database } from '../../db/query';
import { createStatusSignals, publishSignals } from '../../db/signals';
import { updateStartPermitTime } from '../cars/queries';

/** Puts a start permit that the unit has confirmed into the car's status. */
export async function trackStartPermit(
  db: Database,
  { carId, type, state, updatedAt }: Command
): Promise<void> {
  if (type === 'startPermit' && state === 'done') {
    await updateStartPermitTime(db, carId, updatedAt);
    await publishSignals(db, createStatusSignals([carId]));
  }
}
