import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';
import { UNAUTHENTICATED_CLOSE_CODE } from '@fobless/shared';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  createTestTrackerUnit,
  openTestTracker,
  TRACKER_ENVIRONMENT,
} from '../../gateway/teltonika/__tests__/testTracker';
import { createApiClient, createTestUnit, openTestSocket } from '../support';
import { connectUnitTo, setUpFaultTests, startSharedProcess } from './support';

let serverProcess;

setUpFaultTests();

beforeAll(async () => {
  serverProcess = await startSharedProcess({
    environment: TRACKER_ENVIRONMENT,
  });
  return () => serverProcess.stop('SIGKILL');
});

function createNestedJson(depth) {
  return `${'['.repeat(depth)}${']'.repeat(depth)}`;
}

describe('an HTTP client', () => {
  it('gets 413 for a 1 GB body before sending it', async () => {
    const upload = request(`${serverProcess.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Length': 1e9 },
    });
    onTestFinished(() => upload.destroy());

    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
  });

  it('gets 413 for a small body that inflates to 10 MB', async () => {
    const response = await fetch(`${serverProcess.url}/auth/login`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: gzipSync(' '.repeat(1e7)),
    });

    expect(response.status).toBe(413);
  });

  it('gets 431 for a 20 kB header', async () => {
    await createApiClient('x'.repeat(20_000), serverProcess.url)
      .get('/cars')
      .expect(431);
  });

  it('gets 400 for a deeply nested body', async () => {
    await createApiClient(null, serverProcess.url)
      .post('/auth/login')
      .type('json')
      .send(createNestedJson(50_000))
      .expect(400);
  });
});

describe('a WebSocket unit', () => {
  it('is disconnected before the end of an oversized message', async () => {
    const connection = await connectUnitTo(
      serverProcess,
      await createTestUnit()
    );

    connection.webSocket.send('x'.repeat(20_000), { fin: false });

    expect(await connection.waitForClose()).toBe(1009);
  });

  it('gets an error for a deeply nested message', async () => {
    const connection = await connectUnitTo(
      serverProcess,
      await createTestUnit()
    );

    connection.webSocket.send(
      `{"type":"hello","firmware":${createNestedJson(8000)}}`
    );

    expect((await connection.waitForMessage('error')).code).toBe(
      'invalidMessage'
    );
  });
});

describe('a client of /events', () => {
  it.each([
    ['an oversized message', 'x'.repeat(2000), 1009],
    [
      'a deeply nested message',
      createNestedJson(500),
      UNAUTHENTICATED_CLOSE_CODE,
    ],
  ])(
    'is disconnected for %s',
    async (_description, text, expectedCloseCode) => {
      const socket = await openTestSocket(`${serverProcess.url}/events`);

      socket.webSocket.send(text);

      expect(await socket.waitForClose()).toBe(expectedCloseCode);
    }
  );
});

describe('a Teltonika tracker', () => {
  function openTracker() {
    return openTestTracker(connect(serverProcess.teltonikaPort, '127.0.0.1'));
  }

  it('is reset at the header of a 64 kB IMEI', async () => {
    const tracker = openTracker();

    tracker.socket.write(Buffer.from('ffff', 'hex'));

    expect(await tracker.waitForClose()).toBe('ECONNRESET');
  });

  it('is reset at the header of a 4 GB frame', async () => {
    const tracker = openTracker();
    await tracker.sendHandshake((await createTestTrackerUnit()).imei);

    tracker.socket.write(Buffer.from('00000000ffffffff', 'hex'));

    expect(await tracker.waitForClose()).toBe('ECONNRESET');
  });
});
