import { getRemoteData } from '@fobless/shared';
import type { RemoteData, Trip } from '@fobless/shared';
import { useState } from 'react';
import type { Filters } from '../helpers/filters';
import { dropStaleData } from '../helpers/remoteData';
import { tripsApi } from '../store/tripsApi';

const TRIPS_PER_PAGE = 50;

export interface TripPages extends RemoteData<Trip[]> {
  pageNumber: number;
  pageCount: number;
  /** Each is undefined if there is no such page. */
  showPreviousPage?: () => void;
  showNextPage?: () => void;
}

/** Holds one page at a time, so a long logbook renders as fast as a short one. */
export function useTripPages(filters: Filters, tripCount: number): TripPages {
  // The cursor of each page after the first, up to the current one.
  const [cursors, setCursors] = useState<string[]>([]);
  const query = tripsApi.useListTripsQuery({
    ...filters,
    limit: TRIPS_PER_PAGE,
    cursor: cursors.at(-1),
  });
  const page = dropStaleData(getRemoteData(query));
  const nextCursor = page.data?.nextCursor;
  const pageNumber = cursors.length + 1;
  // A bulk edit can take every trip of the last page out of the filters.
  if (pageNumber > 1 && page.data?.items.length === 0) {
    setCursors(cursors.slice(0, -1));
  }
  return {
    ...page,
    data: page.data?.items,
    pageNumber,
    // Edits can take trips out of the filters, and so out of `tripCount`.
    pageCount: Math.max(
      Math.ceil(tripCount / TRIPS_PER_PAGE),
      nextCursor ? pageNumber + 1 : pageNumber
    ),
    showPreviousPage:
      pageNumber > 1 ? () => setCursors(cursors.slice(0, -1)) : undefined,
    showNextPage: nextCursor
      ? () => setCursors([...cursors, nextCursor])
      : undefined,
  };
}
