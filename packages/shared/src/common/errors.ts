// The API's error codes. Clients translate the code; the message is for programmers.
import { z } from 'zod';
import { fieldErrorCodeSchema } from './fieldErrors';

const ERROR_CODES_BY_HTTP_STATUS = {
  400: [
    'invalidInput',
    'codeInvalid',
    'plateRequired',
    'pairingInvalid',
    'receiptInvalid',
  ],
  401: ['unauthenticated', 'credentialsInvalid'],
  403: [
    'accessNotAccepted',
    'accessNotStarted',
    'accessExpired',
    'accessRevoked',
    'bookingRequired',
    'carRented',
    'ownerRequired',
    'permissionMissing',
    'roleForbidden',
    'emailUnconfirmed',
    'sessionLimited',
    'tierUnsupported',
    'addOnMissing',
    'commandUnsupported',
  ],
  404: ['notFound'],
  409: [
    'emailTaken',
    'ownsCars',
    'idConflict',
    'carImmobilized',
    'carNotLocked',
    'alreadyInvited',
    'bookingOverlap',
    'stateConflict',
    'limitReached',
    'receiptUsed',
  ],
  413: ['bodyTooLarge'],
  429: ['rateLimited'],
  500: ['internalError'],
  503: ['unavailable'],
} as const;

export const errorCodeSchema = z.enum(
  Object.values(ERROR_CODES_BY_HTTP_STATUS).flat()
);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    /** Maps each invalid field's path to the reason. */
    fields: z.record(z.string(), fieldErrorCodeSchema).optional(),
    /** Data particular to `code`, such as the booking that overlaps. */
    details: z.unknown().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export function getHttpStatus(errorCode: ErrorCode): number {
  const entry = Object.entries<readonly ErrorCode[]>(
    ERROR_CODES_BY_HTTP_STATUS
  ).find(([, errorCodes]) => errorCodes.includes(errorCode));
  return Number(entry?.[0]);
}
