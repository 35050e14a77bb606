import type { RequestError } from '@fobless/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useIsOnline } from '../hooks/useRuntime';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './Icon';

interface ErrorStateProps {
  error: RequestError;
  onRetry: () => Promise<unknown>;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useAction(onRetry);
  return (
    <EmptyState
      illustration={
        <IconTile icon={isOnline ? CloudOff : WifiOff} shape="largeCircle" />
      }
      title={t(isOnline ? 'common.loadFailed' : 'errors.noConnection')}
      message={t(`errors.${error.code}`)}
    >
      <Button
        label={t('common.tryAgain')}
        onPress={retry.run}
        isLoading={retry.isRunning}
      />
    </EmptyState>
  );
}
