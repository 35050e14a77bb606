import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedData } from '../helpers/pagedData';
import { Button } from './Button';

interface PageFooterProps {
  list: PagedData<unknown>;
}

/** Ends a list that has more pages. Scrolling loads them, and the button is the retry. */
export function PageFooter({ list }: PageFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    list.hasNextPage && (
      <Button
        variant="surface"
        label={t(list.error ? 'common.tryAgain' : 'common.showMore')}
        onPress={list.loadNextPage}
        isLoading={list.isFetching}
      />
    )
  );
}
