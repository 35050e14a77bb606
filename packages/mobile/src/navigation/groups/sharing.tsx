import type { AccessDetails } from '@fobless/shared';
import type { ReactNode } from 'react';
import { AccessDetailsScreen } from '../../screens/sharing/AccessDetailsScreen';
import { ActivityScreen } from '../../screens/sharing/ActivityScreen';
import { EditAccessScreen } from '../../screens/sharing/EditAccessScreen';
import { InviteScreen } from '../../screens/sharing/InviteScreen';
import { TransferCarScreen } from '../../screens/sharing/TransferCarScreen';
import { UsersScreen } from '../../screens/sharing/UsersScreen';
import { Stack } from '../Stack';
import type { GroupOptions } from '../Stack';

export type SharingParamList = {
  AccessDetails: { accessId: string };
  Users: undefined;
  Invite: undefined;
  EditAccess: { access: AccessDetails };
  Activity: undefined;
  TransferCar: undefined;
};

export function renderSharingScreens({
  t,
  hasSelectedCar,
}: GroupOptions): ReactNode {
  return (
    <>
      {/* It needs no car, because a renter opens it after the car has left their list. */}
      <Stack.Screen name="AccessDetails" component={AccessDetailsScreen} />
      {hasSelectedCar && (
        <>
          <Stack.Screen
            name="Users"
            component={UsersScreen}
            options={{ title: t('sharing.users.title') }}
          />
          <Stack.Screen
            name="Invite"
            component={InviteScreen}
            options={{ title: t('sharing.form.inviteTitle') }}
          />
          <Stack.Screen
            name="EditAccess"
            component={EditAccessScreen}
            options={{ title: t('sharing.details.edit') }}
          />
          <Stack.Screen
            name="Activity"
            component={ActivityScreen}
            options={{ title: t('sharing.activity.title') }}
          />
          <Stack.Screen
            name="TransferCar"
            component={TransferCarScreen}
            options={{ title: t('sharing.transfer.title') }}
          />
        </>
      )}
    </>
  );
}
