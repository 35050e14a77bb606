import { passwordResetRequestSchema } from '@fobless/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useAuthActions } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthActions();
  const form = useRequestForm({
    schema: passwordResetRequestSchema,
    defaultValues: route.params,
    async sendRequest({ email }) {
      await requestPasswordReset(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <FormScreen
      footer={
        <SubmitButton form={form} label={t('auth.forgotPassword.submit')} />
      }
    >
      <FormHeading
        icon={KeyRound}
        title={t('auth.forgotPassword.title')}
        message={t('auth.forgotPassword.message')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.fields.email')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
