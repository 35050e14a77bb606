import type { PushPayload, PushRegistration } from '@fobless/shared';

export interface PushSender<Type extends PushRegistration['type']> {
  /**
   * Resolves when the push service has accepted `payload`. Throws a SendError
   * with `unregistered` if the registration should be deleted.
   */
  sendPush(
    registration: Extract<PushRegistration, { type: Type }>,
    payload: PushPayload,
    signal: AbortSignal
  ): Promise<void>;
}

/** Returns the value that identifies the phone at its push service. */
export function getPushAddress(registration: PushRegistration): string {
  return registration.type === 'apns'
    ? registration.token
    : registration.endpoint;
}
