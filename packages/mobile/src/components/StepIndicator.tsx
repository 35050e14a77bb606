import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

interface StepIndicatorProps {
  /** Counted from 1. */
  step: number;
  stepCount: number;
}

export function StepIndicator({
  step,
  stepCount,
}: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { step, stepCount })}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_item, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: index < step ? colors.primary : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.sm },
  step: { flex: 1, height: 6, borderRadius: radii.pill },
});
