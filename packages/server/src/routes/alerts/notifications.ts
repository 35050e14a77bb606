import {
  idParamsSchema,
  notificationSettingsSchema,
  pushRegistrationSchema,
} from '@fobless/shared';
import { requestResultPush } from '../../services/commands/requestResultPush';
import {
  registerPush,
  unregisterPush,
} from '../../services/notifications/pushRegistrations';
import {
  getNotificationSettings,
  saveNotificationSettings,
} from '../../services/notifications/settings';
import { defineRoute } from '../defineRoute';

export const notificationRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/push-registration',
    summary: 'Register this phone for push until its session ends',
    body: pushRegistrationSchema,
    handle: ({ context, session, body }) =>
      registerPush(context, session.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/push-registration',
    summary: 'Stop pushes to this phone',
    handle: ({ context, session }) => unregisterPush(context, session.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Read which alert types the user has muted',
    result: notificationSettingsSchema,
    handle: ({ context, userId }) => getNotificationSettings(context, userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/notification-settings',
    summary: 'Set the muted alert types. A crash cannot be muted',
    body: notificationSettingsSchema,
    result: notificationSettingsSchema,
    handle: ({ context, userId, body }) =>
      saveNotificationSettings(context, userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/commands/:id/notify',
    summary:
      "Push a command's result to its sender, when it ends or now if it has ended",
    params: idParamsSchema,
    handle: ({ context, userId, params }) =>
      requestResultPush(context, userId, params.id),
  }),
];
