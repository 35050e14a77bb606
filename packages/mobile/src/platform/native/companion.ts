import { Platform } from 'react-native';
import type { Companion } from '../Companion';
import NativeCompanion from './specs/NativeCompanion';

export const companion: Companion = {
  system: Platform.OS === 'ios' ? 'ios' : 'android',
  setCredentials: (serverUrl, limitedToken) =>
    NativeCompanion.setCredentials(serverUrl, limitedToken),
  clearCredentials: () => NativeCompanion.clearCredentials(),
  async getStatus() {
    const { hasCredentials, isWatchPaired, isWatchAppInstalled } =
      await NativeCompanion.getStatus();
    const missingPart = isWatchPaired ? 'appMissing' : 'notPaired';
    return {
      hasCredentials,
      watch: isWatchAppInstalled ? 'ready' : missingPart,
    };
  },
};
