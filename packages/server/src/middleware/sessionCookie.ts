// The portal's session: the same token as the app's, in a cookie that scripts cannot read.
import { DAY_MS } from '@fobless/shared';
import { parseCookie } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import type { Config } from '../config/config';
import { ApiError } from '../helpers/ApiError';
import { isServedOverHttps } from './securityHeaders';

// The most that browsers accept. The session's own idle timeout ends it sooner.
const COOKIE_MAX_AGE_MS = 400 * DAY_MS;

/** The `__Host-` prefix, which needs HTTPS, stops a sibling subdomain from setting the cookie. */
function getCookieName(config: Config): string {
  return isServedOverHttps(config)
    ? '__Host-fobless_session'
    : 'fobless_session';
}

function getCookieOptions(config: Config): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: isServedOverHttps(config),
  };
}

/**
 * SameSite does not keep the cookie from requests of a sibling subdomain or of
 * another port. `Sec-Fetch-Site` tells those apart, and no script can set it.
 */
export function assertSameOrigin(request: Request): void {
  const fetchSite = request.get('sec-fetch-site') ?? 'missing';
  if (fetchSite !== 'same-origin') {
    throw new ApiError(
      'unauthenticated',
      `Sec-Fetch-Site (${fetchSite}) must be same-origin for a cookie session`
    );
  }
}

export function readSessionCookie(
  config: Config,
  request: Request
): string | undefined {
  const token = parseCookie(request.get('cookie') ?? '')[getCookieName(config)];
  if (token) {
    assertSameOrigin(request);
  }
  return token;
}

export function setSessionCookie(
  config: Config,
  response: Response,
  token: string
): void {
  response.cookie(getCookieName(config), token, {
    ...getCookieOptions(config),
    maxAge: COOKIE_MAX_AGE_MS,
  });
}

export function clearSessionCookie(config: Config, response: Response): void {
  response.clearCookie(getCookieName(config), getCookieOptions(config));
}
