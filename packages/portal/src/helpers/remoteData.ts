import type { RemoteData } from '@fobless/shared';

/** Data from before a failed refetch may lack the latest edit, so it must not be shown. */
export function dropStaleData<Data>(query: RemoteData<Data>): RemoteData<Data> {
  return query.error ? { ...query, data: undefined } : query;
}
