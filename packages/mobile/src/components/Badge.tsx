import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';
import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
}: BadgeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
