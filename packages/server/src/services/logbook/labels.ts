// Says which trips an exported logbook holds.
import type { TripDriver } from '@fobless/shared';
import type { LogbookTexts } from '../../i18n/logbook';
import { UNLIMITED_PERIOD } from '../trips/periods';
import { canViewAllTrips } from '../trips/tripSelection';
import type { TripSelection } from '../trips/tripSelection';
import { convertToLocalTime, formatLocalTime, TIME_PATTERN } from './localTime';

/** Returns the period's first and last day, or null for an end without a limit. */
function formatPeriodDays(
  { period, car }: TripSelection,
  pattern: string
): (string | null)[] {
  const timesMs = [
    period.from === UNLIMITED_PERIOD.from ? null : Date.parse(period.from),
    period.to === UNLIMITED_PERIOD.to ? null : Date.parse(period.to) - 1,
  ];
  return timesMs.map(timeMs =>
    timeMs === null
      ? null
      : formatLocalTime(convertToLocalTime(timeMs, car.timeZone), pattern)
  );
}

export function createSubtitle(
  selection: TripSelection,
  texts: LogbookTexts,
  drivers: TripDriver[],
  now: Date
): string {
  const { car, access, purpose } = selection;
  const driverUserId =
    selection.driverUserId ?? (canViewAllTrips(access) ? null : access.userId);
  const { datePattern } = texts.notation;
  const days = formatPeriodDays(selection, datePattern);
  const period = days.some(Boolean)
    ? days.map(day => day ?? '…').join(' – ')
    : texts.allTrips;
  const driverName =
    drivers.find(({ id }) => id === driverUserId)?.displayName ??
    texts.unknownDriver;
  const exportedAt = formatLocalTime(
    convertToLocalTime(now, car.timeZone),
    `${datePattern} ${TIME_PATTERN}`
  );
  return [
    `${texts.period}: ${period}`,
    driverUserId && `${texts.columns.driver}: ${driverName}`,
    purpose && `${texts.columns.purpose}: ${texts.purposes[purpose]}`,
    `${texts.timeZone}: ${car.timeZone}`,
    `${texts.exportedAt}: ${exportedAt}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns a name in ASCII without an extension, such as `Kniha-jizd-4AX-2291-2026-12-01-2026-12-31`. */
export function createFileName(
  selection: TripSelection,
  texts: LogbookTexts
): string {
  return [
    texts.title,
    selection.car.plate,
    ...formatPeriodDays(selection, 'yyyy-MM-dd'),
  ]
    .join(' ')
    .normalize('NFD')
    .replace(/[^\w -]/g, '')
    .trim()
    .replace(/ +/g, '-');
}
