import { randomUUID } from 'node:crypto';
import { COMMAND_TYPES } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestCommand,
  createTestDriver,
  createTestUnit,
  getError,
  getTestStatus,
  getTestTime,
  pairTestCar,
  requestCommand,
  server,
  setUpTestServer,
  waitForCommandState,
} from '../../__tests__/support';

setUpTestServer();

describe('command lifecycle', () => {
  it.each(COMMAND_TYPES)(
    'sends %s to the unit and reaches done',
    async type => {
      const { owner, unit, car } = await pairTestCar();
      const connection = await connectTestUnit(unit);
      await connection.storeRecord({ locked: true });
      const command = await createTestCommand(owner, car, type);

      const message = await connection.completeNextCommand();

      expect(message).toEqual({
        type: 'command',
        commandId: command.id,
        commandType: type,
        expiresAt: '2027-01-08T12:01:00.000Z',
      });
      await waitForCommandState(owner, command, 'done');
    }
  );

  it('shows locked in the status read after done', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);
    await connection.storeRecord({ locked: false });
    const command = await createTestCommand(owner, car, 'lock');

    const completion = connection.completeNextCommand({
      status: { locked: true },
    });
    await waitForCommandState(owner, command, 'done');

    expect((await getTestStatus(owner, car)).locked).toBe(true);
    await completion;
  });

  it('sends lock although the status already says locked', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);
    await connection.storeRecord({ locked: true });

    await createTestCommand(owner, car, 'lock');

    expect((await connection.waitForMessage('command')).commandType).toBe(
      'lock'
    );
  });

  it("fails with the unit's error code", async () => {
    const { owner, unit, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'lock');

    await (
      await connectTestUnit(unit)
    ).completeNextCommand({ errorCode: 'doorOpen' });

    expect(await waitForCommandState(owner, command, 'failed')).toMatchObject({
      error: 'doorOpen',
      mayHaveRun: false,
    });
  });

  it('sends queued commands in the order created when the unit connects', async () => {
    const { owner, unit, car } = await pairTestCar();
    for (const type of ['unlock', 'hazards', 'lock']) {
      await createTestCommand(owner, car, type);
    }
    server.clock.setTime(getTestTime('12:00:59'));

    const connection = await connectTestUnit(unit);

    await expect
      .poll(() =>
        connection.listMessages('command').map(message => message.commandType)
      )
      .toEqual(['unlock', 'hazards', 'lock']);
  });

  it('sends an unacked command again on a new connection', async () => {
    const { owner, unit, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'lock');
    await (await connectTestUnit(unit)).waitForMessage('command');

    const newConnection = await connectTestUnit(unit);

    expect((await newConnection.waitForMessage('command')).commandId).toBe(
      command.id
    );
  });

  it("ignores a result from another car's unit", async () => {
    const { owner, unit, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'lock');
    await (await connectTestUnit(unit)).waitForMessage('command');
    const otherConnection = await connectTestUnit((await pairTestCar()).unit);

    otherConnection.sendMessage({
      type: 'commandResult',
      commandId: command.id,
    });
    await otherConnection.storeRecord({});

    expect((await owner.api.get(`/commands/${command.id}`)).body.state).toBe(
      'sent'
    );
  });
});

