import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/theme';
import { Badge } from './Badge';
import type { Option } from './SegmentedControl';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice inside a card, where a SegmentedControl would be too heavy. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        >
          <Badge
            label={option.label}
            tone={option.value === value ? 'primary' : 'neutral'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    maxWidth: '100%',
  },
  chip: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
