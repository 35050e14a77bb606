import { MIN_PASSWORD_LENGTH } from '@fobless/shared';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import type { RequestForm } from '../../hooks/useRequestForm';

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  form: RequestForm<Values, Output>;
  name: Path<Values>;
  label: string;
}

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends FieldValues, Output>({
  form,
  name,
  label,
}: NewPasswordFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name={name}
      kind="newPassword"
      label={label}
      hint={t('auth.fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      onSubmitEditing={form.submit}
    />
  );
}
