import { getDefaultFieldErrorCode, getRequestError } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

interface RequestFormOptions<Input extends FieldValues, Output> {
  /** The schema that the server validates the same request with. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  sendRequest: (values: Output) => Promise<unknown>;
}

export interface RequestForm<
  Input extends FieldValues,
  Output,
> extends UseFormReturn<Input, unknown, Output> {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The last failure, unless it is shown beside a field. */
  requestError: RequestError | null;
  showError: (error: unknown) => void;
  /** Returns the props with which a text field's return key moves to the field `name`. */
  getNextFieldProps: (name: Path<Input>) => TextInputProps;
  /** True while the fields hold changes that are neither saved nor being saved. */
  hasUnsavedChanges: boolean;
}

/** A form that sends a request, shows errors beside their fields, and keeps what was typed. */
export function useRequestForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<Input, Output>): RequestForm<Input, Output> {
  const [requestError, setRequestError] = useState<RequestError | null>(null);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getDefaultFieldErrorCode }),
    defaultValues,
  });
  const [isSaved, setIsSaved] = useState(false);
  const { isSubmitting, isDirty } = form.formState;

  function showError(rejection: unknown): void {
    const error = getRequestError(rejection);
    const fieldErrors = Object.entries(error.fields ?? {}).filter(
      ([name]) => name in form.getValues()
    );
    for (const [name, message] of fieldErrors) {
      // The filter above leaves only the names of this form's fields.
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    }
    setRequestError(fieldErrors.length > 0 ? null : error);
  }

  async function submitForm(): Promise<void> {
    if (!isSubmitting) {
      setRequestError(null);
      await form.handleSubmit(values =>
        sendRequest(values).then(() => setIsSaved(true), showError)
      )();
    }
  }

  return {
    ...form,
    submit: submitForm,
    isSubmitting,
    requestError,
    showError,
    getNextFieldProps: name => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
    hasUnsavedChanges: isDirty && !isSubmitting && !isSaved,
  };
}
