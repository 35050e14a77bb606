import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../__tests__/support';
import {
  createTestRecords,
  listTestTrips,
  pairPricedCar,
  storeTestRecords,
  waitForDerivation,
} from '../../__tests__/support/trips';

setUpTestServer();

describe('setting the tank size to 50 L', () => {
  it.each([
    [null, { fuelLitres: 6.5, cost: 10.73 }],
    [100, { fuelLitres: 13, cost: 21.45 }],
  ])(
    'leaves a trip that was stored with the size %s at %o',
    async (tankLitres, expected) => {
      const { owner, car } = await pairPricedCar({ tankLitres });
      await storeTestRecords(
        car,
        createTestRecords([
          ['10:00', true, 1000, { fuelPct: 80 }],
          ['11:00', false, 1100, { fuelPct: 67 }],
        ])
      );

      await owner.api.patch(`/cars/${car.id}`).send({ tankLitres: 50 });
      await waitForDerivation();

      expect(await listTestTrips(owner, car)).toMatchObject([expected]);
    }
  );
});
