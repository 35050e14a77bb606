import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PICKER_MINUTE_INTERVAL } from '../DateTimePicker';
import type { DateTimePickerProps } from '../DateTimePicker';

function IosPicker({
  value,
  languageTag,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    // Without its own gesture, a drag on a wheel would move the bottom sheet around it.
    <GestureDetector gesture={Gesture.Native().disallowInterruption(true)}>
      <NativeDateTimePicker
        mode="datetime"
        display="spinner"
        value={value}
        locale={languageTag}
        minuteInterval={PICKER_MINUTE_INTERVAL}
        onValueChange={(_event, time) => onChange(time)}
        style={styles.wheels}
      />
    </GestureDetector>
  );
}

/** Resolves to null if the user dismisses the dialog. */
function openAndroidDialog(
  mode: 'date' | 'time',
  value: Date
): Promise<Date | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, time) => resolve(time),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidPicker({
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const openDialogs = useEffectEvent(async () => {
    try {
      const date = await openAndroidDialog('date', value);
      const time = date && (await openAndroidDialog('time', date));
      if (time) {
        onChange(time);
      }
    } finally {
      onClose();
    }
  });

  useEffect(() => void openDialogs(), []);
  return null;
}

export const DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
