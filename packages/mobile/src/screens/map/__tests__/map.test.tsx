import { addDriver } from '@fobless/dev/src/testing/sharing';
import { SECOND_MS } from '@fobless/shared';
import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  launchApp,
  launchAsOwner,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';
import { setAppState } from '../../../__tests__/support/appState';
import { setUpRequestLog } from '../../../__tests__/support/requests';
import { enableFakeTimers } from '../../../__tests__/support/timers';

const { countRequests, waitForResponse } = setUpRequestLog();

function launchMap(options) {
  return launchAsOwner('CarTabs/Map', options);
}

describe('Map', () => {
  it('marks the car and the user', async () => {
    await launchMap();

    expect(
      await screen.findByRole('img', { name: 'Your position' })
    ).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Octavia' })).toBeOnTheScreen();
  });

  it('names the driver who parked the car', async () => {
    const { owner, car } = await launchMap();

    await backend.runSimulatorAction(car, 'connectPhone', {
      email: owner.email,
    });
    await backend.sendRecord(car, { status: { engineOn: true } });
    await backend.sendRecord(car, { status: { engineOn: false } });

    expect(
      await screen.findByText(/^Parked by Anna Nováková at \d/)
    ).toBeOnTheScreen();
  });

  it('updates the distance and bearing during a walk', async () => {
    const { phone } = await launchMap();
    await pressControl('Walk to car');
    await screen.findByRole('heading', { name: '240 m north-east' });

    phone.geolocation.setPosition({ lat: 50.0826, lon: 14.4341 });

    expect(
      await screen.findByRole('heading', { name: '100 m north' })
    ).toBeOnTheScreen();
  });

  it('shows only the car while location is denied', async () => {
    await launchMap({ switches: { location: false } });

    await screen.findByText('Precise location is off');

    expect(screen.getByRole('img', { name: 'Octavia' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Your position' })).toBeNull();
  });

  it("leads to the system's settings while location is denied", async () => {
    const { phone } = await launchMap({ switches: { location: false } });

    await pressControl('Turn on');

    expect(phone.links.outgoingItems).toEqual(['app-settings:']);
  });

  it('opens a geo: link in a build without a Maps key', async () => {
    const { phone } = await launchMap({ switches: { mapsKey: false } });

    await pressControl('Open in a maps app');

    expect(phone.links.outgoingItems).toEqual([
      'geo:50.0835,14.4341?q=50.0835,14.4341',
    ]);
  });

  it('does not locate the user while the car has no position', async () => {
    const { phone } = await launchMap({ status: { lat: 0, lon: 0 } });

    await screen.findByText('No position yet');

    expect(phone.geolocation.isWatching).toBe(false);
  });

  it.each([
    [
      { requiresBooking: true, permissions: ['lock'] },
      "The position isn't shared with you",
    ],
    [{ permissions: ['lock'] }, "The position isn't shared with you"],
    [
      { requiresBooking: true, permissions: ['viewLocation'] },
      'The position is hidden for now',
    ],
  ])(
    'hides the position from a driver with %j',
    async (terms, expectedTitle) => {
      const { owner, car } = await backend.pairCar();
      const { driver } = await addDriver(backend, owner, car, terms);

      await launchApp({ user: driver, car, route: 'CarTabs/Map' });

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    }
  );

  it('leads a driver who needs a booking to the booking form', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      requiresBooking: true,
      permissions: ['viewLocation'],
    });
    await launchApp({ user: driver, car, route: 'CarTabs/Map' });
    await screen.findByText('The position is hidden for now');

    await pressControl('Book the car');

    expect(await screen.findByText('Send request')).toBeOnTheScreen();
  });
});

describe("Map's status polling", () => {
  async function launchPollingMap() {
    const app = await launchDashboard();
    enableFakeTimers();
    await pressControl(/^Map/);
    await waitForResponse('/status');
    return app;
  }

  it('repeats after 10 s', async () => {
    await launchPollingMap();

    await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

    expect(countRequests('/status')).toBe(2);
  });

  it.each([
    ['on another tab', () => pressControl(/^Alerts/)],
    ['in the background', () => setAppState('background')],
  ])('stops %s', async (_situation, hideMap) => {
    const { phone } = await launchPollingMap();
    await hideMap();
    await waitFor(() => expect(phone.geolocation.isWatching).toBe(false));

    await jest.advanceTimersByTimeAsync(20 * SECOND_MS);

    expect(countRequests('/status')).toBe(1);
  });
});
