import { Appearance } from 'react-native';
import { getModel, getUniqueIdSync } from 'react-native-device-info';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
} from 'react-native-localize';
import type { Device } from '../PlatformServices';

export const device: Device = {
  getId: getUniqueIdSync,
  getName: getModel,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegion: getCountry,
  getTimeZone,
  getCurrency: () => getCurrencies()[0],
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    ),
};
