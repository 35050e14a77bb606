// One header row and one row for each trip, so that any program can import the file.
import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { Options } from 'csv-stringify/sync';
import { createTripColumns, formatDecimal } from './columns';
import type { Column } from './columns';
import { formatLocalTime } from './localTime';
import type { Logbook, NumberedTrip } from './Logbook';

function getField(
  trip: NumberedTrip,
  { getValue, timePattern = '' }: Column<NumberedTrip>
): string | number | null {
  const value = getValue(trip);
  return value instanceof Date ? formatLocalTime(value, timePattern) : value;
}

async function* generateCsvChunks(logbook: Logbook): AsyncGenerator<string> {
  const { texts, tripBatches } = logbook;
  const columns = createTripColumns(logbook);
  const options: Options = {
    delimiter: texts.notation.csvDelimiter,
    record_delimiter: 'windows',
    // A reader may split at any of these, whichever delimiter the file uses.
    quoted_match: /[;\t\r\n]/,
    escape_formulas: true,
    cast: {
      // Unrounded, so that a column adds up to the totals. A minus sign here is no formula.
      number: value => ({
        value: formatDecimal(value, texts),
        escape_formulas: false,
      }),
    },
  };
  yield stringify([columns.map(column => column.header)], {
    ...options,
    bom: true,
  });
  for await (const trips of tripBatches) {
    const rows = trips.map(trip =>
      columns.map(column => getField(trip, column))
    );
    yield stringify(rows, options);
  }
}

export function createCsvStream(logbook: Logbook): Readable {
  return Readable.from(generateCsvChunks(logbook));
}
