import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Pulse } from '../../components/Pulse';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/theme';

const DIAMETER = 72;
const RING_SCALES = [
  { minScale: 1.2, maxScale: 1.4 },
  { minScale: 1.42, maxScale: 1.8 },
];
const RING_TIMING = { duration: 140 };
const PULSE_PHASE_MS = 900;

interface VolumeIndicatorProps {
  /** From 0 to 1. */
  volume: number;
}

function Ring({ scale }: { scale: number }): ReactNode {
  const { colors } = useTheme();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, RING_TIMING) }],
  }));
  return (
    <Animated.View
      style={[
        styles.circle,
        styles.ring,
        { backgroundColor: colors.primary },
        scaleStyle,
      ]}
    />
  );
}

/** A microphone whose rings grow with the voice. With Reduce Motion, they stand still. */
export function VolumeIndicator({ volume }: VolumeIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const level = useReducedMotion() ? 0 : volume;
  return (
    <View aria-hidden style={[styles.container, styles.centered]}>
      <Pulse
        minOpacity={0.6}
        phaseMs={PULSE_PHASE_MS}
        style={[StyleSheet.absoluteFill, styles.centered]}
      >
        {RING_SCALES.map(({ minScale, maxScale }) => (
          <Ring
            key={minScale}
            scale={minScale + level * (maxScale - minScale)}
          />
        ))}
      </Pulse>
      <View
        style={[
          styles.circle,
          styles.centered,
          { backgroundColor: colors.primary },
        ]}
      >
        <Icon icon={Mic} size={32} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 132 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: DIAMETER, height: DIAMETER, borderRadius: radii.pill },
  ring: { position: 'absolute', opacity: 0.16 },
});
