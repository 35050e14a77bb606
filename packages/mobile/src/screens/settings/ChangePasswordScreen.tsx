import { changePasswordRequestSchema } from '@fobless/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useAccountActions } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { NewPasswordField } from '../auth/NewPasswordField';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const { changePassword } = useAccountActions();
  const showToast = useShowToast();
  const form = useRequestForm({
    schema: changePasswordRequestSchema,
    defaultValues: {
      currentPassword: hasPassword ? '' : undefined,
      newPassword: '',
    },
    async sendRequest(values) {
      await changePassword(values);
      showToast({ text: t('settings.password.done'), outcome: 'success' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <FormHeading
        icon={KeyRound}
        title={t(
          hasPassword ? 'settings.password.change' : 'settings.password.set'
        )}
        message={t('settings.password.message')}
      />
      {hasPassword && (
        <TextField
          control={form.control}
          name="currentPassword"
          kind="password"
          label={t('settings.password.current')}
          {...form.getNextFieldProps('newPassword')}
        />
      )}
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('auth.fields.newPassword')}
      />
    </FormScreen>
  );
}
