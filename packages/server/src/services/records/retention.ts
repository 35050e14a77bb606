// Deletes raw records RECORD_RETENTION_DAYS after they were received. Trips stay whole.
import { DAY_MS } from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import { deleteDerivationsOfDeletedCars } from '../trips/derivation/scheduleQueries';
import {
  deleteExpiredRecords,
  lockDerivedCars,
  selectCarIdsWithRecords,
} from './retentionQueries';

// Both keep a transaction short, because the derivation of its cars waits for it.
const CARS_PER_TRANSACTION = 100;
const RECORDS_PER_TRANSACTION = 10_000;

export async function purgeExpiredRecords({
  pool,
  clock,
  config,
}: Context): Promise<void> {
  const receivedBefore = new Date(
    clock.now().getTime() - config.RECORD_RETENTION_DAYS * DAY_MS
  );
  await deleteDerivationsOfDeletedCars(pool);
  const queue = await selectCarIdsWithRecords(pool);
  while (queue.length > 0) {
    const carIds = queue.splice(0, CARS_PER_TRANSACTION);
    const deletedCount = await runInTransaction(pool, async db =>
      deleteExpiredRecords(
        db,
        await lockDerivedCars(db, carIds, receivedBefore),
        receivedBefore,
        RECORDS_PER_TRANSACTION
      )
    );
    if (deletedCount === RECORDS_PER_TRANSACTION) {
      queue.push(...carIds);
    }
  }
}
