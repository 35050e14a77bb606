import {
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { RootStackParamList } from '../navigation/types';
import { carSelected } from '../store/carsSlice';
import { useAppDispatch } from './useAppStore';
import { useSelectedCarId } from './useCars';

type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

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
 * Returns a function that selects a car and shows `routes`, by default its
 * dashboard, above the car list.
 */
export function useOpenCar(): (carId: string, routes?: StackRoute[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const selectedCarId = useSelectedCarId();
  const hasCarRoutes = useHasCarRoutes();
  const [target, setTarget] = useState<{
    carId: string;
    routes: StackRoute[];
  } | null>(null);

  useEffect(() => {
    if (hasCarRoutes && target?.carId === selectedCarId) {
      setTarget(null);
      navigation.reset({
        index: target.routes.length,
        routes: [{ name: 'CarList' }, ...target.routes],
      });
    }
  }, [hasCarRoutes, navigation, selectedCarId, target]);

  return (carId, routes = [{ name: 'CarTabs' }]) => {
    dispatch(carSelected(carId));
    setTarget({ carId, routes });
  };
}
