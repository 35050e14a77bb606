import { typedCodeSchema } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useNavigate, useSearchParams } from 'react-router';
import { ButtonLink } from '../../components/Button';
import { CenteredLayout } from '../layout/CenteredLayout';
import { CodeForm } from './CodeForm';

/** Uses the code only on a click, because mail scanners open links and run their scripts. */
export function MagicLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const code = typedCodeSchema.safeParse(searchParams.get('code')).data;

  if (!code) {
    return <Navigate to="/" replace />;
  }
  return (
    <CenteredLayout
      title={t('auth.link.openedTitle')}
      message={t('auth.link.openedMessage')}
    >
      <CodeForm
        linkCode={code}
        onSignedIn={() => navigate('/', { replace: true })}
      />
      <ButtonLink size="large" to="/">
        {t('auth.link.back')}
      </ButtonLink>
    </CenteredLayout>
  );
}
