// A stand-in for each device capability, for the browser preview and for screen tests.
import type {
  KeyValueStorage,
  PendingSignOut,
  PlatformServices,
} from '@fobless/mobile/src/platform/PlatformServices';
import { FakeBilling } from './FakeBilling';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeCompanion } from './FakeCompanion';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeLinks } from './FakeLinks';
import { FakeNotifications } from './FakeNotifications';
import { FakePushChannel } from './FakePushChannel';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FixedSafeAreaProvider } from './FixedSafeAreaProvider';
import { FakeMapView } from './map/FakeMapView';
import { PhoneSwitch } from './PhoneSwitch';
import type { PhoneStorage } from './PhoneSwitch';
import { WheelDateTimePicker } from './WheelDateTimePicker';

const TOKEN_KEY = 'keystore';
const SIGN_OUTS_KEY = 'keystore:pendingSignOuts';

export interface SimulatedPhone extends PlatformServices {
  geolocation: FakeGeolocation;
  pushChannel: FakePushChannel;
  notifications: FakeNotifications;
  speechRecognizer: FakeSpeechRecognizer;
  bluetooth: FakeBluetooth;
  links: FakeLinks;
  /** The panel shows each of these. */
  switches: Record<string, PhoneSwitch>;
}

function createAsyncStorage(phoneStorage: PhoneStorage): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(phoneStorage.getItem(key)),
    setItem: (key, value) =>
      Promise.resolve().then(() => phoneStorage.setItem(key, value)),
    removeItem: key =>
      Promise.resolve().then(() => phoneStorage.removeItem(key)),
  };
}

export function createSimulatedPhone(
  phoneStorage: PhoneStorage,
  languageTags: string[]
): SimulatedPhone {
  const storage = createAsyncStorage(phoneStorage);
  const speechRecognizer = new FakeSpeechRecognizer(phoneStorage);
  const companion = new FakeCompanion(phoneStorage);
  const billing = new FakeBilling();
  const bluetooth = new FakeBluetooth(phoneStorage);
  const switches = {
    online: new PhoneSwitch('Online', phoneStorage),
    location: new PhoneSwitch('Location allowed', phoneStorage),
    mapsKey: new PhoneSwitch('Maps key', phoneStorage),
    notifications: new PhoneSwitch('Notifications allowed', phoneStorage),
    pushDistributor: new PhoneSwitch('Push distributor', phoneStorage),
    ...speechRecognizer.switches,
    ...companion.switches,
    ...bluetooth.switches,
    billing: new PhoneSwitch('In-app purchases', phoneStorage),
  };
  return {
    switches,
    storage,
    keystore: {
      getToken: () => storage.getItem(TOKEN_KEY),
      setToken: token => storage.setItem(TOKEN_KEY, token),
      deleteToken: () => storage.removeItem(TOKEN_KEY),
      async getPendingSignOuts() {
        const json = await storage.getItem(SIGN_OUTS_KEY);
        // Only setPendingSignOuts writes this key.
        return JSON.parse(json ?? '[]') as PendingSignOut[];
      },
      setPendingSignOuts: signOuts =>
        storage.setItem(SIGN_OUTS_KEY, JSON.stringify(signOuts)),
    },
    connectivity: switches.online,
    device: {
      getId: () => 'preview-phone',
      getName: () => 'iPhone 17',
      getLanguageTags: () => languageTags,
      getRegion: () => 'CZ',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getCurrency: () => 'EUR',
      setAppearance: () => undefined,
    },
    geolocation: new FakeGeolocation(switches.location),
    maps: { isAvailable: () => switches.mapsKey.isOn, MapView: FakeMapView },
    pushChannel: new FakePushChannel(switches.pushDistributor),
    notifications: new FakeNotifications(switches.notifications),
    speechRecognizer,
    companion,
    crashReporter: { recordError: error => console.error(error) },
    get billing() {
      return switches.billing.isOn ? billing : null;
    },
    bluetooth,
    haptics: { playFeedback: () => undefined },
    links: new FakeLinks(),
    SafeAreaProvider: FixedSafeAreaProvider,
    DateTimePicker: WheelDateTimePicker,
  };
}
