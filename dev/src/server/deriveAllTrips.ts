import type { Context } from '@fobless/server/context';
import { queryRows } from '@fobless/server/db/query';
import { deriveFromRecords } from '@fobless/server/jobs/deriveFromRecords';
import { selectDueCarIds } from '@fobless/server/services/trips/derivation/scheduleQueries';

// The caller's uploads have ended.
const UPLOAD_IDLE_MS = 0;

async function hasUnderivedRecords({ pool, clock }: Context): Promise<boolean> {
  const queuedRanges = await queryRows(
    pool,
    'SELECT FROM changed_record_ranges LIMIT 1'
  );
  const dueCarIds = await selectDueCarIds(pool, UPLOAD_IDLE_MS, clock.now());
  return queuedRanges.length + dueCarIds.length > 0;
}

/** Runs the derivation job, without its interval, until the trips reflect every stored record. */
export async function deriveAllTrips(context: Context): Promise<void> {
  while (await hasUnderivedRecords(context)) {
    await deriveFromRecords(context, UPLOAD_IDLE_MS);
  }
}
