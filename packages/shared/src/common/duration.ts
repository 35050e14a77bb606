export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds to the nearest minute first, so that `minutes` is never 60. */
export function splitDuration(durationMs: number): {
  hours: number;
  minutes: number;
} {
  const roundedMs = Math.round(durationMs / MINUTE_MS) * MINUTE_MS;
  return {
    hours: Math.floor(roundedMs / HOUR_MS),
    minutes: (roundedMs % HOUR_MS) / MINUTE_MS,
  };
}
