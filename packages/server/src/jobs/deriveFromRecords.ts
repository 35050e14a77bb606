import type { Context } from '../context';
import { runInTransaction } from '../db/query';
import { deriveTimedAlerts } from '../services/alerts/timed/deriveTimedAlerts';
import { scheduleRentalCorrections } from '../services/bookings/timerQueries';
import { claimChangedRanges } from '../services/records/changedRanges';
import { scheduleDerivations } from '../services/trips/derivation/scheduleQueries';
import { updateDueTrips } from '../services/trips/derivation/updateTrips';

// Shorter than the job's interval, so that the run after an upload derives its trips.
const UPLOAD_IDLE_MS = 800;

/**
 * Derives timed alerts and trips from the queue of changed record ranges. Trips
 * have transactions of their own, so that one car cannot hold up the queue.
 */
export async function deriveFromRecords(
  context: Context,
  uploadIdleMs = UPLOAD_IDLE_MS
): Promise<void> {
  const now = context.clock.now();
  const isQueueClaimed = await runInTransaction(context.pool, async db => {
    const ranges = await claimChangedRanges(db);
    if (!ranges) {
      return false;
    }
    await deriveTimedAlerts(db, ranges, now);
    await scheduleRentalCorrections(db, ranges, now);
    await scheduleDerivations(db, ranges, now);
    return true;
  });
  if (isQueueClaimed) {
    await updateDueTrips(context, uploadIdleMs);
  }
}
