import { updateUserRequestSchema } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useAccountActions } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/types';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, isEmailConfirmed } = useUser();
  const { updateUser } = useAccountActions();
  const form = useRequestForm({
    schema: updateUserRequestSchema,
    defaultValues: { displayName, email },
    async sendRequest(values) {
      await updateUser(values);
      navigation.goBack();
    },
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' });

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Avatar displayName={typedName?.trim() || null} isLarge />
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        autoComplete="name"
        label={t('auth.fields.name')}
        hint={t('auth.fields.nameHint')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        readOnly={isEmailConfirmed}
        label={t('auth.fields.email')}
        hint={t(
          isEmailConfirmed
            ? 'settings.profile.emailConfirmed'
            : 'settings.profile.emailUnconfirmed'
        )}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
