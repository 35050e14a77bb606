import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, lightTheme, spacing } from '../theme/theme';
import { Text } from './Text';

interface PlateProps {
  plate: string;
}

export const Plate = memo(function Plate({ plate }: PlateProps): ReactNode {
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text variant="badge" maxFontSizeMultiplier={1.3} style={styles.text}>
        {plate}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: fixedColors.plateBorder,
    backgroundColor: fixedColors.white,
  },
  band: { width: 7, backgroundColor: fixedColors.plateBand },
  text: {
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: 1,
    color: lightTheme.colors.text,
    fontWeight: '700',
    letterSpacing: 0.5,
  },
});
