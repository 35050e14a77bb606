import {
  createEmergencyContactRequestSchema,
  emailContactRequestSchema,
} from '@fobless/shared';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { LinkButton } from '../../components/LinkButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { usePlatform } from '../../context/PlatformContext';
import { formatPhoneNumber } from '../../helpers/phoneNumbers';
import { useServerInfo } from '../../hooks/useAccount';
import { useSelectedCar } from '../../hooks/useCars';
import { useContactActions } from '../../hooks/useContacts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useLocaleSetting } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import type { ScreenProps } from '../../navigation/types';

/** Adds an emergency contact, or with `contact`, edits or deletes it. */
export function ContactFormScreen({
  navigation,
  route,
}: ScreenProps<'ContactForm'>): ReactNode {
  const { t } = useTranslation();
  const { contact } = route.params;
  const { device } = usePlatform();
  const car = useSelectedCar();
  const [locale] = useLocaleSetting();
  const lacksSms = useServerInfo().data?.isSmsConfigured === false;
  const { createContact, updateContact, deleteContact } = useContactActions();
  const deleteSheet = useSheet();
  const form = useRequestForm({
    schema: lacksSms
      ? emailContactRequestSchema
      : createEmergencyContactRequestSchema,
    defaultValues: {
      label: contact?.label ?? '',
      phone: contact?.phone ? formatPhoneNumber(contact.phone) : '',
      email: contact?.email ?? '',
      locale: contact?.locale ?? locale,
      region: device.getRegion(),
    },
    async sendRequest(values) {
      await (contact
        ? updateContact(contact, values)
        : createContact(car.id, values));
      navigation.goBack();
    },
  });

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common.save')} />}>
      {lacksSms && (
        <Banner
          icon={MessageSquareOff}
          tone="warning"
          title={t('contacts.noSms.title')}
          message={t('contacts.noSms.message')}
        />
      )}
      <TextField
        control={form.control}
        name="label"
        kind="name"
        label={t('contacts.fields.label')}
        {...form.getNextFieldProps('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('contacts.fields.phone')}
        hint={t(
          lacksSms
            ? 'contacts.fields.phoneUnusedHint'
            : 'contacts.fields.phoneHint'
        )}
        {...form.getNextFieldProps('email')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('auth.fields.email')}
        hint={lacksSms ? undefined : t('contacts.fields.emailHint')}
      />
      <SegmentedField
        control={form.control}
        name="locale"
        label={t('contacts.fields.locale')}
        options={LANGUAGE_OPTIONS}
      />
      {contact && (
        <>
          <LinkButton
            tone="danger"
            icon={Trash2}
            label={t('contacts.delete.action')}
            onPress={deleteSheet.openSheet}
          />
          <ConfirmSheet
            {...deleteSheet.sheetProps}
            icon={Trash2}
            title={t('contacts.delete.title')}
            message={t('contacts.delete.message', { label: contact.label })}
            confirmLabel={t('contacts.delete.confirm')}
            onConfirm={async () => {
              await deleteContact(contact);
              navigation.goBack();
            }}
          />
        </>
      )}
      {/* Deleting the contact discards its edits without a second question. */}
      {!deleteSheet.sheetProps.isOpen && <DiscardGuard form={form} />}
    </FormScreen>
  );
}
