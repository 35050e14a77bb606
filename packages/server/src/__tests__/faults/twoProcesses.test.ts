import { createTemporaryDatabase } from '@fobless/dev/src/database';
import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import pg from 'pg';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient, pairTestCar, waitForCommandState } from '../support';
import {
  blockWrites,
  connectUnitTo,
  createCommandOn,
  isUnitOnline,
  listStoredNumbers,
  sendRecord,
  setUpFaultTests,
  startSharedProcess,
  startTwoProcesses,
  waitForRow,
} from './support';

let firstProcess;
let secondProcess;

setUpFaultTests();

beforeAll(async () => {
  const processes = await Promise.all([
    startSharedProcess({ timeouts: { idleTransactionMs: 1000 } }),
    startSharedProcess(),
  ]);
  [firstProcess, secondProcess] = processes;
  return () => Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
});

function freezeFirstProcess() {
  firstProcess.sendSignal('SIGSTOP');
  onTestFinished(() => firstProcess.sendSignal('SIGCONT'));
}

describe('a unit that moves to another process', () => {
  it('gets each command once, from whichever process accepted it', async () => {
    const pairing = await pairTestCar();
    const connections = [];

    for (const target of [firstProcess, secondProcess, firstProcess]) {
      const connection = await connectUnitTo(target, pairing.unit);
      const command = await createCommandOn(secondProcess, pairing);
      await connection.completeNextCommand();
      await waitForCommandState(pairing.owner, command, 'done');
      connections.push(connection);
    }

    expect(
      connections.map(({ listMessages }) => listMessages('command').length)
    ).toEqual([1, 1, 1]);
  });

  it('is left alone by a process that learns of the move late', async () => {
    const pairing = await pairTestCar();
    const olderConnection = await connectUnitTo(firstProcess, pairing.unit);
    freezeFirstProcess();
    await createCommandOn(secondProcess, pairing);
    const connection = await connectUnitTo(secondProcess, pairing.unit);
    await connection.waitForMessage('command');

    firstProcess.sendSignal('SIGCONT');
    await olderConnection.waitForClose();

    expect(olderConnection.listMessages('command')).toEqual([]);
    expect(await isUnitOnline(pairing)).toBe(true);
  });

  it('stores its record although the first process froze in mid-transaction', async () => {
    const { unit, car } = await pairTestCar();
    const block = await blockWrites('records');
    sendRecord(await connectUnitTo(firstProcess, unit), 1);
    await block.waitForBlockedStatement();
    freezeFirstProcess();
    await block.release();

    const connection = await connectUnitTo(secondProcess, unit);
    sendRecord(connection, 1);

    await connection.waitForMessage('recordAck');
    expect(await listStoredNumbers(car)).toEqual([1]);
  });
});

describe('two processes that migrate an empty database at once', () => {
  it('both start', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);

    const started = startTwoProcesses({
      environment: { DATABASE_URL: database.url },
    });
    await waitForRow(
      `SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event = 'advisory' HAVING count(*) = 2`,
      [client.database]
    );
    await client.end();

    for (const { url } of await started) {
      await createApiClient(null, url).get('/health').expect(200);
    }
  });
});
