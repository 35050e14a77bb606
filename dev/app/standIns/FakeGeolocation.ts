import type {
  Geolocation,
  LocationUpdate,
} from '@fobless/mobile/src/platform/Geolocation';
import type { Unsubscribe } from '@fobless/mobile/src/platform/PlatformServices';
import type { Position } from '@fobless/shared';
import type { PhoneSwitch } from './PhoneSwitch';

/** 240 m south-west of where a simulated car starts. */
const INITIAL_POSITION = { lat: 50.08168, lon: 14.4323 };

export class FakeGeolocation implements Geolocation {
  private position: Position = INITIAL_POSITION;
  private listener?: (update: LocationUpdate) => void;

  constructor(private readonly permission: PhoneSwitch) {}

  get isWatching(): boolean {
    return this.listener !== undefined;
  }

  setPosition(position: Position): void {
    this.position = position;
    this.reportUpdate();
  }

  watchPosition(listener: (update: LocationUpdate) => void): Unsubscribe {
    this.listener = listener;
    const unsubscribe = this.permission.subscribe(() => this.reportUpdate());
    return () => {
      unsubscribe();
      this.listener = undefined;
    };
  }

  private reportUpdate(): void {
    this.listener?.(
      this.permission.isOn
        ? { state: 'located', position: this.position }
        : { state: 'denied', position: null }
    );
  }
}
