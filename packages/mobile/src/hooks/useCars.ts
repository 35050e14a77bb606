import { getRemoteData, SECOND_MS } from '@fobless/shared';
import type {
  Car,
  CreateCarRequest,
  PairUnitRequest,
  RemoteData,
  UnitActivation,
  UnitCapabilities,
  UpdateCarRequest,
} from '@fobless/shared';
import { useIsFocused } from '@react-navigation/native';
import { areEqualExceptStatus } from '../helpers/carEquality';
import type { CarWithoutStatus } from '../helpers/carEquality';
import { carsApi } from '../store/carsApi';
import { selectCar, selectSelectedCar } from '../store/carsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useRequiredSelector } from './useRequiredSelector';

// Keeps the app correct where a proxy blocks the event socket.
const CAR_LIST_POLLING_INTERVAL_MS = 30 * SECOND_MS;

const { endpoints } = carsApi;

/** Keeps the cars current, without rendering again when one changes. */
export function useCarsRefresh(): Omit<RemoteData<Car[]>, 'data'> {
  return getRemoteData(
    carsApi.useListCarsQuery(undefined, {
      pollingInterval: CAR_LIST_POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
      selectFromResult: ({ error }) => ({ error }),
    })
  );
}

function areListsEqualExceptStatus(
  cars: Car[] | null,
  otherCars: Car[] | null
): boolean {
  return (
    cars?.length === otherCars?.length &&
    (cars ?? []).every((car, index) =>
      areEqualExceptStatus(car, otherCars?.[index])
    )
  );
}

/** Returns the cached cars at once, and keeps them current. `useCar` has a car's status. */
export function useCars(): RemoteData<CarWithoutStatus[]> {
  const cars = useAppSelector(
    state => state.cars.items,
    areListsEqualExceptStatus
  );
  return { ...useCarsRefresh(), data: cars ?? undefined };
}

/** Returns undefined for a car that is not in the user's list. */
export function useCar(carId: string): Car | undefined {
  return useAppSelector(state => selectCar(state, carId));
}

export function useSelectedCarId(): string | null {
  return useAppSelector(state => selectSelectedCar(state)?.id ?? null);
}

/**
 * For screens that exist only while a car is selected. A hidden screen gets
 * a new status only when it is shown again.
 */
export function useSelectedCar(): Car {
  const isEqual = useIsFocused() ? Object.is : areEqualExceptStatus;
  return useRequiredSelector<Car>(selectSelectedCar, 'selected car', isEqual);
}

/** The same for a component that shows no status, and so need not render for one. */
export function useSelectedCarWithoutStatus(): CarWithoutStatus {
  return useRequiredSelector<CarWithoutStatus>(
    selectSelectedCar,
    'selected car',
    areEqualExceptStatus
  );
}

interface CarActions {
  validatePairing: (request: PairUnitRequest) => Promise<UnitCapabilities>;
  createCar: (request: CreateCarRequest) => Promise<Car>;
  updateCar: (carId: string, changes: UpdateCarRequest) => Promise<Car>;
  deleteCar: (carId: string) => Promise<UnitActivation>;
  cancelPendingImmobilize: (carId: string) => Promise<unknown>;
}

export function useCarActions(): CarActions {
  const dispatch = useAppDispatch();
  return {
    validatePairing: request =>
      dispatch(endpoints.validatePairing.initiate(request)).unwrap(),
    createCar: request =>
      dispatch(endpoints.createCar.initiate(request)).unwrap(),
    updateCar: (carId, changes) =>
      dispatch(endpoints.updateCar.initiate({ carId, changes })).unwrap(),
    deleteCar: carId => dispatch(endpoints.deleteCar.initiate(carId)).unwrap(),
    cancelPendingImmobilize: carId =>
      dispatch(endpoints.cancelPendingImmobilize.initiate(carId)).unwrap(),
  };
}
