import { TRIP_PURPOSES } from '@fobless/shared';
import type { Trip } from '@fobless/shared';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { useFormat } from '../../context/FormatContext';
import { useAction } from '../../hooks/useAction';
import { useSaveTrip } from '../../hooks/useTrips';

const ICONS_BY_PURPOSE = {
  business: BriefcaseBusiness,
  private: House,
  unset: CircleDashed,
};

export const TONES_BY_PURPOSE = {
  business: 'primary',
  private: 'neutral',
  unset: 'neutral',
} as const;

interface PurposeSheetProps extends SheetProps {
  trip: Trip;
}

export function PurposeSheet({
  trip,
  ...sheetProps
}: PurposeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const save = useAction(useSaveTrip(trip.id));
  return (
    <OptionSheet
      {...sheetProps}
      title={t('trips.purpose.sheetTitle', { time: formatTime(trip.startAt) })}
      options={TRIP_PURPOSES.map(purpose => ({
        value: purpose,
        label: t(`trips.purposes.${purpose}`),
        leading: (
          <IconTile
            icon={ICONS_BY_PURPOSE[purpose]}
            tone={TONES_BY_PURPOSE[purpose]}
          />
        ),
      }))}
      value={trip.purpose}
      onChange={purpose => save.run({ purpose })}
    />
  );
}
