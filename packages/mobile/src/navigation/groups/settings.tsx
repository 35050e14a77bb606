import type { ReactNode } from 'react';
import { AccountScreen } from '../../screens/settings/AccountScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../../screens/settings/ConfirmEmailScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { WatchAndVoiceScreen } from '../../screens/voice/WatchAndVoiceScreen';
import { Stack } from '../Stack';
import type { GroupOptions } from '../Stack';

export type SettingsParamList = {
  Settings: undefined;
  Account: undefined;
  EditProfile: undefined;
  ConfirmEmail: { code?: string };
  ChangePassword: undefined;
  Devices: undefined;
  WatchAndVoice: undefined;
};

export function renderSettingsScreens({ t }: GroupOptions): ReactNode {
  return (
    <>
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title') }}
      />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('settings.account.title') }}
      />
      <Stack.Screen
        name="EditProfile"
        component={EditProfileScreen}
        options={{ title: t('settings.profile.title') }}
      />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen
        name="Devices"
        component={DevicesScreen}
        options={{ title: t('settings.devices.title') }}
      />
      <Stack.Screen
        name="WatchAndVoice"
        component={WatchAndVoiceScreen}
        options={{ title: t('voice.title') }}
      />
    </>
  );
}
