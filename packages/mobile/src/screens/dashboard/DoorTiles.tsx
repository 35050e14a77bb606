import type { CarStatus } from '@fobless/shared';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/layout/TileGrid';
import { describeFlag, DOORS } from '../../helpers/statusTexts';

interface DoorTilesProps {
  doors: CarStatus['doors'];
  isStale: boolean;
}

/** The four doors in two rows, as they are on the car. */
export function DoorTiles({ doors, isStale }: DoorTilesProps): ReactNode {
  const { t } = useTranslation();
  return DOORS.map(door => (
    <Tile
      key={door}
      isWide
      icon={doors[door] ? DoorOpen : DoorClosed}
      label={t(`status.doors.${door}`)}
      value={
        describeFlag(
          doors[door],
          t('status.doorOpen'),
          t('status.doorClosed')
        ) ?? t('status.unknown')
      }
      isWarning={doors[door] === true && !isStale}
      isDimmed={isStale || doors[door] === null}
    />
  ));
}
