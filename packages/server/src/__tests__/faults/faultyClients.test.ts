import { beforeAll, describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  createTestUnit,
  createTestUser,
  pairTestCar,
  waitForCommandState,
} from '../support';
import { readMetric } from '../support/metrics';
import {
  blockWrites,
  connectUnitTo,
  createCommandOn,
  isUnitOnline,
  listStoredNumbers,
  sendRecord,
  setUpFaultTests,
  startSharedProcess,
  startTestProxy,
} from './support';

const FLOODS = [
  [
    'records',
    '{"type":"record","sequenceNumber":1,"recordedAt":"2027-01-08T13:00:00Z","status":{}}',
  ],
  ['invalid messages', '{"type":"unknown"}'],
  ['hellos', '{"type":"hello","firmware":"1"}'],
];
const FLOOD_BURST_SIZE = 1000;
const MAX_FLOOD_BURST_COUNT = 2000;
// V8 alone grows its heap by some 80 MB before it collects a flood's garbage.
const MAX_MEMORY_GROWTH_BYTES = 200 * 1024 * 1024;

let serverProcess;

setUpFaultTests();

function setUpProcess(options) {
  beforeAll(async () => {
    serverProcess = await startSharedProcess(options);
    return () => serverProcess.stop('SIGKILL');
  });
}

function repeatCall(count, action) {
  for (let index = 0; index < count; index += 1) {
    action();
  }
}

async function connectNewUnit() {
  return connectUnitTo(serverProcess, await createTestUnit());
}

/** Sends `text` as fast as the server reads it. Returns whether the server disconnected. */
async function floodUntilDisconnected(webSocket, text) {
  for (let index = 0; index < MAX_FLOOD_BURST_COUNT; index += 1) {
    repeatCall(FLOOD_BURST_SIZE, () => webSocket.send(text));
    const error = await new Promise(resolve => webSocket.send(text, resolve));
    if (error) {
      return true;
    }
  }
  return false;
}

function readMemoryBytes() {
  return readMetric(serverProcess, 'process_resident_memory_bytes');
}

describe('a peer that stops answering', () => {
  setUpProcess({
    environment: { METRICS_PORT: '0' },
    timeouts: { pingIntervalMs: 400 },
  });

  it('shows as offline if it is a unit on a half-open socket', async () => {
    const pairing = await pairTestCar();
    const proxy = await startTestProxy(serverProcess.url);
    await connectUnitTo(proxy, pairing.unit);

    proxy.startOutage('drop');

    await expect.poll(() => isUnitOnline(pairing)).toBe(false);
  });

  it('gets the command that went into a half-open socket when it reconnects', async () => {
    const pairing = await pairTestCar();
    const proxy = await startTestProxy(serverProcess.url);
    await connectUnitTo(proxy, pairing.unit);
    proxy.startOutage('drop');
    const command = await createCommandOn(serverProcess, pairing);

    const connection = await connectUnitTo(serverProcess, pairing.unit);
    await connection.completeNextCommand();

    await waitForCommandState(pairing.owner, command, 'done');
  });

  it('is disconnected if it is an app that never reads', async () => {
    const events = await connectTestEvents(
      await createTestUser(),
      serverProcess.url
    );

    events.webSocket.pause();

    // A socket that is not read notices the disconnection only when a write fails.
    await expect
      .poll(() => new Promise(resolve => events.webSocket.ping(resolve)))
      .toBeInstanceOf(Error);
  });

  it.each(FLOODS)(
    'takes bounded memory if it floods a stalled server with %s',
    async (_description, text) => {
      const { webSocket } = await connectNewUnit();
      await blockWrites('records');
      const memoryBytes = await readMemoryBytes();

      webSocket.pause();

      expect(await floodUntilDisconnected(webSocket, text)).toBe(true);
      expect(await readMemoryBytes()).toBeLessThan(
        memoryBytes + MAX_MEMORY_GROWTH_BYTES
      );
    }
  );
});

describe('a unit that floods', () => {
  setUpProcess();

  it.each(FLOODS)(
    "holds up no other car's command with %s",
    async (_description, text) => {
      const pairing = await pairTestCar();
      const connection = await connectUnitTo(serverProcess, pairing.unit);
      const { webSocket } = await connectNewUnit();

      webSocket.pause();
      repeatCall(10_000, () => webSocket.send(text));
      const command = await createCommandOn(serverProcess, pairing);
      await connection.completeNextCommand();

      await waitForCommandState(pairing.owner, command, 'done');
    }
  );

  it('has no pongs queued beyond what the kernel buffers', async () => {
    const pingCount = 150_000;
    const largestPayload = Buffer.alloc(125);
    const { unit, car } = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, unit);
    let pongCount = 0;
    connection.webSocket.on('pong', () => (pongCount += 1)).pause();

    repeatCall(pingCount, () => connection.webSocket.ping(largestPayload));
    sendRecord(connection, 1);
    await expect.poll(() => listStoredNumbers(car)).toEqual([1]);
    connection.webSocket.resume();
    await connection.waitForMessage('recordAck');

    expect(pongCount).toBeGreaterThan(0);
    expect(pongCount).toBeLessThan(pingCount);
  });

  it('still gets commands after a second hello', async () => {
    const pairing = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, pairing.unit);
    connection.sendMessage({ type: 'hello', firmware: '2' });
    await connection.waitForMessage('config');

    await createCommandOn(serverProcess, pairing);

    expect((await connection.waitForMessage('command')).commandType).toBe(
      'unlock'
    );
  });

  it('is refused its eleventh hello', async () => {
    const connection = await connectNewUnit();

    repeatCall(10, () =>
      connection.sendMessage({ type: 'hello', firmware: '1' })
    );

    expect((await connection.waitForMessage('error')).message).toBe(
      'Expected at most 10 hellos on one connection'
    );
  });
});
