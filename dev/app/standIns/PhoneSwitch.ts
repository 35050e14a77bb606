import type { Unsubscribe } from '@fobless/mobile/src/platform/PlatformServices';

/** The browser's localStorage, or its equivalent in a test. */
export type PhoneStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** A condition of the simulated phone, such as being online, that the panel and tests can set. */
export class PhoneSwitch {
  private readonly listeners = new Set<(isOn: boolean) => void>();

  /** A switch is on until it is turned off. */
  constructor(
    readonly label: string,
    private readonly storage: PhoneStorage
  ) {}

  get isOn(): boolean {
    return this.storage.getItem(this.label) !== 'false';
  }

  setIsOn(isOn: boolean): void {
    this.storage.setItem(this.label, String(isOn));
    this.listeners.forEach(listener => listener(isOn));
  }

  /** Calls `listener` with the current state, and on each change. */
  subscribe(listener: (isOn: boolean) => void): Unsubscribe {
    listener(this.isOn);
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
