import { COMMAND_TIMEOUT_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestCommand,
  getTestTime,
  pairTestCar,
  queryTestDatabase,
  server,
  setUpTestServer,
  waitForCommandState,
} from '../../__tests__/support';
import { hasBlockedStatement } from '../../__tests__/support/races';
import { runInTransaction } from '../../db/query';
import { lockCar } from '../../services/cars/queries';
import { expireCommands } from '../../services/commands/lifecycle';
import { retryPendingImmobilize } from '../../services/commands/pendingImmobilize';

setUpTestServer();

async function timeOutCommand(owner, command) {
  server.clock.advanceBy(COMMAND_TIMEOUT_MS);
  await expireCommands(server.context);
  await waitForCommandState(owner, command, 'timeout');
}

async function pairCarWithPendingImmobilize() {
  const { owner, unit, car } = await pairTestCar();
  await timeOutCommand(
    owner,
    await createTestCommand(owner, car, 'immobilize')
  );
  return { owner, unit, car };
}

async function getIsPending(owner, car) {
  return (await owner.api.get(`/cars/${car.id}`)).body.isImmobilizePending;
}

async function countImmobilizeCommands(car) {
  const rows = await queryTestDatabase(
    `SELECT FROM commands WHERE car_id = $1 AND type = 'immobilize'`,
    [car.id]
  );
  return rows.length;
}

describe('pending immobilize', () => {
  it('is pending after a timeout', async () => {
    const { owner, car } = await pairCarWithPendingImmobilize();

    expect(await getIsPending(owner, car)).toBe(true);
  });

  it('becomes a new command when the unit connects', async () => {
    const { unit } = await pairCarWithPendingImmobilize();

    const connection = await connectTestUnit(unit);

    expect(await connection.waitForMessage('command')).toMatchObject({
      commandType: 'immobilize',
      expiresAt: getTestTime('12:02'),
    });
  });

  it('ends when an attempt is done', async () => {
    const { owner, unit, car } = await pairCarWithPendingImmobilize();

    await (await connectTestUnit(unit)).completeNextCommand();

    await expect.poll(() => getIsPending(owner, car)).toBe(false);
  });

  it('is sent again at the engine-off record after failing with ignitionOn', async () => {
    const { owner, unit, car } = await pairTestCar();
    await createTestCommand(owner, car, 'immobilize');
    const connection = await connectTestUnit(unit);
    await connection.completeNextCommand({
      status: { engineOn: true },
      errorCode: 'ignitionOn',
    });

    await connection.storeRecord({ engineOn: false });

    expect((await connection.waitForMessage('command')).commandType).toBe(
      'immobilize'
    );
  });

  it('starts no attempt while one is under way', async () => {
    const { unit, car } = await pairCarWithPendingImmobilize();
    const connection = await connectTestUnit(unit);
    await connection.waitForMessage('command');

    await connection.storeRecord({ engineOn: false });

    expect(await countImmobilizeCommands(car)).toBe(2);
  });

  it('is not sent after the owner cancels', async () => {
    const { owner, unit, car } = await pairCarWithPendingImmobilize();
    await owner.api.delete(`/cars/${car.id}/pending-immobilize`).expect(204);

    await (await connectTestUnit(unit)).storeRecord({ engineOn: false });

    expect(await countImmobilizeCommands(car)).toBe(1);
  });

  it('ends when the owner releases', async () => {
    const { owner, car } = await pairCarWithPendingImmobilize();

    await createTestCommand(owner, car, 'release');

    expect(await getIsPending(owner, car)).toBe(false);
  });

  it('sends a release after the attempt that starts at the same moment', async () => {
    const { owner, unit, car } = await pairCarWithPendingImmobilize();
    let release;
    await runInTransaction(server.context.pool, async db => {
      await lockCar(db, car.id);
      release = createTestCommand(owner, car, 'release');
      await expect.poll(hasBlockedStatement).toBe(true);
      await retryPendingImmobilize(db, [car.id], server.clock.now());
    });
    await release;

    const connection = await connectTestUnit(unit);

    await expect
      .poll(() => connection.listMessages('command'))
      .toMatchObject([
        { commandType: 'immobilize' },
        { commandType: 'release' },
      ]);
  });

  it('does not become pending if the owner released before the timeout', async () => {
    const { owner, car } = await pairTestCar();
    const command = await createTestCommand(owner, car, 'immobilize');
    await createTestCommand(owner, car, 'release');

    await timeOutCommand(owner, command);

    expect(await getIsPending(owner, car)).toBe(false);
  });
});
