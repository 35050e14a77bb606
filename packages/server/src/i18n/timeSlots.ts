import type { Locale, TimeSlot } from '@fobless/shared';

function createTimeFormat(
  locale: Locale,
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
  // The English texts are British, and `en` alone puts the month first.
  return new Intl.DateTimeFormat(locale === 'en' ? 'en-GB' : locale, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h23',
    ...options,
  });
}

/** Includes the date and the zone: an alert can arrive late, and a contact can be abroad. */
export function formatZonedTime(
  time: string,
  locale: Locale,
  timeZone: string
): string {
  return createTimeFormat(locale, { timeZone, timeZoneName: 'short' }).format(
    new Date(time)
  );
}

/** Returns text such as "Fri 8 Jan, 14:00–16:30". */
export function formatTimeSlot(
  { startAt, endAt }: TimeSlot,
  locale: Locale,
  timeZone: string
): string {
  return createTimeFormat(locale, { timeZone, weekday: 'short' }).formatRange(
    new Date(startAt),
    new Date(endAt)
  );
}
