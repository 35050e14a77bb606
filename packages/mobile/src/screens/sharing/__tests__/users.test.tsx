import {
  addDriver,
  createRelativeSlot,
  createRentalOptions,
  inviteUser,
} from '@fobless/dev/src/testing/sharing';
import { addAddressBreaks, HOUR_MS } from '@fobless/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchApp,
  pressControl,
} from '../../../__tests__/support';

async function openUsers(owner, car) {
  await launchApp({ user: owner, car, route: 'Users' });
}

async function openInviteForm(carOptions) {
  const { owner, car } = await backend.pairCar(carOptions);
  await openUsers(owner, car);
  await pressControl('Invite someone');
  return { owner, car };
}

describe('Invite form', () => {
  it('makes a booking with the access of a renter', async () => {
    const { owner, car } = await openInviteForm();

    await fillFields({ Email: 'petra@example.com' });
    await pressControl('One-time renter', 'radio');
    await pressControl('Send invite');

    await screen.findByText(/^Invite sent to petra/);
    const { items } = await backend.callApi(
      owner,
      'GET',
      `/bookings?carId=${car.id}`
    );
    expect(items).toMatchObject([
      { isRental: true, displayName: 'petra@example.com' },
    ]);
  });

  it("reports the owner's own address beside the field, and keeps it", async () => {
    const { owner } = await openInviteForm();

    await fillFields({ Email: owner.email });
    await pressControl('Send invite');

    expect(
      await screen.findByText("That's your own address.")
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(owner.email);
  });

  it('offers no permission for a command that the unit lacks', async () => {
    await openInviteForm({ tier: 'basic', addOns: [] });

    await screen.findByRole('switch', { name: 'Lock and unlock' });
    expect(screen.queryByRole('switch', { name: 'Use siren' })).toBeNull();
  });
});

describe('Users & permissions', () => {
  it('resends an invite', async () => {
    const { owner, car } = await backend.pairCar();
    const { user } = await inviteUser(backend, owner, car);
    await openUsers(owner, car);

    await pressControl(`Resend: ${user.email}`);

    expect(
      await screen.findByText(`Invite sent to ${addAddressBreaks(user.email)}`)
    ).toBeOnTheScreen();
  });

  it("saves a driver's changed terms", async () => {
    const { owner, car } = await backend.pairCar();
    const { driverCar } = await addDriver(backend, owner, car, {
      permissions: ['lock'],
    });
    await openUsers(owner, car);
    await pressControl(/^Tomáš Novák/);
    await pressControl('Edit');

    for (const name of ['Only when booked', 'Use siren']) {
      fireEvent(
        await screen.findByRole('switch', { name }),
        'valueChange',
        true
      );
    }
    await pressControl('Save');

    await screen.findByRole('button', { name: 'Revoke access' });
    expect(
      await backend.callApi(owner, 'GET', `/access/${driverCar.access.id}`)
    ).toMatchObject({
      requiresBooking: true,
      permissions: ['lock', 'siren'],
    });
  });

  it('lists a revoked driver under Earlier', async () => {
    const { owner, car } = await backend.pairCar();
    await addDriver(backend, owner, car);
    await openUsers(owner, car);
    await pressControl(/^Tomáš Novák/);

    await pressControl('Revoke access');
    await pressControl('Revoke now');

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
  });
});

describe("The owner's rental screen", () => {
  async function createActiveRental(status = {}) {
    const { owner, car } = await backend.pairCar();
    await backend.sendRecord(car, { status });
    const { driverCar } = await addDriver(
      backend,
      owner,
      car,
      createRentalOptions(createRelativeSlot(0, 60))
    );
    return { owner, car, access: driverCar.access };
  }

  it('extends a rental by three hours', async () => {
    const { owner, car, access } = await createActiveRental();
    await openUsers(owner, car);
    await pressControl(/^Marek Kovář/);

    await pressControl('Extend');
    await pressControl(/^\+3\sh$/, 'radio');
    await pressControl('Save');

    await screen.findByText(/^The rental now runs until/);
    const { validTo } = await backend.callApi(
      owner,
      'GET',
      `/access/${access.id}`
    );
    expect(Date.parse(validTo) - Date.parse(access.validTo)).toBe(3 * HOUR_MS);
  });

  it('shows odometer and fuel at both ends', async () => {
    const { owner, car } = await createActiveRental({
      odometerKm: 48_213,
      fuelPct: 80,
    });
    await backend.sendRecord(car, {
      status: { odometerKm: 48_214, fuelPct: 75 },
    });
    await openUsers(owner, car);
    await pressControl(/^Marek Kovář/);

    await pressControl('End rental');
    await pressControl('End now');

    await screen.findByLabelText('At the end: 75%');
    expect(
      screen
        .getAllByLabelText(/^At the /)
        .map(({ props }) => props['aria-label'])
    ).toEqual([
      'At the start: 48,213\u00A0km',
      'At the end: 48,214\u00A0km',
      'At the start: 80%',
      'At the end: 75%',
    ]);
  });

  it('warns on the dashboard when a rental ends with the car unlocked', async () => {
    const { owner, car } = await createActiveRental({ locked: false });
    await launchApp({ user: owner, car });

    await backend.runSimulatorAction(car, 'expireRental');

    expect(
      await screen.findByText('The rental ended with the car unlocked')
    ).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  it('names who was refused a command, and why', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      permissions: [],
    });
    await launchApp({ user: owner, car });
    await pressControl(/^Activity/);

    const command = { id: crypto.randomUUID(), type: 'unlock' };
    await expect(
      backend.callApi(driver, 'POST', `/cars/${car.id}/commands`, command)
    ).rejects.toThrow('403');

    expect(
      await screen.findByText('Tomáš Novák · no permission')
    ).toBeOnTheScreen();
  });
});

describe('Transfer car', () => {
  async function openTransfer(owner, car) {
    await launchApp({ user: owner, car, route: 'CarDetails' });
    await pressControl('Transfer car');
  }

  it('offers the car to a driver', async () => {
    const { owner, car } = await backend.pairCar();
    await addDriver(backend, owner, car);
    await openTransfer(owner, car);

    await pressControl(/^Tomáš Novák/);
    await pressControl('Send offer');

    expect(
      await screen.findByText('Waiting for Tomáš Novák')
    ).toBeOnTheScreen();
  });

  it('withdraws an offer', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car);
    await backend.callApi(owner, 'POST', `/cars/${car.id}/transfer`, {
      userId: driver.id,
    });
    await openTransfer(owner, car);

    await pressControl('Withdraw offer');

    await screen.findByText('New owner');
    const { access } = await backend.callApi(driver, 'GET', `/cars/${car.id}`);
    expect(access.transferOfferedAt).toBeNull();
  });
});
