import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import { App } from '../../../App';
import { backend, createTestPhone } from './store';

export { backend };

// The bottom sheet passes dependency lists that only the web needs. Reanimated
// warns about each, and builds a stack trace for it in every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

function createNavigationState(route) {
  const [name, tabName] = route.split('/');
  return { routes: [{ name, params: tabName && { screen: tabName } }] };
}

/**
 * Renders the whole app: signed out, signed in as `user`, or on the dashboard
 * of `car`. A `route` such as `Users` or `CarTabs/Map` replaces the dashboard.
 * `switches` sets the phone's switches by name, and `onRender` is a React
 * Profiler's callback. Returns the phone.
 */
export async function launchApp({
  user,
  car,
  route,
  switches = {},
  languageTags,
  buildConfig,
  onRender,
} = {}) {
  const cachedCar =
    car && (await backend.callApi(user, 'GET', `/cars/${car.id}`));
  const phone = createTestPhone(user, cachedCar, languageTags);
  for (const [name, isOn] of Object.entries(switches)) {
    phone.switches[name].setIsOn(isOn);
  }
  render(
    <Profiler id="app" onRender={onRender}>
      <App
        platform={phone}
        initialNavigationState={route && createNavigationState(route)}
        buildConfig={{
          defaultServerUrl: backend.serverUrl,
          allowsCleartext: true,
          ...buildConfig,
        }}
      />
    </Profiler>
  );
  return phone;
}

/** Pairs a car with the options of `backend.pairCar`, and opens `route` as its owner. */
export async function launchAsOwner(route, { switches, ...carOptions } = {}) {
  const { owner, car } = await backend.pairCar(carOptions);
  const phone = await launchApp({ user: owner, car, route, switches });
  return { owner, car, phone };
}

export async function launchDashboard(options) {
  const app = await launchAsOwner(undefined, options);
  await screen.findByRole('button', { name: 'Unlock' });
  return app;
}

/** Waits for the control, and presses it. Of several, it presses the last, which is the one in front. */
export async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
