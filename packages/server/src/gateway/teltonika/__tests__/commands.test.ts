import { describe, expect, it } from 'vitest';
import {
  createTestCommand,
  getTestStatus,
  pairTestCar,
  server,
  waitForCommandState,
} from '../../../__tests__/support';
import { expireCommands } from '../../../services/commands/lifecycle';
import {
  ENGINE_BLOCKED,
  IGNITION_OFF,
  IGNITION_ON,
  LOCKED,
  UNLOCKED,
} from './testRecords';
import {
  connectTestTracker,
  createTestTrackerUnit,
  pairTestTracker,
  setUpTrackerServer,
} from './testTracker';

setUpTrackerServer();

const SUCCESS_REPLY = 'CAN-CONTROL cmd executed successfully.';

/** Creates a command at 12:00 for a car whose last record, of 11:59, has `ioValues`. */
async function startCommand(commandType, ioValues = {}) {
  const pairing = await pairTestTracker();
  const { owner, car, tracker } = pairing;
  await tracker.storeRecord(ioValues, { time: '11:59' });
  const command = await createTestCommand(owner, car, commandType);
  return {
    ...pairing,
    waitForState: state => waitForCommandState(owner, command, state),
  };
}

async function sendLockCommand(ioValues = UNLOCKED) {
  const scenario = await startCommand('lock', ioValues);
  await scenario.tracker.waitForCommand('lvcanclosealldoors');
  return scenario;
}

async function expireCommandsAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  await expireCommands(server.context);
}

describe('lock', () => {
  it('is done when the requested record shows the car locked', async () => {
    const { owner, car, tracker, waitForState } = await sendLockCommand();
    tracker.sendReply(SUCCESS_REPLY);
    await tracker.waitForCommand('getrecord');

    await tracker.storeRecord(LOCKED);
    await waitForState('done');

    expect((await getTestStatus(owner, car)).locked).toBe(true);
  });

  it('is done without a reply when a record confirms it', async () => {
    const { tracker, waitForState } = await sendLockCommand();

    await tracker.storeRecord(LOCKED);

    expect((await waitForState('done')).ackedAt).toBeNull();
  });

  it.each([
    ['lacks the lock state', {}, {}],
    ['shows the car unlocked', UNLOCKED, {}],
    ['is from before the command', LOCKED, { time: '11:59:30' }],
    ['is dated 2038', LOCKED, { timeMs: Date.UTC(2038, 0) }],
  ])(
    'is not confirmed by a record that %s',
    async (_description, ioValues, fields) => {
      const { tracker, waitForState } = await sendLockCommand(LOCKED);

      await tracker.storeRecord(ioValues, fields);
      tracker.sendReply('LVCAN not detected');

      expect((await waitForState('failed')).error).toBe('adapterFailed');
    }
  );

  it('is not confirmed by a success reply', async () => {
    const { tracker, waitForState } = await sendLockCommand(LOCKED);
    tracker.sendReply(SUCCESS_REPLY);
    await waitForState('acked');

    await expireCommandsAfter(60_000);

    expect(await waitForState('failed')).toMatchObject({
      error: 'noResult',
      mayHaveRun: true,
    });
  });

  it('fails with doorOpen if the car stays unlocked with an open door', async () => {
    const { tracker, waitForState } = await sendLockCommand();

    server.clock.advanceBy(6000);
    await tracker.storeRecord({ ...UNLOCKED, 90: 0x100 }, { time: '12:00:06' });

    expect((await waitForState('failed')).error).toBe('doorOpen');
  });
});

