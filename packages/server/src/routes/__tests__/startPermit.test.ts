import { MINUTE_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  connectTestUnit,
  createTestCommand,
  createTestDriver,
  getTestStatus,
  getTestTime,
  pairTestCar,
  server,
  setUpTestServer,
  waitForCommandState,
} from '../../__tests__/support';

setUpTestServer();

/** Sends a start permit at 12:00, which fails with `errorCode` if that is given. */
async function sendStartPermit({ owner, unit, car }, errorCode) {
  const connection = await connectTestUnit(unit);
  const command = await createTestCommand(owner, car, 'startPermit');
  await connection.completeNextCommand({
    status: { engineOn: false },
    errorCode,
  });
  await waitForCommandState(owner, command, errorCode ? 'failed' : 'done');
  return connection;
}

async function getPermitEndTime({ owner, car }) {
  return (await getTestStatus(owner, car)).startPermitEndsAt;
}

describe('startPermitEndsAt', () => {
  it("reaches a driver when the owner's permit is done", async () => {
    const pairing = await pairTestCar();
    const events = await connectTestEvents(await createTestDriver(pairing.car));

    await sendStartPermit(pairing);

    await expect
      .poll(
        () => events.listMessages('status').at(-1)?.status.startPermitEndsAt
      )
      .toBe(getTestTime('12:05'));
  });

  it('is null after a permit that failed', async () => {
    const pairing = await pairTestCar();

    await sendStartPermit(pairing, 'immobilized');

    expect(await getPermitEndTime(pairing)).toBeNull();
  });

  it.each([
    ['the engine runs', [{ engineOn: true }]],
    ['the engine has run', [{ engineOn: true }, { engineOn: false }]],
    ['the car is immobilized', [{ engineOn: false, immobilized: true }]],
  ])('is null once %s', async (_description, statuses) => {
    const pairing = await pairTestCar();
    const connection = await sendStartPermit(pairing);

    for (const status of statuses) {
      server.clock.advanceBy(MINUTE_MS);
      await connection.storeRecord(status);
    }

    expect(await getPermitEndTime(pairing)).toBeNull();
  });
});
