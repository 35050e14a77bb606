import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { Text } from './Text';

interface SplitRowProps {
  /** An IconTile or an Avatar. */
  leading: ReactNode;
  title: string;
  /** An amount or a Badge. It moves below a long title, which keeps the row's full width. */
  titleEnd: ReactNode;
  subtitle: string;
  subtitleEnd?: string | null;
}

/** A list row whose two lines each end with a value. */
export function SplitRow({
  leading,
  title,
  titleEnd,
  subtitle,
  subtitleEnd,
}: SplitRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" style={styles.lineStart}>
            {title}
          </Text>
          {titleEnd}
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="neutral" style={styles.lineStart}>
            {subtitle}
          </Text>
          {subtitleEnd ? (
            <Text variant="caption" tone="neutral">
              {subtitleEnd}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  lineStart: { flexGrow: 1 },
});
