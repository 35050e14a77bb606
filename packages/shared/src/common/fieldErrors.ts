// Turns zod issues into translatable codes, for forms and for the API alike.
import { z } from 'zod';

export const fieldErrorCodeSchema = z.enum([
  'required',
  'invalid',
  'tooLong',
  'outOfRange',
  'invalidCharacters',
  'invalidNumber',
  'invalidTime',
  'invalidEmail',
  'invalidUrl',
  'httpsRequired',
  'invalidPhone',
  'invalidYear',
  'invalidTankSize',
  'invalidCurrency',
  'invalidTimeZone',
  'passwordTooShort',
  'passwordIncorrect',
  'emailTaken',
  'codeInvalid',
  'plateMismatch',
  'pairingInvalid',
  'endBeforeStart',
  'inPast',
  'bookingOverlap',
  'outsideAccess',
  'selfInvite',
  'alreadyInvited',
  'phoneOrEmailRequired',
  'smsUnavailable',
]);
export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;
export type FieldErrors = Record<string, FieldErrorCode>;

/** Returns zod parameters that report a failed check as `code`. */
export function reportAs(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

/** A zod error map that gives a code to each check that does not name one. */
export function getDefaultFieldErrorCode(
  issue: z.core.$ZodRawIssue
): FieldErrorCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return 'tooLong';
  }
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return 'outOfRange';
  }
  return 'invalid';
}

export type ValidationResult<Output> =
  | { isValid: true; value: Output }
  | { isValid: false; fieldErrors: FieldErrors };

/**
 * Parses `input` and reports the first error of each field. An error of the
 * input as a whole has the path `body`.
 */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): ValidationResult<Output> {
  const result = schema.safeParse(input, { error: getDefaultFieldErrorCode });
  if (result.success) {
    return { isValid: true, value: result.data };
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    const path = issue.path.join('.') || 'body';
    fieldErrors[path] ??= fieldErrorCodeSchema
      .catch('invalid')
      .parse(issue.message);
  }
  return { isValid: false, fieldErrors };
}
