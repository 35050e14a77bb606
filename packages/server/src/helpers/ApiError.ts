import { validateInput } from '@fobless/shared';
import type { ErrorCode, FieldErrors } from '@fobless/shared';
import type { z } from 'zod';

interface ApiErrorOptions {
  fields?: FieldErrors;
  details?: unknown;
  retryAfterSeconds?: number;
}

/** An expected refusal. The error handler sends it with the status of its code. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {}
  ) {
    super(message);
  }
}

export function createInvalidInputError(fields: FieldErrors): ApiError {
  const reasons = Object.entries(fields).map(
    ([field, reason]) => `${field} (${reason})`
  );
  return new ApiError('invalidInput', `Invalid input: ${reasons.join(', ')}`, {
    fields,
  });
}

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('notFound', `${entityName} ${id} was not found`);
}

/** Returns the parsed `input`, or throws a 400 that names each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown
): Output {
  const result = validateInput(schema, input);
  if (!result.isValid) {
    throw createInvalidInputError(result.fieldErrors);
  }
  return result.value;
}
