import { queryRow } from '../db/query';
import type { Database } from '../db/query';

/** Returns the row count of each queue, by the queue's name. */
export function selectQueueLengths(
  db: Database
): Promise<Record<string, number>> {
  return queryRow(
    db,
    `SELECT (SELECT count(*) FROM commands WHERE state IN ('queued', 'sent', 'acked')) AS commands,
            (SELECT count(*) FROM deliveries WHERE state = 'pending') AS deliveries,
            (SELECT count(*) FROM changed_record_ranges) AS record_ranges`
  );
}
