import { verifyMagicLinkRequestSchema } from '@fobless/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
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

export function MagicLinkScreen({
  route,
}: ScreenProps<'MagicLink'>): ReactNode {
  const { email, code } = route.params;
  const { t } = useTranslation();
  const { signIn, requestMagicLink } = useAuthActions();
  const form = useRequestForm({
    schema: verifyMagicLinkRequestSchema,
    defaultValues: { code: '', plate: undefined },
    sendRequest: data => signIn({ url: '/auth/magic-link/verify', data }),
  });

  return (
    <FormScreen
      footer={<SubmitButton form={form} label={t('auth.signIn.submit')} />}
    >
      <FormHeading
        icon={MailCheck}
        title={t(
          email ? 'auth.magicLink.sentTitle' : 'auth.magicLink.openedTitle'
        )}
        message={
          email
            ? t('auth.code.sentTo', { email })
            : t('auth.magicLink.openedMessage')
        }
      />
      <FormProvider {...form}>
        <MailedCodeFields
          linkCode={code}
          onLinkCodeFilled={form.submit}
          resendCode={email ? () => requestMagicLink(email) : undefined}
        />
      </FormProvider>
    </FormScreen>
  );
}
