import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import type { Tone } from '../../theme/theme';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone, style, ...props }: CardProps): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].background : colors.surface;
  return <View {...props} style={[styles.card, { backgroundColor }, style]} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  divider: { height: 1 },
});
