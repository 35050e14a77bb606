// Tries every car-scoped route as each kind of caller. A case has:
// - route: the method and path, as in `routes`.
// - sendRequest(api, fixture): sends a request that is valid for the owner.
//   The fixture has `owner`, `driver`, `unit` and `car`.
// - createFixture(fixture), optional: returns further fields of the fixture.
// - expected, optional: the results that differ from OWNER_ONLY_RESULTS.
import { PERMISSIONS } from '@fobless/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  pairTestCar,
  queryTestDatabase,
  setUpTestServer,
  TEST_START_TIME,
} from '../../__tests__/support';
import { routes } from '..';
import * as addOns from './accessCases/addOns';
import * as alerts from './accessCases/alerts';
import * as cars from './accessCases/cars';
import * as portal from './accessCases/portal';
import * as sharing from './accessCases/sharing';
import * as trips from './accessCases/trips';

const areas = [cars, addOns, sharing, alerts, trips, portal];
const accessCases = areas.flatMap(area => area.accessCases);
const nonCarRoutes = areas.flatMap(area => area.nonCarRoutes);

/** The error code for each caller. The owner is last, because that request may delete the car. */
const OWNER_ONLY_RESULTS = {
  anonymous: 'unauthenticated',
  stranger: 'notFound',
  invited: 'notFound',
  revoked: 'accessRevoked',
  expired: 'accessExpired',
  driver: 'ownerRequired',
  owner: 'allowed',
};

const ACCESS_BY_CALLER = {
  invited: { state: 'invited' },
  revoked: { state: 'revoked' },
  expired: { validTo: TEST_START_TIME },
  driver: { permissions: [] },
};

const usersByCaller = {};

setUpTestServer();

beforeAll(async () => {
  for (const caller of Object.keys(OWNER_ONLY_RESULTS)) {
    usersByCaller[caller] =
      caller === 'anonymous'
        ? { api: createApiClient() }
        : await createTestUser();
  }
});

function insertAccess(
  car,
  user,
  { state = 'active', permissions = PERMISSIONS, validTo }
) {
  const isAccepted = state !== 'invited';
  return queryTestDatabase(
    `INSERT INTO accesses (car_id, user_id, invite_email, role, permissions, valid_to, state, accepted_at, created_at)
     VALUES ($1, $2, $3, 'driver', $4, $5, $6, $7, $8)`,
    [
      car.id,
      isAccepted ? user.id : null,
      user.email,
      permissions,
      validTo,
      state,
      isAccepted ? TEST_START_TIME : null,
      TEST_START_TIME,
    ]
  );
}

async function createSharedCar() {
  const { owner, driver } = usersByCaller;
  const { unit, car } = await pairTestCar({ owner });
  for (const [caller, access] of Object.entries(ACCESS_BY_CALLER)) {
    await insertAccess(car, usersByCaller[caller], access);
  }
  return { owner, driver, unit, car };
}

describe('access control', () => {
  it('has a case for every route that is not listed as a non-car route', () => {
    const listedRoutes = [
      ...accessCases.map(({ route }) => route),
      ...nonCarRoutes,
    ];

    const definedRoutes = routes.map(
      ({ method, path }) => `${method.toUpperCase()} ${path}`
    );

    expect(new Set(listedRoutes)).toEqual(new Set(definedRoutes));
  });

  it.each(accessCases.map(accessCase => [accessCase.route, accessCase]))(
    'guards %s',
    async (_route, { createFixture, sendRequest, expected }) => {
      const sharedCar = await createSharedCar();
      const fixture = { ...sharedCar, ...(await createFixture?.(sharedCar)) };

      const results = {};
      for (const [caller, { api }] of Object.entries(usersByCaller)) {
        const response = await sendRequest(api, fixture);
        results[caller] = response.ok ? 'allowed' : response.body.error.code;
      }

      expect(results).toEqual({ ...OWNER_ONLY_RESULTS, ...expected });
    }
  );
});
