import { TcpProxy } from '@fobless/dev/src/processes/TcpProxy';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { SIGNAL_CHANNEL } from '../../db/signals';
import {
  connectTestEvents,
  createApiClient,
  getError,
  getTestTime,
  pairTestCar,
  queryTestDatabase,
  server,
  TEST_PASSWORD,
  waitForCommandState,
} from '../support';
import { listTestAlerts } from '../support/alerts';
import { readMetric } from '../support/metrics';
import {
  blockWrites,
  connectUnitTo,
  createCommandOn,
  getDatabaseUrl,
  isUnitOnline,
  listStoredNumbers,
  sendRecord,
  setUpFaultTests,
  startSharedProcess,
} from './support';

const FAILED_BATCH_METRIC =
  'fobless_record_batch_duration_seconds_count{result="failed"}';

let proxy;
let serverProcess;

setUpFaultTests();

beforeAll(async () => {
  proxy = await TcpProxy.start(getDatabaseUrl());
  serverProcess = await startSharedProcess({
    environment: { DATABASE_URL: proxy.url, METRICS_PORT: '0' },
    timeouts: {
      databaseConnectionMs: 1500,
      statementMs: 1500,
      idleTransactionMs: 1000,
      listenerCheckIntervalMs: 50,
      listenerCheckMs: 1000,
    },
  });
  return async () => {
    await serverProcess.stop('SIGKILL');
    proxy.stop();
  };
});

async function endOutage() {
  proxy.endOutage();
  const api = createApiClient(null, serverProcess.url);
  await expect.poll(async () => (await api.get('/health')).status).toBe(200);
  // A connection that was opened during the outage stays busy until it times out.
  await expect
    .poll(() =>
      readMetric(serverProcess, 'fobless_database_pool_clients{state="busy"}')
    )
    .toBe(0);
}

afterEach(endOutage);

describe.each([
  ['refuses connections', 'refuse'],
  ['silently drops every byte', 'drop'],
])('a database that %s', (_description, outageType) => {
  it('makes requests fail with 503', async () => {
    const { owner } = await pairTestCar();
    const api = createApiClient(owner.token, serverProcess.url);

    proxy.startOutage(outageType);
    const responses = await Promise.all([
      api.get('/health'),
      api.get('/cars'),
      api
        .post('/auth/login')
        .send({ email: owner.email, password: TEST_PASSWORD }),
    ]);

    expect(responses.map(getError)).toEqual(
      Array(3).fill({ status: 503, code: 'unavailable' })
    );
  });

  it('gets a crash record once, from the resend, which has the only ack', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, unit);
    const failureCount = await readMetric(serverProcess, FAILED_BATCH_METRIC);
    proxy.startOutage(outageType);
    sendRecord(connection, 1, { eventType: 'crash' });
    await expect
      .poll(() => readMetric(serverProcess, FAILED_BATCH_METRIC))
      .toBe(failureCount + 1);
    await endOutage();
    expect(connection.listMessages('recordAck')).toEqual([]);

    sendRecord(connection, 1, { eventType: 'crash' });
    await connection.waitForMessage('recordAck');

    expect(await listStoredNumbers(car)).toEqual([1]);
    expect(await listTestAlerts(owner)).toMatchObject([{ type: 'crash' }]);
  });
});

describe('a unit during a database outage', () => {
  it('gets 503, not 401, when it connects', async () => {
    const { unit } = await pairTestCar();

    proxy.startOutage('refuse');

    await expect(connectUnitTo(serverProcess, unit)).rejects.toThrow('503');
  });

  it('shows as offline afterwards if it disconnected', async () => {
    const pairing = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, pairing.unit);
    proxy.startOutage('refuse');
    connection.webSocket.terminate();
    await expect
      .poll(() => readMetric(serverProcess, 'fobless_unit_connections'))
      .toBe(0);

    await endOutage();

    await expect.poll(() => isUnitOnline(pairing)).toBe(false);
  });
});

describe('a database that stalls until a command has expired', () => {
  // The test server holds the unit here, because its clock can be set.
  it('keeps the command from being sent', async () => {
    const pairing = await pairTestCar();
    server.clock.setTime(getTestTime('14:00'));
    const command = await createCommandOn(server, pairing);
    const block = await blockWrites('commands');
    const connection = await connectUnitTo(server, pairing.unit);
    await block.waitForBlockedStatement("SET state = 'sent'");

    server.clock.setTime(getTestTime('14:01'));
    await block.release();

    await waitForCommandState(pairing.owner, command, 'timeout');
    expect(connection.listMessages('command')).toEqual([]);
  });
});

describe('the LISTEN connection', () => {
  function terminateListeners() {
    return queryTestDatabase(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'fobless-listener'`
    );
  }

  it('delivers a command that was created while it was lost', async () => {
    const pairing = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, pairing.unit);
    // Frozen, the process cannot reconnect before the command's signal has passed.
    serverProcess.sendSignal('SIGSTOP');
    await terminateListeners();
    server.clock.setTime(getTestTime('14:00'));
    const command = await createCommandOn(server, pairing);

    serverProcess.sendSignal('SIGCONT');

    expect(await connection.waitForMessage('command')).toMatchObject({
      commandId: command.id,
    });
  });

  it('tells apps to refetch after it was lost', async () => {
    const { owner } = await pairTestCar();
    const events = await connectTestEvents(owner, serverProcess.url);

    await terminateListeners();

    await expect
      .poll(() => events.messages)
      .toContainEqual({ type: 'invalidate', resourceType: 'alerts' });
  });

  it('survives a notification that is not a signal', async () => {
    const pairing = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, pairing.unit);

    await queryTestDatabase(`NOTIFY ${SIGNAL_CHANNEL}`);
    const command = await createCommandOn(serverProcess, pairing);

    expect(await connection.waitForMessage('command')).toMatchObject({
      commandId: command.id,
    });
  });
});
