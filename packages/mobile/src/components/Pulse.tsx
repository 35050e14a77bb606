import { useEffect } from 'react';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const REPEAT_FOREVER = -1;

interface PulseProps extends ViewProps {
  minOpacity: number;
  /** The duration of one fade out, and of one fade in. */
  phaseMs: number;
}

/** Fades out and in without end. With Reduce Motion, it stays fully visible. */
export function Pulse({
  minOpacity,
  phaseMs,
  style,
  ...props
}: PulseProps): ReactNode {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(minOpacity, { duration: phaseMs }),
        REPEAT_FOREVER,
        true
      )
    );
  }, [opacity, minOpacity, phaseMs]);

  return <Animated.View {...props} style={[style, opacityStyle]} />;
}
