import { queryRows } from '@fobless/server/db/query';
import type { DevServer } from '../server/startDevServer';
import type { SimulatedFleet } from '../simulator/SimulatedFleet';
import { SEED_ACCOUNTS, seedUsers } from './accounts';
import { seedAlerts } from './alerts';
import { seedHouseholdCars } from './cars';
import type { SeedContext } from './SeedContext';
import { seedDrivers, seedSharing } from './sharing';
import { seedUnpairedTracker } from './teltonika';
import { seedTrips } from './trips';

async function seedUnpairedUnit({ fleet }: SeedContext): Promise<void> {
  await fleet.createUnit(
    { tier: 'exclusive', addOns: ['climate', 'siren'] },
    { locked: false }
  );
}

/** Seeds a household through the server's own services, unless one of its accounts exists. */
export async function seedDatabaseOnce(
  server: DevServer,
  fleet: SimulatedFleet
): Promise<void> {
  const existingUsers = await queryRows(
    server.context.pool,
    'SELECT FROM users WHERE email = ANY($1)',
    [Object.values(SEED_ACCOUNTS).map(({ email }) => email)]
  );
  if (existingUsers.length > 0) {
    return;
  }
  const users = await seedUsers(server);
  const cars = await seedHouseholdCars(server, fleet, users.owner);
  const seedContext = { server, fleet, users, cars };
  await seedDrivers(seedContext);
  await seedTrips(seedContext);
  await seedAlerts(seedContext);
  await seedSharing(seedContext);
  await seedUnpairedUnit(seedContext);
  await seedUnpairedTracker(seedContext);
}
