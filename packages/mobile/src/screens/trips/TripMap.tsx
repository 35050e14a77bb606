import type { Position } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { getRegion } from '../../helpers/mapGeometry';
import type { MapMarker } from '../../platform/Maps';
import { radii } from '../../theme/theme';

const VISIBLE_HEIGHT = 136;
// The card below covers this much, so that the map fills its rounded corners.
const INSETS = { top: 0, bottom: radii.sheet };

interface TripMapProps {
  origin: Position;
  destination: Position;
}

/** A still map of a trip's two ends. The line between them is not the route. */
export function TripMap(positions: TripMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { maps } = usePlatform();
  const { origin, destination } = positions;

  function createMarker(
    endpoint: keyof TripMapProps,
    backgroundColor: string
  ): MapMarker {
    return {
      id: endpoint,
      position: positions[endpoint],
      label: t(`trips.fields.${endpoint}`),
      content: (
        <View
          style={[
            styles.marker,
            { backgroundColor, borderColor: colors.primary },
          ]}
        />
      ),
    };
  }

  return (
    maps.isAvailable() && (
      <View aria-hidden style={styles.map}>
        <maps.MapView
          region={getRegion(origin, destination)}
          isFollowing
          onGesture={() => undefined}
          insets={INSETS}
          markers={[
            createMarker('origin', colors.surface),
            createMarker('destination', colors.primary),
          ]}
          dottedLine={[origin, destination]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  map: {
    height: VISIBLE_HEIGHT + INSETS.bottom,
    marginBottom: -INSETS.bottom,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  marker: { width: 16, height: 16, borderWidth: 4, borderRadius: radii.pill },
});
