import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  launchAsOwner,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

async function enableRecognition(switches) {
  const app = await launchAsOwner('Settings', { switches });
  fireEvent(
    await screen.findByLabelText('Recognise me as driver'),
    'valueChange',
    true
  );
  return app;
}

async function enrolCar() {
  const app = await enableRecognition();
  await pressControl('Not set up');
  await pressControl('Fobless unit');
  await screen.findByText('Fobless unit · connected just now');
  return app;
}

async function getStoredState(phone) {
  const slices = JSON.parse(await phone.storage.getItem('persist:fobless'));
  return JSON.parse(slices.recognition);
}

function waitForStoredConnectionCount(phone, expectedCount) {
  return waitFor(async () => {
    const { pendingConnections } = await getStoredState(phone);
    expect(pendingConnections).toHaveLength(expectedCount);
  });
}

async function connectWhileOffline(phone) {
  phone.switches.online.setIsOn(false);
  phone.switches.nearCar.setIsOn(false);
  phone.switches.nearCar.setIsOn(true);
  await waitForStoredConnectionCount(phone, 1);
}

describe('Driver recognition', () => {
  it('asks for no permission before it is turned on', async () => {
    const { phone } = await launchDashboard();

    await pressControl('Settings');
    await screen.findByText('Recognise me as driver');

    expect(phone.bluetooth.hasAskedForPermission).toBe(false);
  });

  it('runs in the background once a car is enrolled', async () => {
    const { phone } = await enrolCar();

    expect(phone.bluetooth.isServiceRunning).toBe(true);
  });

  it('stops running in the background when the last device is removed', async () => {
    const { phone } = await enrolCar();

    await pressControl('Octavia');
    await pressControl('Remove');

    await waitFor(() => expect(phone.bluetooth.isServiceRunning).toBe(false));
  });

  it('scans as soon as Bluetooth is turned on', async () => {
    const { phone } = await enableRecognition({ bluetooth: false });
    await pressControl('Not set up');
    await screen.findByText('Bluetooth is off');

    phone.switches.bluetooth.setIsOn(true);

    expect(await screen.findByText('Fobless unit')).toBeOnTheScreen();
  });

  it('leads to the system settings when permission is denied', async () => {
    const { phone } = await enableRecognition({ bluetoothPermission: false });

    await pressControl('Allow');

    await waitFor(() =>
      expect(phone.links.outgoingItems).toEqual(['app-settings:'])
    );
  });

  it('drops a stored connection that the server refuses', async () => {
    const { owner, phone } = await enrolCar();
    await connectWhileOffline(phone);
    const { items } = await backend.callApi(owner, 'GET', '/driver-devices');
    await backend.callApi(owner, 'DELETE', `/driver-devices/${items[0].id}`);

    phone.switches.online.setIsOn(true);

    await waitForStoredConnectionCount(phone, 0);
  });

  it('stops and clears its storage when the session ends', async () => {
    const { owner, phone } = await enrolCar();
    await connectWhileOffline(phone);
    await backend.callApi(owner, 'POST', '/auth/logout');

    phone.switches.online.setIsOn(true);

    await waitFor(async () =>
      expect(await getStoredState(phone)).toEqual({
        isEnabled: false,
        enrolments: [],
        pendingConnections: [],
      })
    );
    expect(phone.bluetooth.isServiceRunning).toBe(false);
  });
});
