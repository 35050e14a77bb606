import { driveTrip } from '@fobless/dev/src/testing/trips';
import { screen } from '@testing-library/react-native';
import { backend, launchApp } from '../../../__tests__/support';

export function launchTripsTab(user, car) {
  return launchApp({ user, car, route: 'CarTabs/Trips' });
}

/** Opens the Trips tab as the owner of a car with one trip, by default of 100 km on 6.5 L. */
export async function launchWithTrip({ details, ...drive } = {}) {
  const { owner, car } = await backend.pairCar({ details });
  const trip = await driveTrip(backend, owner, car, drive);
  const phone = await launchTripsTab(owner, car);
  await screen.findByRole('button', { name: /Set purpose/ });
  return { owner, car, trip, phone };
}
