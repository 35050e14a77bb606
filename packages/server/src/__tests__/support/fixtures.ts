import { randomUUID } from 'node:crypto';
import { TEST_CAR_DETAILS } from '@fobless/dev/src/testing/testCarDetails';
import { DEFAULT_LOCALE, PERMISSIONS } from '@fobless/shared';
import supertest from 'supertest';
import { expect } from 'vitest';
import { hashPassword } from '../../services/accounts/passwords';
import { getDefaultDisplayName } from '../../services/accounts/registration';
import { createSession } from '../../services/accounts/sessions';
import {
  insertUser,
  markEmailConfirmed,
} from '../../services/accounts/userQueries';
import { provisionUnit } from '../../services/units/provisioning';
import { queryTestDatabase, server } from './testServer';

export const TEST_PASSWORD = 'correct horse battery';

export { TEST_CAR_DETAILS };

/** Returns a supertest agent, which sends `token` if there is one. */
export function createApiClient(token, serverUrl = server.url) {
  const agent = supertest.agent(serverUrl);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export function generateTestEmail() {
  return `user-${randomUUID()}@example.com`;
}

let testPasswordHash;

/** Skips HTTP and reuses one argon2 hash, because nearly every test needs a user. */
async function insertConfirmedUser({ email = generateTestEmail(), ...fields }) {
  const { pool, clock } = server.context;
  testPasswordHash ??= await hashPassword(TEST_PASSWORD);
  const user = await insertUser(
    pool,
    {
      email,
      displayName: getDefaultDisplayName(email),
      locale: DEFAULT_LOCALE,
      passwordHash: testPasswordHash,
      ...fields,
    },
    clock.now()
  );
  await markEmailConfirmed(pool, user, clock.now());
  const session = { userId: user.id, deviceName: fields.deviceName };
  return { user, token: await createSession(pool, session, clock.now()) };
}

async function registerUnconfirmedUser(fields) {
  const { body } = await createApiClient()
    .post('/auth/register')
    .send({ email: generateTestEmail(), password: TEST_PASSWORD, ...fields })
    .expect(201);
  return body;
}

/** Returns the user with `token`, and with `api`, a client that is signed in as them. */
export async function createTestUser({
  isEmailConfirmed = true,
  ...fields
} = {}) {
  const { user, token } = await (isEmailConfirmed
    ? insertConfirmedUser(fields)
    : registerUnconfirmedUser(fields));
  return { ...user, isEmailConfirmed, token, api: createApiClient(token) };
}

export function createTestUnit({
  tier = 'exclusive',
  addOns = ['climate', 'siren'],
  ...options
} = {}) {
  return provisionUnit(
    server.context.pool,
    { tier, addOns, ...options },
    server.clock.now()
  );
}

export function requestPairing(user, unit, details = {}) {
  return user.api.post('/cars').send({
    serial: unit.serial,
    code: unit.activationCode,
    ...TEST_CAR_DETAILS,
    ...details,
  });
}

/** Returns `{owner, unit, car}`, creating the owner and the unit unless they are given. */
export async function pairTestCar({ owner, unit, ...details } = {}) {
  owner ??= await createTestUser();
  unit ??= await createTestUnit();
  const { body: car } = await requestPairing(owner, unit, details).expect(201);
  return { owner, unit, car };
}

/** Returns a new user with an active access to `car`, as `accessId`, stored without an invite. */
export async function createTestDriver(
  car,
  {
    role = 'driver',
    permissions = PERMISSIONS,
    validFrom,
    validTo,
    requiresBooking = false,
    ...userFields
  } = {}
) {
  const user = await createTestUser(userFields);
  const [access] = await queryTestDatabase(
    `INSERT INTO accesses (car_id, user_id, invite_email, role, permissions, valid_from, valid_to,
                           requires_booking, state, accepted_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'active', $9, $9)
     RETURNING id`,
    [
      car.id,
      user.id,
      user.email,
      role,
      permissions,
      validFrom,
      validTo,
      requiresBooking,
      server.clock.now(),
    ]
  );
  return { ...user, accessId: access.id };
}

export async function getTestStatus(user, car) {
  return (await user.api.get(`/cars/${car.id}/status`).expect(200)).body;
}

export function requestCommand(user, car, type, id) {
  return user.api.post(`/cars/${car.id}/commands`).send({ type, id });
}

export async function createTestCommand(user, car, type) {
  return (await requestCommand(user, car, type).expect(202)).body;
}

/** Returns the command once it has `state`. */
export async function waitForCommandState(user, command, state) {
  async function getCommand() {
    return (await user.api.get(`/commands/${command.id}`)).body;
  }
  await expect.poll(getCommand).toMatchObject({ state });
  return getCommand();
}

/** Returns the status and the error of `response` as one object, without the message. */
export function getError(response) {
  const { message, ...error } = response.body.error ?? {};
  return { status: response.status, ...error };
}
