export const PICKER_MINUTE_INTERVAL = 5;

/**
 * The system's picker for a date with a time. It is open while it is mounted:
 * in place on iOS, and as dialogs on Android.
 */
export interface DateTimePickerProps {
  value: Date;
  /** A BCP 47 tag. Android's dialogs use the system's language instead. */
  languageTag: string;
  onChange: (value: Date) => void;
  /** Called when a picker closes by itself. The caller then unmounts it. */
  onClose: () => void;
}
