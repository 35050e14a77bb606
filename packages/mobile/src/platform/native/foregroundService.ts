// Android keeps a Bluetooth connection in the background only for an app with a foreground service.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ServiceNotification } from '../Bluetooth';

const CHANNEL_ID = 'driverRecognition';

let isRunning = false;

// Notifee requires the task to be set as the bundle loads. The service lasts while it is pending.
notifee.registerForegroundService(() => new Promise(() => undefined));

/** A repeated call updates the notification. */
export async function startForegroundService(
  notification: ServiceNotification
): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  isRunning = true;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: notification.title,
    importance: AndroidImportance.LOW,
    badge: false,
  });
  await notifee.displayNotification({
    ...notification,
    id: CHANNEL_ID,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    },
  });
}

export async function stopForegroundService(): Promise<void> {
  if (isRunning) {
    isRunning = false;
    await notifee.stopForegroundService();
  }
}
