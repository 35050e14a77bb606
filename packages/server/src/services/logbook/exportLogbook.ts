import { MINUTE_MS } from '@fobless/shared';
import type { LogbookQuery } from '@fobless/shared';
import type { Context } from '../../context';
import type { Database } from '../../db/query';
import type { Download } from '../../helpers/downloads';
import { LOGBOOK_TEXTS } from '../../i18n/logbook';
import type { CarScope } from '../access/accessControl';
import { selectUser } from '../accounts/userQueries';
import type { RateLimit } from '../rateLimiter';
import { selectTripEdits } from '../trips/editQueries';
import { selectTripsOldestFirst } from '../trips/queries';
import { listTripDrivers } from '../trips/readTrips';
import { requireTripSelection } from '../trips/tripSelection';
import type { TripSelection } from '../trips/tripSelection';
import { canViewEdit, createTripView } from '../trips/tripView';
import { createCsvStream } from './csv';
import { createFileName, createSubtitle } from './labels';
import type { LogbookEdit, NumberedTrip } from './Logbook';
import { createXlsxStream } from './xlsx';

// Each of the ten or so queries of a command can wait for one batch to be formatted.
const TRIPS_PER_BATCH = 25;

const LOGBOOK_EXPORTS_PER_USER: RateLimit = {
  name: 'logbookExports',
  maxCount: 30,
  windowMs: MINUTE_MS,
};

const STREAM_FACTORIES = { csv: createCsvStream, xlsx: createXlsxStream };

/** Holds no connection between batches, so a slow download blocks nobody. */
async function* readTripBatches(
  db: Database,
  selection: TripSelection
): AsyncGenerator<NumberedTrip[]> {
  let trips: NumberedTrip[] = [];
  do {
    const previous = trips.at(-1);
    const rows = await selectTripsOldestFirst(db, selection, {
      cursorTime: previous?.startAt ?? null,
      cursorId: previous?.id ?? null,
      rowLimit: TRIPS_PER_BATCH,
    });
    trips = rows.map((row, index) => ({
      ...createTripView(row, selection.access),
      number: (previous?.number ?? 0) + index + 1,
    }));
    yield trips;
  } while (trips.length === TRIPS_PER_BATCH);
}

async function listVisibleEdits(
  db: Database,
  { access }: TripSelection,
  trips: NumberedTrip[]
): Promise<LogbookEdit[]> {
  const edits = await selectTripEdits(
    db,
    trips.map(trip => trip.id)
  );
  return trips.flatMap(trip =>
    edits
      .filter(
        edit => edit.tripId === trip.id && canViewEdit(edit, trip, access)
      )
      .map(edit => ({ ...edit, trip }))
  );
}

export async function exportLogbook(
  context: Context,
  scope: CarScope,
  query: LogbookQuery
): Promise<Download> {
  const { pool, rateLimiter } = context;
  const selection = await requireTripSelection(pool, scope, query);
  await rateLimiter.countUse(LOGBOOK_EXPORTS_PER_USER, scope.userId);
  const locale = query.locale ?? (await selectUser(pool, scope.userId)).locale;
  const texts = LOGBOOK_TEXTS[locale];
  const { items: drivers } = await listTripDrivers(context, scope);
  return {
    fileName: `${createFileName(selection, texts)}.${query.format}`,
    content: STREAM_FACTORIES[query.format]({
      car: selection.car,
      texts,
      subtitle: createSubtitle(selection, texts, drivers, scope.now),
      tripBatches: readTripBatches(pool, selection),
      listEdits: trips => listVisibleEdits(pool, selection, trips),
    }),
  };
}
