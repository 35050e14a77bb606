import { convertToLocalTime } from '@fobless/server/services/logbook/localTime';
import { resolvePeriod } from '@fobless/server/services/trips/periods';
import { DAY_MS } from '@fobless/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';

export const SEED_TIME_ZONE = 'Europe/Prague';

/** Returns the day in SEED_TIME_ZONE that is `dayOffset` days from `now`. Weekday 0 is Sunday. */
export function getSeedDay(
  now: Date,
  dayOffset: number
): { startAt: Date; weekday: number } {
  const localTime = addMilliseconds(
    convertToLocalTime(now, SEED_TIME_ZONE),
    dayOffset * DAY_MS
  );
  const firstDate = localTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return {
    startAt: new Date(resolvePeriod({ firstDate }, SEED_TIME_ZONE).from),
    weekday: localTime.getUTCDay(),
  };
}
