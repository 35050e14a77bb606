import type { RequestError } from '@fobless/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: RequestError | null;
}

/** Says why a request that the user made has failed. */
export function ErrorBanner({ error }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const title = error && t(`errors.${error.code}`);
  useVoiceOverAnnouncement(title);
  return title && <Banner icon={CircleAlert} tone="danger" title={title} />;
}
