import { createConnection } from 'node:net';
import { generateTrackerOptions } from '@fobless/dev/src/simulator/teltonika/installation';
import {
  createServerMessageReader,
  encodeHandshake,
  encodeRecordFrame,
} from '@fobless/dev/src/simulator/teltonika/trackerCodec';
import { expect, onTestFinished } from 'vitest';
import {
  pairTestCar,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import { createLogger } from '../../../config/logger';
import { encodeTextFrame } from '../codec/packets';
import { provisionTracker } from '../provisioning';
import { createTestRecord } from './testRecords';

export const TRACKER_ENVIRONMENT = {
  TELTONIKA_PORT: '0',
  TELTONIKA_ALLOWED_CIDRS: '127.0.0.0/8',
};

export function setUpTrackerServer(logLevel = 'error') {
  setUpTestServer(() => ({
    environment: TRACKER_ENVIRONMENT,
    dependencies: { logger: createLogger(logLevel) },
  }));
}

export async function createTestTrackerUnit(fields = {}) {
  const options = {
    tier: 'exclusive',
    addOns: ['climate', 'siren'],
    ...generateTrackerOptions(),
    ...fields,
  };
  const { pool, clock } = server.context;
  return {
    ...options,
    ...(await provisionTracker(pool, options, clock.now())),
  };
}

/** Keeps every message that `socket` receives, until the test ends. */
export function openTestTracker(
  socket = createConnection(server.teltonikaPort, '127.0.0.1')
) {
  const messages = [];
  socket.setNoDelay();
  socket.on(
    'data',
    createServerMessageReader(message => messages.push(message))
  );
  const closeReason = new Promise(resolve => {
    socket.on('error', error => resolve(error.code));
    socket.on('close', () => resolve('closed'));
  });
  onTestFinished(() => socket.destroy());

  function listValues(key) {
    return messages.flatMap(message => message[key] ?? []);
  }

  /** Sends `bytes`, and returns the field `key` of the next message that has it. */
  async function sendAndReceive(bytes, key) {
    const index = listValues(key).length;
    socket.write(bytes);
    await expect
      .poll(() => listValues(key)[index], { interval: 2 })
      .toBeDefined();
    return listValues(key)[index];
  }

  return {
    socket,
    listAcks: () => listValues('recordCount'),
    listCommands: () => listValues('text').filter(text => text !== 'getrecord'),
    sendHandshake: imei => sendAndReceive(encodeHandshake(imei), 'isAccepted'),
    sendReply: text => socket.write(encodeTextFrame('reply', text)),
    storeRecord: (ioValues, fields) =>
      sendAndReceive(
        encodeRecordFrame([createTestRecord(ioValues, fields)]),
        'recordCount'
      ),
    waitForCommand: text =>
      expect.poll(() => listValues('text'), { interval: 2 }).toContain(text),
    waitForClose: () => closeReason,
  };
}

export async function connectTestTracker(unit) {
  const tracker = openTestTracker();
  await tracker.sendHandshake(unit.imei);
  return tracker;
}

/** Returns `{owner, unit, car, tracker}`, with the tracker connected. */
export async function pairTestTracker() {
  const pairing = await pairTestCar({ unit: await createTestTrackerUnit() });
  return { ...pairing, tracker: await connectTestTracker(pairing.unit) };
}

export async function listCarItems(path, owner, car) {
  return (await owner.api.get(path).query({ carId: car.id })).body.items;
}
