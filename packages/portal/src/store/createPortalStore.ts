import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from './api';
import {
  draftChanged,
  draftCommitted,
  failedDraftsQueued,
} from './draftsSlice';
import { rootReducer } from './rootReducer';
import type { PortalDispatch, PortalState } from './rootReducer';
import { saveQueuedDrafts } from './saveQueuedDrafts';
import { settingsChanged, storeSettings } from './settingsSlice';

function canReachServer(state: PortalState): boolean {
  return state.api.config.online && state.session.status === 'signedIn';
}

export function createPortalStore(): Store<PortalState> {
  const { middleware, startListening } = createListenerMiddleware<
    PortalState,
    PortalDispatch
  >();
  startListening({
    matcher: isAnyOf(draftChanged, draftCommitted, failedDraftsQueued),
    effect: (_action, store) => saveQueuedDrafts(store),
  });
  startListening({
    predicate: (_action, state, previousState) =>
      canReachServer(state) && !canReachServer(previousState),
    effect: (_action, store) => void store.dispatch(failedDraftsQueued()),
  });
  startListening({
    actionCreator: settingsChanged,
    effect: (_action, store) => storeSettings(store.getState().settings),
  });

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware().prepend(middleware).concat(api.middleware),
  });
  setupListeners(store.dispatch);
  return store;
}
