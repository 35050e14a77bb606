// A sheet of trips with their totals, and a sheet of edits.
import { PassThrough } from 'node:stream';
import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { TRIP_PURPOSES } from '@fobless/shared';
import type {
  LogbookTotals,
  Trip,
  TripPurpose,
  TripTotals,
} from '@fobless/shared';
import ExcelJS from 'exceljs';
import type { LogbookTexts } from '../../i18n/logbook';
import type { PurposeSums, TripSums } from '../trips/sumQueries';
import { calculateLogbookTotals } from '../trips/totals';
import { createEditColumns, createTripColumns } from './columns';
import type { CellValue, Column } from './columns';
import type { Logbook, NumberedTrip } from './Logbook';
import { XlsxTable } from './XlsxTable';

// A row is slow to write, and each of a command's queries can wait for this many.
const TRIPS_PER_EVENT_LOOP_TURN = 5;

const ZERO_SUMS: TripSums = {
  tripCount: 0,
  distanceKm: 0,
  fuelLitres: 0,
  distanceWithFuelKm: 0,
  cost: 0,
  tripCountWithCost: 0,
};

/** Totals come from the written rows, so they match them even if a trip changes meanwhile. */
function addTripToSums(
  sums: TripSums,
  trip: Trip,
  currency: string
): PurposeSums {
  const cost = trip.currency === currency ? trip.cost : null;
  return {
    purpose: trip.purpose,
    tripCount: sums.tripCount + 1,
    distanceKm: sums.distanceKm + trip.distanceKm,
    fuelLitres: sums.fuelLitres + (trip.fuelLitres ?? 0),
    distanceWithFuelKm:
      sums.distanceWithFuelKm +
      (trip.fuelLitres === null ? 0 : trip.distanceKm),
    cost: sums.cost + (cost ?? 0),
    tripCountWithCost: sums.tripCountWithCost + (cost === null ? 0 : 1),
  };
}

function getRowValues<Row>(columns: Column<Row>[], row: Row): CellValue[] {
  return columns.map(column => column.getValue(row));
}

function writeTotals(
  table: XlsxTable,
  columns: Column<NumberedTrip>[],
  totals: LogbookTotals,
  texts: LogbookTexts
): void {
  function getTotalValues(label: string, rowTotals: TripTotals): CellValue[] {
    return columns.map(({ header, getTotal }) =>
      header === texts.columns.destination
        ? label
        : (getTotal?.(rowTotals) ?? null)
    );
  }

  table.writeRow(getTotalValues(texts.total, totals), 'total');
  for (const purpose of TRIP_PURPOSES) {
    table.writeRow(
      getTotalValues(texts.purposes[purpose], totals.byPurpose[purpose]),
      'subtotal'
    );
  }
  table.writeCaption(null);
  table.writeCaption(
    `${texts.tripCount}: ${totals.tripCount} · ${texts.tripsWithoutCost}: ${totals.tripCountWithoutCost}`
  );
}

async function writeWorkbook(
  logbook: Logbook,
  stream: PassThrough
): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
  });
  workbook.creator = workbook.lastModifiedBy = 'Fobless';

  const { car, texts, subtitle } = logbook;
  function addTable(sheetName: string, columns: Column<never>[]): XlsxTable {
    const title = `${sheetName} · ${car.make} ${car.model} · ${car.plate}`;
    return new XlsxTable(workbook, { sheetName, title, subtitle }, columns);
  }
  const tripColumns = createTripColumns(logbook);
  const editColumns = createEditColumns(logbook);
  const tripTable = addTable(texts.title, tripColumns);
  const editTable = addTable(texts.edits, editColumns);

  const sumsByPurpose = new Map<TripPurpose, PurposeSums>();
  for await (const trips of logbook.tripBatches) {
    if (stream.destroyed) {
      return;
    }
    for (const trip of trips) {
      tripTable.writeRow(
        getRowValues(tripColumns, trip),
        trip.odometerGapKm === null ? 'plain' : 'warning'
      );
      const sums = sumsByPurpose.get(trip.purpose) ?? ZERO_SUMS;
      sumsByPurpose.set(trip.purpose, addTripToSums(sums, trip, car.currency));
      if (trip.number % TRIPS_PER_EVENT_LOOP_TURN === 0) {
        await setImmediate();
      }
    }
    for (const edit of await logbook.listEdits(trips)) {
      editTable.writeRow(getRowValues(editColumns, edit), 'plain');
    }
  }
  writeTotals(
    tripTable,
    tripColumns,
    calculateLogbookTotals([...sumsByPurpose.values()], car.currency),
    texts
  );
  await workbook.commit();
}

export function createXlsxStream(logbook: Logbook): Readable {
  const stream = new PassThrough();
  writeWorkbook(logbook, stream).catch((cause: unknown) => {
    stream.destroy(
      new Error(`Writing the logbook of car ${logbook.car.id} failed`, {
        cause,
      })
    );
  });
  return stream;
}
