import { getRequestError } from './requestError';
import type { RequestError } from './requestError';

/** What a hook gives a screen for one query. With neither `data` nor `error`, it is loading. */
export interface RemoteData<Data> {
  data: Data | undefined;
  /** The failure of the latest request. Older `data` can exist beside it. */
  error: RequestError | null;
  refetch: () => Promise<unknown>;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => Promise<unknown>;
}

export function getRemoteData<Data>({
  currentData,
  error,
  refetch,
}: QueryResult<Data>): RemoteData<Data> {
  return {
    data: currentData,
    error: error ? getRequestError(error) : null,
    refetch,
  };
}
