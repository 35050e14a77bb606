import type { Alert, Position } from '@fobless/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import { formatCoordinates } from '../../helpers/mapTexts';
import { useLinkActions } from '../../hooks/useLinkActions';

interface AlertPositionRowProps {
  alert: Alert;
  position: Position | null;
}

/** The coordinates to read out or pass on, and whether they are those of the event itself. */
export function AlertPositionRow({
  alert,
  position,
}: AlertPositionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { shareText } = useLinkActions();
  if (!position) {
    return (
      <ListRow
        leading={<IconTile icon={MapPinOff} />}
        title={t('alerts.position.none')}
        subtitle={t('alerts.position.noneReason')}
      />
    );
  }

  const coordinates = formatCoordinates(position);
  const description = alert.isLastKnownPosition
    ? t('alerts.position.lastKnown', {
        time: formatDateTime(alert.positionUpdatedAt ?? alert.createdAt),
      })
    : t('alerts.position.exact');
  const sharedText = [
    `${alert.carName}: ${t(`alerts.types.${alert.type}.title`)}, ${formatDateTime(alert.createdAt)}`,
    `${description}: ${coordinates}`,
  ].join('\n');

  return (
    <ListRow
      leading={
        <IconTile
          icon={MapPin}
          tone={alert.isLastKnownPosition ? 'warning' : 'neutral'}
        />
      }
      title={coordinates}
      subtitle={description}
      trailing={
        <IconButton
          variant="link"
          icon={Share}
          label={t('alerts.position.share')}
          onPress={() => shareText(sharedText)}
        />
      }
    />
  );
}
