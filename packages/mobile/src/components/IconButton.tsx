import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain' | 'link';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    surface: { backgroundColor: colors.surface, color: colors.text },
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    plain: { backgroundColor: undefined, color: colors.text },
    link: { backgroundColor: undefined, color: colors.primary },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
