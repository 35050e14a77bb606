import { addDriver } from '@fobless/dev/src/testing/sharing';
import { screen } from '@testing-library/react-native';
import {
  backend,
  launchApp,
  launchAsOwner,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

function openAddOns(options) {
  return launchAsOwner('AddOns', { addOns: [], ...options });
}

describe('Add-ons', () => {
  it('activates a purchased add-on', async () => {
    await openAddOns();

    await pressControl('Buy the siren');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('names the tier that an add-on needs', async () => {
    await launchDashboard({ tier: 'standard', addOns: [] });

    await pressControl(/Add-ons/);

    expect(
      await screen.findByText('Needs the Exclusive tier')
    ).toBeOnTheScreen();
  });

  it('does not charge again when the activation is repeated', async () => {
    const { phone } = await openAddOns();
    const receipt = await phone.billing.purchase('siren');
    phone.billing.purchase = jest.fn(async () => {
      phone.switches.online.setIsOn(false);
      return receipt;
    });
    await pressControl('Buy the siren');
    await screen.findByText('Paid, but not active yet');
    phone.switches.online.setIsOn(true);
    await screen.findByRole('button', { name: 'Activate', disabled: false });

    await pressControl('Activate');

    await screen.findByText('Active');
    expect(phone.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('says that the store has failed', async () => {
    const { phone } = await openAddOns();
    phone.crashReporter.recordError = jest.fn();
    phone.billing.purchase = () => Promise.reject(new Error('Store error'));

    await pressControl('Buy the siren');

    expect(
      await screen.findByText(/The store reported a problem/)
    ).toBeOnTheScreen();
  });

  it('restores a purchase that never reached the server', async () => {
    const { phone } = await openAddOns();
    await phone.billing.purchase('climate');

    await pressControl('Restore purchases');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it("does not restore another car's purchase", async () => {
    const { owner, car } = await backend.pairCar({ addOns: [] });
    const { phone } = await openAddOns({ owner });
    const receipt = await phone.billing.purchase('siren');
    await backend.callApi(owner, 'POST', `/cars/${car.id}/add-ons`, {
      receipt,
    });

    await pressControl('Restore purchases');

    expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
  });

  it('drafts a mail to the operator in a build without Billing', async () => {
    const { phone, car } = await openAddOns({ switches: { billing: false } });

    await pressControl('Request by email');

    expect(phone.links.outgoingItems.map(decodeURIComponent)).toEqual([
      `mailto:fobless@example.com?subject=Add-on for unit ${car.unit.serial}: Siren`,
    ]);
  });

  it('is not offered to a driver', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car);

    await launchApp({ user: driver, car });

    await screen.findByText('Car details');
    expect(screen.queryByText('Add-ons')).toBeNull();
  });
});
