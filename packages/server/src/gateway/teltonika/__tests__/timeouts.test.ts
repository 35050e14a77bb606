// The timers that work without the database, on a real socket with fake time.
import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { systemClock } from '../../../context';
import { CommandExecution } from '../commands/CommandExecution';
import { translateCommand } from '../commands/commandTranslation';
import { StatusCache } from '../records/StatusCache';
import { TrackerSocket } from '../TrackerSocket';
import { openTestTracker } from './testTracker';

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-08T12:00Z') });
  return () => vi.useRealTimers();
});

async function openSocketPair() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const tracker = openTestTracker(
    createConnection(listener.address().port, '127.0.0.1')
  );
  const [tcpSocket] = await once(listener, 'connection');
  listener.close();
  const socket = new TrackerSocket(tcpSocket, null);
  onTestFinished(() => socket.reset());
  return { tracker, socket };
}

/** Sends a command for a parked car to a tracker that never answers. */
async function sendUnansweredCommand(commandType) {
  const { tracker, socket } = await openSocketPair();
  const statusCache = new StatusCache(null);
  statusCache.completeRecord(
    { recordedAt: '2027-01-08T12:00Z', status: { engineOn: false } },
    systemClock.now()
  );
  const execution = new CommandExecution(
    { expiresAt: '2027-01-08T12:01Z' },
    translateCommand(commandType, {}),
    { socket, statusCache, clock: systemClock }
  );
  void Promise.allSettled([
    socket.readFrame(),
    execution.run(Promise.resolve()),
  ]);
  await once(tracker.socket, 'data');
  return { tracker, socket };
}

describe('tracker timeouts', () => {
  it('resets a connection that sends no IMEI within 10 s', async () => {
    const { tracker, socket } = await openSocketPair();
    void socket.readImei();

    await vi.advanceTimersByTimeAsync(10_000);

    expect(await tracker.waitForClose()).toBe('ECONNRESET');
  });

  it('requests a record 3 s after a command without a reply', async () => {
    const { tracker } = await sendUnansweredCommand('unlock');

    vi.advanceTimersByTime(3000);

    expect(String(await once(tracker.socket, 'data'))).toContain('getrecord');
  });

  it.each([
    ['unlock', 59_999, false],
    ['unlock', 60_000, true],
    ['immobilize', 9999, false],
    ['immobilize', 10_000, true],
  ])(
    'with %s undelivered for %i ms, has isClosed %s',
    async (commandType, durationMs, expected) => {
      const { socket } = await sendUnansweredCommand(commandType);

      await vi.advanceTimersByTimeAsync(durationMs);

      expect(socket.isClosed).toBe(expected);
    }
  );
});
