import type { RequestError } from '@fobless/shared';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';

interface SubmitButtonProps {
  label: string;
  /** The result of `useRequestForm`. */
  form: {
    submit: () => Promise<void>;
    isSubmitting: boolean;
    requestError: RequestError | null;
  };
  isDisabled?: boolean;
}

/** A form's main button, below the reason for its last failure. */
export function SubmitButton({
  label,
  form,
  isDisabled,
}: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorBanner error={form.requestError} />
      <Button
        label={label}
        onPress={form.submit}
        isLoading={form.isSubmitting}
        isDisabled={isDisabled}
      />
    </>
  );
}
