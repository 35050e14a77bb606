import type { UpdateTripRequest } from '@fobless/shared';
import type { AppThunk } from './createAppStore';
import { tripsApi } from './tripsApi';

const { endpoints, util } = tripsApi;

/**
 * Saves `changes` and writes the result to the cache. The refetch that follows
 * reloads every loaded page in turn, which is too slow to confirm a tap.
 */
export function saveTrip(tripId: string, changes: UpdateTripRequest): AppThunk {
  return async (dispatch, getState) => {
    const savedTrip = await dispatch(
      endpoints.updateTrip.initiate({ tripId, changes })
    ).unwrap();

    dispatch(util.updateQueryData('getTrip', tripId, () => savedTrip));
    for (const query of util.selectCachedArgsForQuery(
      getState(),
      'listTrips'
    )) {
      dispatch(
        util.updateQueryData('listTrips', query, ({ pages }) => {
          for (const page of pages) {
            page.items = page.items.map(trip =>
              trip.id === tripId ? savedTrip : trip
            );
          }
        })
      );
    }
  };
}
