// Calendar periods in a car's time zone.
import { TZDate } from '@date-fns/tz';
import type {
  PeriodQuery,
  StatisticsBucket,
  StatisticsInterval,
  TripTotals,
} from '@fobless/shared';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { getISOWeek } from 'date-fns/getISOWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

/** No record is dated outside it. */
export const UNLIMITED_PERIOD: Period = {
  from: '1970-01-01T00:00:00.000Z',
  to: '9999-12-31T00:00:00.000Z',
};

const CHART_LAYOUTS = {
  week: { bucketCount: 8, getStart: startOfISOWeek, add: addWeeks },
  month: { bucketCount: 12, getStart: startOfMonth, add: addMonths },
  year: { bucketCount: 5, getStart: startOfYear, add: addYears },
};

/** `from` is inclusive and `to` is exclusive. */
export interface Period {
  from: string;
  to: string;
}

function formatTimestamp(time: Date | number): string {
  // TZDate's own toISOString writes its offset.
  return new Date(time).toISOString();
}

/** Returns the start of `date` (`YYYY-MM-DD`), or of the month `YYYY-MM`. */
function parseLocalDate(date: string, timeZone: string): TZDate {
  const utcDate = new Date(date);
  return new TZDate(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    timeZone
  );
}

/** Returns the times that are in all of `periods`. A missing bound sets no limit. */
export function intersectPeriods(...periods: Partial<Period>[]): Period {
  const startTimesMs = periods.map(({ from }) =>
    Date.parse(from ?? UNLIMITED_PERIOD.from)
  );
  const endTimesMs = periods.map(({ to }) =>
    Date.parse(to ?? UNLIMITED_PERIOD.to)
  );
  return {
    from: formatTimestamp(Math.max(...startTimesMs)),
    to: formatTimestamp(Math.min(...endTimesMs)),
  };
}

export function resolvePeriod(
  { from, to, month, firstDate, lastDate }: PeriodQuery,
  timeZone: string
): Period {
  const periods: Partial<Period>[] = [{ from, to }];
  if (month) {
    const start = parseLocalDate(month, timeZone);
    const end = startOfDay(addMonths(start, 1));
    periods.push({ from: formatTimestamp(start), to: formatTimestamp(end) });
  }
  if (firstDate) {
    periods.push({
      from: formatTimestamp(parseLocalDate(firstDate, timeZone)),
    });
  }
  if (lastDate) {
    const end = startOfDay(addDays(parseLocalDate(lastDate, timeZone), 1));
    periods.push({ to: formatTimestamp(end) });
  }
  return intersectPeriods(...periods);
}

/** Returns the buckets of a chart, oldest first. The last one holds `now`. */
export function listChartPeriods(
  interval: StatisticsInterval,
  now: Date,
  timeZone: string
): Omit<StatisticsBucket, keyof TripTotals>[] {
  const { bucketCount, getStart, add } = CHART_LAYOUTS[interval];
  const localNow = new TZDate(now, timeZone);
  return Array.from({ length: bucketCount }, (_, index) => {
    const start = getStart(add(localNow, index + 1 - bucketCount));
    const end = getStart(add(start, 1));
    return {
      from: formatTimestamp(start),
      to: formatTimestamp(end),
      firstDate: formatISO(start, { representation: 'date' }),
      lastDate: formatISO(addDays(end, -1), { representation: 'date' }),
      weekNumber: getISOWeek(start),
    };
  });
}
