// Ranges of calendar days. The server resolves them in the car's time zone.
import { tz } from '@date-fns/tz';
import {
  addDays,
  addMonths,
  addQuarters,
  addYears,
  differenceInCalendarDays,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  formatISO,
  isSameYear,
  parseISO,
  startOfMonth,
  startOfQuarter,
  startOfYear,
} from 'date-fns';

/** Both dates are inclusive, and written as `2026-12-31`. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

const CALENDAR_UNITS = ['month', 'quarter', 'year'] as const;
type CalendarUnit = (typeof CALENDAR_UNITS)[number];

const OPERATIONS_BY_UNIT = {
  month: { addUnits: addMonths, getStart: startOfMonth, getEnd: endOfMonth },
  quarter: {
    addUnits: addQuarters,
    getStart: startOfQuarter,
    getEnd: endOfQuarter,
  },
  year: { addUnits: addYears, getStart: startOfYear, getEnd: endOfYear },
};

export const PERIOD_PRESETS = [
  { name: 'thisMonth', unit: 'month', offset: 0 },
  { name: 'lastMonth', unit: 'month', offset: -1 },
  { name: 'thisQuarter', unit: 'quarter', offset: 0 },
  { name: 'lastQuarter', unit: 'quarter', offset: -1 },
  { name: 'thisYear', unit: 'year', offset: 0 },
  { name: 'lastYear', unit: 'year', offset: -1 },
] as const;

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function getToday(timeZone: string, now = new Date()): string {
  return formatIsoDate(tz(timeZone)(now));
}

/** Returns the month, quarter or year that is `offset` after the one that holds `date`. */
export function getCalendarRange(
  unit: CalendarUnit,
  date: string,
  offset = 0
): DateRange {
  const { addUnits, getStart, getEnd } = OPERATIONS_BY_UNIT[unit];
  const shiftedDate = addUnits(parseISO(date), offset);
  return {
    firstDate: formatIsoDate(getStart(shiftedDate)),
    lastDate: formatIsoDate(getEnd(shiftedDate)),
  };
}

/** Returns `day` unless the range is exactly one month, quarter or year. */
export function getCalendarUnit({
  firstDate,
  lastDate,
}: DateRange): CalendarUnit | 'day' {
  const matchingUnit = CALENDAR_UNITS.find(unit => {
    const range = getCalendarRange(unit, firstDate);
    return range.firstDate === firstDate && range.lastDate === lastDate;
  });
  return matchingUnit ?? 'day';
}

export function isWithinOneYear({ firstDate, lastDate }: DateRange): boolean {
  return isSameYear(parseISO(firstDate), parseISO(lastDate));
}

/** Returns the range of the same length just before or after `range`. */
export function getAdjacentRange(
  range: DateRange,
  direction: -1 | 1
): DateRange {
  const unit = getCalendarUnit(range);
  if (unit !== 'day') {
    return getCalendarRange(unit, range.firstDate, direction);
  }
  const firstDay = parseISO(range.firstDate);
  const lastDay = parseISO(range.lastDate);
  const offsetDays =
    direction * (differenceInCalendarDays(lastDay, firstDay) + 1);
  return {
    firstDate: formatIsoDate(addDays(firstDay, offsetDays)),
    lastDate: formatIsoDate(addDays(lastDay, offsetDays)),
  };
}
