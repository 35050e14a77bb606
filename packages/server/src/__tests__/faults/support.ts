// Faults are staged on child processes. The test server of `setUpTestServer`
// shares their database, but only arranges and reads: its clock stands an hour
// before theirs, so none of their commands, timers or deliveries is due for it.
import { startServerProcess } from '@fobless/dev/src/processes/startServerProcess';
import { TcpProxy } from '@fobless/dev/src/processes/TcpProxy';
import pg from 'pg';
import { beforeAll, expect, onTestFinished } from 'vitest';
import {
  connectTestUnit,
  createApiClient,
  createTestCommand,
  getTestTime,
  queryTestDatabase,
  server,
  setUpTestServer,
} from '../support';
import { startTestSmtpServer } from '../support/smtpServer';

// A test has up to three processes, and PostgreSQL allows 100 connections by default.
const POOL_ENVIRONMENT = { DATABASE_POOL_SIZE: '3' };

let mailServer;

export function setUpFaultTests() {
  beforeAll(async () => {
    mailServer = await startTestSmtpServer();
    return mailServer.stop;
  });
  setUpTestServer(() => ({ environment: POOL_ENVIRONMENT }));
}

export function listMailsTo({ email }) {
  return mailServer.mails.filter(mail => mail.recipients.includes(email));
}

export function getDatabaseUrl() {
  return server.context.config.DATABASE_URL;
}

/** Starts a server process whose clock runs from `timeOfDay`. The caller stops it. */
export function startSharedProcess({
  timeOfDay = '13:00',
  environment,
  timeouts,
} = {}) {
  return startServerProcess({
    startTime: getTestTime(timeOfDay),
    timeouts,
    environment: {
      ...POOL_ENVIRONMENT,
      DATABASE_URL: getDatabaseUrl(),
      PORT: '0',
      PUBLIC_URL: 'http://localhost:3000',
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'fobless@example.com',
      LOG_LEVEL: 'silent',
      ...environment,
    },
  });
}

/** Like `startSharedProcess`, until the test ends. */
export async function startTestProcess(options) {
  const serverProcess = await startSharedProcess(options);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

export function startTwoProcesses(options) {
  return Promise.all([startTestProcess(options), startTestProcess(options)]);
}

export async function startTestProxy(targetUrl) {
  const proxy = await TcpProxy.start(targetUrl);
  onTestFinished(() => proxy.stop());
  return proxy;
}

/** `target` is a process, or a proxy in front of one. */
export function connectUnitTo(target, unit) {
  return connectTestUnit(unit, { serverUrl: target.url });
}

export function createCommandOn(serverProcess, { owner, car }) {
  const api = createApiClient(owner.token, serverProcess.url);
  return createTestCommand({ api }, car, 'unlock');
}

export function sendRecord(connection, sequenceNumber, fields) {
  connection.sendMessage({
    type: 'record',
    sequenceNumber,
    recordedAt: getTestTime('13:00'),
    status: {},
    ...fields,
  });
}

export async function listStoredNumbers(car) {
  const records = await queryTestDatabase(
    'SELECT sequence_number FROM records WHERE car_id = $1 ORDER BY 1',
    [car.id]
  );
  return records.map(record => record.sequence_number);
}

export async function isUnitOnline({ owner, car }) {
  return (await owner.api.get(`/cars/${car.id}`)).body.unit.online;
}

export async function waitForRow(sql, values) {
  await expect.poll(() => queryTestDatabase(sql, values)).not.toEqual([]);
}

/** Blocks every write to `tableName` until `release`, to hold a process in mid-transaction. */
export async function blockWrites(tableName) {
  const client = new pg.Client(getDatabaseUrl());
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  return {
    waitForBlockedStatement: (text = `INSERT INTO ${tableName}`) =>
      waitForRow(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE $1`,
        [`%${text}%`]
      ),
    release: () => client.query('ROLLBACK'),
  };
}