describe('command timeout', () => {
  it('times out at 12:01:00 while the unit is offline', async () => {
    const { owner, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'unlock');

    server.clock.setTime(getTestTime('12:01:00'));

    expect(
      (await waitForCommandState(owner, command, 'timeout')).mayHaveRun
    ).toBe(false);
  });

  it('never sends an unlock from 12:00 to a unit that connects at 12:03', async () => {
    const { owner, unit, car } = await pairTestCar();
    await createTestCommand(owner, car, 'unlock');
    server.clock.setTime(getTestTime('12:03'));
    await createTestCommand(owner, car, 'hazards');

    const connection = await connectTestUnit(unit);

    expect((await connection.waitForMessage('command')).commandType).toBe(
      'hazards'
    );
  });

  it('fails an acked command without a result as noResult', async () => {
    const { owner, unit, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'unlock');
    const connection = await connectTestUnit(unit);
    await connection.waitForMessage('command');
    connection.sendMessage({ type: 'commandAck', commandId: command.id });
    await waitForCommandState(owner, command, 'acked');

    server.clock.setTime(getTestTime('12:01'));

    expect(await waitForCommandState(owner, command, 'failed')).toMatchObject({
      error: 'noResult',
      mayHaveRun: true,
    });
  });

  it('keeps timeout when a result arrives later', async () => {
    const { owner, unit, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'unlock');
    const connection = await connectTestUnit(unit);
    await waitForCommandState(owner, command, 'sent');
    server.clock.setTime(getTestTime('12:01'));
    await waitForCommandState(owner, command, 'timeout');

    await connection.completeNextCommand();
    await connection.storeRecord({});

    expect((await owner.api.get(`/commands/${command.id}`)).body.state).toBe(
      'timeout'
    );
  });
});

describe('command idempotency', () => {
  it('returns the first command for a repeated id', async () => {
    const { owner, car } = await pairTestCar();
    const id = randomUUID();
    await requestCommand(owner, car, 'lock', id).expect(202);

    const response = await requestCommand(owner, car, 'unlock', id).expect(202);

    expect(response.body).toMatchObject({ id, type: 'lock' });
  });

  it("returns 409 for the id of another user's command", async () => {
    const [first, second] = [await pairTestCar(), await pairTestCar()];
    const { id } = await createTestCommand(first.owner, first.car, 'lock');

    const response = await requestCommand(second.owner, second.car, 'lock', id);

    expect(getError(response)).toMatchObject({
      status: 409,
      code: 'idConflict',
    });
  });
});

describe('command gating', () => {
  it.each([
    [{ tier: 'basic' }, 'immobilize', 'tierUnsupported'],
    [{ tier: 'standard', addOns: [] }, 'siren', 'addOnMissing'],
  ])('on a unit with %j refuses %s as %s', async (unitOptions, type, code) => {
    const { owner, car } = await pairTestCar({
      unit: await createTestUnit(unitOptions),
    });

    expect(getError(await requestCommand(owner, car, type))).toEqual({
      status: 403,
      code,
    });
  });

  it('refuses a command that the unit does not list', async () => {
    const { owner, unit, car } = await pairTestCar();
    await connectTestUnit(unit, {
      supportedCommands: ['lock', 'unlock', 'openSunroof'],
    });

    expect(getError(await requestCommand(owner, car, 'hazards')).code).toBe(
      'commandUnsupported'
    );
  });

  it('refuses a start permit while the car is immobilized', async () => {
    const { owner, unit, car } = await pairTestCar();
    await (await connectTestUnit(unit)).storeRecord({ immobilized: true });

    expect(getError(await requestCommand(owner, car, 'startPermit'))).toEqual({
      status: 409,
      code: 'carImmobilized',
    });
  });

  it('fails a queued command whose access has expired before it is sent', async () => {
    const { owner, unit, car } = await pairTestCar();
    const driver = await createTestDriver(car, {
      validTo: getTestTime('12:00:30'),
    });
    const command = await createTestCommand(driver, car, 'unlock');
    server.clock.setTime(getTestTime('12:00:30'));

    await connectTestUnit(unit);

    expect(await waitForCommandState(owner, command, 'failed')).toMatchObject({
      error: 'accessExpired',
      sentAt: null,
    });
  });

  it('returns 429 for the 31st command in a minute', async () => {
    const { owner, car } = await pairTestCar();
    for (let count = 0; count < 30; count += 1) {
      await createTestCommand(owner, car, 'lock');
    }

    expect((await requestCommand(owner, car, 'lock')).status).toBe(429);
  });
});
