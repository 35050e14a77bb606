import { getHttpStatus } from '@fobless/shared';
import type { ErrorResponse } from '@fobless/shared';
import type { ErrorRequestHandler, Request } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { DatabaseUnavailableError, isDeadlock } from '../db/errors';
import { ApiError } from '../helpers/ApiError';
import { createBodyTooLargeError } from './jsonBody';

const FOREIGN_KEY_VIOLATION = '23503';

/** What Express and its body parser throw for a request that they cannot read. */
const unreadableRequestSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
});

function convertToApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION
  ) {
    return new ApiError(
      'notFound',
      'A referenced entity was deleted during the request'
    );
  }
  const { data: cause } = unreadableRequestSchema.safeParse(error);
  if (cause?.status === 413) {
    return createBodyTooLargeError();
  }
  return cause
    ? new ApiError('invalidInput', `Malformed request: ${cause.message}`)
    : null;
}

function createServerError(error: unknown): ApiError {
  return error instanceof DatabaseUnavailableError || isDeadlock(error)
    ? new ApiError('unavailable', 'The database did not complete the request')
    : new ApiError('internalError', 'Internal server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError(
    'notFound',
    `No route for ${request.method} ${request.path}`
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error);
    if (!apiError) {
      logger.error({ err: error }, 'Request failed');
    }
    if (response.headersSent) {
      // A streamed file must not look complete.
      response.destroy();
      return;
    }
    const { code, message, options } = apiError ?? createServerError(error);
    const { fields, details, retryAfterSeconds } = options;
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    const body: ErrorResponse = { error: { code, message, fields, details } };
    response.status(getHttpStatus(code)).json(body);
  };
}
