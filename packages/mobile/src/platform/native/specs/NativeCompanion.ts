// The credentials of the companions: the watch app and the system shortcuts.
// They call the server from native code, with one limited token for all.
import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface CompanionStatus {
  /** Whether this phone stores credentials. The server may have revoked them since. */
  hasCredentials: boolean;
  /** Android sees a watch without the app only while it is connected. */
  isWatchPaired: boolean;
  isWatchAppInstalled: boolean;
}

export interface Spec extends TurboModule {
  /**
   * Stores the credentials in the platform keystore and queues them for the
   * watch, which also gets them if it is paired or connected later.
   *
   * `token` comes from POST /auth/limited-token. Never pass the session token.
   * `serverUrl` has no trailing slash. Rejects if the keystore fails.
   */
  setCredentials(serverUrl: string, token: string): Promise<void>;

  /** Removes the credentials from the phone and the watch. Call it at sign-out. */
  clearCredentials(): Promise<void>;

  getStatus(): Promise<CompanionStatus>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCompanion');
