import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  MAX_TEXT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Field } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of value. */
const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
  },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
}

/** A text input bound to one field of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const focusColor = isFocused ? colors.primary : colors.border;
  const borderColor = fieldState.error ? colors.danger : focusColor;

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View
        style={[styles.box, { borderColor, backgroundColor: colors.surface }]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          secureTextEntry={isPassword && !isRevealed}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          {...INPUT_PROPS_BY_KIND[kind]}
          {...inputProps}
          style={[
            styles.input,
            { color: inputProps.readOnly ? colors.textSecondary : colors.text },
            style,
          ]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword'
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.fieldBorder,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * sizes.fieldBorder,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
  },
});
