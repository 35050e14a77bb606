import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { sizes, spacing } from '../theme/theme';
import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  isLoading?: boolean;
  /** For a label that needs its row's context, such as `Sign out iPad`. */
  accessibilityLabel?: string;
}

/** A button that is only text, with a full-size touch target. */
export function LinkButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  isLoading,
  accessibilityLabel,
}: LinkButtonProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={styles.link}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={tones[tone].foreground} />
      )}
      {!isLoading && icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
  },
});
