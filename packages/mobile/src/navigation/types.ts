import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertParamList } from './groups/alerts';
import type { AuthParamList } from './groups/auth';
import type { CarParamList } from './groups/cars';
import type { SettingsParamList } from './groups/settings';
import type { SharingParamList } from './groups/sharing';
import type { TripParamList } from './groups/trips';

export type RootStackParamList = AlertParamList &
  AuthParamList &
  CarParamList &
  SettingsParamList &
  SharingParamList &
  TripParamList;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  // React Navigation types `useNavigation()` through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
