// The entry point of debug builds. `npm run dev` starts the Metro server that serves it.
import { App } from '@fobless/mobile/App';
import { name } from '@fobless/mobile/app.json';
import { nativePlatform } from '@fobless/mobile/src/platform/native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { FakeBilling } from '../standIns/FakeBilling';
import { FakePushChannel } from '../standIns/FakePushChannel';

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
