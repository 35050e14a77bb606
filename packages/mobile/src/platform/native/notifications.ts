// Notifee shows the messages that arrive in the foreground, and NativePush the others.
import { lightColors, notificationChannelSchema } from '@fobless/shared';
import type { NotificationChannel } from '@fobless/shared';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import type {
  Event,
  Notification,
  NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications } from '../Notifications';
import { createJsonListener } from './pushMessages';
import NativePush from './specs/NativePush';

const TIME_SENSITIVE_CHANNELS: NotificationChannel[] = ['crash', 'alarms'];

let openListener: ((json: unknown) => void) | undefined;
/** The message of a tap that Notifee reported before the app subscribed. */
let pendingJson: unknown;

function handleTap(notification: Notification | undefined): void {
  const json = notification?.data?.message;
  if (!json) {
    return;
  }
  if (openListener) {
    openListener(json);
  } else {
    pendingJson = json;
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    handleTap(detail.notification);
  }
}

// Notifee requires the background handler to be set outside React, as the bundle loads.
notifee.onBackgroundEvent(event => Promise.resolve(event).then(handleEvent));
notifee.onForegroundEvent(handleEvent);

// Android can drop the event of a tap that starts JavaScript. This call is made only once,
// because a later one returns the last tap again.
if (Platform.OS === 'android') {
  void notifee
    .getInitialNotification()
    .then(initial => handleTap(initial?.notification));
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

export const notifications: Notifications = {
  hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),

  requestPermission: () =>
    notifee.requestPermission({ criticalAlert: true }).then(isAuthorized),

  createChannels: getName =>
    notifee.createChannels(
      notificationChannelSchema.options.map(id => ({
        id,
        name: getName(id),
        sound: 'default',
        importance:
          id === 'updates' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
      }))
    ),

  async showMessage(message) {
    const { id, title, body, channel } = message;
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { message: JSON.stringify(message) },
      android: {
        channelId: channel,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        style: { type: AndroidStyle.BIGTEXT, text: body },
        showTimestamp: true,
        onlyAlertOnce: true,
        pressAction: { id: 'default' },
      },
      ios: {
        sound: 'default',
        interruptionLevel: TIME_SENSITIVE_CHANNELS.includes(channel)
          ? 'timeSensitive'
          : 'active',
      },
    });
  },

  onOpen(listener) {
    const reportJson = createJsonListener(listener);
    const subscription = NativePush.onMessageOpened(reportJson);
    NativePush.startEvents();

    openListener = reportJson;
    if (pendingJson) {
      reportJson(pendingJson);
      pendingJson = undefined;
    }

    return () => {
      subscription.remove();
      openListener = undefined;
    };
  },
};
