import { useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/theme';

const PEAK_SCALE = 1.2;
const HALF_DURATION = { duration: MOTION_DURATION_MS / 2 };

interface PopOnChangeProps extends PropsWithChildren {
  value: unknown;
}

/** Briefly enlarges its content each time `value` changes, to mark a new state. */
export function PopOnChange({ value, children }: PopOnChangeProps): ReactNode {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (value !== previousValue.current) {
      previousValue.current = value;
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, HALF_DURATION),
          withTiming(1, HALF_DURATION)
        )
      );
    }
  }, [scale, value]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
