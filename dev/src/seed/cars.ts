import { createCar } from '@fobless/server/services/cars/pairing';
import type { UnitOptions } from '@fobless/server/services/units/provisioning';
import { createCarRequestSchema } from '@fobless/shared';
import type { Car, CarDetails, UnitStatus, User } from '@fobless/shared';
import type { DevServer } from '../server/startDevServer';
import type { SimulatedFleet } from '../simulator/SimulatedFleet';
import { SEED_TIME_ZONE } from './seedDay';

export interface SeedCar {
  unit: UnitOptions;
  details: CarDetails;
  status: UnitStatus;
}

const HOUSEHOLD_CARS = {
  exclusive: {
    unit: { tier: 'exclusive', addOns: ['climate', 'siren'] },
    details: {
      name: 'Octavia',
      plate: '4AX 2291',
      make: 'Škoda',
      model: 'Octavia',
      year: 2022,
      fuelType: 'petrol',
      color: 'white',
    },
    status: {},
  },
  standard: {
    unit: { tier: 'standard', addOns: [] },
    details: {
      name: 'Passat',
      plate: '7AB 5503',
      make: 'Volkswagen',
      model: 'Passat',
      year: 2020,
      fuelType: 'diesel',
      color: 'blue',
    },
    status: { lat: 50.0812, lon: 14.4296, fuelPct: 84, odometerKm: 112_480 },
  },
  basic: {
    unit: { tier: 'basic', addOns: [] },
    details: {
      name: 'City car',
      plate: '2SK 8840',
      make: 'Mazda',
      model: '3',
      year: 2019,
      fuelType: 'petrol',
      color: 'red',
    },
    status: {
      lat: 50.0998,
      lon: 14.3902,
      fuelPct: 31,
      odometerKm: 76_902,
      locked: false,
    },
  },
} satisfies Record<string, SeedCar>;

export type SeedCars = Record<keyof typeof HOUSEHOLD_CARS, Car>;

export async function seedCar(
  server: DevServer,
  fleet: SimulatedFleet,
  owner: User,
  { unit, details, status }: SeedCar
): Promise<Car> {
  const { serial, activationCode } = await fleet.createUnit(unit, status);
  const request = createCarRequestSchema.parse({
    serial,
    code: activationCode,
    tankLitres: 50,
    fuelPricePerLitre: 1.65,
    currency: 'EUR',
    timeZone: SEED_TIME_ZONE,
    ...details,
  });
  return createCar(server.context, owner.id, request);
}

export async function seedHouseholdCars(
  server: DevServer,
  fleet: SimulatedFleet,
  owner: User
): Promise<SeedCars> {
  return {
    exclusive: await seedCar(server, fleet, owner, HOUSEHOLD_CARS.exclusive),
    standard: await seedCar(server, fleet, owner, HOUSEHOLD_CARS.standard),
    basic: await seedCar(server, fleet, owner, HOUSEHOLD_CARS.basic),
  };
}
