import type { Position } from '@fobless/shared';
import type { Unsubscribe } from './PlatformServices';

export type LocationUpdate =
  | { state: 'located'; position: Position }
  /** `unavailable` means that location services are off or have no fix. */
  | { state: 'denied' | 'unavailable'; position: null };

export interface Geolocation {
  /** Reports the phone's position as it changes. The first call asks for the permission. */
  watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe;
}
