// Numbers and times as the user's language writes them. Times are in the phone's time zone.
import {
  cacheByOptions,
  capitalizeText,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  splitDuration,
} from '@fobless/shared';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';

type Time = string | Date;

export interface Formatters {
  /** Keeps trailing zeros, so that figures in a list line up: `6.0` beside `6.5`. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** The text of a number field: no grouping, no rounding, and empty for null. */
  formatNumberInput: (value: number | null) => string;
  formatPercent: (percent: number) => string;
  formatDistance: (distanceKm: number, fractionDigits?: number) => string;
  formatVoltage: (volts: number) => string;
  /** Has two decimals in every currency, as the server's amounts do, so that shown shares add up. */
  formatMoney: (amount: number, currency: string) => string;
  /** `Czech koruna` */
  formatCurrencyName: (currency: string) => string;
  /** Formats with any `Intl.DateTimeFormat` options. */
  formatTimeParts: (time: Time, options: Intl.DateTimeFormatOptions) => string;
  /** `9:41` */
  formatTime: (time: Time) => string;
  /** `8 Jan`, with the year unless it is the current one. */
  formatDate: (time: Time) => string;
  /** `9:41` today, and `8 Jan, 9:41` on any other day. */
  formatDateTime: (time: Time) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or `Wednesday 6 January` */
  formatDay: (time: Time) => string;
  /** `January 2027` */
  formatMonth: (time: Time) => string;
  /** `1 h 12 min`, to the nearest minute. */
  formatDuration: (durationMs: number) => string;
  /** `27 min ago` */
  formatAge: (time: Time, now: Date) => string;
}

export function createFormatters(
  languageTag: string,
  t: TFunction
): Formatters {
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(languageTag, options)
  );
  const getTimeFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, options)
  );

  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat({
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(value);
  }

  function formatTimeParts(
    time: Time,
    options: Intl.DateTimeFormatOptions
  ): string {
    return getTimeFormat(options).format(new Date(time));
  }

  function formatTime(time: Time): string {
    return formatTimeParts(time, { hour: 'numeric', minute: '2-digit' });
  }

  function formatDate(time: Time): string {
    const year = isThisYear(time) ? undefined : 'numeric';
    return formatTimeParts(time, { day: 'numeric', month: 'short', year });
  }

  function formatDay(time: Time): string {
    if (isToday(time)) {
      return t('common.today');
    }
    if (isYesterday(time)) {
      return t('common.yesterday');
    }
    if (isTomorrow(time)) {
      return t('common.tomorrow');
    }
    return capitalizeText(
      formatTimeParts(time, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: isThisYear(time) ? undefined : 'numeric',
      })
    );
  }

  function formatDuration(durationMs: number): string {
    const { hours, minutes } = splitDuration(durationMs);
    const hoursText = t('common.duration.hours', { value: hours });
    const minutesText = t('common.duration.minutes', { value: minutes });
    if (hours === 0) {
      return minutesText;
    }
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatAge(time: Time, now: Date): string {
    const ageMs = now.getTime() - new Date(time).getTime();
    if (ageMs < MINUTE_MS) {
      return t('common.age.justNow');
    }
    if (ageMs < HOUR_MS) {
      return t('common.age.minutes', { value: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('common.age.hours', { value: Math.floor(ageMs / HOUR_MS) });
    }
    return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    formatNumber,
    formatNumberInput: value =>
      value === null
        ? ''
        : getNumberFormat({
            useGrouping: false,
            maximumFractionDigits: 10,
          }).format(value),
    formatPercent: percent =>
      getNumberFormat({ style: 'percent' }).format(percent / 100),
    formatDistance: (distanceKm, fractionDigits) =>
      `${formatNumber(distanceKm, fractionDigits)}\u00A0km`,
    formatVoltage: volts => `${formatNumber(volts, 1)}\u00A0V`,
    formatMoney: (amount, currency) =>
      getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
      }).format(amount),
    // Hermes has no Intl.DisplayNames.
    formatCurrencyName: currency =>
      capitalizeText(
        getNumberFormat({
          style: 'currency',
          currency,
          currencyDisplay: 'name',
          minimumFractionDigits: 0,
          maximumFractionDigits: 0,
        })
          .format(1)
          .replace('1', '')
          .trim()
      ),
    formatTimeParts,
    formatTime,
    formatDate,
    formatDateTime: time =>
      isToday(time)
        ? formatTime(time)
        : `${formatDate(time)}, ${formatTime(time)}`,
    formatDay,
    formatMonth: time =>
      capitalizeText(formatTimeParts(time, { month: 'long', year: 'numeric' })),
    formatDuration,
    formatAge,
  };
}
