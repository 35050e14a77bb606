import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useSheet } from '../../hooks/useSheet';
import { radii, sizes, spacing } from '../../theme/theme';
import { Icon } from '../Icon';
import type { ListOption } from '../sheets/OptionRow';
import { SearchSheet } from '../sheets/SearchSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** Options that are too many to list before the user asks for them. */
export interface OptionSource {
  getLabel: (value: string) => string;
  listOptions: () => ListOption<string>[];
}

interface SearchableFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  searchLabel: string;
  noMatchHint: string;
  source: OptionSource;
}

/** A choice from a long list, bound to one field of a form. */
export function SearchableField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  source,
  ...searchTexts
}: SearchableFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const { openSheet, sheetProps } = useSheet();
  const valueText = field.value
    ? source.getLabel(field.value)
    : t('common.notSet');
  const borderColor = fieldState.error ? colors.danger : colors.border;

  return (
    <Field label={label} error={fieldState.error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => openSheet()}
        style={[styles.box, { borderColor, backgroundColor: colors.surface }]}
      >
        <Text>{valueText}</Text>
        <Icon icon={ChevronDown} tone="neutral" />
      </Touchable>
      <SearchSheet
        {...sheetProps}
        {...searchTexts}
        title={label}
        listOptions={source.listOptions}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: sizes.fieldBorder,
    borderRadius: radii.control,
  },
});
