import { verifyPasswordResetRequestSchema } from '@fobless/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useAuthActions } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import type { ScreenProps } from '../../navigation/types';
import { MailedCodeFields } from './MailedCodeFields';
import { NewPasswordField } from './NewPasswordField';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { email, code } = route.params;
  const { t } = useTranslation();
  const { signIn, requestPasswordReset } = useAuthActions();
  const form = useRequestForm({
    schema: verifyPasswordResetRequestSchema,
    defaultValues: { code: '', plate: undefined, password: '' },
    sendRequest: data => signIn({ url: '/auth/password-reset/verify', data }),
  });

  return (
    <FormScreen
      footer={
        <SubmitButton form={form} label={t('auth.resetPassword.submit')} />
      }
    >
      <FormHeading
        icon={KeyRound}
        title={t('auth.resetPassword.title')}
        message={
          email
            ? t('auth.resetPassword.sentMessage', { email })
            : t('settings.password.message')
        }
      />
      <FormProvider {...form}>
        <MailedCodeFields
          linkCode={code}
          resendCode={email ? () => requestPasswordReset(email) : undefined}
        />
      </FormProvider>
      <NewPasswordField
        form={form}
        name="password"
        label={t('auth.fields.newPassword')}
      />
    </FormScreen>
  );
}
