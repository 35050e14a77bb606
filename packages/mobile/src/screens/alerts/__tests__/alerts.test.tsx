import { addContact, raiseTestAlert } from '@fobless/dev/src/testing/alerts';
import { addDriver } from '@fobless/dev/src/testing/sharing';
import { addAddressBreaks } from '@fobless/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  launchApp,
  launchAsOwner,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

async function launchFeedWithAlert(type) {
  const app = await launchAsOwner('CarTabs/Alerts');
  await raiseTestAlert(backend, app, type);
  return app;
}

describe('Alerts', () => {
  it('counts the unacknowledged alerts on the tab', async () => {
    const app = await launchDashboard();

    await raiseTestAlert(backend, app, 'tow');
    await raiseTestAlert(backend, app, 'lowBattery');

    await waitFor(() =>
      expect(screen.getByLabelText(/^Alerts/)).toHaveTextContent(/2/)
    );
  });

  it('moves an acknowledged alert to Earlier', async () => {
    await launchFeedWithAlert('tow');

    await pressControl('Acknowledge');

    await screen.findByText(/acknowledged by Anna Nováková/);
    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  it('lists a break-in above a later warning', async () => {
    const app = await launchFeedWithAlert('breakIn');

    await raiseTestAlert(backend, app, 'lowBattery');

    await screen.findByText(/^Battery low/);
    expect(
      screen.getAllByText(/^(Break-in detected|Battery low)/)[0]
    ).toHaveTextContent('Break-in detected');
  });

  it('acknowledges Left unlocked once the user has locked the car', async () => {
    const { owner, car } = await backend.pairCar({ status: { locked: false } });
    await raiseTestAlert(backend, { owner, car }, 'unlockedParked');
    await launchApp({ user: owner, car, route: 'CarTabs/Alerts' });
    await screen.findByText('Left unlocked');

    await pressControl('Lock');

    expect(
      await screen.findByText(/acknowledged by Anna Nováková/)
    ).toBeOnTheScreen();
  });

  it('says why a driver without the permission cannot lock from an alert', async () => {
    const { owner, car } = await backend.pairCar({ status: { locked: false } });
    const { driver } = await addDriver(backend, owner, car, {
      permissions: [],
    });
    await raiseTestAlert(backend, { owner, car }, 'unlockedParked');

    await launchApp({ user: driver, car, route: 'CarTabs/Alerts' });

    await screen.findByText('Left unlocked');
    expect(screen.getByText(/need a permission from Anna/)).toBeOnTheScreen();
  });

  it('opens the Map at the event after the car has moved on', async () => {
    const { car } = await launchFeedWithAlert('tow');
    await backend.sendRecord(car, { status: { lat: 50.0836 } });

    await pressControl(/^Towing detected/);

    expect(await screen.findByText('50.08350, 14.43410')).toBeOnTheScreen();
  });

  it("shows the owner an alert's deliveries", async () => {
    const { owner } = await launchFeedWithAlert('breakIn');

    await pressControl(/^Break-in detected/);
    await pressControl('Who was told');

    expect(
      await screen.findByText(addAddressBreaks(owner.email), { exact: false })
    ).toBeOnTheScreen();
  });

  it('leads to another car that needs attention', async () => {
    const { owner } = await launchDashboard();
    const otherCar = await backend.pairCar({
      owner,
      details: { name: 'Golf' },
    });
    await raiseTestAlert(backend, otherCar, 'breakIn');
    await pressControl(/^Alerts/);

    await pressControl('Switch car');

    expect(await screen.findByText('Golf · just now')).toBeOnTheScreen();
  });

  it('mutes an alert type in Settings', async () => {
    const { owner } = await launchAsOwner('Settings');

    fireEvent(
      await screen.findByRole('switch', { name: 'Low battery' }),
      'valueChange',
      false
    );

    await waitFor(async () =>
      expect(
        await backend.callApi(owner, 'GET', '/me/notification-settings')
      ).toEqual({ mutedAlertTypes: ['lowBattery'] })
    );
  });
});

describe('A crash', () => {
  it('of a car that is not open offers Call 112 over Settings', async () => {
    const { owner, phone } = await launchDashboard();
    await pressControl('Settings');
    await raiseTestAlert(backend, await backend.pairCar({ owner }), 'crash');

    await pressControl('Call 112');

    expect(phone.links.outgoingItems).toEqual(['tel:112']);
  });

  it('says who was notified, and that no help was called', async () => {
    const app = await launchDashboard();
    await addContact(backend, app);

    await raiseTestAlert(backend, app, 'crash');

    expect(
      await screen.findByText('1 of 1 emergency contact notified')
    ).toBeOnTheScreen();
    expect(screen.getByText('No help was called')).toBeOnTheScreen();
  });

  it('without a position marks the last known one', async () => {
    const { car } = await launchDashboard();

    await backend.sendRecord(car, {
      status: { lat: 0, lon: 0 },
      eventType: 'crash',
    });

    expect(
      await screen.findByText(/^Last known position, from/)
    ).toBeOnTheScreen();
  });

  it('reaches a driver without viewLocation, but not its position', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      permissions: ['lock'],
    });
    await launchApp({ user: driver, car });

    await raiseTestAlert(backend, { owner, car }, 'crash');

    expect(await screen.findByText('No position')).toBeOnTheScreen();
  });

  it('can be closed while the phone is offline', async () => {
    const app = await launchDashboard();
    await raiseTestAlert(backend, app, 'crash');
    await screen.findByText('Crash detected');
    app.phone.switches.online.setIsOn(false);

    await pressControl('Close');

    await waitFor(() =>
      expect(screen.queryByText('Crash detected')).not.toBeOnTheScreen()
    );
  });
});
