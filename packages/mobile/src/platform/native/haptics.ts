import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../PlatformServices';

export const haptics: Haptics = {
  playFeedback: outcome =>
    trigger(
      outcome === 'success' ? 'notificationSuccess' : 'notificationError'
    ),
};
