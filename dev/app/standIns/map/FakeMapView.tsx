import { useTheme } from '@fobless/mobile/src/context/ThemeContext';
import type { MapViewProps } from '@fobless/mobile/src/platform/Maps';
import { dottedLineSizes } from '@fobless/mobile/src/theme/map';
import type { Position } from '@fobless/shared';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { CityLayer } from './CityLayer';
import {
  fitCamera,
  getScreenPoint,
  panCamera,
  projectPosition,
} from './projection';
import type { Camera, Point, Size } from './projection';

function getTouchPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/** A map that needs no network: real coordinates over an invented city. It can be dragged. */
export function FakeMapView({
  region,
  isFollowing,
  onGesture,
  insets,
  markers,
  dottedLine,
}: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [pannedCamera, setPannedCamera] = useState<Camera | null>(null);
  const camera =
    pannedCamera && !isFollowing
      ? pannedCamera
      : fitCamera(region, insets, size);
  const dragStart = useRef({ camera, point: { x: 0, y: 0 } });

  function getPoint(position: Position): Point {
    return getScreenPoint(camera, projectPosition(position));
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen has no size.
        if (layout.width > 0) {
          setSize(layout);
        }
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        dragStart.current = { camera, point: getTouchPoint(event) };
      }}
      onResponderMove={event => {
        const { camera: startCamera, point } = dragStart.current;
        setPannedCamera(panCamera(startCamera, point, getTouchPoint(event)));
        onGesture();
      }}
    >
      <Svg aria-hidden width={size.width} height={size.height}>
        <CityLayer camera={camera} />
        {dottedLine && (
          <Polyline
            points={dottedLine
              .map(getPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            stroke={colors.primary}
            strokeWidth={dottedLineSizes.width}
            strokeDasharray={`0 ${dottedLineSizes.interval}`}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {markers.map(({ id, position, label, content }) => {
        const { x: left, y: top } = getPoint(position);
        return (
          <View key={id} style={[styles.anchor, { left, top }]}>
            <View accessible role="img" aria-label={label}>
              {content}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
