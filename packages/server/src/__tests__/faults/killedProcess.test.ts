import { describe, expect, it } from 'vitest';
import {
  createApiClient,
  pairTestCar,
  queryTestDatabase,
  waitForCommandState,
} from '../support';
import { listTestAlerts } from '../support/alerts';
import { registerTestPhone } from '../support/push';
import { createTestRenter } from '../support/sharing';
import {
  connectUnitTo,
  createCommandOn,
  listStoredNumbers,
  sendRecord,
  setUpFaultTests,
  startTestProcess,
  startTwoProcesses,
  waitForRow,
} from './support';

const BACKLOG_NUMBERS = Array.from({ length: 3000 }, (_, index) => index);

setUpFaultTests();

describe('SIGKILL during ingest', () => {
  it('stores a backlog exactly once when the unit resends what has no ack', async () => {
    const [killedProcess, nextProcess] = await startTwoProcesses();
    const { unit, car } = await pairTestCar();
    const connection = await connectUnitTo(killedProcess, unit);
    connection.webSocket.once('message', () =>
      killedProcess.sendSignal('SIGKILL')
    );
    BACKLOG_NUMBERS.forEach(number => sendRecord(connection, number));
    await connection.waitForClose();
    const unackedNumbers = new Set(BACKLOG_NUMBERS);
    for (const { sequenceNumber } of connection.listMessages('recordAck')) {
      unackedNumbers.delete(sequenceNumber);
    }

    const nextConnection = await connectUnitTo(nextProcess, unit);
    unackedNumbers.forEach(number => sendRecord(nextConnection, number));

    await expect
      .poll(() => nextConnection.listMessages('recordAck').length)
      .toBe(unackedNumbers.size);
    expect(await listStoredNumbers(car)).toEqual(BACKLOG_NUMBERS);
  });
});

describe('SIGKILL during a command', () => {
  it('resends the unacked command under its id, and not the acked one', async () => {
    const [killedProcess, nextProcess] = await startTwoProcesses();
    const pairing = await pairTestCar();
    const connection = await connectUnitTo(killedProcess, pairing.unit);
    const ackedCommand = await createCommandOn(killedProcess, pairing);
    const unackedCommand = await createCommandOn(killedProcess, pairing);
    await waitForCommandState(pairing.owner, unackedCommand, 'sent');
    connection.sendMessage({ type: 'commandAck', commandId: ackedCommand.id });
    await waitForCommandState(pairing.owner, ackedCommand, 'acked');

    await killedProcess.stop('SIGKILL');
    const nextConnection = await connectUnitTo(nextProcess, pairing.unit);
    await nextConnection.completeNextCommand();

    await waitForCommandState(pairing.owner, unackedCommand, 'done');
    expect(nextConnection.listMessages('command')).toMatchObject([
      { commandId: unackedCommand.id },
    ]);
  });

  it('ends a command that expired meanwhile, and never sends it', async () => {
    const killedProcess = await startTestProcess();
    const pairing = await pairTestCar();
    const expiredCommand = await createCommandOn(killedProcess, pairing);

    await killedProcess.stop('SIGKILL');
    const nextProcess = await startTestProcess({ timeOfDay: '13:03' });
    const connection = await connectUnitTo(nextProcess, pairing.unit);
    const laterCommand = await createCommandOn(nextProcess, pairing);

    await waitForCommandState(pairing.owner, expiredCommand, 'timeout');
    expect(await connection.waitForMessage('command')).toMatchObject({
      commandId: laterCommand.id,
    });
  });
});

describe('SIGKILL before a timer is due', () => {
  it('raises the timed alert after the restart', async () => {
    const killedProcess = await startTestProcess();
    const { owner, unit, car } = await pairTestCar();
    sendRecord(await connectUnitTo(killedProcess, unit), 1, {
      status: { locked: false, engineOn: false },
    });
    await waitForRow(
      'SELECT FROM condition_changes WHERE car_id = $1 AND due_at IS NOT NULL',
      [car.id]
    );

    await killedProcess.stop('SIGKILL');
    await startTestProcess({ timeOfDay: '13:06' });

    await expect
      .poll(() => listTestAlerts(owner))
      .toMatchObject([
        { type: 'unlockedParked', createdAt: '2027-01-08T13:05:00.000Z' },
      ]);
  });

  it('sends the rental reminder after the restart', async () => {
    const killedProcess = await startTestProcess();
    const { owner, car } = await pairTestCar();
    const api = createApiClient(owner.token, killedProcess.url);
    await registerTestPhone(
      await createTestRenter({ api }, car, '14:00', '16:00')
    );

    await killedProcess.stop('SIGKILL');
    await startTestProcess({ timeOfDay: '15:00' });

    await expect
      .poll(() =>
        queryTestDatabase(
          `SELECT content->>'title' AS title, state FROM deliveries WHERE car_id = $1 AND channel = 'push'`,
          [car.id]
        )
      )
      .toEqual([{ title: 'Octavia: 60 min left', state: 'sent' }]);
  });
});
