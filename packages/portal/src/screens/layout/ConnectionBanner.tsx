import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useFailedDrafts } from '../../hooks/useDrafts';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Says that the browser is offline, or that edits could not be saved. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { errors, retryAll, discardAll } = useFailedDrafts();

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  return (
    <ErrorBanner
      error={errors.at(-1)}
      title={t('logbook.saving.failedCount', { count: errors.length })}
    >
      <Button variant="plain" size="small" onClick={discardAll}>
        {t('logbook.saving.discard')}
      </Button>
      <Button variant="surface" size="small" onClick={retryAll}>
        {t('common.tryAgain')}
      </Button>
    </ErrorBanner>
  );
}
