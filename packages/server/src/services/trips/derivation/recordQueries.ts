// Reads records in windows that reach from one engine-off record to another.
// No trip crosses such a record, so a window gives the same trips as all records would.
import { queryRows } from '../../../db/query';
import type { Database } from '../../../db/query';
import type { ChangedRange } from '../../records/changedRanges';
import type { TripRecord } from './consistentReadings';

// A window ends at the first engine-off record after this many changed ones,
// so that a long backlog takes turns with other cars and with commands.
const MAX_CHANGED_RECORD_COUNT = 500;

/** The keys of the first and the last record. A time is infinite if the window is open at that end. */
export interface RecordWindow {
  carId: string;
  startAt: string;
  startSequenceNumber: number;
  endAt: string;
  endSequenceNumber: number;
}

/** The JSON array of windows in $1, as a table. */
export const WINDOWS = `
  json_to_recordset($1) AS windows (
    "carId" uuid, "startAt" timestamptz, "startSequenceNumber" bigint,
    "endAt" timestamptz, "endSequenceNumber" bigint)`;

interface WindowRow {
  window: RecordWindow;
  /** Where the next window must start, if this one does not cover the whole range. */
  remainingFrom: string | null;
}

/** Adds to each range the window with the trips that its records can change. */
export async function selectRecordWindows<Range extends ChangedRange>(
  db: Database,
  ranges: Range[]
): Promise<(Range & WindowRow)[]> {
  const rows = await queryRows<WindowRow>(
    db,
    `SELECT json_build_object(
              'carId', "carId",
              'startAt', coalesce(first.recorded_at, '-infinity'),
              'startSequenceNumber', coalesce(first.sequence_number, 0),
              'endAt', coalesce(last.recorded_at, 'infinity'),
              'endSequenceNumber', coalesce(last.sequence_number, 0)) AS "window",
            CASE WHEN last.recorded_at <= "to" THEN last.recorded_at END AS "remainingFrom"
     FROM json_to_recordset($1) AS ranges ("carId" uuid, "from" timestamptz, "to" timestamptz)
     LEFT JOIN LATERAL (
       SELECT recorded_at, sequence_number FROM records
       WHERE car_id = "carId" AND recorded_at < "from" AND NOT engine_on
       ORDER BY recorded_at DESC, sequence_number DESC
       LIMIT 1) AS first ON true
     LEFT JOIN LATERAL (
       SELECT recorded_at FROM records
       WHERE car_id = "carId" AND recorded_at BETWEEN "from" AND "to"
       ORDER BY recorded_at
       OFFSET ${MAX_CHANGED_RECORD_COUNT} LIMIT 1) AS cutoff ON true
     LEFT JOIN LATERAL (
       SELECT recorded_at, sequence_number FROM records
       WHERE car_id = "carId" AND recorded_at > coalesce(cutoff.recorded_at, "to") AND NOT engine_on
       ORDER BY recorded_at, sequence_number
       LIMIT 1) AS last ON true`,
    [JSON.stringify(ranges)]
  );
  return ranges.flatMap(range => {
    const row = rows.find(({ window }) => window.carId === range.carId);
    return row ? [{ ...range, ...row }] : [];
  });
}

/**
 * Returns a function that gives the records of a car's window, in order. It parses
 * them when called, because all cars' records at once would hold up the event loop.
 */
export async function selectWindowRecords(
  db: Database,
  windows: RecordWindow[]
): Promise<(carId: string) => TripRecord[]> {
  const rows = await queryRows<{ carId: string; records: string | null }>(
    db,
    `SELECT "carId", (
       SELECT json_agg(window_records)::text FROM (
         SELECT round(date_part('epoch', recorded_at) * 1000) AS "timeMs",
                sequence_number AS "sequenceNumber",
                -- Removes an engine state that was only assumed.
                CASE WHEN engine_on IS NULL THEN (status::jsonb - 'engineOn')::json ELSE status END AS status
         FROM records
         WHERE car_id = "carId" AND recorded_at BETWEEN "startAt" AND "endAt"
           AND (recorded_at > "startAt" OR sequence_number >= "startSequenceNumber")
           AND (recorded_at < "endAt" OR sequence_number <= "endSequenceNumber")
         ORDER BY recorded_at, sequence_number, reported_at) AS window_records
     ) AS records
     FROM ${WINDOWS}`,
    [JSON.stringify(windows)]
  );
  return carId => {
    const row = rows.find(candidate => candidate.carId === carId);
    // The statement above made the JSON.
    return JSON.parse(row?.records ?? '[]') as TripRecord[];
  };
}

/** Returns the car's latest engine-off record and every record after it. */
export async function selectRecordsSinceEngineOff(
  db: Database,
  carId: string
): Promise<TripRecord[]> {
  const rows = await selectRecordWindows(db, [
    { carId, from: 'infinity', to: 'infinity' },
  ]);
  const parseRecords = await selectWindowRecords(
    db,
    rows.map(row => row.window)
  );
  return parseRecords(carId);
}
