import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient, pairTestCar, queryTestDatabase } from '../support';
import { registerTestPhone, waitForDeliveries } from '../support/push';
import { startTestSmtpServer } from '../support/smtpServer';
import {
  blockWrites,
  connectUnitTo,
  createCommandOn,
  isUnitOnline,
  listMailsTo,
  sendRecord,
  setUpFaultTests,
  startTestProcess,
} from './support';

setUpFaultTests();

describe('SIGTERM', () => {
  it('answers a request under way, marks units offline and exits with status 0', async () => {
    const serverProcess = await startTestProcess({
      environment: { METRICS_PORT: '0' },
    });
    const pairing = await pairTestCar();
    const connection = await connectUnitTo(serverProcess, pairing.unit);
    const block = await blockWrites('commands');
    const commandCreated = createCommandOn(serverProcess, pairing);
    await block.waitForBlockedStatement();

    const exitStatus = serverProcess.stop('SIGTERM');
    await connection.waitForClose();
    await block.release();

    expect(await commandCreated).toMatchObject({ state: 'queued' });
    expect(await exitStatus).toBe(0);
    expect(await isUnitOnline(pairing)).toBe(false);
  });

  it('lets a mail with a sign-in code leave first', async () => {
    const serverProcess = await startTestProcess();
    const user = { email: 'anna@example.com' };
    await createApiClient(null, serverProcess.url)
      .post('/auth/magic-link')
      .send(user)
      .expect(202);

    await serverProcess.stop('SIGTERM');

    expect(listMailsTo(user)).toHaveLength(1);
  });
});

describe('a mail server that hangs', () => {
  /** Returns once the process is waiting for the mail server to accept a crash mail. */
  async function startHangingDelivery() {
    const onData = vi.fn();
    const { url, stop } = await startTestSmtpServer({ onData });
    onTestFinished(stop);
    const serverProcess = await startTestProcess({
      environment: { SMTP_URL: url },
      timeouts: { shutdownMs: 200 },
    });
    const { owner, unit, car } = await pairTestCar();
    onTestFinished(() => owner.api.delete(`/cars/${car.id}`));
    const connection = await connectUnitTo(serverProcess, unit);
    sendRecord(connection, 1, { eventType: 'crash' });
    await expect.poll(() => onData).toHaveBeenCalled();
    return { serverProcess, connection, owner, car };
  }

  it('does not delay the push of a later alert', async () => {
    const { connection, owner, car } = await startHangingDelivery();
    await registerTestPhone(owner);

    sendRecord(connection, 2, {
      eventType: 'tow',
      status: { locked: true, engineOn: false },
    });

    await expect
      .poll(() =>
        queryTestDatabase(
          `SELECT channel FROM deliveries WHERE car_id = $1 AND state = 'sent'`,
          [car.id]
        )
      )
      .toEqual([{ channel: 'push' }]);
  });

  it.each([
    ['SIGKILL', null],
    ['SIGTERM', 1],
  ])(
    'leaves the delivery to the next process after %s',
    async (signal, expectedExitStatus) => {
      const { serverProcess, owner, car } = await startHangingDelivery();

      expect(await serverProcess.stop(signal)).toBe(expectedExitStatus);
      await startTestProcess({ timeOfDay: '13:01' });

      await waitForDeliveries(car);
      expect(listMailsTo(owner)).toHaveLength(1);
    }
  );
});
