import { joinDetails } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The heading of a screen, which also names the browser's tab. */
export function PageTitle({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <title>{joinDetails(title, t('common.productName'))}</title>
      <h1>{title}</h1>
    </>
  );
}
