import { getRemoteData } from '@fobless/shared';
import type {
  NotificationSettings,
  OptionalAlertType,
  RemoteData,
} from '@fobless/shared';
import { notificationsApi } from '../store/notificationsApi';

interface EditableNotificationSettings extends RemoteData<NotificationSettings> {
  setIsMuted: (type: OptionalAlertType, isMuted: boolean) => Promise<unknown>;
}

export function useNotificationSettings(): EditableNotificationSettings {
  const settings = getRemoteData(
    notificationsApi.useGetNotificationSettingsQuery()
  );
  const [saveSettings] = notificationsApi.useSaveNotificationSettingsMutation();
  return {
    ...settings,
    setIsMuted(type, isMuted) {
      const otherTypes = (settings.data?.mutedAlertTypes ?? []).filter(
        mutedType => mutedType !== type
      );
      return saveSettings({
        mutedAlertTypes: isMuted ? [...otherTypes, type] : otherTypes,
      }).unwrap();
    },
  };
}
