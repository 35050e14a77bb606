import { getRequestError, tripSchema } from '@fobless/shared';
import type { Trip } from '@fobless/shared';
import type { Store } from '@reduxjs/toolkit';
import { getTripChanges } from '../helpers/drafts';
import type { Draft } from '../helpers/drafts';
import {
  draftSettled,
  failedDraftsQueued,
  queueStateChanged,
} from './draftsSlice';
import type { PortalDispatch, PortalState } from './rootReducer';
import { tripsApi } from './tripsApi';

interface StoreApi {
  dispatch: PortalDispatch;
  getState: () => PortalState;
}

async function replaceListedTrip(
  { dispatch, getState }: StoreApi,
  trip: Trip
): Promise<void> {
  for (const query of tripsApi.util.selectCachedArgsForQuery(
    getState(),
    'listTrips'
  )) {
    // A page that is still loading may have been read before the edit.
    await dispatch(tripsApi.util.getRunningQueryThunk('listTrips', query));
    dispatch(
      tripsApi.util.updateQueryData('listTrips', query, page => {
        page.items = page.items.map(item =>
          item.id === trip.id ? trip : item
        );
      })
    );
  }
}

async function saveDraft(store: StoreApi, draft: Draft): Promise<void> {
  const { data: trip, error } = await store.dispatch(
    tripsApi.endpoints.updateTrip.initiate(
      { tripId: draft.tripId, changes: getTripChanges(draft) },
      { track: false }
    )
  );
  if (trip) {
    await replaceListedTrip(store, tripSchema.parse(trip));
  }
  store.dispatch(
    draftSettled({ sentDraft: draft, error: error && getRequestError(error) })
  );
}

function findDraftInState(
  store: StoreApi,
  state: Draft['state']
): Draft | undefined {
  return store.getState().drafts.items.find(draft => draft.state === state);
}

/** Sends one draft at a time, so that the server stores edits in the order they were made. */
export async function saveQueuedDrafts(store: StoreApi): Promise<void> {
  let draft = findDraftInState(store, 'queued');
  if (!draft || store.getState().drafts.queueState === 'running') {
    return;
  }
  store.dispatch(queueStateChanged('running'));
  while (draft) {
    await saveDraft(store, draft);
    draft = findDraftInState(store, 'queued');
  }
  store.dispatch(
    queueStateChanged(findDraftInState(store, 'failed') ? 'idle' : 'finished')
  );
}

/** Resolves once each queued draft is saved or has failed. */
export function waitForQueuedDrafts(store: Store<PortalState>): Promise<void> {
  return new Promise(resolve => {
    function resolveIfDone(): void {
      if (store.getState().drafts.queueState !== 'running') {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(resolveIfDone);
    resolveIfDone();
  });
}

/** Retries the failed drafts too. Rejects with the error of a draft that is still unsaved. */
export async function flushDrafts(store: Store<PortalState>): Promise<void> {
  store.dispatch(failedDraftsQueued());
  await waitForQueuedDrafts(store);
  const error = findDraftInState(store, 'failed')?.error;
  if (error) {
    // eslint-disable-next-line @typescript-eslint/only-throw-error -- Like `unwrap()`, it rejects with a RequestError.
    throw error;
  }
}
