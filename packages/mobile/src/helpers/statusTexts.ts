// How the car list and the dashboard describe a status.
import {
  capitalizeText,
  isCarMoving,
  isStatusStale,
  joinDetails,
} from '@fobless/shared';
import type { CarStatus } from '@fobless/shared';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Navigation from 'lucide-react-native/icons/navigation';
import Power from 'lucide-react-native/icons/power';
import type { Formatters } from '../i18n/formatters';
import type { Tone } from '../theme/theme';

export const DOORS = ['fl', 'fr', 'rl', 'rr'] as const;

interface StateDescription {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

/** Returns null for a flag that the unit does not report. */
export function describeFlag(
  flag: boolean | null,
  trueText: string,
  falseText: string
): string | null {
  if (flag === null) {
    return null;
  }
  return flag ? trueText : falseText;
}

export function describeLock(
  t: TFunction,
  locked: boolean | null
): StateDescription {
  if (locked === null) {
    return {
      label: t('status.lockUnknown'),
      icon: CircleQuestionMark,
      tone: 'neutral',
    };
  }
  return locked
    ? { label: t('status.locked'), icon: Lock, tone: 'success' }
    : { label: t('status.unlocked'), icon: LockOpen, tone: 'warning' };
}

export function describeEngine(
  t: TFunction,
  status: CarStatus
): StateDescription {
  if (status.engineOn === null) {
    return { label: t('status.engineUnknown'), icon: Power, tone: 'neutral' };
  }
  if (!status.engineOn) {
    return { label: t('status.engineOff'), icon: Power, tone: 'neutral' };
  }
  return isCarMoving(status)
    ? { label: t('status.driving'), icon: Navigation, tone: 'primary' }
    : { label: t('status.engineOn'), icon: Power, tone: 'primary' };
}

/** Returns `Parked · updated just now`, or `Last seen 9:14, 27 min ago` for a stale status. */
export function describeFreshness(
  t: TFunction,
  format: Formatters,
  status: CarStatus,
  now: Date
): string {
  if (status.updatedAt === null) {
    return t('status.awaitingFirstReport');
  }
  const age = format.formatAge(status.updatedAt, now);
  if (isStatusStale(status, now)) {
    return t('status.lastSeenAt', {
      time: format.formatDateTime(status.updatedAt),
      age,
    });
  }
  const isParked = status.engineOn === false && !isCarMoving(status);
  return capitalizeText(
    joinDetails(
      isParked && t('status.parked'),
      status.engineOn && describeEngine(t, status).label,
      t('status.updated', { age })
    )
  );
}

/** Names what stands open, or returns undefined if nothing is known to. */
export function describeOpenings(
  t: TFunction,
  { doors, windowsClosed }: CarStatus
): string | undefined {
  const [firstOpenDoor, ...otherOpenDoors] = DOORS.filter(door => doors[door]);
  if (otherOpenDoors.length > 0) {
    return t('status.openings.severalDoors');
  }
  if (firstOpenDoor) {
    return t(`status.openings.${firstOpenDoor}`);
  }
  if (doors.trunk) {
    return t('status.openings.trunk');
  }
  return windowsClosed === false ? t('status.openings.window') : undefined;
}
