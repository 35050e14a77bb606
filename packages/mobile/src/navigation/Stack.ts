import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const NO_HEADER = { headerShown: false };

/** The parameter of each function in groups/, which lists the screens of one area. */
export interface GroupOptions {
  t: TFunction;
  /** A screen that needs the selected car is listed only while this is true, so it closes with the car. */
  hasSelectedCar: boolean;
}
