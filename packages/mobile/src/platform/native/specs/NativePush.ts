// Remote notifications: APNs on iOS and UnifiedPush on Android. Both platforms
// behave as described here, so a caller needs no platform branch.
//
// A message is the JSON text of `{id, title, body, channel, target}`. Parse it
// as untrusted input: on Android, another app can forge an opened message.
//
// While the app is in the background or not running, native code shows the
// message without starting JavaScript. Android posts it to the notification
// channel whose id is `channel`, so create `crash`, `alarms`, `warnings` and
// `updates` with Notifee before `requestRegistration`. Notifee also requests
// the notification permission. Its `smallIcon` is `ic_notification`.
import { TurboModuleRegistry } from 'react-native';
import type { CodegenTypes, TurboModule } from 'react-native';

export interface PushRegistrationEvent {
  /**
   * - `apns`: registered, with `token`.
   * - `unifiedPush`: registered, with `endpoint`, `p256dh` and `auth`.
   * - `noDistributor`: the user has installed or chosen no UnifiedPush distributor.
   * - `failed`: refused or ended by the system or the distributor, with `reason`.
   */
  type: string;
  /** The APNs device token in hexadecimal. */
  token?: string;
  /** The Web Push URL. */
  endpoint?: string;
  /** The Web Push public key in base64url. */
  p256dh?: string;
  /** The Web Push authentication secret in base64url. */
  auth?: string;
  /** For logs, not for users. */
  reason?: string;
}

export interface Spec extends TurboModule {
  /**
   * Enables the events below. Call it after subscribing to them, each time the
   * root component mounts: Android can open a new activity in a running process.
   * If a tap on a notification opened the app, `onMessageOpened` follows.
   */
  startEvents(): void;

  /**
   * Registers this device. `onRegistration` reports the result, and any later
   * change. Call it at each signed-in start, because a token or an endpoint can
   * change while the app is not running. With several distributors installed,
   * Android asks the user to choose one. iOS ignores `vapidPublicKey`.
   */
  requestRegistration(vapidPublicKey: string | null): void;

  /** Ends the registration and removes the notifications on display. */
  unregister(): void;

  readonly onRegistration: CodegenTypes.EventEmitter<PushRegistrationEvent>;

  /**
   * A message arrived in the foreground, and native code did not show it. Show
   * it with Notifee, whose own events then report a tap.
   */
  readonly onMessage: CodegenTypes.EventEmitter<string>;

  /** The user tapped a message that native code showed. Notifee does not report these. */
  readonly onMessageOpened: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePush');
