import type { Car } from '@fobless/shared';
import type { TestUser } from './BackendClient';

/**
 * Returns the storage of a phone on which `user` has signed in before, so that
 * a test can skip Sign in. With `car`, the app starts on that car's dashboard.
 */
export function createSignedInStorage(
  { token, password, ...user }: TestUser,
  car?: Car
): Record<string, string> {
  const slices = {
    session: JSON.stringify({ user }),
    cars: JSON.stringify(car ? { items: [car], selectedCarId: car.id } : {}),
  };
  return { keystore: token, 'persist:fobless': JSON.stringify(slices) };
}
