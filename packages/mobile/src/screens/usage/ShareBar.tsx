import { getInitials, getPersonColor } from '@fobless/shared';
import type { UsageItem } from '@fobless/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { fixedColors, spacing } from '../../theme/theme';

// The narrowest segment that holds two initials on a 320-point screen.
const MIN_LABELLED_SHARE_PCT = 9;

interface ShareBarProps {
  items: UsageItem[];
}

/**
 * Each driver's share, in the order of the list below, which screen readers use
 * instead. Two people can have the same colour, so segments have gaps and initials.
 */
export function ShareBar({ items }: ShareBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {items.map(({ userId, displayName, sharePct }) => (
        <View
          key={String(userId)}
          style={[
            styles.segment,
            {
              flexGrow: sharePct,
              backgroundColor: displayName
                ? getPersonColor(displayName)
                : colors.border,
            },
          ]}
        >
          {sharePct >= MIN_LABELLED_SHARE_PCT &&
            (displayName ? (
              <Text
                variant="badge"
                allowFontScaling={false}
                style={styles.initials}
              >
                {getInitials(displayName)}
              </Text>
            ) : (
              <Icon icon={UserRound} size={14} tone="neutral" />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 3,
    height: spacing.xl,
    overflow: 'hidden',
    borderRadius: spacing.sm,
  },
  segment: {
    flexBasis: 0,
    minWidth: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
  },
  initials: { color: fixedColors.white, fontSize: 11 },
});
