import { addDriver } from '@fobless/dev/src/testing/sharing';
import { driveTrip } from '@fobless/dev/src/testing/trips';
import { screen, waitFor } from '@testing-library/react-native';
import { isThisMonth } from 'date-fns/isThisMonth';
import { backend, launchApp, pressControl } from '../../../__tests__/support';

/** Opens a month in which the owner drove 2 km, an unknown driver 1 km, and fuel cost €1.00. */
async function launchUsage() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { owner, car } = await backend.pairCar({
    details: { fuelPricePerLitre: 2, timeZone },
  });
  await addDriver(backend, owner, car);
  const trip = await driveTrip(backend, owner, car, {
    distanceKm: 2,
    fuelLitres: 0.25,
  });
  await backend.callApi(owner, 'PATCH', `/trips/${trip.id}`, {
    driverUserId: owner.id,
  });
  await driveTrip(backend, owner, car, { distanceKm: 1, fuelLitres: 0.25 });
  const phone = await launchApp({
    user: owner,
    car,
    route: 'CarTabs/Bookings',
  });
  await pressControl('Usage', 'radio');
  if (!isThisMonth(trip.startAt)) {
    await pressControl('Previous month');
  }
  await screen.findByText('Share of costs');
  return phone;
}

describe('Usage', () => {
  it('splits the total by distance, to the cent', async () => {
    await launchUsage();

    const amounts = screen.getAllByText(/^€/).map(text => text.props.children);

    expect(amounts).toEqual(['€1.00', '€0.67', '€0.33']);
  });

  it("moves an assigned trip to its driver's share", async () => {
    await launchUsage();

    await pressControl('Assign 1 trip');
    await pressControl('1.0 km, Assign');
    await pressControl('Tomáš Novák', 'radio');
    await pressControl('Done');

    await screen.findByText('Share of costs');
    expect(await screen.findByText('Tomáš Novák')).toBeOnTheScreen();
    expect(screen.queryByText('Unknown')).toBeNull();
  });

  it('switches to the previous month', async () => {
    await launchUsage();

    await pressControl('Previous month');

    expect(await screen.findByText('No trips in this month')).toBeOnTheScreen();
  });

  it('shares a summary with one line for each driver', async () => {
    const { links } = await launchUsage();

    await pressControl('Share summary');

    await waitFor(() => expect(links.outgoingItems).toHaveLength(1));
    expect(links.outgoingItems[0].split('\n').slice(1)).toEqual([
      'Anna Nováková · 2.0\u00A0km · €0.67',
      'Unknown · 1.0\u00A0km · €0.33',
    ]);
  });
});
