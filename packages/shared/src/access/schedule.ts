// Reads the changes that `evaluateAccess` has scheduled, so that a client
// follows the clock with a cached access and without a connection.
import { getAccessState } from './rules';
import type { EvaluatedAccess } from './schemas';

/** Returns `access` as it is at `now`. It is the same object until a change is due. */
export function advanceAccess(
  access: EvaluatedAccess,
  now: Date
): EvaluatedAccess {
  const dueChanges = access.upcomingChanges.filter(
    change => new Date(change.at) <= now
  );
  const latestChange = dueChanges.at(-1);
  if (!latestChange) {
    return access;
  }
  return {
    ...access,
    state: getAccessState(access, now),
    denial: latestChange.denial,
    upcomingChanges: access.upcomingChanges.slice(dueChanges.length),
  };
}

/** Returns when `access` next becomes effective, or null if no such time is known. */
export function getNextEffectiveTime(access: EvaluatedAccess): string | null {
  const change = access.upcomingChanges.find(({ denial }) => denial === null);
  return change?.at ?? null;
}

/** Returns when `access` stops being effective, or null if it is not effective or has no end. */
export function getEffectiveEndTime(access: EvaluatedAccess): string | null {
  const [nextChange] = access.upcomingChanges;
  return access.denial === null && nextChange ? nextChange.at : null;
}
