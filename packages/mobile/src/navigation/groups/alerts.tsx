import type { EmergencyContact } from '@fobless/shared';
import type { ReactNode } from 'react';
import { AlertDeliveriesScreen } from '../../screens/alerts/AlertDeliveriesScreen';
import { ContactFormScreen } from '../../screens/contacts/ContactFormScreen';
import { ContactsScreen } from '../../screens/contacts/ContactsScreen';
import { Stack } from '../Stack';
import type { GroupOptions } from '../Stack';

export type AlertParamList = {
  AlertDeliveries: { alertId: string };
  Contacts: undefined;
  ContactForm: { contact?: EmergencyContact };
};

export function renderAlertScreens({
  t,
  hasSelectedCar,
}: GroupOptions): ReactNode {
  return (
    hasSelectedCar && (
      <>
        <Stack.Screen
          name="AlertDeliveries"
          component={AlertDeliveriesScreen}
          options={{ title: t('alerts.deliveries.title') }}
        />
        <Stack.Screen
          name="Contacts"
          component={ContactsScreen}
          options={{ title: t('contacts.title') }}
        />
        <Stack.Screen
          name="ContactForm"
          component={ContactFormScreen}
          options={({ route }) => ({
            title: t(route.params.contact ? 'contacts.edit' : 'contacts.new'),
          })}
        />
      </>
    )
  );
}
