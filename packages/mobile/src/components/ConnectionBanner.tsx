import type { RequestError } from '@fobless/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useRuntime';
import { Banner } from './Banner';

interface ConnectionBannerProps {
  error: RequestError | null;
  /** What is shown in spite of the failure. */
  message: string;
}

/** Stands above cached content while the phone is offline or a refresh has failed. */
export function ConnectionBanner({
  error,
  message,
}: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        tone="neutral"
        title={t('errors.noConnection')}
        message={message}
      />
    );
  }
  return (
    error && (
      <Banner
        icon={CloudOff}
        tone="neutral"
        title={t('common.serverUnreachable')}
        message={message}
      />
    )
  );
}
