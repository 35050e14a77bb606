import { addDriver, createBooking } from '@fobless/dev/src/testing/sharing';
import { driveShortTrip, driveTrip } from '@fobless/dev/src/testing/trips';
import { HOUR_MS } from '@fobless/shared';
import { screen } from '@testing-library/react-native';
import { backend, fillFields, pressControl } from '../../../__tests__/support';
import { launchTripsTab, launchWithTrip } from './support';

describe('Trip details', () => {
  it('hides the consumption of a trip under 1 km', async () => {
    await launchWithTrip({ distanceKm: 0.8, fuelLitres: 0.12 });

    await pressControl('Unknown');

    expect(await screen.findByLabelText('Fuel: 0.1 L')).toBeOnTheScreen();
    expect(screen.queryByText('Consumption')).toBeNull();
  });

  it('lists a saved note in the edit history', async () => {
    await launchWithTrip();
    await pressControl('Unknown');
    await pressControl('Edit places and note');

    await fillFields({ Note: 'Site survey' });
    await pressControl('Save');

    expect(await screen.findByText('Note: Site survey')).toBeOnTheScreen();
  });

  it('saves a suggested origin with one tap', async () => {
    const { owner, car } = await backend.pairCar();
    const previousTrip = await driveTrip(backend, owner, car);
    await backend.callApi(owner, 'PATCH', `/trips/${previousTrip.id}`, {
      driverUserId: owner.id,
      destination: 'Office',
    });
    await driveTrip(backend, owner, car);
    await launchTripsTab(owner, car);
    await pressControl('Unknown');

    await pressControl('Use “Office”');

    expect(await screen.findByText('Origin: Office')).toBeOnTheScreen();
  });

  it('lets the owner assign a trip to the holder of the booking', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car);
    await createBooking(backend, driver, {
      carId: car.id,
      startAt: new Date(),
      endAt: new Date(Date.now() + HOUR_MS),
    });
    await driveShortTrip(backend, owner, car);
    await launchTripsTab(owner, car);
    await pressControl('Unknown');

    await pressControl('Assign');

    expect(await screen.findByText('Driver: Tomáš Novák')).toBeOnTheScreen();
  });

  it('lets a driver edit an Unknown trip only after claiming it', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car);
    await driveShortTrip(backend, owner, car);
    await launchTripsTab(driver, car);
    await pressControl('Unknown');
    await screen.findByText(/Only the trip's driver and the owner/);

    await pressControl('I drove this trip');
    await pressControl('Yes, it was me');

    expect(await screen.findByText('Edit places and note')).toBeOnTheScreen();
  });
});
