import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { fixedColors, radii, sizes, spacing } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isDark } = useTheme();
  // The selected segment is lighter than its track in both appearances.
  const selectedColor = isDark ? fixedColors.darkSegment : colors.surface;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: selectedColor },
            ]}
          >
            <Text
              variant="label"
              tone={isSelected ? undefined : 'neutral'}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
});
