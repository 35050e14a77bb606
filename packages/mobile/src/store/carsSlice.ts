// The user's cars with their last status. Requests and events both write here,
// and it is persisted, so that the app starts and works offline from it.
import {
  advanceAccess,
  canViewLocation,
  isAccessEffective,
} from '@fobless/shared';
import type { Car, CarStatus } from '@fobless/shared';
import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createEndedAccess } from '../helpers/endedAccess';
import type { EndedAccess } from '../helpers/endedAccess';
import { accessApi } from './accessApi';
import { carsApi } from './carsApi';

export interface CarsState {
  /** Null until the list has loaded once. */
  items: Car[] | null;
  selectedCarId: string | null;
  /** Each stays until the user dismisses it or its car returns. */
  endedAccesses: EndedAccess[];
}

const initialState: CarsState = {
  items: null,
  selectedCarId: null,
  endedAccesses: [],
};

const { listCars, createCar, updateCar, deleteCar, getCarStatus } =
  carsApi.endpoints;
const { removeAccess, acceptTransfer } = accessApi.endpoints;

export const statusReceived = createAction<CarStatus>('cars/statusReceived');

export const isStatusAction = isAnyOf(
  statusReceived,
  getCarStatus.matchFulfilled
);

function findCar({ items }: CarsState, carId: string | null): Car | undefined {
  return items?.find(car => car.id === carId);
}

function isOlderStatus(
  status: CarStatus,
  cachedStatus: CarStatus | null
): boolean {
  return (status.updatedAt ?? '') < (cachedStatus?.updatedAt ?? '');
}

/** A response can arrive after a newer event, whose status then stays. */
function mergeCar(car: Car, cachedCar: Car | undefined): Car {
  const keepsCachedStatus =
    car.status &&
    cachedCar &&
    isOlderStatus(car.status, cachedCar.status) &&
    canViewLocation(car.access) === canViewLocation(cachedCar.access);
  // Unchanged parts keep their identity, so that a poll renders nothing again.
  return copyWithStructuralSharing(
    cachedCar,
    keepsCachedStatus ? { ...car, status: cachedCar.status } : car
  );
}

function advanceCar(car: Car, now: Date): Car {
  const access = advanceAccess(car.access, now);
  return access === car.access
    ? car
    : { ...car, access, status: isAccessEffective(access) ? car.status : null };
}

/** Stores `cars` as they are at `now`, and notes each shared car that leaves the list. */
function replaceCars(state: CarsState, cars: Car[], now: Date): void {
  const sharedCars = (state.items ?? [])
    .filter(car => car.access.role !== 'owner')
    .map(car => advanceCar(car, now));
  state.items = cars
    .map(car => advanceCar(car, now))
    .filter(car => car.access.state === 'active');
  state.endedAccesses = [
    ...sharedCars.map(createEndedAccess),
    ...state.endedAccesses,
  ].filter(({ carId }) => !findCar(state, carId));
}

/** For a removal that the user asked for, which needs no notice. */
function removeCar(state: CarsState, carId: string | undefined): void {
  state.items &&= state.items.filter(car => car.id !== carId);
  state.endedAccesses = state.endedAccesses.filter(
    endedAccess => endedAccess.carId !== carId
  );
}

function addCar(state: CarsState, car: Car): void {
  removeCar(state, car.id);
  state.items = [...(state.items ?? []), car];
}

/** An event can take the car off the list before the response to a request arrives. */
function findCarIdByAccess(
  state: CarsState,
  accessId: string
): string | undefined {
  return (
    state.items?.find(car => car.access.id === accessId)?.id ??
    state.endedAccesses.find(endedAccess => endedAccess.accessId === accessId)
      ?.carId
  );
}

export const carsSlice = createSlice({
  name: 'cars',
  initialState,
  reducers: {
    carSelected(state, { payload: carId }: PayloadAction<string>) {
      state.selectedCarId = carId;
    },
    clockAdvanced(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.items) {
        replaceCars(state, state.items, new Date(nowMs));
      }
    },
    endedAccessDismissed(state, { payload: carId }: PayloadAction<string>) {
      removeCar(state, carId);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(listCars.matchFulfilled, (state, { payload: cars, meta }) =>
        replaceCars(
          state,
          cars.map(car => mergeCar(car, findCar(state, car.id))),
          new Date(meta.fulfilledTimeStamp)
        )
      )
      .addMatcher(updateCar.matchFulfilled, (state, { payload: car }) => {
        state.items &&= state.items.map(cachedCar =>
          cachedCar.id === car.id ? mergeCar(car, cachedCar) : cachedCar
        );
      })
      .addMatcher(
        isAnyOf(deleteCar.matchFulfilled, acceptTransfer.matchFulfilled),
        (state, { meta }) => removeCar(state, meta.arg.originalArgs)
      )
      .addMatcher(
        isAnyOf(createCar.matchFulfilled, acceptTransfer.matchFulfilled),
        (state, { payload: car }) => addCar(state, car)
      )
      .addMatcher(removeAccess.matchFulfilled, (state, { meta }) =>
        removeCar(state, findCarIdByAccess(state, meta.arg.originalArgs))
      )
      .addMatcher(isStatusAction, (state, { payload: status }) => {
        const car = findCar(state, status.carId);
        if (
          car &&
          isAccessEffective(car.access) &&
          !isOlderStatus(status, car.status)
        ) {
          car.status = status;
        }
      }),
  selectors: {
    selectCar: findCar,
    selectSelectedCar: state => findCar(state, state.selectedCarId),
    // ISO 8601 times in UTC sort as text.
    selectNextAccessChangeTime: ({ items }) =>
      items?.flatMap(car => car.access.upcomingChanges[0]?.at ?? []).sort()[0],
  },
});

export const { carSelected, clockAdvanced, endedAccessDismissed } =
  carsSlice.actions;
export const { selectCar, selectSelectedCar, selectNextAccessChangeTime } =
  carsSlice.selectors;
