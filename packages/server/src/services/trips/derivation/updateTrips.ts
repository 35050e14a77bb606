// Brings the stored trips of the due cars up to date with their records.
import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@fobless/shared';
import type { Context } from '../../../context';
import { runInTransaction } from '../../../db/query';
import type { Database } from '../../../db/query';
import { assignRecognisedDrivers } from '../../drivers/queries';
import { moveTripEdits } from '../editQueries';
import { refreshDailySums } from '../sumQueries';
import { publishTripChanges } from '../tripSignals';
import { deriveTrips } from './deriveTrips';
import { reconcileTrips } from './reconcileTrips';
import type { TripChanges } from './reconcileTrips';
import { selectRecordWindows, selectWindowRecords } from './recordQueries';
import {
  lockPendingCars,
  postponeDerivation,
  selectDueCarIds,
  updateDerivationProgress,
} from './scheduleQueries';
import type { DerivationProgress } from './scheduleQueries';
import { deleteTrips, selectWindowTrips, upsertTrips } from './tripQueries';

const CARS_PER_TRANSACTION = 50;
// The same job derives timed alerts, which must not wait for a fleet's backlog.
const MAX_RUN_DURATION_MS = 500;
const RETRY_DELAY_MS = 10 * SECOND_MS;

async function storeTripChanges(
  db: Database,
  changes: TripChanges[]
): Promise<void> {
  const tripsToStore = changes.flatMap(change => change.tripsToStore);
  const outdatedTrips = changes.flatMap(change => change.outdatedTrips);
  const changedTrips = [...outdatedTrips, ...tripsToStore];
  if (changedTrips.length === 0) {
    return;
  }
  const storedIds = new Set(await upsertTrips(db, tripsToStore));
  for (const merge of changes.flatMap(change => change.merges)) {
    await moveTripEdits(db, merge);
  }
  await deleteTrips(
    db,
    outdatedTrips.map(trip => trip.id).filter(id => !storedIds.has(id))
  );
  await assignRecognisedDrivers(db, [...storedIds]);
  await refreshDailySums(db, changedTrips);
  await publishTripChanges(
    db,
    changedTrips.map(trip => trip.carId)
  );
}

/** Derives one window of each car. Returns the cars that have further windows to derive. */
async function deriveNextWindows(
  db: Database,
  carIds: string[],
  now: Date
): Promise<string[]> {
  const cars = await selectRecordWindows(db, await lockPendingCars(db, carIds));
  const windows = cars.map(car => car.window);
  const parseRecords = await selectWindowRecords(db, windows);
  const storedTrips = await selectWindowTrips(db, windows);

  const changes: TripChanges[] = [];
  const progress: DerivationProgress[] = [];
  for (const car of cars) {
    const { carId, tankLitres, remainingFrom, to } = car;
    const records = parseRecords(carId);
    const { trips, openRun } = deriveTrips(records, tankLitres, now);
    const storedCarTrips = storedTrips.filter(trip => trip.carId === carId);
    changes.push(reconcileTrips(car, trips, storedCarTrips));
    progress.push(
      remainingFrom
        ? { carId, from: remainingFrom, to, dueAt: now }
        : { carId, ...openRun }
    );
    // Lets commands and records through between two cars.
    await setImmediate();
  }
  await storeTripChanges(db, changes);
  await updateDerivationProgress(db, progress);
  return cars.filter(car => car.remainingFrom).map(car => car.carId);
}

/** After a failure, derives each car alone, and postpones only the one that fails again. */
async function deriveIsolatingFailures(
  context: Context,
  carIds: string[]
): Promise<string[]> {
  const { pool, clock, logger } = context;
  const now = clock.now();
  try {
    return await runInTransaction(pool, db =>
      deriveNextWindows(db, carIds, now)
    );
  } catch (error) {
    logger.error({ err: error, carIds }, 'Trip derivation failed');
    for (const carId of carIds) {
      await (carIds.length > 1
        ? deriveIsolatingFailures(context, [carId])
        : postponeDerivation(
            pool,
            carId,
            new Date(now.getTime() + RETRY_DELAY_MS)
          ));
    }
    return [];
  }
}

/** Cars that do not fit in this run stay due for the next. */
export async function updateDueTrips(
  context: Context,
  uploadIdleMs: number
): Promise<void> {
  const queue = await selectDueCarIds(
    context.pool,
    uploadIdleMs,
    context.clock.now()
  );
  const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
  while (queue.length > 0 && performance.now() < deadlineMs) {
    const carIds = queue.splice(0, CARS_PER_TRANSACTION);
    queue.push(...(await deriveIsolatingFailures(context, carIds)));
  }
}
