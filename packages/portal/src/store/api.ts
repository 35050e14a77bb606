// The RTK Query cache. The browser adds the session cookie to each request.
import {
  createPageSchema,
  errorResponseSchema,
  MAX_PAGE_SIZE,
  REQUEST_TIMEOUT_MS,
} from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import type {
  BaseQueryApi,
  BaseQueryFn,
  FetchArgs,
  FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import { sessionRefused } from './sessionActions';

interface ApiRequest extends FetchArgs {
  /** Follows `nextCursor`, and returns the items of all pages as one array. */
  loadsAllPages?: boolean;
}

type ApiResult<Data> = Promise<{ data: Data } | { error: RequestError }>;

const UNEXPECTED_RESPONSE: RequestError = { code: 'unexpectedResponse' };

const pageSchema = createPageSchema(z.unknown());
const fetchJson = fetchBaseQuery({ timeout: REQUEST_TIMEOUT_MS });

function convertFetchError({
  status,
  data,
}: FetchBaseQueryError): RequestError {
  switch (status) {
    case 'FETCH_ERROR':
      return { code: 'network' };
    case 'TIMEOUT_ERROR':
      return { code: 'timeout' };
    default:
      return (
        errorResponseSchema.safeParse(data).data?.error ?? UNEXPECTED_RESPONSE
      );
  }
}

async function sendRequest(
  request: FetchArgs,
  queryApi: BaseQueryApi
): ApiResult<unknown> {
  const result = await fetchJson(request, queryApi, {});
  if (!result.error) {
    return { data: result.data ?? null };
  }
  const error = convertFetchError(result.error);
  if (error.code === 'unauthenticated') {
    queryApi.dispatch(sessionRefused());
  }
  return { error };
}

async function loadPagesFrom(
  request: FetchArgs,
  queryApi: BaseQueryApi,
  cursor?: string
): ApiResult<unknown[]> {
  const params = { ...request.params, cursor, limit: MAX_PAGE_SIZE };
  const response = await sendRequest({ ...request, params }, queryApi);
  if ('error' in response) {
    return response;
  }
  const { items, nextCursor } = pageSchema.parse(response.data);
  const rest = nextCursor
    ? await loadPagesFrom(request, queryApi, nextCursor)
    : { data: [] };
  return 'error' in rest ? rest : { data: [...items, ...rest.data] };
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (
  { loadsAllPages, ...request },
  queryApi
) =>
  loadsAllPages
    ? loadPagesFrom(request, queryApi)
    : sendRequest(request, queryApi);

export const api = createApi({
  baseQuery,
  tagTypes: ['tripList', 'tripDetails', 'totals'],
  // Data leaves with the screen that shows it, so none is stale or outlasts a session.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  catchSchemaFailure: () => UNEXPECTED_RESPONSE,
  endpoints: () => ({}),
});
