import type { CarDetails } from '@fobless/shared';

/** The required details of a car, and no optional one. */
export const TEST_CAR_DETAILS = {
  name: 'Octavia',
  plate: '4AX 2291',
  make: 'Škoda',
  model: 'Octavia',
  year: 2022,
  fuelType: 'petrol',
} satisfies CarDetails;
