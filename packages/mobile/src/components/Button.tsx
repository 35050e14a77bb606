import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLOR_NAMES_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  soft: { background: 'primarySoft', foreground: 'primary' },
  /** On a card or a sheet. */
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  /** On the screen's background. */
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerSoft: { background: 'dangerSoft', foreground: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLOR_NAMES_BY_VARIANT;
  icon?: LucideIcon;
  /** For a button inside a list row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityHint,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = COLOR_NAMES_BY_VARIANT[variant];
  const color = colors[foreground];
  return (
    <Touchable
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        isCentered
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
});
