import type { RemoteData } from '@fobless/shared';
import { CircleAlert, CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { getRequestErrorText } from '../i18n/errorTexts';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

const SKELETON_ROW_COUNT = 6;

/** The placeholder for a list that has no data yet: a skeleton, or the error with a retry. */
export function QueryFallback({
  error,
  refetch,
}: Omit<RemoteData<unknown>, 'data'>): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(refetch);
  if (!error) {
    return <SkeletonRows rowCount={SKELETON_ROW_COUNT} />;
  }
  return (
    <div role="alert">
      <EmptyState
        icon={error.code === 'network' ? CloudOff : CircleAlert}
        title={t('common.loadFailed')}
        message={getRequestErrorText(t, error)}
      >
        <Button
          variant="soft"
          isBusy={retry.status === 'running'}
          onClick={() => retry.run()}
        >
          {t('common.tryAgain')}
        </Button>
      </EmptyState>
    </div>
  );
}
