// The filters live in the URL, so that a view can be bookmarked and sent.
import { periodQuerySchema, tripFilterSchema } from '@fobless/shared';
import type { TripPurpose } from '@fobless/shared';
import { z } from 'zod';
import { getCalendarRange } from './periods';
import type { DateRange } from './periods';

export interface Filters {
  carId: string;
  /** Null for all time. */
  period: DateRange | null;
  driverUserId?: string;
  purpose?: TripPurpose;
}

const ALL_TIME = 'all';
const RANGE_SEPARATOR = '_';

export const dateRangeSchema = periodQuerySchema.pipe(
  z.object({ firstDate: z.string(), lastDate: z.string() })
);

export function serializePeriod(period: DateRange | null): string {
  return period
    ? period.firstDate + RANGE_SEPARATOR + period.lastDate
    : ALL_TIME;
}

/** Returns the month of `today` for text that is no period. */
export function parsePeriod(text: string, today: string): DateRange | null {
  if (text === ALL_TIME) {
    return null;
  }
  const [firstDate, lastDate] = text.split(RANGE_SEPARATOR);
  return (
    dateRangeSchema.safeParse({ firstDate, lastDate }).data ??
    getCalendarRange('month', today)
  );
}

/** Ignores each parameter that is invalid. */
export function parseFilters(
  searchParams: URLSearchParams,
  carId: string,
  today: string
): Filters {
  const { driverUserId, purpose } = tripFilterSchema.shape;
  return {
    carId,
    period: parsePeriod(searchParams.get('period') ?? '', today),
    driverUserId: driverUserId.safeParse(searchParams.get('driver')).data,
    purpose: purpose.safeParse(searchParams.get('purpose')).data,
  };
}

/** Returns a URL's query, without the question mark. */
export function serializeFilters({
  carId,
  period,
  driverUserId,
  purpose,
}: Filters): string {
  return new URLSearchParams({
    car: carId,
    period: serializePeriod(period),
    ...(driverUserId && { driver: driverUserId }),
    ...(purpose && { purpose }),
  }).toString();
}

/** Returns the part of a URL's query that carries over between the logbook and the usage. */
export function getCarAndPeriodSearch(searchParams: URLSearchParams): string {
  const entries = [...searchParams].filter(
    ([name]) => name === 'car' || name === 'period'
  );
  return new URLSearchParams(entries).toString();
}
