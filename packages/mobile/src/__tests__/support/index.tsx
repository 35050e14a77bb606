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

/**
 * Renders the whole app: signed out, signed in as `user`, or on the dashboard
 * of `car`. `switches` sets the phone's switches by name, and `onRender` is a
 * React Profiler's callback. Returns the phone.
 */
export async function launchApp({
  user,
  car,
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

/** Pairs a car with the options of `backend.pairCar`, and opens its dashboard as the owner. */
export async function launchDashboard({ switches, ...carOptions } = {}) {
  const { owner, car } = await backend.pairCar(carOptions);
  const phone = await launchApp({ user: owner, car, switches });
  await screen.findByRole('button', { name: 'Unlock' });
  return { owner, car, phone };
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
