import { Linking, Share } from 'react-native';
import type { Links } from '../PlatformServices';

export const links: Links = {
  subscribe(listener) {
    void Linking.getInitialURL().then(url => {
      if (url) {
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
