// Keeps the cache within what the user's accesses allow, also without a connection.
import {
  isAccessEffective,
  isFinalCommandState,
  SHARING_RESOURCE_TYPES,
} from '@fobless/shared';
import type { Car, ResourceType } from '@fobless/shared';
import { createListenerMiddleware } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { areEqualExceptStatus } from '../helpers/carEquality';
import { api } from './api';
import { carsApi } from './carsApi';
import { clockAdvanced, selectCar } from './carsSlice';
import type { CarsState } from './carsSlice';
import { commandReceived } from './commandsSlice';

interface ListenerState {
  api: ReturnType<typeof api.reducer>;
  cars: CarsState;
}

/** The resource types whose data has positions or shows what other people did. */
const RESTRICTED_RESOURCE_TYPES: ResourceType[] = ['cars', 'trips', 'alerts'];

// Invalidating is not enough: a query keeps its data when the refetch fails.
const DELETE_DATA = [{ op: 'replace' as const, path: [], value: undefined }];

function hasLostRights(
  { access: previousAccess }: Car,
  car: Car | undefined
): boolean {
  if (!car) {
    return true;
  }
  return (
    (isAccessEffective(previousAccess) && !isAccessEffective(car.access)) ||
    previousAccess.permissions.some(
      permission => !car.access.permissions.includes(permission)
    )
  );
}

function listRestrictedCars(
  state: ListenerState,
  previousState: ListenerState
): Car[] {
  // `items` becomes null at the end of a session, which resets the whole cache.
  if (!state.cars.items || state.cars.items === previousState.cars.items) {
    return [];
  }
  return (previousState.cars.items ?? []).filter(car =>
    hasLostRights(car, selectCar(state, car.id))
  );
}

function hasChangedCar(
  state: ListenerState,
  previousState: ListenerState
): boolean {
  return (
    state.cars.items !== previousState.cars.items &&
    (state.cars.items ?? []).some(car => {
      const previousCar = selectCar(previousState, car.id);
      return previousCar && !areEqualExceptStatus(car, previousCar);
    })
  );
}

export const accessListener = createListenerMiddleware<ListenerState>();

accessListener.startListening({
  predicate: (_action, state, previousState) =>
    listRestrictedCars(state, previousState).length > 0,
  effect(_action, listenerApi) {
    const { dispatch } = listenerApi;
    const state = listenerApi.getState();
    for (const car of listRestrictedCars(
      state,
      listenerApi.getOriginalState()
    )) {
      dispatch(
        carsApi.util.patchQueryData('getCarStatus', car.id, DELETE_DATA)
      );
    }
    const queries = api.util.selectInvalidatedBy(
      state,
      RESTRICTED_RESOURCE_TYPES
    );
    for (const { endpointName, originalArgs } of queries) {
      // The type of `api` lacks the injected endpoints.
      dispatch(
        api.util.patchQueryData(
          endpointName as never,
          originalArgs as never,
          DELETE_DATA
        )
      );
    }
    dispatch(api.util.invalidateTags(RESTRICTED_RESOURCE_TYPES));
  },
});

// What a user may see of a trip depends on the car. Trips do not provide the `cars` tag,
// because they would then be requested before the list says whether the car is still there.
accessListener.startListening({
  predicate: (_action, state, previousState) =>
    hasChangedCar(state, previousState),
  effect: (_action, { dispatch }) =>
    void dispatch(api.util.invalidateTags(['trips'])),
});

// Runs before the first render, so that an access that ended while the app was closed never shows.
accessListener.startListening({
  type: REHYDRATE,
  effect: (_action, { dispatch }) => void dispatch(clockAdvanced(Date.now())),
});

// An access that has become effective has no status yet.
accessListener.startListening({
  actionCreator: clockAdvanced,
  effect: (_action, { dispatch }) =>
    void dispatch(
      api.util.invalidateTags([
        ...SHARING_RESOURCE_TYPES,
        ...RESTRICTED_RESOURCE_TYPES,
      ])
    ),
});

// The server sends no `invalidate` event for a command's activity entry.
accessListener.startListening({
  actionCreator: commandReceived,
  effect({ payload: command }, { dispatch }) {
    if (isFinalCommandState(command.state)) {
      dispatch(api.util.invalidateTags(['activity']));
    }
  },
});
