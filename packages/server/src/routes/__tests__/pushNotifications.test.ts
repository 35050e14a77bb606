import { COMMAND_TIMEOUT_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createApiClient,
  createTestCommand,
  createTestUser,
  pairTestCar,
  server,
  setUpTestServer,
  TEST_PASSWORD,
  waitForCommandState,
} from '../../__tests__/support';
import { connectAlertingCar } from '../../__tests__/support/alerts';
import {
  registerTestPhone,
  waitForDeliveries,
} from '../../__tests__/support/push';
import { expireCommands } from '../../services/commands/lifecycle';

setUpTestServer(() => ({
  environment: { PUSH_ALLOWED_HOSTS: 'push.example.com' },
}));

async function countCrashPushes({ car, reportAt }, phones) {
  await reportAt('12:00', {}, 'crash');
  await waitForDeliveries(car);
  return phones.map(phone => phone.listPushes().length);
}

function requestResultPush(user, command) {
  return user.api.post(`/commands/${command.id}/notify`).expect(204);
}

describe('a push registration', () => {
  it('exists for each signed-in phone', async () => {
    const alertingCar = await connectAlertingCar();
    const { owner } = alertingCar;
    const { body } = await createApiClient()
      .post('/auth/login')
      .send({ email: owner.email, password: TEST_PASSWORD });

    const phones = [
      await registerTestPhone(owner),
      await registerTestPhone({ api: createApiClient(body.token) }),
    ];

    expect(await countCrashPushes(alertingCar, phones)).toEqual([1, 1]);
  });

  it("replaces the session's earlier token", async () => {
    const alertingCar = await connectAlertingCar();

    const phones = [
      await registerTestPhone(alertingCar.owner),
      await registerTestPhone(alertingCar.owner),
    ];

    expect(await countCrashPushes(alertingCar, phones)).toEqual([0, 1]);
  });

  it.each([
    ['post', '/auth/logout'],
    ['delete', '/me/push-registration'],
  ])('ends with %s %s', async (method, path) => {
    const alertingCar = await connectAlertingCar();
    const phone = await registerTestPhone(alertingCar.owner);

    await alertingCar.owner.api[method](path).expect(204);

    expect(await countCrashPushes(alertingCar, [phone])).toEqual([0]);
  });

  it('leaves the first user when another registers its token', async () => {
    const alertingCar = await connectAlertingCar();
    const phone = await registerTestPhone(alertingCar.owner);

    await registerTestPhone(await createTestUser(), phone.token);

    expect(await countCrashPushes(alertingCar, [phone])).toEqual([0]);
  });

  it.each([
    ['https://push.example.com/up1', 204],
    ['http://push.example.com/up1', 400],
    ['https://other.example.com/up1', 400],
    ['https://push.example.com.example.org/up1', 400],
    ['https://push.example.com@example.org/up1', 400],
  ])('for the endpoint %s gets %i', async (endpoint, expectedStatus) => {
    const user = await createTestUser();
    const keys = { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) };

    const response = await user.api
      .put('/me/push-registration')
      .send({ type: 'unifiedPush', endpoint, keys });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /server-info', () => {
  it('says which channels are configured', async () => {
    const { body } = await createApiClient().get('/server-info');

    expect(body).toMatchObject({
      isSmsConfigured: true,
      isApnsConfigured: true,
      isAssistanceDeskConfigured: false,
      pushAllowedHosts: ['push.example.com'],
      vapidPublicKey: null,
    });
  });
});

describe('GET /me/notification-settings', () => {
  it('returns the saved types', async () => {
    const { api } = await createTestUser();
    await api
      .put('/me/notification-settings')
      .send({ mutedAlertTypes: ['tow', 'tow'] });

    const { body } = await api.get('/me/notification-settings');

    expect(body).toEqual({ mutedAlertTypes: ['tow'] });
  });
});

describe('POST /commands/:id/notify', () => {
  async function startLockCommand() {
    const { owner, car, completeNextCommand } = await connectAlertingCar();
    const phone = await registerTestPhone(owner);
    const command = await createTestCommand(owner, car, 'lock');
    return {
      requestPush: () => requestResultPush(owner, command),
      async completeCommand() {
        await completeNextCommand();
        await waitForCommandState(owner, command, 'done');
      },
      async listPushes() {
        await waitForDeliveries(car);
        return phone.listPushes();
      },
    };
  }

  it('pushes the result when the command ends', async () => {
    const { requestPush, completeCommand, listPushes } =
      await startLockCommand();

    await requestPush();
    await completeCommand();

    expect(await listPushes()).toMatchObject([
      {
        title: 'Octavia: Lock',
        body: 'Done. The car confirmed it.',
        target: { screen: 'car' },
      },
    ]);
  });

  it('pushes once for repeated requests after the end', async () => {
    const { requestPush, completeCommand, listPushes } =
      await startLockCommand();
    await completeCommand();

    await requestPush();
    await requestPush();

    expect(await listPushes()).toHaveLength(1);
  });

  it('pushes once if the command ends at the same moment', async () => {
    const { requestPush, completeCommand, listPushes } =
      await startLockCommand();

    await Promise.all([requestPush(), completeCommand()]);

    expect(await listPushes()).toHaveLength(1);
  });

  it('is needed for a result to be pushed', async () => {
    const { completeCommand, listPushes } = await startLockCommand();

    await completeCommand();

    expect(await listPushes()).toEqual([]);
  });

  it.each([
    ['unlock', 'Car not reachable; try again.'],
    [
      'immobilize',
      "The car hasn't confirmed it yet. Fobless will try again when the car connects or its engine stops.",
    ],
  ])('reports a timeout of %s', async (type, expectedBody) => {
    const { owner, car } = await pairTestCar();
    const phone = await registerTestPhone(owner);
    await requestResultPush(owner, await createTestCommand(owner, car, type));

    server.clock.advanceBy(COMMAND_TIMEOUT_MS);
    await expireCommands(server.context);

    expect((await phone.waitForPush()).body).toBe(expectedBody);
  });

  it('promises a retry of an immobilize that found the ignition on', async () => {
    const { owner, unit, car } = await pairTestCar();
    const phone = await registerTestPhone(owner);
    const connection = await connectTestUnit(unit);
    const command = await createTestCommand(owner, car, 'immobilize');
    await requestResultPush(owner, command);
    await waitForCommandState(owner, command, 'sent');

    connection.sendMessage({
      type: 'commandResult',
      commandId: command.id,
      errorCode: 'ignitionOn',
    });

    expect((await phone.waitForPush()).body).toBe(
      "The car hasn't confirmed it yet. Fobless will try again when the car connects or its engine stops."
    );
  });

  it('promises no retry of an immobilize that a release has withdrawn', async () => {
    const { owner, car } = await pairTestCar();
    const phone = await registerTestPhone(owner);
    const command = await createTestCommand(owner, car, 'immobilize');
    await requestResultPush(owner, command);
    await createTestCommand(owner, car, 'release');

    server.clock.advanceBy(COMMAND_TIMEOUT_MS);
    await expireCommands(server.context);

    expect((await phone.waitForPush()).body).toBe(
      'Car not reachable; try again.'
    );
  });
});
