// Apple Maps on iOS and Google Maps on Android.
import type { Position } from '@fobless/shared';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, Polyline } from 'react-native-maps';
import type { LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { dottedLineSizes } from '../../theme/map';
import { MOTION_DURATION_MS } from '../../theme/theme';
import type { Maps, MapViewProps } from '../Maps';
import NativeBuildFeatures from './specs/NativeBuildFeatures';

// With round caps, a short dash is a dot. Android measures the gap between dots, in pixels.
const DOT_PATTERN = [
  1,
  Platform.OS === 'android'
    ? PixelRatio.getPixelSizeForLayoutSize(
        dottedLineSizes.interval - dottedLineSizes.width
      )
    : dottedLineSizes.interval,
];

function convertPosition({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function MapView({
  region: { lat, lon, latDelta, lonDelta },
  isFollowing,
  onGesture,
  insets: { top, bottom },
  markers,
  dottedLine,
}: MapViewProps): ReactNode {
  const { colors, isDark } = useTheme();
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const mapRef = useRef<NativeMapView>(null);
  // Google Maps takes neither padding nor a camera move before it is ready.
  const [isReady, setIsReady] = useState(false);
  const region = useMemo(
    () => ({
      ...convertPosition({ lat, lon }),
      latitudeDelta: latDelta,
      longitudeDelta: lonDelta,
    }),
    [lat, lon, latDelta, lonDelta]
  );

  useEffect(() => {
    if (isReady && isFollowing) {
      mapRef.current?.animateToRegion(region, durationMs);
    }
  }, [isReady, isFollowing, region, bottom, durationMs]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onGesture}
      onDoublePress={onGesture}
    >
      {dottedLine && (
        <Polyline
          coordinates={dottedLine.map(convertPosition)}
          strokeColor={colors.primary}
          strokeWidth={dottedLineSizes.width}
          lineCap="round"
          lineDashPattern={DOT_PATTERN}
        />
      )}
      {markers.map(({ id, position, label, content }, index) => (
        <Marker
          key={id}
          coordinate={convertPosition(position)}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={index}
          accessibilityLabel={label}
        >
          {content}
        </Marker>
      ))}
    </NativeMapView>
  );
}

/** Android reads `userInterfaceStyle` only when it creates the map. */
function AndroidMapView(props: MapViewProps): ReactNode {
  const { isDark } = useTheme();
  return <MapView key={String(isDark)} {...props} />;
}

export const maps: Maps = {
  isAvailable: () => NativeBuildFeatures.isMapAvailable(),
  MapView: Platform.OS === 'android' ? AndroidMapView : MapView,
};
