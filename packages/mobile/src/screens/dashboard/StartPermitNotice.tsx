import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { useFormat } from '../../context/FormatContext';
import { COMMAND_ICONS } from '../../helpers/commandIcons';

interface StartPermitNoticeProps {
  car: Car;
  now: Date;
}

/** Says until when a start permit is valid, or that the car needs one. */
export function StartPermitNotice({
  car,
  now,
}: StartPermitNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const endTime = car.status?.startPermitEndsAt;

  if (endTime && new Date(endTime) > now) {
    return (
      <Banner
        icon={COMMAND_ICONS.startPermit}
        tone="success"
        title={t('dashboard.permitValid', { time: formatTime(endTime) })}
      />
    );
  }
  return (
    car.isStartPermitRequired && (
      <Footnote text={t('dashboard.permitRequired')} />
    )
  );
}
