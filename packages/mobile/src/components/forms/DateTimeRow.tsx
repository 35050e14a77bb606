import { getLanguageTag } from '@fobless/shared';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import { useLocaleSetting } from '../../hooks/useSettings';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { radii, sizes, spacing } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldErrorText } from './Field';

interface DateTimeRowProps {
  label: string;
  /** An ISO 8601 time. */
  value: string;
  onChange: (value: string) => void;
  /** A field error code. */
  errorCode?: string;
  isPickerOpen: boolean;
  onPickerToggle: (isOpen: boolean) => void;
}

/** A row with a date and time, which opens the system's picker. */
export function DateTimeRow({
  label,
  value,
  onChange,
  errorCode,
  isPickerOpen,
  onPickerToggle,
}: DateTimeRowProps): ReactNode {
  const { DateTimePicker, device } = usePlatform();
  const { tones } = useTheme();
  const [locale] = useLocaleSetting();
  const valueText = useSlotFormat().formatDayTime(value);
  const pickerTone = isPickerOpen ? 'primary' : undefined;
  const tone = errorCode ? 'danger' : pickerTone;

  return (
    <View>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        aria-expanded={isPickerOpen}
        onPress={() => {
          Keyboard.dismiss();
          onPickerToggle(!isPickerOpen);
        }}
        style={styles.row}
      >
        <Text>{label}</Text>
        <View
          style={[
            styles.value,
            { backgroundColor: tones[tone ?? 'neutral'].background },
          ]}
        >
          <Text variant="label" tone={tone} style={styles.valueText}>
            {valueText}
          </Text>
        </View>
      </Touchable>
      {errorCode ? (
        <View style={styles.error}>
          <FieldErrorText error={{ message: errorCode }} />
        </View>
      ) : null}
      {isPickerOpen && (
        <DateTimePicker
          value={new Date(value)}
          languageTag={getLanguageTag(locale, device.getLanguageTags())}
          onChange={time => onChange(startOfMinute(time).toISOString())}
          onClose={() => onPickerToggle(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget - spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  valueText: { fontSize: 15 },
  error: { alignItems: 'flex-end', paddingBottom: spacing.sm },
});
