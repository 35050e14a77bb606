import NativeGeolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import { SECOND_MS } from '@fobless/shared';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Geolocation, LocationUpdate } from '../Geolocation';

const OPTIONS = {
  enableHighAccuracy: true,
  // In metres. The default of 100 is too coarse for a walk.
  distanceFilter: 2,
  maximumAge: 30 * SECOND_MS,
  timeout: 20 * SECOND_MS,
};

NativeGeolocation.setRNConfiguration({
  // Android's dialog sends the app to the background, which restarts the watch.
  // If each watch asked, a refusal would open the dialog again.
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

let androidPermissionRequest: Promise<unknown> | undefined;

/** Asks once for each launch. On iOS, the library asks and reports a refusal as an error. */
async function canStartWatch(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  androidPermissionRequest ??= PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  await androidPermissionRequest;
  // With `enableHighAccuracy`, an approximate location grant yields no position.
  return PermissionsAndroid.check(ACCESS_FINE_LOCATION);
}

export const geolocation: Geolocation = {
  watchPosition(listener) {
    let isStopped = false;
    let watchId: number | undefined;

    function reportUpdate(update: LocationUpdate): void {
      if (!isStopped) {
        listener(update);
      }
    }

    function reportPosition({ coords }: GeolocationResponse): void {
      const position = { lat: coords.latitude, lon: coords.longitude };
      reportUpdate({ state: 'located', position });
    }

    function reportError({ code, PERMISSION_DENIED }: GeolocationError): void {
      const state = code === PERMISSION_DENIED ? 'denied' : 'unavailable';
      reportUpdate({ state, position: null });
    }

    void canStartWatch().then(canStart => {
      if (!canStart) {
        reportUpdate({ state: 'denied', position: null });
      } else if (!isStopped) {
        // A watch alone reports neither a cached position nor an earlier refusal on iOS.
        NativeGeolocation.getCurrentPosition(
          reportPosition,
          reportError,
          OPTIONS
        );
        watchId = NativeGeolocation.watchPosition(
          reportPosition,
          reportError,
          OPTIONS
        );
      }
    });

    return () => {
      isStopped = true;
      if (watchId !== undefined) {
        NativeGeolocation.clearWatch(watchId);
      }
    };
  },
};
