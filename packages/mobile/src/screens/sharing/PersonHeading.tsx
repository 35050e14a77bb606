import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/theme';

interface PersonHeadingProps {
  /** Whose avatar is shown. Null for a person without a name yet. */
  displayName: string | null;
  title: string;
  subtitle: string;
  badge?: ComponentProps<typeof Badge>;
}

/** The top of a card or a sheet that is about one person. */
export function PersonHeading({
  displayName,
  title,
  subtitle,
  badge,
}: PersonHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {!isLargeText && <Avatar displayName={displayName} />}
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" tone="neutral">
          {subtitle}
        </Text>
        {isNarrow && badge && (
          <View style={styles.stackedBadge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
      {!isNarrow && badge && <Badge {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  stackedBadge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
