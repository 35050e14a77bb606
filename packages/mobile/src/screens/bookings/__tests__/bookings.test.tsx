import {
  addDriver,
  createBooking,
  createRelativeSlot,
} from '@fobless/dev/src/testing/sharing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, launchApp, pressControl } from '../../../__tests__/support';

async function createSharedCar(driverOptions) {
  const { owner, car } = await backend.pairCar();
  const { driver } = await addDriver(backend, owner, car, driverOptions);
  return {
    owner,
    driver,
    car,
    bookSlot: (user, startMinutes, endMinutes) =>
      createBooking(backend, user, {
        carId: car.id,
        ...createRelativeSlot(startMinutes, endMinutes),
      }),
    listBookings: async () =>
      (await backend.callApi(owner, 'GET', `/bookings?carId=${car.id}`)).items,
  };
}

async function openBookingForm(user, car) {
  await launchApp({ user, car, route: 'CarTabs/Bookings' });
  await pressControl('New booking');
}

/** Turns the open picker's day wheel by up to three days either way. */
function shiftPickerDay(dayCount) {
  fireEvent.press(
    screen.getAllByRole('radio', { name: /^Day / })[3 + dayCount]
  );
}

describe('New booking', () => {
  it('lets the owner book for a driver', async () => {
    const { owner, car, listBookings } = await createSharedCar();
    await openBookingForm(owner, car);

    await pressControl(/^Driver/);
    await pressControl('Tomáš Novák', 'radio');
    await pressControl('Book');

    await screen.findByText('Octavia is booked');
    expect(await listBookings()).toMatchObject([
      { displayName: 'Tomáš Novák' },
    ]);
  });

  it('sends a request for a driver who needs a booking', async () => {
    const { driver, car, listBookings } = await createSharedCar({
      requiresBooking: true,
    });
    await openBookingForm(driver, car);

    await pressControl('Send request');

    await screen.findByText('Request sent');
    expect(await listBookings()).toMatchObject([{ state: 'requested' }]);
  });

  it('starts at the next free slot while the car is booked', async () => {
    const { owner, driver, car, bookSlot, listBookings } =
      await createSharedCar();
    const otherBooking = await bookSlot(driver, 0, 120);
    await launchApp({ user: owner, car });
    fireEvent.press(await screen.findByText('Bookings'));
    await screen.findAllByLabelText(/^Book from/);

    await pressControl('New booking');
    await pressControl('Book');

    await screen.findByText('Octavia is booked');
    expect((await listBookings())[1].startAt).toBe(otherBooking.endAt);
  });

  it('books the next free slot that a conflict offers', async () => {
    const { owner, driver, car, bookSlot, listBookings } =
      await createSharedCar();
    await openBookingForm(owner, car);
    const otherBooking = await bookSlot(driver, 0, 120);

    await pressControl('Use');
    await pressControl('Book');

    await screen.findByText('Octavia is booked');
    expect((await listBookings())[1].startAt).toBe(otherBooking.endAt);
  });

  it('reports an end before the start', async () => {
    const { owner, car } = await backend.pairCar();
    await openBookingForm(owner, car);

    await pressControl(/^End: /);
    shiftPickerDay(-1);

    expect(
      await screen.findByText('The end must be after the start.')
    ).toBeOnTheScreen();
  });

  it('reports a slot that is already over', async () => {
    const { owner, car } = await backend.pairCar();
    await openBookingForm(owner, car);

    await pressControl(/^Start: /);
    shiftPickerDay(-1);
    await pressControl('Book');

    expect(
      await screen.findByText('That time is already over.')
    ).toBeOnTheScreen();
  });
});

describe('Booking sheet', () => {
  it('confirms a request that the owner approves', async () => {
    const { owner, driver, car, bookSlot } = await createSharedCar({
      requiresBooking: true,
    });
    await bookSlot(driver, 60, 120);
    await launchApp({ user: owner, car });

    await pressControl('View');
    await pressControl('Approve');

    expect(await screen.findByText('Request approved')).toBeOnTheScreen();
  });

  it('cancels a request that the owner declines', async () => {
    const { owner, driver, car, bookSlot, listBookings } =
      await createSharedCar({ requiresBooking: true });
    await bookSlot(driver, 60, 120);
    await launchApp({ user: owner, car });

    await pressControl('View');
    await pressControl('Decline');

    await screen.findByText('Request declined');
    expect(await listBookings()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('moves a booking to another day', async () => {
    const { driver, car, bookSlot, listBookings } = await createSharedCar();
    const { endAt } = await bookSlot(driver, 60, 120);
    await launchApp({ user: driver, car });
    await pressControl(/^Tomáš Novák · /);

    await pressControl('Change time');
    await pressControl(/^Start: /);
    shiftPickerDay(2);
    await pressControl('Save');

    await waitFor(async () => {
      const [{ startAt }] = await listBookings();
      expect(Date.parse(startAt)).toBeGreaterThan(Date.parse(endAt));
    });
  });

  it('cancels an upcoming booking', async () => {
    const { driver, car, bookSlot, listBookings } = await createSharedCar();
    await bookSlot(driver, 60, 120);
    await launchApp({ user: driver, car });
    await pressControl(/^Tomáš Novák · /);

    await pressControl('Cancel booking');
    await pressControl('Yes, cancel it');

    await waitFor(async () =>
      expect(await listBookings()).toMatchObject([{ state: 'cancelled' }])
    );
  });

  it('ends an active booking early', async () => {
    const { driver, car, bookSlot } = await createSharedCar();
    await bookSlot(driver, -30, 60);
    await launchApp({ user: driver, car });
    await pressControl(/^You have the car/);

    await pressControl('End booking');
    await pressControl('End now');

    expect(await screen.findByText('Finished')).toBeOnTheScreen();
  });

  it("offers a driver no action on another person's booking", async () => {
    const { owner, driver, car, bookSlot } = await createSharedCar();
    await bookSlot(owner, -30, 60);
    await launchApp({ user: driver, car });

    await pressControl(/^Anna Nováková has the car/);

    await screen.findByText('In progress');
    expect(
      screen.queryByRole('button', { name: /End booking|Change time/ })
    ).toBeNull();
  });
});
