import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config/config';

/** False only on loopback. TLS may end at a proxy, so the request's protocol cannot tell. */
export function isServedOverHttps(config: Config): boolean {
  return config.PUBLIC_URL.startsWith('https:');
}

export function createSecurityHeaders(config: Config): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Safari upgrades loopback requests too, and would load no script over HTTP.
        upgradeInsecureRequests: isServedOverHttps(config) ? [] : null,
      },
    },
  });
}
