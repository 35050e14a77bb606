// Looks like the wheels of iOS. A tap on a value turns its wheel to it.
import { Text } from '@fobless/mobile/src/components/Text';
import { Touchable } from '@fobless/mobile/src/components/Touchable';
import { useTheme } from '@fobless/mobile/src/context/ThemeContext';
import { PICKER_MINUTE_INTERVAL } from '@fobless/mobile/src/platform/DateTimePicker';
import type { DateTimePickerProps } from '@fobless/mobile/src/platform/DateTimePicker';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SELECTED_ROW_HEIGHT = 34;
const ROW_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const ROW_ANGLE_RADIANS = 0.34;

interface WheelProps {
  label: string;
  /** Returns the time of the row that is `offset` rows below the selected one. */
  getRowTime: (offset: number) => Date;
  formatRow: (time: Date) => string;
  onChange: (time: Date) => void;
}

function Wheel({
  label,
  getRowTime,
  formatRow,
  onChange,
}: WheelProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {ROW_OFFSETS.map(offset => {
        const time = getRowTime(offset);
        const scaleY = Math.cos(offset * ROW_ANGLE_RADIANS);
        return (
          <Touchable
            key={offset}
            role="radio"
            aria-label={`${label} ${formatRow(time)}`}
            aria-checked={offset === 0}
            onPress={() => onChange(time)}
            style={[styles.row, { height: SELECTED_ROW_HEIGHT * scaleY }]}
          >
            <Text
              tone={offset === 0 ? undefined : 'neutral'}
              style={[
                styles.text,
                { opacity: scaleY ** 2, transform: [{ scaleY }] },
              ]}
            >
              {formatRow(time)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function WheelDateTimePicker({
  value,
  languageTag,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  const roundedValue = roundToNearestMinutes(value, {
    nearestTo: PICKER_MINUTE_INTERVAL,
  });
  const dayFormat = new Intl.DateTimeFormat(languageTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  return (
    <View testID="system-picker" style={styles.picker}>
      <View
        style={[styles.selection, { backgroundColor: colors.surfaceMuted }]}
      />
      <Wheel
        label="Day"
        getRowTime={offset => addDays(roundedValue, offset)}
        formatRow={time => dayFormat.format(time)}
        onChange={onChange}
      />
      <Wheel
        label="Hour"
        getRowTime={offset => addHours(roundedValue, offset)}
        formatRow={time => padNumber(time.getHours())}
        onChange={onChange}
      />
      <Wheel
        label="Minute"
        getRowTime={offset =>
          addMinutes(roundedValue, offset * PICKER_MINUTE_INTERVAL)
        }
        formatRow={time => padNumber(time.getMinutes())}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SELECTED_ROW_HEIGHT,
    borderRadius: 8,
  },
  row: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: 14,
  },
  text: { flexShrink: 0, fontSize: 21, lineHeight: 26 },
});
