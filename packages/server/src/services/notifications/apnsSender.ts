// Pushes to iPhones, directly through the Apple Push Notification service.
import { readFileSync } from 'node:fs';
import type { PushPayload } from '@fobless/shared';
import { ApnsClient, ApnsError, Errors, Host, Notification } from 'apns2';
import type { ApnsOptions, NotificationOptions } from 'apns2';
import type { NotificationsConfig } from '../../config/notifications';
import { SendError } from './attemptSend';
import type { PushSender } from './pushSender';

function getInterruptionOptions(
  { channel }: PushPayload,
  allowsCriticalAlerts: boolean
): NotificationOptions {
  if (channel === 'crash' && allowsCriticalAlerts) {
    return {
      aps: { 'interruption-level': 'critical' },
      sound: { critical: 1, name: 'default', volume: 1 },
    };
  }
  const isAlarm = channel === 'crash' || channel === 'alarms';
  return {
    aps: { 'interruption-level': isAlarm ? 'time-sensitive' : 'active' },
    sound: 'default',
  };
}

function classifyApnsError(error: unknown): unknown {
  if (error instanceof ApnsError && error.statusCode === 410) {
    return new SendError('unregistered', error.message);
  }
  // The token is kept, because the cause can be a wrong APNS_ENVIRONMENT.
  if (error instanceof ApnsError && error.reason === Errors.badDeviceToken) {
    return new SendError('recipientRejected', error.message);
  }
  return error;
}

/** Returns null without the `APNS_*` variables. */
export function createApnsSender(
  config: NotificationsConfig,
  createClient = (options: ApnsOptions) => new ApnsClient(options)
): PushSender<'apns'> | null {
  if (!config.APNS_KEY_PATH || !config.APNS_KEY_ID || !config.APNS_TEAM_ID) {
    return null;
  }
  const clientOptions = {
    signingKey: readFileSync(config.APNS_KEY_PATH),
    keyId: config.APNS_KEY_ID,
    team: config.APNS_TEAM_ID,
    defaultTopic: config.APNS_BUNDLE_ID,
    host: Host[config.APNS_ENVIRONMENT],
  };
  let currentClient = createClient(clientOptions);

  // apns2 has no request timeout, so each retry would wait on the same dead connection.
  function replaceClient(client: ApnsClient): void {
    if (client === currentClient) {
      currentClient = createClient(clientOptions);
      void client.destroy();
    }
  }

  return {
    async sendPush({ token }, payload, signal) {
      const client = currentClient;
      signal.addEventListener('abort', () => replaceClient(client));
      const notification = new Notification(token, {
        ...getInterruptionOptions(payload, config.APNS_CRITICAL_ALERTS),
        alert: { title: payload.title, body: payload.body },
        collapseId: payload.id,
        data: { message: JSON.stringify(payload) },
      });
      await client.send(notification).catch((error: unknown) => {
        throw classifyApnsError(error);
      });
    },
  };
}
