// The features that depend on files and keys from outside the repository.
import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** False in an Android build without a Google Maps key, where mounting `MapView` crashes. */
  isMapAvailable(): boolean;

  /**
   * False in a build without Firebase's configuration file. Its native modules
   * are then not linked and evaluating `@react-native-firebase/*` throws, so
   * load those packages only after this check.
   */
  isCrashlyticsAvailable(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildFeatures');
