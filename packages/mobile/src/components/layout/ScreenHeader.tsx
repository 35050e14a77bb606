import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** Makes the title a button. */
  titleAction?: { hint: string; onPress: () => void };
}

/** The large title of a top-level screen. `children` are its IconButtons. */
export function ScreenHeader({
  title,
  titleAction,
  children,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const heading = (
    <Text role="heading" variant="title" numberOfLines={1}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {heading}
          <Icon icon={ChevronDown} size={22} />
        </Touchable>
      ) : (
        <View style={styles.title}>{heading}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
});
