import type { Notifications } from '@fobless/mobile/src/platform/Notifications';
import type { Unsubscribe } from '@fobless/mobile/src/platform/PlatformServices';
import { notificationChannelSchema } from '@fobless/shared';
import type { NotificationChannel, PushPayload } from '@fobless/shared';
import type { PhoneSwitch } from './PhoneSwitch';

/** Records the notifications that the app shows, and delivers taps on them. */
export class FakeNotifications implements Notifications {
  /** Oldest first. */
  readonly shownMessages: PushPayload[] = [];
  channelNames: string[] = [];
  isPermissionRequested = false;
  onShow?: (message: PushPayload) => void;
  private launchMessage?: PushPayload;
  private openListener?: (message: PushPayload) => void;

  /** `permission` is the user's answer, once the app has asked. */
  constructor(private readonly permission: PhoneSwitch) {}

  /** Taps the notification. Before the app has subscribed, that is a cold start. */
  openMessage(message: PushPayload): void {
    this.launchMessage = this.openListener ? undefined : message;
    this.openListener?.(message);
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermissionRequested && this.permission.isOn);
  }

  requestPermission(): Promise<boolean> {
    this.isPermissionRequested = true;
    return this.hasPermission();
  }

  createChannels(
    getName: (channel: NotificationChannel) => string
  ): Promise<void> {
    this.channelNames = notificationChannelSchema.options.map(getName);
    return Promise.resolve();
  }

  async showMessage(message: PushPayload): Promise<void> {
    if (await this.hasPermission()) {
      this.shownMessages.push(message);
      this.onShow?.(message);
    }
  }

  onOpen(listener: (message: PushPayload) => void): Unsubscribe {
    this.openListener = listener;
    if (this.launchMessage) {
      this.openMessage(this.launchMessage);
    }
    return () => {
      this.openListener = undefined;
    };
  }
}
