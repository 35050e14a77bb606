import { getNextEffectiveTime } from '@fobless/shared';
import type { EvaluatedAccess } from '@fobless/shared';
import { useTranslation } from 'react-i18next';
import { useSlotFormat } from './useSlotFormat';

interface DenialDescription {
  /** `Rented out` or `Starts in 2 h 10 min` */
  title: string;
  /** Says when the user can next use the car. */
  message: string;
}

/** Describes an access that is not effective. Returns null for one that is. */
export function useDenialDescription(
  access: EvaluatedAccess,
  now: Date
): DenialDescription | null {
  const { t } = useTranslation();
  const { formatDeadline, formatTimeSpan } = useSlotFormat();
  if (access.denial === null) {
    return null;
  }
  const startTime = getNextEffectiveTime(access);
  const message = startTime
    ? t('sharing.denial.availableFrom', { time: formatDeadline(startTime) })
    : t('sharing.denial.statusHidden');

  if (access.denial === 'carRented') {
    return { title: t('sharing.denial.rentedOut'), message };
  }
  if (startTime === null) {
    return { title: t('sharing.denial.notBooked'), message };
  }
  const duration = formatTimeSpan(Date.parse(startTime) - now.getTime());
  return { title: t('sharing.denial.startsIn', { duration }), message };
}
