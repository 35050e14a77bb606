import { raiseTestAlert } from '@fobless/dev/src/testing/alerts';
import { addDriver, createBooking } from '@fobless/dev/src/testing/sharing';
import { DAY_MS, HOUR_MS } from '@fobless/shared';
import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchApp,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';
import { setAppState } from '../../../__tests__/support/appState';
import { waitForNotification } from '../../../__tests__/support/notifications';
import { setUpRequestLog } from '../../../__tests__/support/requests';

const { waitForResponse } = setUpRequestLog();

async function launchRegisteredApp() {
  const app = await launchDashboard();
  await waitForResponse('/push-registration');
  return app;
}

describe('Push permission', () => {
  it('is requested only once the user has a car', async () => {
    const owner = await backend.createUser();
    const { notifications } = await launchApp({ user: owner });
    await screen.findByText('Add your first car.');
    expect(notifications.isPermissionRequested).toBe(false);

    await backend.pairCar({ owner });

    await waitFor(() => expect(notifications.isPermissionRequested).toBe(true));
  });

  it("has a banner on Alerts until it is granted in the system's settings", async () => {
    const { phone } = await launchDashboard({
      switches: { notifications: false },
    });
    await pressControl(/^Alerts/);
    const banner = await screen.findByText('Alarms will only show in the app');

    await setAppState('background');
    phone.switches.notifications.setIsOn(true);
    await setAppState('active');

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });
});

describe('Push registration', () => {
  it("names the channels in the user's language", async () => {
    const user = await backend.createUser({ locale: 'de' });
    const phone = await launchApp({ user, languageTags: ['de-DE'] });

    await waitForResponse('/push-registration');

    expect(phone.notifications.channelNames).toContain('Unfälle');
  });

  it('ends when the server ends the session', async () => {
    const { owner, phone } = await launchRegisteredApp();

    await backend.callApi(owner, 'POST', '/auth/logout');

    await waitFor(() => expect(phone.pushChannel.deviceToken).toBeNull());
  });
});

describe('A notification', () => {
  it('opens its alert from a cold start, before the cars have loaded', async () => {
    const { owner, car } = await backend.pairCar();
    const alert = await raiseTestAlert(backend, { owner, car }, 'tow');

    const phone = await launchApp({ user: owner });
    phone.notifications.openMessage({
      target: { screen: 'alert', carId: car.id, alertId: alert.id },
    });

    expect(
      await screen.findByRole('img', { name: 'Towing detected' })
    ).toBeOnTheScreen();
  });

  it('opens a booking request when it is tapped', async () => {
    const { owner, car, phone } = await launchRegisteredApp();
    const { driver } = await addDriver(backend, owner, car, {
      requiresBooking: true,
    });
    const startMs = Date.now() + DAY_MS;
    await createBooking(backend, driver, {
      carId: car.id,
      startAt: new Date(startMs).toISOString(),
      endAt: new Date(startMs + HOUR_MS).toISOString(),
    });

    phone.notifications.openMessage(await waitForNotification(phone));

    expect(
      await screen.findByRole('heading', {
        name: 'Bookings',
        includeHiddenElements: true,
      })
    ).toBeOnTheScreen();
  });

  it('reports a command that ends while the app is in the background', async () => {
    const { car, phone } = await launchRegisteredApp();
    await backend.runSimulatorAction(car, 'offline');
    await pressControl('Unlock');

    await setAppState('background');
    await backend.runSimulatorAction(car, 'offline');

    expect(await waitForNotification(phone)).toMatchObject({
      target: { screen: 'car', carId: car.id },
    });
  });
});

describe("Another car's notification, tapped over an unsaved form,", () => {
  async function tapOverUnsavedForm() {
    const { owner, car: otherCar } = await backend.pairCar({
      details: { name: 'Golf' },
    });
    const { car, phone } = await launchDashboard({ owner });
    await pressControl(/^Car details/);
    await pressControl('Edit details');
    await fillFields({ 'Car name': 'Family car' });
    phone.notifications.openMessage({
      target: { screen: 'car', carId: otherCar.id },
    });
    return { owner, car };
  }

  it('leaves the form with its own car if the user keeps editing', async () => {
    const { owner, car } = await tapOverUnsavedForm();

    await pressControl('Keep editing');
    await pressControl('Save');

    await screen.findByRole('button', { name: 'Edit details' });
    expect(
      await backend.callApi(owner, 'GET', `/cars/${car.id}`)
    ).toMatchObject({ name: 'Family car' });
  });

  it('opens that car if the user discards the changes', async () => {
    await tapOverUnsavedForm();

    await pressControl('Discard');

    await screen.findByRole('button', { name: 'Unlock' });
    expect(screen.getByRole('heading', { name: 'Golf' })).toBeOnTheScreen();
  });
});
