import { confirmEmailRequestSchema } from '@fobless/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { LinkButton } from '../../components/LinkButton';
import { useAccountActions } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useAuth';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useShowToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { MailedCodeFields } from '../auth/MailedCodeFields';

export function ConfirmEmailScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const { confirmEmail, resendConfirmation } = useAccountActions();
  const showToast = useShowToast();
  const form = useRequestForm({
    schema: confirmEmailRequestSchema,
    defaultValues: { code: '' },
    async sendRequest(values) {
      await confirmEmail(values);
      showToast({ text: t('settings.confirmEmail.done'), outcome: 'success' });
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      footer={
        <>
          <SubmitButton form={form} label={t('settings.confirmEmail.action')} />
          <LinkButton
            label={t('settings.confirmEmail.correct')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </>
      }
    >
      <FormHeading
        icon={MailCheck}
        title={t('settings.confirmEmail.title')}
        message={t('auth.code.sentTo', { email })}
      />
      <FormProvider {...form}>
        <MailedCodeFields
          linkCode={route.params.code}
          onLinkCodeFilled={form.submit}
          resendCode={resendConfirmation}
        />
      </FormProvider>
    </FormScreen>
  );
}
