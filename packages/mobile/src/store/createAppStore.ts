import { getPreferredLocale, SECOND_MS } from '@fobless/shared';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import type { Store, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Persistor } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type { BuildConfig } from '../config/BuildConfig';
import type { PlatformServices } from '../platform/PlatformServices';
import { stopConnectionMonitor } from '../services/connectionMonitor';
import { accessListener } from './accessListener';
import { alertListener } from './alertListener';
import { api } from './api';
import { carsSlice, isStatusAction } from './carsSlice';
import { commandsSlice } from './commandsSlice';
import { pushSlice } from './pushSlice';
import { recognitionSlice } from './recognitionSlice';
import { INITIAL_RUNTIME_STATE, runtimeSlice } from './runtimeSlice';
import { sessionEnded } from './sessionActions';
import { sessionSlice } from './sessionSlice';
import { DEFAULT_SETTINGS, settingsSlice } from './settingsSlice';

const combinedReducer = combineSlices(
  api,
  runtimeSlice,
  settingsSlice,
  sessionSlice,
  pushSlice,
  recognitionSlice,
  carsSlice,
  commandsSlice
);

export type RootState = ReturnType<typeof combinedReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  PlatformServices,
  UnknownAction
>;
export type AppThunk = (
  dispatch: AppDispatch,
  getState: () => RootState
) => Promise<void>;

const PERSISTED_SLICES: (keyof RootState)[] = [
  'settings',
  'session',
  'cars',
  'recognition',
];

// A moving car sends a status every few seconds, and each write stores all the cars.
const STATUS_PERSIST_INTERVAL_MS = 30 * SECOND_MS;

/** Only a new status waits for the interval, and not in the background, where the system can end the app. */
function needsImmediateWrite(
  action: UnknownAction,
  state: RootState,
  previousState: RootState
): boolean {
  return (
    api.internalActions.onFocusLost.match(action) ||
    (!isStatusAction(action) &&
      PERSISTED_SLICES.some(name => state[name] !== previousState[name]))
  );
}

/** The end of a session resets every slice that is not named here. */
function reduceRootState(
  state: RootState | undefined,
  action: UnknownAction
): RootState {
  if (state && sessionEnded.match(action)) {
    const { runtime, settings, session } = state;
    return combinedReducer(
      { api: state.api, runtime, settings, session },
      action
    );
  }
  return combinedReducer(state, action);
}

export function createAppStore(
  platform: PlatformServices,
  buildConfig: BuildConfig
): { store: Store<RootState>; persistor: Persistor } {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
      platform.pushChannel.unregister();
      stopConnectionMonitor(platform.bluetooth);
      await platform.keystore.deleteToken();
    },
  });

  const initialState = combinedReducer(
    {
      runtime: { ...INITIAL_RUNTIME_STATE, buildConfig },
      settings: {
        ...DEFAULT_SETTINGS,
        locale: getPreferredLocale(platform.device.getLanguageTags()),
      },
    },
    { type: 'store/created' }
  );
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'fobless',
        version: 1,
        storage: platform.storage,
        whitelist: PERSISTED_SLICES,
        stateReconciler: autoMergeLevel2,
        throttle: STATUS_PERSIST_INTERVAL_MS,
        // The default gives up after 5 s, and would then overwrite the stored state.
        timeout: 0,
      },
      (state = initialState, action) => reduceRootState(state, action)
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: platform },
        // Both checks walk the whole cache on each action, which delays events in debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        listener.middleware,
        accessListener.middleware,
        alertListener.middleware,
        api.middleware
      ),
  });
  const persistor = persistStore(store);
  listener.startListening({
    predicate: needsImmediateWrite,
    effect: () => void persistor.flush(),
  });
  return { store, persistor };
}
