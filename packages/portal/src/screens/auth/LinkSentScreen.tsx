import { addAddressBreaks } from '@fobless/shared';
import { MailCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useAction } from '../../hooks/useAction';
import { useSignIn } from '../../hooks/useSession';
import { CenteredLayout } from '../layout/CenteredLayout';
import { CodeForm } from './CodeForm';

interface LinkSentScreenProps {
  email: string;
  onBack: () => void;
}

export function LinkSentScreen({
  email,
  onBack,
}: LinkSentScreenProps): ReactNode {
  const { t } = useTranslation();
  const resend = useAction(useSignIn().requestMagicLink);
  return (
    <CenteredLayout
      title={t('auth.link.sentTitle')}
      message={t('auth.link.sentMessage', { email: addAddressBreaks(email) })}
    >
      <CodeForm />
      <Button
        variant="soft"
        size="large"
        isBusy={resend.status === 'running'}
        onClick={() => resend.run(email)}
      >
        {t('auth.link.resend')}
      </Button>
      {resend.status === 'succeeded' && (
        <Banner
          tone="success"
          icon={MailCheck}
          message={t('auth.link.resent')}
        />
      )}
      <ErrorBanner error={resend.error} />
      <Button variant="plain" onClick={onBack}>
        {t('auth.link.back')}
      </Button>
    </CenteredLayout>
  );
}
