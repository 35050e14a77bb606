// The test logins. They exist only in a development database.
import {
  confirmEmail,
  registerUser,
} from '@fobless/server/services/accounts/registration';
import { normalizeCode } from '@fobless/shared';
import type { User } from '@fobless/shared';
import type { DevServer } from '../server/startDevServer';

export const SEED_PASSWORD = 'fobless-dev-password';

export const SEED_ACCOUNTS = {
  owner: { email: 'anna@example.com', displayName: 'Anna Nováková' },
  driver: { email: 'tomas@example.com', displayName: 'Tomáš Novák' },
  bookingOnlyDriver: {
    email: 'eliska@example.com',
    displayName: 'Eliška Nováková',
  },
  renter: { email: 'marek@example.com', displayName: 'Marek Kovář' },
};

export type SeedUsers = Record<keyof typeof SEED_ACCOUNTS, User>;

async function createConfirmedUser(
  { context, outbox }: DevServer,
  account: { email: string; displayName: string }
): Promise<User> {
  const { user } = await registerUser(context, {
    ...account,
    password: SEED_PASSWORD,
    deviceName: 'Pixel 9',
  });
  return confirmEmail(
    context,
    user.id,
    normalizeCode(outbox.getMailedCode(user.email))
  );
}

export async function seedUsers(server: DevServer): Promise<SeedUsers> {
  return {
    owner: await createConfirmedUser(server, SEED_ACCOUNTS.owner),
    driver: await createConfirmedUser(server, SEED_ACCOUNTS.driver),
    bookingOnlyDriver: await createConfirmedUser(
      server,
      SEED_ACCOUNTS.bookingOnlyDriver
    ),
    renter: await createConfirmedUser(server, SEED_ACCOUNTS.renter),
  };
}
