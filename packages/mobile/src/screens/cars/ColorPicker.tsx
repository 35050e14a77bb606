import { CAR_COLORS } from '@fobless/shared';
import type { CarColor } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Card } from '../../components/layout/Card';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import {
  fixedColors,
  paintColors,
  radii,
  sizes,
  spacing,
} from '../../theme/theme';

interface ColorPickerProps {
  value: CarColor;
  onChange: (color: CarColor) => void;
}

/** Paint swatches below a preview of the car. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderSwatch(color: CarColor): ReactNode {
    return (
      <Touchable
        key={color}
        role="radio"
        aria-label={t(`cars.colors.${color}`)}
        aria-checked={color === value}
        onPress={() => onChange(color)}
        style={[
          styles.ring,
          { borderColor: color === value ? colors.primary : colors.surface },
        ]}
      >
        <View
          style={[styles.swatch, { backgroundColor: paintColors[color] }]}
        />
      </Touchable>
    );
  }

  // Two halves wrap into two even rows where all swatches do not fit in one.
  const middleIndex = CAR_COLORS.length / 2;
  return (
    <Card style={styles.card}>
      <CarSideView color={value} width={240} />
      <View
        role="radiogroup"
        aria-label={t('cars.fields.color')}
        style={styles.swatches}
      >
        <View style={styles.half}>
          {CAR_COLORS.slice(0, middleIndex).map(renderSwatch)}
        </View>
        <View style={styles.half}>
          {CAR_COLORS.slice(middleIndex).map(renderSwatch)}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingBottom: spacing.md,
  },
  swatches: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  half: { flexDirection: 'row' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  swatch: {
    flex: 1,
    borderWidth: 1,
    borderColor: fixedColors.swatchBorder,
    borderRadius: radii.pill,
  },
});
