import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { radii, spacing } from '../theme/theme';
import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function Banner({
  icon,
  tone,
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const { tones } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const actionButton = action && <LinkButton {...action} tone={tone} />;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      {!isLargeText && <Icon icon={icon} size={22} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        ) : null}
        {isNarrow && action && (
          <View style={styles.stackedAction}>{actionButton}</View>
        )}
      </View>
      {!isNarrow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
  stackedAction: { alignItems: 'flex-end', marginBottom: -spacing.sm },
});
