import { getRemoteData } from '@fobless/shared';
import type { Page, RemoteData } from '@fobless/shared';

/** A list that loads page by page. `data` has the items of all loaded pages. */
export interface PagedData<Item> extends RemoteData<Item[]> {
  hasNextPage: boolean;
  isFetching: boolean;
  loadNextPage: () => void;
}

interface InfiniteQueryResult<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => Promise<unknown>;
}

export function getPagedData<Item>(
  result: InfiniteQueryResult<Item>
): PagedData<Item> {
  const { currentData, hasNextPage, isFetching, fetchNextPage } = result;
  return {
    ...getRemoteData(result),
    data: currentData?.pages.flatMap(page => page.items),
    hasNextPage,
    isFetching,
    loadNextPage() {
      if (hasNextPage) {
        void fetchNextPage();
      }
    },
  };
}
