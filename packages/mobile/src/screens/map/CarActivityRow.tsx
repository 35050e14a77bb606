import { isStatusStale, SECOND_MS } from '@fobless/shared';
import type { CarStatus } from '@fobless/shared';
import { useIsFocused } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import {
  describeCarActivity,
  describePositionAge,
} from '../../helpers/mapTexts';
import { useNow } from '../../hooks/useNow';

interface CarActivityRowProps {
  status: CarStatus;
}

/** Who parked the car and when, and how old its position is. */
export function CarActivityRow({ status }: CarActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(useIsFocused() ? SECOND_MS : undefined);
  const { driver, positionUpdatedAt } = status;
  return (
    <ListRow
      leading={
        driver ? (
          <Avatar displayName={driver.displayName} />
        ) : (
          <IconTile icon={isStatusStale(status, now) ? Clock : MapPin} />
        )
      }
      title={describeCarActivity(t, format, status, now)}
      subtitle={
        positionUpdatedAt
          ? describePositionAge(t, format, positionUpdatedAt, now)
          : undefined
      }
    />
  );
}
