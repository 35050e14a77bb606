import type { RequestError, ServerInfo } from '@fobless/shared';
import type { PushRegistrationResult } from '../platform/PushChannel';

export type PushProblem =
  | 'permissionDenied'
  | 'serverUnconfigured'
  | 'noDistributor'
  | 'hostRefused'
  | 'registrationFailed';

interface PushSetup {
  isPermissionDenied: boolean;
  registration: PushRegistrationResult | null;
  serverInfo: ServerInfo | undefined;
  /** Why the server has not stored `registration`. */
  saveError: RequestError | null;
}

/** Returns why no push can reach this phone, or null if nothing is known to prevent it. */
export function getPushProblem({
  isPermissionDenied,
  registration,
  serverInfo,
  saveError,
}: PushSetup): PushProblem | null {
  if (isPermissionDenied) {
    return 'permissionDenied';
  }
  if (!registration || !serverInfo) {
    return null;
  }
  if (registration.type === 'failed') {
    return 'registrationFailed';
  }
  const canServerSend =
    registration.type === 'apns'
      ? serverInfo.isApnsConfigured
      : serverInfo.pushAllowedHosts.length > 0;
  if (!canServerSend) {
    return 'serverUnconfigured';
  }
  if (registration.type === 'noDistributor') {
    return 'noDistributor';
  }
  // Without a connection, the registration of an earlier start still holds.
  if (!saveError || saveError.code === 'network') {
    return null;
  }
  return saveError.fields?.endpoint ? 'hostRefused' : 'registrationFailed';
}
