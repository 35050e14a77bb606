import type { ReactElement, ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import type { PagedData } from '../../helpers/pagedData';
import { LoadingState } from '../LoadingState';
import { PageFooter } from '../PageFooter';
import { ListSkeleton } from '../Skeleton';
import { ListScreen } from './ScrollScreen';

export interface PagedListProps<Item> {
  list: PagedData<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Replaces `list.refetch` where the header has data of its own. */
  onRefresh?: () => Promise<unknown>;
}

type RowProps<Row> = Pick<
  FlatListProps<Row>,
  'data' | 'keyExtractor' | 'renderItem'
>;

/** A virtualised list that loads page by page, with its loading, error and empty states. */
export function PagedListScreen<Row>({
  list,
  header,
  emptyState,
  onRefresh = list.refetch,
  ...rowProps
}: PagedListProps<unknown> & RowProps<Row>): ReactNode {
  const loadingState = (
    <LoadingState error={list.error} onRetry={onRefresh}>
      <ListSkeleton rowCount={5} />
    </LoadingState>
  );

  return (
    <ListScreen
      {...rowProps}
      ListHeaderComponent={header}
      ListEmptyComponent={list.data ? emptyState : loadingState}
      ListFooterComponent={<PageFooter list={list} />}
      onEndReached={list.error ? undefined : list.loadNextPage}
      onRefresh={onRefresh}
    />
  );
}
