import type { RemoteData, RequestError } from '@fobless/shared';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorText } from '../i18n/errorTexts';
import { Banner } from './Banner';
import type { BannerProps } from './Banner';
import { Button } from './Button';

interface ErrorBannerProps extends Pick<BannerProps, 'title' | 'children'> {
  error: RequestError | null | undefined;
}

export function ErrorBanner({ error, ...props }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    error && (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={getRequestErrorText(t, error)}
        {...props}
      />
    )
  );
}

interface QueryErrorBannerProps extends Pick<BannerProps, 'title'> {
  query: RemoteData<unknown>;
}

export function QueryErrorBanner({
  query,
  title,
}: QueryErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorBanner title={title} error={query.error}>
      <Button variant="surface" size="small" onClick={query.refetch}>
        {t('common.tryAgain')}
      </Button>
    </ErrorBanner>
  );
}
