import {
  addDriver,
  createRelativeSlot,
  createRentalOptions,
  inviteUser,
} from '@fobless/dev/src/testing/sharing';
import {
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchApp,
  pressControl,
} from '../../../__tests__/support';

async function launchSharedCar(accessOptions) {
  const { owner, car } = await backend.pairCar();
  const { driver, driverCar } = await addDriver(
    backend,
    owner,
    car,
    accessOptions
  );
  const phone = await launchApp({ user: driver, car });
  await screen.findByRole('button', { name: 'Unlock' });
  return { owner, driver, car: driverCar, phone };
}

describe('Invites', () => {
  it('shows an invite after sign-in, in place of Pair unit', async () => {
    const { owner, car } = await backend.pairCar();
    const { user } = await inviteUser(backend, owner, car);
    await launchApp();

    await fillFields({ Email: user.email, Password: user.password });
    await pressControl('Sign in');

    expect(
      await screen.findByRole('button', { name: 'Accept' })
    ).toBeOnTheScreen();
  });

  it("tells a renter that the owner can see the car's position", async () => {
    const { owner, car } = await backend.pairCar();
    const { user } = await inviteUser(
      backend,
      owner,
      car,
      createRentalOptions(createRelativeSlot(60, 120))
    );

    await launchApp({ user });

    expect(
      await screen.findByText(
        "Anna Nováková can see the car's position during your rental."
      )
    ).toBeOnTheScreen();
  });

  it('leads a new user from Pair unit to an invite that confirming reveals', async () => {
    const { owner, car } = await backend.pairCar();
    const user = await backend.createUser({ isEmailConfirmed: false });
    const code = await backend.getMailedCode(user.email);
    await inviteUser(backend, owner, car, { user });
    await launchApp({ user });
    await pressControl('Pair unit');

    await backend.callApi(user, 'POST', '/me/email-confirmation/verify', {
      code,
    });
    await pressControl('View');

    expect(
      await screen.findByRole('button', { name: 'Accept' })
    ).toBeOnTheScreen();
  });

  it('removes a declined invite', async () => {
    const { owner, car } = await backend.pairCar();
    const { user } = await inviteUser(backend, owner, car);
    await launchApp({ user });

    await pressControl('Decline');

    expect(await screen.findByText('Add your first car.')).toBeOnTheScreen();
  });
});

describe('A renter', () => {
  it('sees when the rental starts', async () => {
    await launchSharedCar(createRentalOptions(createRelativeSlot(130, 200)));

    expect(screen.getByText('Starts in 2 h 10 min')).toBeOnTheScreen();
  });

  it('sees the time left', async () => {
    await launchSharedCar(createRentalOptions(createRelativeSlot(0, 80)));

    expect(screen.getByText('1 h 20 min left')).toBeOnTheScreen();
  });

  it('can mail the owner after the car has left the list', async () => {
    const { owner, car, phone } = await launchSharedCar(
      createRentalOptions(createRelativeSlot(0, 80))
    );

    await backend.runSimulatorAction(car, 'expireRental');
    await pressControl('Email owner');

    expect(phone.links.outgoingItems).toEqual([
      `mailto:${owner.email}?subject=Octavia`,
    ]);
  });

  it('gets the car back when the owner extends an ended rental', async () => {
    const { owner, car } = await launchSharedCar(
      createRentalOptions(createRelativeSlot(0, 80))
    );
    await backend.runSimulatorAction(car, 'expireRental');
    await screen.findByText('Your rental has ended');

    await backend.callApi(owner, 'PATCH', `/access/${car.access.id}`, {
      validTo: car.access.validTo,
    });

    await screen.findByText('4AX 2291');
    expect(screen.queryByText('Your rental has ended')).toBeNull();
  });
});

describe('A driver', () => {
  it('sees no status while the car is rented out', async () => {
    const { owner, car } = await launchSharedCar();

    await addDriver(
      backend,
      owner,
      car,
      createRentalOptions(createRelativeSlot(0, 80))
    );

    await screen.findByText('Rented out');
    expect(screen.queryByText('Locked')).toBeNull();
  });

  it('is told when the owner revokes the access', async () => {
    const { owner, car } = await launchSharedCar();

    await backend.callApi(owner, 'DELETE', `/access/${car.access.id}`);

    expect(await screen.findByText('Your access has ended')).toBeOnTheScreen();
  });

  it('has an empty list after leaving the only car', async () => {
    await launchSharedCar();
    await pressControl(/^Your access/);

    await pressControl('Leave this car');
    await pressControl('Leave');

    expect(await screen.findByText('Add your first car.')).toBeOnTheScreen();
  });

  it('becomes the owner by accepting a transfer', async () => {
    const { owner, driver, car } = await launchSharedCar();
    await backend.callApi(owner, 'POST', `/cars/${car.id}/transfer`, {
      userId: driver.id,
    });

    await pressControl('Accept');
    await pressControl('Become the owner');

    await screen.findByText('Octavia is yours now');
    const { items } = await backend.callApi(driver, 'GET', '/cars');
    expect(items).toMatchObject([{ access: { role: 'owner' } }]);
  });

  it('stays a driver after declining a transfer', async () => {
    const { owner, driver, car } = await launchSharedCar();
    await backend.callApi(owner, 'POST', `/cars/${car.id}/transfer`, {
      userId: driver.id,
    });

    await pressControl('Decline');

    await waitForElementToBeRemoved(() =>
      screen.queryByText(/wants to transfer Octavia/)
    );
    const { access } = await backend.callApi(driver, 'GET', `/cars/${car.id}`);
    expect(access).toMatchObject({ role: 'driver', transferOfferedAt: null });
  });
});
