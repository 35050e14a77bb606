import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fobless/shared';
import type { TimeSlot } from '@fobless/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../context/FormatContext';

// The word joiner (U+2060) prevents a line break after the dash.
const NON_BREAKING_DASH = '–\u2060';

interface SlotFormat {
  /** `Today, 14:00` or `Wed 13 Jan, 16:00` */
  formatDayTime: (time: string) => string;
  /** For use after "from" or "until": `14:00` today, and `Sat 9 Jan, 14:00` on any other day. */
  formatDeadline: (time: string) => string;
  /** `Today, 10:00–12:00`, or both days in full. */
  formatSlot: (slot: TimeSlot) => string;
  /** `10:00–12:00` if all of `slot` lies on `day`, and otherwise as `formatSlot`. */
  formatSlotOnDay: (slot: TimeSlot, day: string) => string;
  /** `1 h 20 min` or `2 days 3 h`, rounded up to a minute. */
  formatTimeSpan: (durationMs: number) => string;
}

/** The formats of bookings and validity windows. */
export function useSlotFormat(): SlotFormat {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTime, formatTimeParts } =
    useFormat();

  function formatShortDate(time: string): string {
    return formatTimeParts(time, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: isThisYear(time) ? undefined : 'numeric',
    });
  }

  function formatDayTime(time: string): string {
    const hasRelativeName =
      Math.abs(differenceInCalendarDays(time, new Date())) <= 1;
    return `${hasRelativeName ? formatDay(time) : formatShortDate(time)}, ${formatTime(time)}`;
  }

  function formatSlot({ startAt, endAt }: TimeSlot): string {
    return isSameDay(startAt, endAt)
      ? `${formatDayTime(startAt)}${NON_BREAKING_DASH}${formatTime(endAt)}`
      : `${formatDayTime(startAt)} – ${formatDayTime(endAt)}`;
  }

  function formatTimeSpan(durationMs: number): string {
    const roundedMs =
      Math.max(1, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
    if (roundedMs < DAY_MS) {
      return formatDuration(roundedMs);
    }
    const daysText = t('bookings.days', {
      count: Math.floor(roundedMs / DAY_MS),
    });
    const hourCount = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
    return hourCount === 0
      ? daysText
      : `${daysText} ${formatDuration(hourCount * HOUR_MS)}`;
  }

  return {
    formatDayTime,
    formatDeadline: time =>
      isToday(time)
        ? formatTime(time)
        : `${formatShortDate(time)}, ${formatTime(time)}`,
    formatSlot,
    formatSlotOnDay: (slot, day) =>
      isSameDay(slot.startAt, day) && isSameDay(slot.endAt, day)
        ? `${formatTime(slot.startAt)}${NON_BREAKING_DASH}${formatTime(slot.endAt)}`
        : formatSlot(slot),
    formatTimeSpan,
  };
}
