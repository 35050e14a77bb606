// Days and weeks are those of the phone's time zone, so a day lasts 23 to 25 hours.
import { HOUR_MS } from '@fobless/shared';
import type { TimeSlot } from '@fobless/shared';
import { addDays } from 'date-fns/addDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

type Time = string | Date;

export const DAYS_PER_WEEK = 7;
const SUGGESTED_START_HOUR = 9;
const SUGGESTED_START_STEP_MINUTES = 15;

export function createSlot(start: Time, durationMs: number): TimeSlot {
  const startDate = new Date(start);
  return {
    startAt: startDate.toISOString(),
    endAt: new Date(startDate.getTime() + durationMs).toISOString(),
  };
}

export function getSlotDurationMs({ startAt, endAt }: TimeSlot): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

function createDayRange(start: Date, dayCount: number): TimeSlot {
  return {
    startAt: start.toISOString(),
    endAt: startOfDay(addDays(start, dayCount)).toISOString(),
  };
}

export function getDaySlot(time: Time): TimeSlot {
  return createDayRange(startOfDay(time), 1);
}

/** A week starts on Monday. */
export function getWeekSlot(time: Time): TimeSlot {
  return createDayRange(startOfISOWeek(time), DAYS_PER_WEEK);
}

export function listWeekDays(time: Time): TimeSlot[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_item, index) =>
    getDaySlot(addDays(startOfISOWeek(time), index))
  );
}

/** Returns the hour that a form starts with: the morning of a future `day`, or else the next quarter hour. */
export function suggestSlot(day: Time, now: Date): TimeSlot {
  const dayStart = startOfDay(day);
  const start =
    dayStart > now
      ? setHours(dayStart, SUGGESTED_START_HOUR)
      : roundToNearestMinutes(now, {
          nearestTo: SUGGESTED_START_STEP_MINUTES,
          roundingMethod: 'ceil',
        });
  return createSlot(start, HOUR_MS);
}
