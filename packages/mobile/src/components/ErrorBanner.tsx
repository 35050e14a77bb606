import type { RequestError } from '@fobless/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

interface ErrorBannerProps {
  error: RequestError | null;
}

/** Says why a request that the user made has failed. */
export function ErrorBanner({ error }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    error && (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title={t(`errors.${error.code}`)}
      />
    )
  );
}
