import { randomUUID } from 'node:crypto';
import { COMMAND_TYPES } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import { routes } from '..';
import {
  connectTestUnit,
  createApiClient,
  createTestCommand,
  createTestDriver,
  createTestUser,
  getError,
  openTestSocket,
  pairTestCar,
  requestCommand,
  server,
  setUpTestServer,
  TEST_START_TIME,
  waitForCommandState,
} from '../../__tests__/support';

const SESSION_LIMITED = { status: 403, code: 'sessionLimited' };

setUpTestServer();

async function createTestWatch(user) {
  const { body } = await user.api
    .post('/auth/limited-token')
    .send({ deviceName: 'Watch' });
  return { token: body.token, api: createApiClient(body.token) };
}

function listRoutes(authentication) {
  return routes.filter(route => route.authentication === authentication);
}

describe('a limited token', () => {
  it('is accepted by three routes', () => {
    expect(
      listRoutes('sessionOrLimitedToken').map(
        ({ method, path }) => `${method} ${path}`
      )
    ).toEqual([
      'get /me/default-car',
      'post /cars/:id/commands',
      'get /commands/:id',
    ]);
  });

  it('is refused by every other route that needs a session', async () => {
    const watch = await createTestWatch(await createTestUser());

    for (const { method, path } of listRoutes('session')) {
      const response = await watch.api[method](
        path.replaceAll(/:\w+/g, randomUUID())
      );

      expect(getError(response), `${method} ${path}`).toEqual(SESSION_LIMITED);
    }
  });

  it('is refused by /events', async () => {
    const watch = await createTestWatch(await createTestUser());
    const socket = await openTestSocket(`${server.url}/events`);

    socket.sendMessage({ type: 'auth', token: watch.token });

    expect(await socket.waitForClose()).toBe(4401);
  });

  it('reads the default car without its position', async () => {
    const { owner, unit, car } = await pairTestCar();
    const watch = await createTestWatch(owner);
    const connection = await connectTestUnit(unit);
    await connection.storeRecord({
      locked: true,
      engineOn: false,
      fuelPct: 68,
      lat: 50.08,
      lon: 14.42,
    });

    const { body } = await watch.api.get('/me/default-car');

    expect(body).toEqual({
      id: car.id,
      name: 'Octavia',
      locked: true,
      engineOn: false,
      fuelPct: 68,
      updatedAt: TEST_START_TIME,
      lockRefusal: null,
    });
  });

  it('gets 404 when the user has no car', async () => {
    const watch = await createTestWatch(await createTestUser());

    await watch.api.get('/me/default-car').expect(404);
  });

  it.each(['lock', 'unlock'])('runs %s to its result', async commandType => {
    const { owner, unit, car } = await pairTestCar();
    const watch = await createTestWatch(owner);
    const connection = await connectTestUnit(unit);

    const command = await createTestCommand(watch, car, commandType);
    await connection.completeNextCommand();

    await waitForCommandState(watch, command, 'done');
  });

  it('cannot run any other command', async () => {
    const { owner, car } = await pairTestCar();
    const watch = await createTestWatch(owner);
    const otherTypes = COMMAND_TYPES.filter(
      type => type !== 'lock' && type !== 'unlock'
    );

    for (const commandType of otherTypes) {
      const response = await requestCommand(watch, car, commandType);

      expect(getError(response), commandType).toEqual(SESSION_LIMITED);
    }
  });

  it("cannot unlock the user's other car", async () => {
    const { owner, car: otherCar } = await pairTestCar();
    const { car: defaultCar } = await pairTestCar({ owner });
    await owner.api
      .patch('/me')
      .send({ defaultCarId: defaultCar.id })
      .expect(200);
    const watch = await createTestWatch(owner);

    const response = await requestCommand(watch, otherCar, 'unlock');

    expect(getError(response)).toEqual(SESSION_LIMITED);
  });

  it('has no permission that its user lacks', async () => {
    const { car } = await pairTestCar();
    const driver = await createTestDriver(car, { permissions: ['hazards'] });
    const watch = await createTestWatch(driver);

    const response = await requestCommand(watch, car, 'unlock');

    expect(getError(response).code).toBe('permissionMissing');
  });

  it('ends when the phone signs out', async () => {
    const { owner } = await pairTestCar();
    const watch = await createTestWatch(owner);

    await owner.api.post('/auth/logout');

    await watch.api.get('/me/default-car').expect(401);
  });
});
