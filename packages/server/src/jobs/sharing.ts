import { SECOND_MS } from '@fobless/shared';
import { runInTransaction } from '../db/query';
import type { Database } from '../db/query';
import { recordExpiries } from '../services/access/changeAccess';
import { selectCarsWithNewExpiries } from '../services/access/queries';
import { fireBookingTimers } from '../services/bookings/fireTimers';
import { selectCarsWithDueTimers } from '../services/bookings/timerQueries';
import { lockCar } from '../services/cars/queries';
import type { Job } from './startJob';

/**
 * Handles each due car under the lock that requests take, so that neither a
 * request nor another process interleaves. A failure delays no other car.
 */
function createCarDeadlineJob(
  name: string,
  selectDueCars: (db: Database, now: Date) => Promise<{ carId: string }[]>,
  handleCar: (db: Database, carId: string, now: Date) => Promise<void>
): Job {
  return {
    name,
    intervalMs: SECOND_MS,
    async run({ pool, clock, logger }) {
      for (const { carId } of await selectDueCars(pool, clock.now())) {
        await runInTransaction(pool, async db => {
          await lockCar(db, carId);
          await handleCar(db, carId, clock.now());
        }).catch((error: unknown) => {
          logger.error(
            { err: error, job: name, carId },
            'Job failed for a car'
          );
        });
      }
    },
  };
}

export const sharingJobs: Job[] = [
  createCarDeadlineJob(
    'bookingTimers',
    selectCarsWithDueTimers,
    fireBookingTimers
  ),
  createCarDeadlineJob(
    'accessExpiries',
    selectCarsWithNewExpiries,
    recordExpiries
  ),
];
