import type { NotificationChannel, PushPayload } from '@fobless/shared';
import type { Unsubscribe } from './PlatformServices';

/** The system's notification display. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Asks the user, unless the system has a final answer. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Creates or renames Android's channels. A message needs its channel to be shown. */
  createChannels(
    getName: (channel: NotificationChannel) => string
  ): Promise<void>;
  showMessage(message: PushPayload): Promise<void>;
  /** Reports each tapped notification, including the one that launched the app. */
  onOpen(listener: (message: PushPayload) => void): Unsubscribe;
}
