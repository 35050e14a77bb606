// The release entry point. It hands the native implementations to the app.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name, serverUrl } from './app.json';
import { nativePlatform } from './src/platform/native';

// Outside the component, because Metro loads an import at its first use, and the
// crash and background handlers must also be set in a launch that renders nothing.
const appProps = {
  platform: nativePlatform,
  buildConfig: { defaultServerUrl: serverUrl, allowsCleartext: false },
};

function ReleaseApp() {
  return createElement(App, appProps);
}

AppRegistry.registerComponent(name, () => ReleaseApp);
