// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PlatformServices } from '../PlatformServices';
import { bluetooth } from './bluetooth';
import { companion } from './companion';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { geolocation } from './geolocation';
import { haptics } from './haptics';
import { keystore } from './keystore';
import { links } from './links';
import { maps } from './maps';
import { notifications } from './notifications';
import { pushChannel } from './pushChannel';
import { SafeAreaProvider } from './SafeAreaProvider';
import { speechRecognizer } from './speechRecognizer';

export const nativePlatform: PlatformServices = {
  keystore,
  storage: createAsyncStorage('fobless'),
  connectivity,
  device,
  geolocation,
  maps,
  pushChannel,
  notifications,
  speechRecognizer,
  companion,
  crashReporter,
  billing: null,
  bluetooth,
  haptics,
  links,
  SafeAreaProvider,
  DateTimePicker,
};
