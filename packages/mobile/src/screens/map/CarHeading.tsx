import type { Car, Position } from '@fobless/shared';
import Check from 'lucide-react-native/icons/check';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CarSideView } from '../../components/artwork/CarSideView';
import { IconTile } from '../../components/Icon';
import { useFormat } from '../../context/FormatContext';
import type { StraightRoute } from '../../helpers/mapGeometry';
import { describeRoute, formatCoordinates } from '../../helpers/mapTexts';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { SheetHeading } from './SheetHeading';

interface CarHeadingProps {
  car: Car;
  position: Position;
  /** Null while the user's position is unknown. */
  route: StraightRoute | null;
}

export function CarHeading({
  car,
  position,
  route,
}: CarHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();
  return (
    <SheetHeading
      title={car.name}
      subtitle={
        route ? describeRoute(t, format, route) : formatCoordinates(position)
      }
      trailing={<CarSideView color={car.color} width={isNarrow ? 96 : 124} />}
    />
  );
}

interface WalkHeadingProps {
  route: StraightRoute;
}

export function WalkHeading({ route }: WalkHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (route.hasArrived) {
    return (
      <SheetHeading
        leading={<IconTile icon={Check} tone="success" shape="circle" />}
        title={t('map.walk.arrived')}
        subtitle={t('map.walk.arrivedHint')}
      />
    );
  }
  return (
    <SheetHeading
      leading={
        <View style={{ transform: [{ rotate: `${route.bearingDegrees}deg` }] }}>
          <IconTile icon={Navigation2} tone="primary" shape="circle" />
        </View>
      }
      title={describeRoute(t, format, route)}
      subtitle={
        route.walkingDurationMs === null
          ? t('map.walk.straightLine')
          : t('map.walk.duration', {
              duration: format.formatDuration(route.walkingDurationMs),
            })
      }
    />
  );
}
