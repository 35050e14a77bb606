import type { PushPayload, PushRegistration } from '@fobless/shared';
import type { Unsubscribe } from './PlatformServices';

/** `noDistributor` means that an Android phone has no UnifiedPush app. */
export type PushRegistrationResult =
  PushRegistration | { type: 'noDistributor' } | { type: 'failed' };

/** Carries messages from the server to this phone. */
export interface PushChannel {
  /**
   * Asks the push service for this phone's address. `token` identifies the
   * server to that service: its public VAPID key, or null if it has none.
   */
  register(token: string | null): void;
  /** Gives the address up, and removes the notifications on display. */
  unregister(): void;
  /** Reports the result of `register`, and any later change of the address. */
  onRegistration(
    listener: (result: PushRegistrationResult) => void
  ): Unsubscribe;
  /** Reports each message that arrives in the foreground, which the system does not show. */
  onMessage(listener: (message: PushPayload) => void): Unsubscribe;
}
