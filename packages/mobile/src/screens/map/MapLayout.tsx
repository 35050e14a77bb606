import type { Position } from '@fobless/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { usePlatform } from '../../context/PlatformContext';
import type { MapMarker, MapRegion } from '../../platform/Maps';
import { mapShadows } from '../../theme/map';
import { radii, spacing } from '../../theme/theme';
import { Compass } from './Compass';
import { MapSheet } from './MapSheet';
import { UserMarker } from './markers';

interface MapLayoutProps extends PropsWithChildren {
  /** The car or the alert. */
  target: MapMarker;
  userPosition: Position | null;
  region: MapRegion;
  /** Joins the user and the target with a dotted line. */
  hasLine?: boolean;
  /** Adds a button that returns to the alerts. */
  onBack?: () => void;
}

/** The map with its buttons, under a sheet that holds `children`. */
export function MapLayout({
  target,
  userPosition,
  region,
  hasLine = false,
  onBack,
  children,
}: MapLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { maps } = usePlatform();
  const { top } = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const insets = { top, bottom: sheetHeight };
  const buttonStyle = [styles.button, { top: top + spacing.xs }];
  const userMarker = userPosition && {
    id: 'user',
    position: userPosition,
    label: t('map.you'),
    content: <UserMarker />,
  };

  // Starting or ending a walk brings its region into view.
  useEffect(() => setIsFollowing(true), [hasLine]);

  return (
    <View style={styles.screen}>
      {maps.isAvailable() ? (
        <>
          <maps.MapView
            region={region}
            isFollowing={isFollowing}
            onGesture={() => setIsFollowing(false)}
            insets={insets}
            markers={userMarker ? [userMarker, target] : [target]}
            dottedLine={
              hasLine && userPosition
                ? [userPosition, target.position]
                : undefined
            }
          />
          <View style={[buttonStyle, styles.right]}>
            <IconButton
              icon={isFollowing ? LocateFixed : Locate}
              variant={isFollowing ? 'surface' : 'primary'}
              label={t('map.recentre')}
              onPress={() => setIsFollowing(true)}
            />
          </View>
        </>
      ) : (
        <Compass target={target} userPosition={userPosition} insets={insets} />
      )}
      {onBack && (
        <View style={[buttonStyle, styles.left]}>
          <IconButton
            icon={ChevronLeft}
            label={t('map.backToAlerts')}
            onPress={onBack}
          />
        </View>
      )}
      <MapSheet onHeightChange={setSheetHeight}>{children}</MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  button: {
    position: 'absolute',
    borderRadius: radii.pill,
    boxShadow: mapShadows.control,
  },
  left: { left: spacing.lg },
  right: { right: spacing.lg },
});
