import { Children } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/theme';

const MIN_COLUMN_WIDTH = 120;

/** Puts buttons or fields side by side at equal widths. They stack when text is large. */
export function Columns({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={columnStyle}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