describe('command delivery', () => {
  it('holds the next command while one is in flight', async () => {
    const { owner, car, tracker, waitForState } = await sendLockCommand();

    await createTestCommand(owner, car, 'hazards');
    tracker.sendReply(SUCCESS_REPLY);
    await waitForState('acked');
    await tracker.storeRecord(UNLOCKED);

    expect(tracker.listCommands()).toEqual(['lvcanclosealldoors']);
  });

  it('sends the next command to a tracker that never replies', async () => {
    const { owner, car, tracker } = await sendLockCommand();
    await createTestCommand(owner, car, 'hazards');

    await tracker.storeRecord(LOCKED);
    await tracker.waitForCommand('getrecord');
    await tracker.storeRecord(LOCKED, { time: '12:00:01' });

    await tracker.waitForCommand('lvcanturninglights');
  });

  it('sends a queued command when the tracker connects', async () => {
    const { owner, unit, car } = await pairTestCar({
      unit: await createTestTrackerUnit(),
    });
    await createTestCommand(owner, car, 'unlock');

    const tracker = await connectTestTracker(unit);
    await tracker.storeRecord(LOCKED);

    await tracker.waitForCommand('lvcanopenalldoors');
  });

  it('resets the connection when a command times out', async () => {
    const { tracker } = await sendLockCommand();

    await expireCommandsAfter(60_000);

    expect(await tracker.waitForClose()).toBe('ECONNRESET');
  });

  it('says that a command that timed out may have run', async () => {
    const { waitForState } = await sendLockCommand();

    await expireCommandsAfter(60_000);

    expect((await waitForState('timeout')).mayHaveRun).toBe(true);
  });

  it('sends only the unsent commands after a reconnect', async () => {
    const { owner, unit, car } = await sendLockCommand();
    await createTestCommand(owner, car, 'hazards');

    const newTracker = await connectTestTracker(unit);
    await newTracker.storeRecord();
    await newTracker.waitForCommand('lvcanturninglights');

    expect(newTracker.listCommands()).toEqual(['lvcanturninglights']);
  });
});

describe('immobilize', () => {
  it('fails with ignitionOn while the ignition is on', async () => {
    const { waitForState } = await startCommand('immobilize', IGNITION_ON);

    expect((await waitForState('failed')).error).toBe('ignitionOn');
  });

  it('blocks the engine once the ignition goes off', async () => {
    const { tracker, waitForState } = await startCommand(
      'immobilize',
      IGNITION_ON
    );
    await waitForState('failed');

    await tracker.storeRecord(IGNITION_OFF);

    await tracker.waitForCommand('lvcanblockengine');
  });

  it.each([
    ['shows the ignition on', IGNITION_ON, {}],
    ['shows the engine running', { ...IGNITION_OFF, 517: 1 << 11 }, {}],
    ['shows the car moving', IGNITION_OFF, { speedKmh: 90 }],
    ['lacks the ignition', {}, {}],
    ['is 10 s old', IGNITION_OFF, { time: '11:59:50' }],
  ])(
    'sends no block if the requested record %s',
    async (_description, ioValues, fields) => {
      const { tracker, waitForState } = await startCommand(
        'immobilize',
        IGNITION_OFF
      );
      await tracker.waitForCommand('getrecord');

      await tracker.storeRecord(ioValues, fields);
      await tracker.storeRecord(IGNITION_ON, { time: '12:00:01' });
      await waitForState('failed');

      expect(tracker.listCommands()).toEqual([]);
    }
  );

  it('is done when a record shows the block', async () => {
    const { owner, car, tracker, waitForState } =
      await startCommand('immobilize');
    await tracker.storeRecord(IGNITION_OFF);
    await tracker.waitForCommand('lvcanblockengine');

    await tracker.storeRecord(ENGINE_BLOCKED, { time: '12:00:01' });
    await waitForState('done');

    expect((await getTestStatus(owner, car)).immobilized).toBe(true);
  });
});

describe('relays', () => {
  it('switches off an output that the tracker set without a time limit', async () => {
    const { tracker } = await startCommand('heater');
    await tracker.waitForCommand('setdigout ?1 0 900');

    tracker.sendReply('DOUT1:IGNORED DOUT2:1 Timeout:INFINITY');

    await tracker.waitForCommand('setdigout ?0');
  });
});
