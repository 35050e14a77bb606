import { Info } from 'lucide-react';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useHasDrafts } from '../../hooks/useDrafts';
import { useSession } from '../../hooks/useSession';
import { CenteredLayout } from '../layout/CenteredLayout';
import { LinkSentScreen } from './LinkSentScreen';
import { PasswordForm } from './PasswordForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSession();
  const hasDrafts = useHasDrafts();
  const [linkRecipient, setLinkRecipient] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);

  function handleLinkSent(email: string): void {
    setLinkRecipient(email);
    setIsLinkSent(true);
  }

  if (isLinkSent) {
    return (
      <LinkSentScreen
        email={linkRecipient}
        onBack={() => setIsLinkSent(false)}
      />
    );
  }
  return (
    <CenteredLayout title={t('auth.signIn')} message={t('auth.signInMessage')}>
      {status === 'expired' && (
        <Banner
          tone="warning"
          icon={Info}
          message={t(hasDrafts ? 'auth.expiredWithDrafts' : 'auth.expired')}
        />
      )}
      <PasswordForm defaultEmail={linkRecipient} onLinkSent={handleLinkSent} />
    </CenteredLayout>
  );
}
