import pino from 'pino';
import type { DestinationStream, Logger } from 'pino';

/**
 * Keeps only the fields that describe the fault. Other fields can hold user
 * data: a database error's `detail` has row values, for example.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

const SENSITIVE_KEYS = ['password', 'token', 'unitKey', 'email', 'lat', 'lon'];

export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      redact: SENSITIVE_KEYS.flatMap(key => [key, `*.${key}`]),
    },
    destination
  );
}
