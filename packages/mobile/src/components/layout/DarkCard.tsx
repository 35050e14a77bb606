import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { ThemeContext } from '../../context/ThemeContext';
import { darkTheme, fixedColors, radii, spacing } from '../../theme/theme';
import { useGradient } from '../artwork/gradients';

const Background = memo(function Background(): ReactNode {
  const gradient = useGradient();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={gradient.id} cx="50%" cy="42%" r="72%">
            <Stop offset={0} stopColor={fixedColors.carCardCenter} />
            <Stop offset={1} stopColor={fixedColors.carCardEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={gradient.fill} />
      </Svg>
    </View>
  );
});

/** The gradient card behind the car. Its content uses the dark theme in both appearances. */
export function DarkCard({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.card, style]}>
      <Background />
      <ThemeContext value={darkTheme}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: fixedColors.carCardEdge,
  },
});
