import { getDefaultFieldErrorCode } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { BaseSyntheticEvent } from 'react';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormRegisterReturn,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getFieldErrorText } from '../i18n/errorTexts';
import { useAction } from './useAction';

interface RequestForm<Input extends FieldValues> extends Pick<
  UseFormReturn<Input>,
  'getValues' | 'trigger'
> {
  submit: (event: BaseSyntheticEvent) => Promise<void>;
  isSubmitting: boolean;
  requestError?: RequestError;
  getFieldProps: (
    name: Path<Input>
  ) => UseFormRegisterReturn & { errorText?: string };
}

/** A form that validates with the server's `schema`, and keeps what was typed when it fails. */
export function useRequestForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  sendRequest: (values: Output) => unknown
): RequestForm<Input> {
  const { t } = useTranslation();
  const request = useAction(sendRequest);
  const {
    register,
    handleSubmit,
    formState,
    getFieldState,
    getValues,
    trigger,
  } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getDefaultFieldErrorCode }),
    defaultValues,
  });

  return {
    getValues,
    trigger,
    submit: handleSubmit(values => request.run(values)),
    isSubmitting: request.status === 'running',
    requestError: request.error,
    getFieldProps(name) {
      const serverCode = request.error?.fields?.[name];
      // The server requires only a field that the form did not show yet, which is no mistake.
      const errorCode =
        getFieldState(name, formState).error?.message ??
        (serverCode === 'required' ? undefined : serverCode);
      return {
        ...register(name),
        errorText: errorCode && getFieldErrorText(t, errorCode),
      };
    },
  };
}
