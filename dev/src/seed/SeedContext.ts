import type { DevServer } from '../server/startDevServer';
import type { SimulatedFleet } from '../simulator/SimulatedFleet';
import type { SeedUsers } from './accounts';
import type { SeedCars } from './cars';

/** The household, to which each feature adds its own seed data. */
export interface SeedContext {
  server: DevServer;
  fleet: SimulatedFleet;
  users: SeedUsers;
  cars: SeedCars;
}
