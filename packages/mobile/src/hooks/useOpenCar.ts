import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import type { RootStackParamList, ScreenProps } from '../navigation/types';
import { carSelected } from '../store/carsSlice';
import { useAppDispatch } from './useAppStore';
import { useSelectedCarId } from './useCars';

type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

export interface OpenCarRequest {
  carId: string;
  /** The screens to show above the car list. */
  routes: StackRoute[];
}

/** The navigator accepts a car's routes only some renders after the car is selected. */
function useHasCarRoutes(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      container?.addListener('state', listener);
      return () => container?.removeListener('state', listener);
    },
    [container]
  );
  return useSyncExternalStore(
    subscribe,
    () => container?.getRootState()?.routeNames.includes('CarTabs') ?? false
  );
}

/**
 * Returns a function that opens a car, by default on its dashboard. It pops to
 * the car list, which then selects the car. An unsaved form can block that
 * navigation, and the selected car must then stay unchanged.
 */
export function useOpenCar(): (carId: string, routes?: StackRoute[]) => void {
  const navigation = useNavigation();
  return (carId, routes = [{ name: 'CarTabs' }]) =>
    navigation.navigate('CarList', { carId, routes }, { pop: true });
}

/** Handles the request that `useOpenCar` passes to the car list. Its layout effects run before the list is painted. */
export function useOpenCarRequest({
  navigation,
  route: { key, params: request },
}: ScreenProps<'CarList'>): void {
  const dispatch = useAppDispatch();
  const selectedCarId = useSelectedCarId();
  const hasCarRoutes = useHasCarRoutes();

  useLayoutEffect(() => {
    if (request) {
      dispatch(carSelected(request.carId));
    }
  }, [dispatch, request]);

  useLayoutEffect(() => {
    if (hasCarRoutes && request?.carId === selectedCarId) {
      navigation.reset({
        index: request.routes.length,
        routes: [{ key, name: 'CarList' }, ...request.routes],
      });
    }
  }, [hasCarRoutes, key, navigation, request, selectedCarId]);
}
