import { addDriver } from '@fobless/dev/src/testing/sharing';
import { driveTrip, startShortTrip } from '@fobless/dev/src/testing/trips';
import { SECOND_MS } from '@fobless/shared';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { backend, launchApp, pressControl } from '../../../__tests__/support';
import { launchTripsTab, launchWithTrip } from './support';

// The trip may have started in the previous week, so tests choose its bar by value.
const TRIP_WEEK = /: 100\skm$/;

/** Sends the records of `tripCount` trips of 0.1 km each. */
async function sendPastTrips(car, tripCount) {
  for (let index = 2 * tripCount; index > 0; index--) {
    await backend.sendRecord(car, {
      status: {
        engineOn: index % 2 === 0,
        odometerKm: car.status.odometerKm - Math.floor(index / 2) / 10,
      },
      recordedAt: new Date(Date.now() - index * 5 * SECOND_MS),
    });
  }
}

describe('Trips tab', () => {
  it('adds a trip to the empty list when it ends', async () => {
    const { owner, car } = await backend.pairCar();
    await launchTripsTab(owner, car);
    await screen.findByText('No trips yet');

    await driveTrip(backend, owner, car);

    expect(
      await screen.findByText('1 h 14 min · 6.5 L · €10.73')
    ).toBeOnTheScreen();
  });

  it('loads the page after the first 50 trips', async () => {
    const { owner, car } = await backend.pairCar();
    await sendPastTrips(car, 51);
    await launchTripsTab(owner, car);

    // The button ignores a press during a refetch, which a late event can start.
    await waitFor(() =>
      fireEvent.press(
        screen.getByRole('button', { name: 'Show more', busy: false })
      )
    );

    // `toHaveLength` would print all the elements after each failed attempt.
    await waitFor(() => expect(screen.getAllByText('Unknown').length).toBe(51));
  });

  it('shows the trip of a driver who deletes their account as Unknown', async () => {
    const { owner, car, trip } = await launchWithTrip();
    const { driver } = await addDriver(backend, owner, car);
    await backend.callApi(owner, 'PATCH', `/trips/${trip.id}`, {
      driverUserId: driver.id,
    });
    await screen.findByText('Tomáš Novák');

    await backend.callApi(driver, 'DELETE', '/me');

    expect(await screen.findByText('Unknown')).toBeOnTheScreen();
  });

  it('sets a purpose in two taps', async () => {
    await launchWithTrip();

    await pressControl(/Set purpose/);
    await pressControl('Business', 'radio');

    expect(
      await screen.findByRole('button', { name: '100.0 km, Business' })
    ).toBeOnTheScreen();
  });

  it('shows a spinner while a purpose is being saved', async () => {
    await launchWithTrip();
    await pressControl(/Set purpose/);
    const option = await screen.findByRole('radio', { name: 'Business' });

    fireEvent.press(option);

    expect(within(option).getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('says so when a purpose cannot be saved', async () => {
    const { phone } = await launchWithTrip();
    phone.switches.online.setIsOn(false);

    await pressControl(/Set purpose/);
    await pressControl('Business', 'radio');

    expect(await screen.findAllByText(/Can't reach the server/)).not.toEqual(
      []
    );
    expect(screen.getByText('Set purpose')).toBeOnTheScreen();
  });

  it('shows the totals of the chosen period', async () => {
    await launchWithTrip();

    await pressControl(TRIP_WEEK, 'radio');

    expect(await screen.findByLabelText('Cost: €10.73')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fuel: 6.5 L')).toBeOnTheScreen();
  });

  it('limits the list to the chosen period', async () => {
    await launchWithTrip();
    const [emptyWeek] = await screen.findAllByRole('radio', {
      name: /: 0\skm$/,
    });

    fireEvent.press(emptyWeek);

    expect(
      await screen.findByText('No trips in this period')
    ).toBeOnTheScreen();
  });

  it('describes each point of the consumption chart', async () => {
    await launchWithTrip();

    await pressControl('Month', 'radio');
    await pressControl('L/100 km', 'radio');

    expect(
      screen.getByRole('radio', { name: /\d{4}: 6\.5 L/ })
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { name: /: No data$/ })).toHaveLength(
      11
    );
  });

  it('shows a cost that is unknown as missing, with the count of such trips', async () => {
    await launchWithTrip({ details: { fuelPricePerLitre: null } });

    await pressControl(TRIP_WEEK, 'radio');

    expect(await screen.findByLabelText('Cost: No data')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'The total leaves out 1 trip with no cost. A price applies to future trips only.'
      )
    ).toBeOnTheScreen();
  });

  it('shows the trip in progress once the car moves', async () => {
    const { owner, car } = await backend.pairCar();
    await launchTripsTab(owner, car);

    await startShortTrip(backend, car);

    expect(await screen.findByText('Trip in progress')).toBeOnTheScreen();
  });

  it('tells a driver without viewStats that the list has only their trips', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      permissions: ['lock'],
    });

    await launchTripsTab(driver, car);

    expect(await screen.findByText(/only your own trips/)).toBeOnTheScreen();
  });

  it('stays available to a driver outside their bookings', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      requiresBooking: true,
    });

    await launchTripsTab(driver, car);

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(screen.getByText(/only during your bookings/)).toBeOnTheScreen();
  });
});

describe('Logbook export', () => {
  it("opens the portal at the server's address for it", async () => {
    const { owner, car } = await backend.pairCar();
    const { portalUrl } = await backend.callApi(null, 'GET', '/server-info');
    const phone = await launchTripsTab(owner, car);

    await pressControl('Logbook export');
    await pressControl('Open the portal');

    await waitFor(() => expect(phone.links.outgoingItems).toEqual([portalUrl]));
  });
});

describe('Range', () => {
  it('appears on the dashboard once a trip gives the consumption', async () => {
    const { owner, car } = await backend.pairCar({ status: { fuelPct: 81 } });
    await driveTrip(backend, owner, car);

    await launchApp({ user: owner, car });

    expect(await screen.findByText('about 520 km')).toBeOnTheScreen();
  });
});
