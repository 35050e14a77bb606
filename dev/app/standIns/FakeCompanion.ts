import type {
  Companion,
  CompanionStatus,
} from '@fobless/mobile/src/platform/Companion';
import { PhoneSwitch } from './PhoneSwitch';
import type { PhoneStorage } from './PhoneSwitch';

const TOKEN_KEY = 'companionToken';

/** Keeps the limited token, as the native side of the watch and the shortcuts does. */
export class FakeCompanion implements Companion {
  readonly switches;

  constructor(private readonly storage: PhoneStorage) {
    this.switches = {
      siri: new PhoneSwitch('Siri and Apple Watch', storage),
      watchPaired: new PhoneSwitch('Watch paired', storage),
      watchApp: new PhoneSwitch('Watch app installed', storage),
    };
  }

  get system(): Companion['system'] {
    return this.switches.siri.isOn ? 'ios' : 'android';
  }

  get token(): string | null {
    return this.storage.getItem(TOKEN_KEY);
  }

  setCredentials(_serverUrl: string, limitedToken: string): Promise<void> {
    this.storage.setItem(TOKEN_KEY, limitedToken);
    return Promise.resolve();
  }

  clearCredentials(): Promise<void> {
    this.storage.removeItem(TOKEN_KEY);
    return Promise.resolve();
  }

  getStatus(): Promise<CompanionStatus> {
    const { watchPaired, watchApp } = this.switches;
    const pairedState = watchApp.isOn ? 'ready' : 'appMissing';
    return Promise.resolve({
      hasCredentials: this.token !== null,
      watch: watchPaired.isOn ? pairedState : 'notPaired',
    });
  }
}
