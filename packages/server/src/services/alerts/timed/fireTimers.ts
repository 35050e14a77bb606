// Raises the alerts of timed rules when their timers are due.
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../../context';
import { runInTransaction } from '../../../db/query';
import type { Database } from '../../../db/query';
import { findAlertPosition } from '../alertPosition';
import type { NewAlert } from '../queries';
import { addAlertToFeed, raiseAlert } from '../raiseAlert';
import { selectRecordsUntil } from '../recordQueries';
import type { ConditionPeriod } from '../rules/TimedRule';
import { TIMED_RULES } from '../rules/timedRules';
import { claimDueTimers, rescheduleTimer, selectEpisode } from './timerQueries';
import type { Timer } from './timerQueries';

// Bounds how long one transaction keeps cars locked.
const MAX_CLAIMED_TIMER_COUNT = 50;

/**
 * Returns the period from the timer's start to `endAt`, if the condition held
 * throughout. It checks the records, because the newest may not be derived yet.
 */
async function findUnbrokenPeriod(
  db: Database,
  timer: Timer,
  endAt: Date
): Promise<ConditionPeriod | null> {
  if (timer.endedAt && new Date(timer.endedAt) < endAt) {
    return null;
  }
  const { getConditionState } = TIMED_RULES[timer.alertType];
  const records = await selectRecordsUntil(db, timer, endAt);
  const firstRecord = records.at(0);
  const lastRecord = records.at(-1);
  const isUnbroken = records.every(
    ({ status }) => getConditionState(status) === 'met'
  );
  return firstRecord && lastRecord && isUnbroken
    ? { carId: timer.carId, firstRecord, lastRecord, endAt }
    : null;
}

async function raiseEpisodeAlert(
  db: Database,
  timer: Timer,
  { carId, lastRecord, endAt }: ConditionPeriod,
  now: Date
): Promise<void> {
  const { hasAlert, isCleared } = await selectEpisode(db, timer);
  if (hasAlert) {
    return;
  }
  const alert: NewAlert = {
    carId,
    type: timer.alertType,
    recordedAt: timer.recordedAt,
    createdAt: endAt.toISOString(),
    position: await findAlertPosition(db, carId, lastRecord),
    batteryV: lastRecord.status.batteryV ?? null,
    emergencyRecipients: [],
  };
  if (isCleared) {
    // The episode came in a backlog and is over, so nobody needs to act.
    await addAlertToFeed(db, alert, now);
  } else {
    await raiseAlert(db, alert, now);
  }
}

async function fireTimer(
  db: Database,
  timer: Timer,
  endAt: Date,
  now: Date
): Promise<void> {
  if (endAt > now) {
    return rescheduleTimer(db, timer, endAt);
  }
  const period = await findUnbrokenPeriod(db, timer, endAt);
  if (!period) {
    return;
  }
  const { findAlertTime } = TIMED_RULES[timer.alertType];
  const alertTime = findAlertTime
    ? await findAlertTime(db, period, now)
    : endAt;
  if (alertTime && alertTime > endAt) {
    await fireTimer(db, timer, alertTime, now);
  } else if (alertTime) {
    await raiseEpisodeAlert(db, timer, period, now);
  }
}

export async function fireDueTimers(context: Context): Promise<void> {
  const now = context.clock.now();
  const timerCount = await runInTransaction(context.pool, async db => {
    const timers = await claimDueTimers(db, now, MAX_CLAIMED_TIMER_COUNT);
    for (const timer of timers) {
      const { durationMs } = TIMED_RULES[timer.alertType];
      await fireTimer(
        db,
        timer,
        addMilliseconds(timer.recordedAt, durationMs),
        now
      );
    }
    return timers.length;
  });
  if (timerCount === MAX_CLAIMED_TIMER_COUNT) {
    await fireDueTimers(context);
  }
}
