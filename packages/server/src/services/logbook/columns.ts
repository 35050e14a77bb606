// The logbook's columns, for both file formats.
import {
  isCostKnown,
  isFuelKnown,
  roundToDecimals,
  tripPurposeSchema,
} from '@fobless/shared';
import type { TripEdit, TripTotals } from '@fobless/shared';
import type { LogbookTexts } from '../../i18n/logbook';
import {
  convertToLocalDate,
  convertToLocalTime,
  TIME_PATTERN,
} from './localTime';
import type { Logbook, LogbookEdit, NumberedTrip } from './Logbook';

export type CellValue = string | number | Date | null;

export interface Column<Row> {
  header: string;
  /** In characters. */
  width: number;
  /** Set for a column of numbers. */
  decimalCount?: number;
  /** Set for a column of local times. */
  timePattern?: string;
  getValue: (row: Row) => CellValue;
  getTotal?: (totals: TripTotals) => number | null;
}

export function createTripColumns({
  car,
  texts,
}: Logbook): Column<NumberedTrip>[] {
  const headers = texts.columns;

  function createTimeColumn(
    header: string,
    field: 'startAt' | 'endAt'
  ): Column<NumberedTrip> {
    return {
      header,
      width: 10,
      timePattern: TIME_PATTERN,
      getValue: trip => convertToLocalTime(trip[field], car.timeZone),
    };
  }

  function createOdometerColumn(
    field: 'startKm' | 'endKm' | 'odometerGapKm'
  ): Column<NumberedTrip> {
    return {
      header: headers[field],
      width: 13,
      decimalCount: 1,
      getValue: trip => trip[field],
    };
  }

  return [
    {
      header: headers.number,
      width: 7,
      decimalCount: 0,
      getValue: trip => trip.number,
    },
    {
      header: headers.date,
      width: 12,
      timePattern: texts.notation.datePattern,
      getValue: trip => convertToLocalDate(trip.startAt, car.timeZone),
    },
    createTimeColumn(headers.startTime, 'startAt'),
    createTimeColumn(headers.endTime, 'endAt'),
    {
      header: headers.driver,
      width: 18,
      getValue: trip => trip.driverName ?? texts.unknownDriver,
    },
    { header: headers.origin, width: 20, getValue: trip => trip.origin },
    {
      header: headers.destination,
      width: 20,
      getValue: trip => trip.destination,
    },
    createOdometerColumn('startKm'),
    createOdometerColumn('endKm'),
    {
      header: headers.distanceKm,
      width: 12,
      decimalCount: 1,
      getValue: trip => trip.distanceKm,
      getTotal: totals => totals.distanceKm,
    },
    {
      header: headers.fuelLitres,
      width: 12,
      decimalCount: 2,
      getValue: trip => trip.fuelLitres,
      getTotal: totals => (isFuelKnown(totals) ? totals.fuelLitres : null),
    },
    {
      header: headers.litresPer100Km,
      width: 14,
      decimalCount: 1,
      getValue: ({ litresPer100Km }) =>
        litresPer100Km === null ? null : roundToDecimals(litresPer100Km, 1),
      getTotal: totals => totals.litresPer100Km,
    },
    {
      header: `${headers.cost} (${car.currency})`,
      width: 12,
      decimalCount: 2,
      // A cost in an earlier currency of the car is text, so that no sum includes it.
      getValue: ({ cost, currency }) =>
        cost === null || currency === car.currency
          ? cost
          : `${formatDecimal(cost, texts)} ${currency}`,
      getTotal: totals => (isCostKnown(totals) ? totals.cost : null),
    },
    {
      header: headers.purpose,
      width: 14,
      getValue: trip => texts.purposes[trip.purpose],
    },
    { header: headers.note, width: 28, getValue: trip => trip.note },
    createOdometerColumn('odometerGapKm'),
  ];
}

export function formatDecimal(
  value: number,
  { notation }: LogbookTexts
): string {
  return String(value).replace('.', notation.decimalSeparator);
}

function formatEditValue(
  field: TripEdit['field'],
  value: string | null,
  texts: LogbookTexts
): string {
  return field === 'purpose'
    ? texts.purposes[tripPurposeSchema.parse(value)]
    : (value ?? texts.unknownDriver);
}

export function createEditColumns({
  car,
  texts,
}: Logbook): Column<LogbookEdit>[] {
  const { columns: headers, notation } = texts;
  return [
    {
      header: headers.tripNumber,
      width: 11,
      decimalCount: 0,
      getValue: edit => edit.trip.number,
    },
    {
      header: headers.tripDate,
      width: 14,
      timePattern: notation.datePattern,
      getValue: edit => convertToLocalDate(edit.trip.startAt, car.timeZone),
    },
    {
      header: headers.editedAt,
      width: 18,
      timePattern: `${notation.datePattern} ${TIME_PATTERN}`,
      getValue: edit => convertToLocalTime(edit.editedAt, car.timeZone),
    },
    {
      header: headers.editor,
      width: 22,
      getValue: edit => edit.editorName ?? texts.deletedUser,
    },
    { header: headers.field, width: 16, getValue: edit => headers[edit.field] },
    {
      header: headers.oldValue,
      width: 36,
      getValue: edit => formatEditValue(edit.field, edit.oldValue, texts),
    },
    {
      header: headers.newValue,
      width: 36,
      getValue: edit => formatEditValue(edit.field, edit.newValue, texts),
    },
  ];
}
