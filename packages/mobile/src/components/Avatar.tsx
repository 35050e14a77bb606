import { getInitials, getPersonColor } from '@fobless/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { fixedColors, radii, typography } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Null for an unknown person. */
  displayName: string | null;
  isLarge?: boolean;
  /** Replaces the colour that follows from `displayName`. */
  color?: string;
}

export function Avatar({
  displayName,
  color,
  isLarge,
}: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = displayName
    ? (color ?? getPersonColor(displayName))
    : colors.surfaceMuted;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.largeAvatar,
        { backgroundColor },
      ]}
    >
      {displayName ? (
        <Text
          variant="label"
          allowFontScaling={false}
          style={[styles.initials, isLarge && typography.title]}
        >
          {getInitials(displayName)}
        </Text>
      ) : (
        <Icon icon={UserRound} size={18} tone="neutral" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeAvatar: { width: 88, height: 88, alignSelf: 'center' },
  initials: { color: fixedColors.white, fontSize: 13 },
});
