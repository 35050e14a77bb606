import { revokeLimitedToken } from '@fobless/dev/src/testing/companion';
import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  launchAsOwner,
  pressControl,
} from '../../../__tests__/support';

async function launchConnectedApp({ route = 'Settings', ...options } = {}) {
  const launch = await launchAsOwner(route, options);
  await waitFor(() => expect(launch.phone.companion.token).not.toBeNull());
  return launch;
}

function openWatchAndVoice() {
  return pressControl(/Watch & voice/);
}

function callApiAsWatch({ companion }, path = '/me/default-car') {
  return backend.callApi(companion, 'GET', path);
}

describe('Watch & voice', () => {
  it('changes the car that the watch gets', async () => {
    const { owner } = await backend.pairCar();
    const { phone } = await launchConnectedApp({
      owner,
      details: { name: 'Golf' },
    });
    await openWatchAndVoice();

    await pressControl(/Default car/);
    await pressControl('Golf', 'radio');

    await waitFor(async () =>
      expect((await callApiAsWatch(phone)).name).toBe('Golf')
    );
  });

  it.each([
    ['Ready', {}],
    ['App not installed', { watchApp: false }],
    ['No watch found', { watchPaired: false }],
    [/Touch and hold the Fobless icon/, { siri: false }],
  ])('shows %s with the switches %j', async (expectedText, switches) => {
    await launchConnectedApp({ switches });

    await openWatchAndVoice();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("the companions' token", () => {
  it('is limited', async () => {
    const { phone } = await launchConnectedApp();

    await expect(callApiAsWatch(phone, '/cars')).rejects.toThrow(
      'sessionLimited'
    );
  });

  it('is not created again after a revocation', async () => {
    const { owner, phone } = await launchConnectedApp({ route: 'CarList' });
    await revokeLimitedToken(backend, owner);

    phone.switches.online.setIsOn(false);
    await screen.findAllByText('No connection');
    phone.switches.online.setIsOn(true);
    await pressControl('Settings');
    await openWatchAndVoice();

    await screen.findByText('Signed out');
    await expect(callApiAsWatch(phone)).rejects.toThrow('401');
  });

  it('works again after Reconnect', async () => {
    const { owner, phone } = await launchConnectedApp();
    await revokeLimitedToken(backend, owner);
    await openWatchAndVoice();

    await pressControl('Reconnect');

    await screen.findByText('Ready');
    expect((await callApiAsWatch(phone)).name).toBe('Octavia');
  });

  it('is cleared by a sign-out without a connection', async () => {
    const { phone } = await launchConnectedApp();
    phone.switches.online.setIsOn(false);

    await pressControl('Sign out');
    await screen.findByText('Sign out of this phone?');
    await pressControl('Sign out');

    await waitFor(() => expect(phone.companion.token).toBeNull());
  });

  it('is cleared when the server ends the session', async () => {
    const { owner, phone } = await launchConnectedApp();

    await backend.callApi(owner, 'POST', '/auth/logout');

    await waitFor(() => expect(phone.companion.token).toBeNull());
  });
});
