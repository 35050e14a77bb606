// Numbers and times as the user's language writes them. Times are in the car's time zone.
import { cacheByOptions, capitalizeText, splitDuration } from '@fobless/shared';
import type { TFunction } from 'i18next';
import { getCalendarUnit } from '../helpers/periods';
import type { DateRange } from '../helpers/periods';

export interface Formatters {
  formatPercent: (percent: number) => string;
  /** `1,200.0`: always one decimal, so that a column lines up. */
  formatDecimal: (value: number) => string;
  formatDistance: (distanceKm: number) => string;
  /** This and the next two return a dash for null, which is an unknown value. */
  formatFuel: (litres: number | null) => string;
  formatConsumption: (litresPer100Km: number | null) => string;
  /** Has two decimals in every currency, as the server's amounts do, so that shown shares add up. */
  formatMoney: (amount: number | null, currency: string) => string;
  formatDuration: (durationMs: number) => string;
  formatTime: (time: string) => string;
  /** `30 Dec` */
  formatDay: (time: string) => string;
  formatWeekday: (time: string) => string;
  formatYear: (time: string) => string;
  /** `30 December 2026` */
  formatFullDate: (time: string) => string;
  /** `30 Dec 2026, 15:05` */
  formatDateTime: (time: string) => string;
  /** `December 2026`, `2026` or `1–15 Dec 2026` */
  formatDateRange: (range: DateRange) => string;
}

const UNKNOWN_VALUE = '–';

const DATE_OPTIONS_BY_UNIT = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  quarter: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} as const;

export function createFormatters(
  languageTag: string,
  timeZone: string,
  t: TFunction
): Formatters {
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(languageTag, options)
  );
  const getZonedFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, { timeZone, ...options })
  );

  function formatZoned(
    time: string,
    options: Intl.DateTimeFormatOptions
  ): string {
    return getZonedFormat(options).format(new Date(time));
  }

  function formatDecimal(value: number): string {
    return getNumberFormat({
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }).format(value);
  }

  function formatQuantity(value: number | null, unit: string): string {
    return value === null
      ? UNKNOWN_VALUE
      : `${formatDecimal(value)}\u00A0${unit}`;
  }

  function formatDuration(durationMs: number): string {
    const { hours, minutes } = splitDuration(durationMs);
    return hours > 0
      ? t('common.units.hoursAndMinutes', { hours, minutes })
      : t('common.units.minutes', { minutes });
  }

  function formatDateRange(range: DateRange): string {
    // A date without a time parses as UTC.
    const format = getZonedFormat({
      ...DATE_OPTIONS_BY_UNIT[getCalendarUnit(range)],
      timeZone: 'UTC',
    });
    return capitalizeText(
      format.formatRange(new Date(range.firstDate), new Date(range.lastDate))
    );
  }

  return {
    formatPercent: percent =>
      getNumberFormat({ style: 'percent' }).format(percent / 100),
    formatDecimal,
    formatDistance: distanceKm => formatQuantity(distanceKm, 'km'),
    formatFuel: litres => formatQuantity(litres, t('common.units.litres')),
    formatConsumption: litresPer100Km =>
      formatQuantity(litresPer100Km, `${t('common.units.litres')}/100\u00A0km`),
    formatMoney: (amount, currency) =>
      amount === null
        ? UNKNOWN_VALUE
        : getNumberFormat({
            style: 'currency',
            currency,
            minimumFractionDigits: 2,
          }).format(amount),
    formatDuration,
    formatTime: time => formatZoned(time, { timeStyle: 'short' }),
    formatDay: time => formatZoned(time, { day: 'numeric', month: 'short' }),
    formatWeekday: time => formatZoned(time, { weekday: 'short' }),
    formatYear: time => formatZoned(time, { year: 'numeric' }),
    formatFullDate: time => formatZoned(time, { dateStyle: 'long' }),
    formatDateTime: time =>
      formatZoned(time, { dateStyle: 'medium', timeStyle: 'short' }),
    formatDateRange,
  };
}
