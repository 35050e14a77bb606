// A spreadsheet has no time zones, so the logbook holds the car's wall-clock times.
import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@fobless/shared';

export const TIME_PATTERN = 'HH:mm';

/** Returns a date whose UTC fields are the wall-clock time of `time` in `timeZone`. */
export function convertToLocalTime(
  time: Date | string | number,
  timeZone: string
): Date {
  const date = new Date(time);
  return new Date(date.getTime() + tzOffset(timeZone, date) * MINUTE_MS);
}

/** Like `convertToLocalTime`, but at 00:00, so that a formula can compare it with a date. */
export function convertToLocalDate(time: string, timeZone: string): Date {
  const localDate = convertToLocalTime(time, timeZone);
  localDate.setUTCHours(0, 0, 0, 0);
  return localDate;
}

/** Fills `yyyy`, `MM`, `dd` and `HH:mm`. date-fns would apply the server's own time zone. */
export function formatLocalTime(localTime: Date, pattern: string): string {
  const isoText = localTime.toISOString();
  return pattern
    .replace('yyyy', isoText.slice(0, 4))
    .replace('MM', isoText.slice(5, 7))
    .replace('dd', isoText.slice(8, 10))
    .replace(TIME_PATTERN, isoText.slice(11, 16));
}
