// The RTK Query cache. Each area injects its endpoints from its own file.
import {
  createPageSchema,
  MAX_PAGE_SIZE,
  RESOURCE_TYPES,
} from '@fobless/shared';
import type { Car, RequestError, User } from '@fobless/shared';
import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import type { PlatformServices } from '../platform/PlatformServices';
import { sendRequest } from '../services/httpClient';
import { sessionEnded } from './sessionActions';
import { selectServerUrl } from './settingsSlice';
import type { ServerUrlState } from './settingsSlice';

interface ApiRequest {
  url: string;
  /** Replaces the server's address from the settings. */
  baseURL?: string;
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: object;
  /** The car that the request needs. Once it has left the user's list, the request fails unsent. */
  carId?: string;
  /** Follows `nextCursor`, and returns the items of all pages as one array. */
  loadsAllPages?: boolean;
}

interface RequestState extends ServerUrlState {
  runtime: ServerUrlState['runtime'] & { isOnline: boolean };
  session: { user: User | null };
  cars: { items: Car[] | null };
}

type ApiResult = Promise<{ data: unknown } | { error: RequestError }>;

const UNEXPECTED_RESPONSE: RequestError = { code: 'unexpectedResponse' };

const pageSchema = createPageSchema(z.unknown());

/** Waits for a running request for the car list, because one change refetches both it and a car's data. */
async function isCarRemoved(
  carId: string,
  { getState, dispatch }: BaseQueryApi
): Promise<boolean> {
  // The type of `api` lacks the injected endpoints.
  await dispatch<unknown>(
    api.util.getRunningQueryThunk('listCars' as never, undefined as never)
  );
  const { items } = (getState() as RequestState).cars;
  return items !== null && items.every(car => car.id !== carId);
}

async function sendApiRequest(
  { carId, ...request }: ApiRequest,
  queryApi: BaseQueryApi
): ApiResult {
  const { getState, dispatch, extra, signal } = queryApi;
  // createAppStore provides both. Their types cannot be inferred without a cycle.
  const { keystore } = extra as PlatformServices;
  const state = getState() as RequestState;
  if (!state.runtime.isOnline) {
    return { error: { code: 'network' } };
  }

  // The keystore outlasts a reinstall, and its old token must not reach another server.
  const token = state.session.user ? await keystore.getToken() : null;
  // After the `await` above, every request of the same refetch has started.
  if (carId && (await isCarRemoved(carId, queryApi))) {
    return { error: { code: 'notFound' } };
  }

  const baseURL = selectServerUrl(state);
  const result = await sendRequest({ baseURL, ...request, signal }, token);
  if ('error' in result && result.error.code === 'unauthenticated') {
    dispatch(sessionEnded('expired'));
  }
  return result;
}

async function loadAllPages(
  request: ApiRequest,
  queryApi: BaseQueryApi
): ApiResult {
  const items: unknown[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { ...request.params, cursor, limit: MAX_PAGE_SIZE };
    const result = await sendApiRequest({ ...request, params }, queryApi);
    if ('error' in result) {
      return result;
    }
    const { data: page } = pageSchema.safeParse(result.data);
    if (!page) {
      return { error: UNEXPECTED_RESPONSE };
    }
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (
  request,
  queryApi
) =>
  request.loadsAllPages
    ? loadAllPages(request, queryApi)
    : sendApiRequest(request, queryApi);

/** A tag is a server resource type, so an `invalidate` event refetches what provides it. */
export const api = createApi({
  baseQuery,
  tagTypes: RESOURCE_TYPES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  catchSchemaFailure: () => UNEXPECTED_RESPONSE,
  endpoints: () => ({}),
});
