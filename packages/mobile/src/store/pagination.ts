import type { Page } from '@fobless/shared';

/** Null for the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of an endpoint that returns a `Page`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};
