import type { NotificationSettings } from '@fobless/shared';
import type { Context } from '../../context';
import { publishSignals } from '../../db/signals';
import {
  selectNotificationSettings,
  updateNotificationSettings,
} from './recipientQueries';

export function getNotificationSettings(
  { pool }: Context,
  userId: string
): Promise<NotificationSettings> {
  return selectNotificationSettings(pool, userId);
}

export async function saveNotificationSettings(
  { pool }: Context,
  userId: string,
  settings: NotificationSettings
): Promise<NotificationSettings> {
  await updateNotificationSettings(pool, userId, settings);
  await publishSignals(pool, [
    {
      type: 'userResourceChanged',
      userId,
      resourceType: 'notificationSettings',
    },
  ]);
  return settings;
}
