import { Appearance, AppState } from 'react-native';
import type { ColorSchemeName } from 'react-native';
import { getModel, getUniqueIdSync } from 'react-native-device-info';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
} from 'react-native-localize';
import type { Device } from '../PlatformServices';

let colorScheme: ColorSchemeName = 'unspecified';

// iOS applies the scheme only to existing windows, and a background launch has none.
AppState.addEventListener('change', appState => {
  if (appState === 'active') {
    Appearance.setColorScheme(colorScheme);
  }
});

export const device: Device = {
  getId: getUniqueIdSync,
  getName: getModel,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegion: getCountry,
  getTimeZone,
  getCurrency: () => getCurrencies()[0],
  setAppearance(appearance) {
    colorScheme = appearance === 'system' ? 'unspecified' : appearance;
    Appearance.setColorScheme(colorScheme);
  },
};
