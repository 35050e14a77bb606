import type { RequestError } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { getRequestErrorText } from '../../i18n/errorTexts';
import { CenteredLayout } from './CenteredLayout';

/** Replaces the whole portal when it cannot start or a screen has crashed. */
export function FailureScreen({ error }: { error: RequestError }): ReactNode {
  const { t } = useTranslation();
  return (
    <CenteredLayout
      title={t('common.loadFailed')}
      message={getRequestErrorText(t, error)}
    >
      <Button size="large" onClick={() => window.location.reload()}>
        {t('common.tryAgain')}
      </Button>
    </CenteredLayout>
  );
}
