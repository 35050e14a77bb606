import { notificationSettingsSchema } from '@fobless/shared';
import type { NotificationSettings, PushRegistration } from '@fobless/shared';
import { api } from './api';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    // The request is idempotent. As a query, it is repeated on reconnect and in the foreground.
    savePushRegistration: build.query<unknown, PushRegistration>({
      query: data => ({ url: '/me/push-registration', method: 'PUT', data }),
    }),
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => ({ url: '/me/notification-settings' }),
      responseSchema: notificationSettingsSchema,
      providesTags: ['notificationSettings'],
    }),
    saveNotificationSettings: build.mutation<unknown, NotificationSettings>({
      query: data => ({
        url: '/me/notification-settings',
        method: 'PUT',
        data,
      }),
      // A switch moves at once, and moves back if the request fails.
      async onQueryStarted(settings, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationsApi.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            () => settings
          )
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    requestResultPush: build.mutation<unknown, string>({
      query: commandId => ({
        url: `/commands/${commandId}/notify`,
        method: 'POST',
      }),
    }),
  }),
});
