import type { Request } from 'express';
import type { Context } from '../context';
import { ApiError } from '../helpers/ApiError';
import type { ActiveSession } from '../services/accounts/sessionQueries';
import { authenticateToken } from '../services/accounts/sessions';
import { readSessionCookie } from './sessionCookie';

function readBearerToken(request: Request): string | undefined {
  return request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

export async function authenticateRequest(
  context: Context,
  request: Request
): Promise<ActiveSession> {
  const token =
    readBearerToken(request) ?? readSessionCookie(context.config, request);
  if (!token) {
    throw new ApiError(
      'unauthenticated',
      'The request has no bearer token and no session cookie'
    );
  }
  return authenticateToken(context, token);
}

/** Guards a route that returns a token, which the portal's scripts must never hold. */
export function assertBearerSession(request: Request): void {
  if (!readBearerToken(request)) {
    throw new ApiError(
      'sessionLimited',
      'A cookie session cannot use this endpoint'
    );
  }
}
