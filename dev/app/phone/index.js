// The entry point of debug builds. `npm run dev` starts the Metro server that serves it.
import { App } from '@fobless/mobile/App';
import { name } from '@fobless/mobile/app.json';
import { nativePlatform } from '@fobless/mobile/src/platform/native';
import { createElement } from 'react';
import { AppRegistry, LogBox } from 'react-native';
import { FakeBilling } from '../standIns/FakeBilling';
import { FakePushChannel } from '../standIns/FakePushChannel';

// @gorhom/bottom-sheet passes Reanimated the dependency lists that its web build needs.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const pushChannel = new FakePushChannel();
pushChannel.startPolling('http://localhost:5173/simulator');

const platform = { ...nativePlatform, pushChannel, billing: new FakeBilling() };

const buildConfig = {
  defaultServerUrl: 'http://localhost:3000',
  allowsCleartext: true,
};

function DebugApp() {
  return createElement(App, { platform, buildConfig });
}

AppRegistry.registerComponent(name, () => DebugApp);
