import { z } from 'zod';
import {
  errorCodeSchema,
  errorResponseSchema,
  getHttpStatus,
  SECOND_MS,
} from '../common';

/** A request without a response by then fails with the code `timeout`. */
export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const requestErrorSchema = errorResponseSchema.shape.error
  .omit({ message: true })
  .extend({
    code: z.enum([
      ...errorCodeSchema.options,
      'network',
      'timeout',
      'unexpectedResponse',
      'unknown',
    ]),
  });

/** A refusal by the server, or a failure to get its answer. `errors.<code>` is its text. */
export type RequestError = z.infer<typeof requestErrorSchema>;

/** Narrows what a query, a mutation or `unwrap()` reports as its error. */
export function getRequestError(error: unknown): RequestError {
  return requestErrorSchema.safeParse(error).data ?? { code: 'unknown' };
}

const MIN_SERVER_ERROR_STATUS = 500;

/** Whether the same request can succeed later. */
export function isTransientError(error: RequestError): boolean {
  const { data: serverCode } = errorCodeSchema.safeParse(error.code);
  return (
    serverCode === undefined ||
    serverCode === 'rateLimited' ||
    getHttpStatus(serverCode) >= MIN_SERVER_ERROR_STATUS
  );
}
