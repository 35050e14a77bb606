import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { MOTION_DURATION_MS } from '../../theme/theme';
import {
  ALERT_COLOR,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  CarTopLayer,
  CAVITY_COLOR,
} from './CarTopLayer';
import { FadingLayer } from './FadingLayer';

const OPEN_ANGLE = '33deg';
const HINGE_Y = 52;
const DOOR_SHAPES = {
  front: { hingeX: 242, length: 76 },
  rear: { hingeX: 163, length: 58 },
};

interface DoorProps {
  row: keyof typeof DOOR_SHAPES;
  side: 'left' | 'right';
  isOpen: boolean;
}

export const Door = memo(function Door({
  row,
  side,
  isOpen,
}: DoorProps): ReactNode {
  const { hingeX, length } = DOOR_SHAPES[row];
  const hingeStyle = {
    transformOrigin: [
      `${(100 * hingeX) / CANVAS_WIDTH}%`,
      `${(100 * HINGE_Y) / CANVAS_HEIGHT}%`,
      0,
    ],
  };
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(isOpen ? OPEN_ANGLE : '0deg', {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View
      style={[StyleSheet.absoluteFill, side === 'right' && styles.mirrored]}
    >
      <FadingLayer isVisible={isOpen}>
        <CarTopLayer>
          <Path
            d={`M${hingeX} 51h-${length}v9h${length}z`}
            fill={CAVITY_COLOR}
          />
        </CarTopLayer>
        <Animated.View
          style={[StyleSheet.absoluteFill, hingeStyle, rotationStyle]}
        >
          <CarTopLayer>
            <Path
              d={`M${hingeX} 49c-20-2.5-${length - 20}-2.5-${length} 0c-2 2-1 7 2 8h${length - 6}z`}
              fill={ALERT_COLOR}
            />
            <Path
              d={`M${hingeX - 8} 55h-${length - 14}`}
              stroke="#151A21"
              strokeWidth={3}
              strokeLinecap="round"
            />
          </CarTopLayer>
        </Animated.View>
      </FadingLayer>
    </View>
  );
});

export const OpenTrunk = memo(function OpenTrunk(): ReactNode {
  return (
    <CarTopLayer>
      <Path
        d="M67 72C54 71 45 75 42 85Q39 110 42 135C45 145 54 149 67 148C57 128 57 92 67 72Z"
        fill={CAVITY_COLOR}
      />
      <Path
        d="M40 68C28 68 19 72 16 84Q12 110 16 136C19 148 28 152 40 152C33 128 33 92 40 68Z"
        fill={ALERT_COLOR}
      />
      <Path
        d="M28 84Q24 110 28 136"
        fill="none"
        stroke="#151A21"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </CarTopLayer>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleY: -1 }] } });
