import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/theme';

interface FadingLayerProps extends PropsWithChildren {
  isVisible: boolean;
}

export function FadingLayer({
  isVisible,
  children,
}: FadingLayerProps): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      {children}
    </Animated.View>
  );
}
