import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/theme';

// Keeps a distance and its direction on the one line that the collapsed sheet shows.
const MAX_TITLE_SCALE = 1.6;

interface SheetHeadingProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The first row of the map's sheet, which stays in view when the sheet is pulled down. */
export function SheetHeading({
  title,
  subtitle,
  leading,
  trailing,
}: SheetHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        <Text variant="caption" tone="neutral">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
  },
  texts: { flex: 1 },
});
