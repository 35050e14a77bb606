import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path, PathValue } from 'react-hook-form';
import { SegmentedControl } from '../SegmentedControl';
import type { Option } from '../SegmentedControl';
import { Field, FieldErrorText } from './Field';

interface SegmentedFieldProps<
  Values extends FieldValues,
  Output,
  Name extends Path<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  hint?: string;
  options: Option<PathValue<Values, Name>>[];
}

/** A choice between a few options, bound to one field of a form. */
export function SegmentedField<
  Values extends FieldValues,
  Output,
  Name extends Path<Values>,
>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Values, Output, Name>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && <FieldErrorText error={fieldState.error} />}
    </Field>
  );
}
