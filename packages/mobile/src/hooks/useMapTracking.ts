// The Map's two live sources. Both run only while it is on screen.
import { getRemoteData, SECOND_MS } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import type { LocationUpdate } from '../platform/Geolocation';
import { carsApi } from '../store/carsApi';
import { useIsForeground } from './useRuntime';

const STATUS_POLLING_INTERVAL_MS = 10 * SECOND_MS;

export type UserLocation =
  LocationUpdate | { state: 'locating'; position: null };

const LOCATING: UserLocation = { state: 'locating', position: null };

function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

/** Keeps the car's status in the store current, and returns the failure of the latest poll. */
export function useStatusPolling(carId: string): RequestError | null {
  return getRemoteData(
    carsApi.useGetCarStatusQuery(carId, {
      skip: !useIsOnScreen(),
      pollingInterval: STATUS_POLLING_INTERVAL_MS,
      refetchOnMountOrArgChange: true,
      selectFromResult: ({ error }) => ({ error }),
    })
  ).error;
}

/** The position stays on the phone. It is dropped while the screen is hidden, because it gets outdated. */
export function useUserLocation(): UserLocation {
  const { geolocation } = usePlatform();
  const isOnScreen = useIsOnScreen();
  const [location, setLocation] = useState(LOCATING);

  useEffect(() => {
    if (isOnScreen) {
      return geolocation.watchPosition(setLocation);
    }
    setLocation(LOCATING);
  }, [geolocation, isOnScreen]);

  return location;
}
