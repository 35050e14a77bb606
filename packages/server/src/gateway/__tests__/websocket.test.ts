import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestCommand,
  createTestUnit,
  getTestTime,
  openTestSocket,
  pairTestCar,
  queryTestDatabase,
  refuseRows,
  server,
  setUpTestServer,
  startSecondServer,
  TEST_START_TIME,
} from '../../__tests__/support';
import { createLogger } from '../../config/logger';

// One test makes the insert fail, which the server logs.
setUpTestServer(() => ({ dependencies: { logger: createLogger('silent') } }));

async function countRecords(car) {
  return (
    await queryTestDatabase('SELECT FROM records WHERE car_id = $1', [car.id])
  ).length;
}

async function getUnit(owner, car) {
  return (await owner.api.get(`/cars/${car.id}`)).body.unit;
}

function createRecordMessage(sequenceNumber) {
  return {
    type: 'record',
    sequenceNumber,
    recordedAt: TEST_START_TIME,
    status: {},
  };
}

describe('unit connection', () => {
  it.each([
    ['a wrong key', unit => `${unit.serial}:wrong`],
    ['an unknown serial', unit => `FB-0000-0000:${unit.unitKey}`],
    ['a NUL in the serial', unit => `FB\0:${unit.unitKey}`],
    ['no credentials', () => undefined],
  ])('returns 401 for %s', async (_description, getAuth) => {
    const auth = getAuth(await createTestUnit());

    await expect(
      openTestSocket(`${server.url}/units/connect`, { auth })
    ).rejects.toThrow('401');
  });

  it("answers hello with the car's start permit setting", async () => {
    const { unit } = await pairTestCar({ isStartPermitRequired: true });

    expect((await connectTestUnit(unit)).config.isStartPermitRequired).toBe(
      true
    );
  });

  it('shows the unit as online with its firmware', async () => {
    const { owner, unit, car } = await pairTestCar();

    await connectTestUnit(unit, { firmware: '2.3.1' });

    expect(await getUnit(owner, car)).toMatchObject({
      online: true,
      firmware: '2.3.1',
    });
  });

  it('shows the unit as offline after it disconnects', async () => {
    const { owner, unit, car } = await pairTestCar();

    (await connectTestUnit(unit)).webSocket.close();

    await expect
      .poll(() => getUnit(owner, car))
      .toMatchObject({ online: false });
  });

  it('stays online when a newer connection replaces the older one', async () => {
    const { owner, unit, car } = await pairTestCar();
    const olderConnection = await connectTestUnit(unit);

    await connectTestUnit(unit);
    await olderConnection.waitForClose();

    expect((await getUnit(owner, car)).online).toBe(true);
  });
});

describe('two processes', () => {
  it('delivers a command to a unit on the other process', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit, {
      serverUrl: (await startSecondServer()).url,
    });

    const command = await createTestCommand(owner, car, 'lock');

    expect((await connection.waitForMessage('command')).commandId).toBe(
      command.id
    );
  });

  it('closes the older connection on the other process', async () => {
    const unit = await createTestUnit();
    const olderConnection = await connectTestUnit(unit);

    await connectTestUnit(unit, { serverUrl: (await startSecondServer()).url });

    expect(await olderConnection.waitForClose()).toBe(1006);
  });
});

describe('unit messages', () => {
  it('names the invalid field and the sequence number of a bad record', async () => {
    const connection = await connectTestUnit(await createTestUnit());

    connection.sendMessage({
      ...createRecordMessage(9),
      recordedAt: 'yesterday',
    });

    expect(await connection.waitForMessage('error')).toEqual({
      type: 'error',
      code: 'invalidMessage',
      message: 'recordedAt: invalidTime',
      sequenceNumber: 9,
    });
  });

  it('raises the alert of a crash record that has no status', async () => {
    const { owner, unit } = await pairTestCar();
    const connection = await connectTestUnit(unit);

    await connection.storeRecord(undefined, { eventType: 'crash' });

    expect((await owner.api.get('/alerts')).body.items).toMatchObject([
      { type: 'crash' },
    ]);
  });

  it('stays open after a message that is not JSON', async () => {
    const connection = await connectTestUnit(await createTestUnit());
    connection.webSocket.send('{not json');
    await connection.waitForMessage('error');

    expect(await connection.storeRecord({})).toEqual({
      type: 'recordAck',
      sequenceNumber: 1,
    });
  });

  it('closes after a message over 16 kB', async () => {
    const connection = await connectTestUnit(await createTestUnit());

    connection.webSocket.send('x'.repeat(16_385));

    expect(await connection.waitForClose()).toBe(1009);
  });

  it('acknowledges a repeated record and stores it once', async () => {
    const { unit, car } = await pairTestCar();

    await (await connectTestUnit(unit)).storeRecord({});
    await (await connectTestUnit(unit)).storeRecord({});

    expect(await countRecords(car)).toBe(1);
  });

  it('stores a record whose sequence number has restarted', async () => {
    const { unit, car } = await pairTestCar();

    await (
      await connectTestUnit(unit)
    ).storeRecord({}, { recordedAt: getTestTime('10:00') });
    await (
      await connectTestUnit(unit)
    ).storeRecord({}, { recordedAt: getTestTime('11:00') });

    expect(await countRecords(car)).toBe(2);
  });

  it('stores a whole backlog that exceeds the backpressure limit', async () => {
    const { unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);

    for (let sequenceNumber = 0; sequenceNumber < 3000; sequenceNumber += 1) {
      connection.sendMessage(createRecordMessage(sequenceNumber));
    }

    await expect
      .poll(() => connection.listMessages('recordAck').length)
      .toBe(3000);
    expect(await countRecords(car)).toBe(3000);
  });

  it("keeps a command's record in order with the records around it", async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);
    await createTestCommand(owner, car, 'lock');
    const { commandId } = await connection.waitForMessage('command');

    connection.sendMessage(createRecordMessage(1));
    connection.sendMessage({ type: 'commandAck', commandId });
    connection.sendMessage(createRecordMessage(2));
    connection.sendMessage(createRecordMessage(3));

    await expect
      .poll(() =>
        connection.listMessages('recordAck').map(ack => ack.sequenceNumber)
      )
      .toEqual([1, 2, 3]);
  });

  it('does not acknowledge a record that the database refused', async () => {
    await refuseRows('records', 'sequence_number = -1');
    const connection = await connectTestUnit((await pairTestCar()).unit);

    connection.sendMessage(createRecordMessage(-1));
    connection.sendMessage({ type: 'hello', firmware: '1.0.0' });
    await connection.waitForMessage('config');

    expect(connection.listMessages('recordAck')).toEqual([]);
  });
});
