import {
  createApiClient,
  server,
  setUpTestServer,
} from '@fobless/server/__tests__/support/index';
import { listTestTrips } from '@fobless/server/__tests__/support/trips';
import { beforeAll, describe, expect, it } from 'vitest';
import { SimulatedFleet } from '../../simulator/SimulatedFleet';
import { SEED_PASSWORD, seedUsers } from '../accounts';
import { seedHouseholdCars } from '../cars';
import { seedTrips } from '../trips';

setUpTestServer();

describe('the seeded trips of a car', () => {
  let trips;

  beforeAll(async () => {
    const fleet = new SimulatedFleet(server);
    await fleet.start();
    const users = await seedUsers(server);
    const cars = await seedHouseholdCars(server, fleet, users.owner);
    await seedTrips({ server, fleet, users, cars });
    fleet.stop();
    const { body } = await createApiClient()
      .post('/auth/login')
      .send({ email: users.owner.email, password: SEED_PASSWORD });
    trips = await listTestTrips(
      { api: createApiClient(body.token) },
      cars.exclusive,
      { limit: 200 }
    );
  });

  it("end at the car's current odometer", () => {
    expect(trips[0].endKm).toBe(48_213);
  });

  it('have no odometer gap', () => {
    expect(trips.filter(trip => trip.odometerGapKm !== null)).toEqual([]);
  });

  it('have every driver of the household, and Unknown', () => {
    expect(new Set(trips.map(trip => trip.driverName))).toEqual(
      new Set([
        'Anna Nováková',
        'Tomáš Novák',
        'Eliška Nováková',
        'Marek Kovář',
        null,
      ])
    );
  });
});
