import { EventEmitter, once } from 'node:events';
import { DAY_MS, SECOND_MS } from '@fobless/shared';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createTestDriver,
  getTestTime,
  queryTestDatabase,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  connectAlertingCar,
  createTestContact,
} from '../../../__tests__/support/alerts';
import {
  registerTestPhone,
  replaceSenders,
  waitForDeliveries,
} from '../../../__tests__/support/push';
import { SendError } from '../attemptSend';
import { sendDueDeliveries } from '../sendDeliveries';

setUpTestServer();

// A pending delivery would be retried with the next test's senders.
afterEach(() => queryTestDatabase('DELETE FROM deliveries'));

/** Returns a send function whose first call lasts until the test ends. Later calls succeed. */
function createHangingSend() {
  const testEvents = new EventEmitter();
  onTestFinished(() => testEvents.emit('finish'));
  return vi
    .fn(async () => undefined)
    .mockImplementationOnce(() => once(testEvents, 'finish'));
}

function createFailingSend(error = new Error('ECONNREFUSED')) {
  return vi.fn().mockRejectedValue(error);
}

/** Crashes a car whose one contact is reached through `sendSms`. */
async function reportCrashWithSmsSender(sendSms) {
  replaceSenders({ smsSender: { sendSms } });
  const { owner, car, reportEvent } = await connectAlertingCar();
  await createTestContact(owner, car, { phone: '+420601123456' });
  const { id } = await reportEvent('crash');
  return {
    getEmergencySummary: async () =>
      (await owner.api.get(`/alerts/${id}`)).body.emergency,
  };
}

async function waitForDelivery(channel, expectedColumns) {
  await expect
    .poll(() =>
      queryTestDatabase('SELECT * FROM deliveries WHERE channel = $1', [
        channel,
      ])
    )
    .toMatchObject([expectedColumns]);
}

async function sendDeliveriesAfter(durationMs, channel) {
  server.clock.advanceBy(durationMs);
  await sendDueDeliveries(server.context, channel);
}

/** Crashes a car whose driver has the only registered phone, and fails the first push. */
async function failPushToDriver() {
  const sendPush = createFailingSend();
  replaceSenders({ apnsSender: { sendPush } });
  const { owner, car, reportEvent } = await connectAlertingCar();
  const driver = await createTestDriver(car);
  await registerTestPhone(driver);
  await reportEvent('crash');
  await waitForDelivery('push', { failure: 'unavailable' });
  return { owner, driver, sendPush };
}

describe('a failed delivery', () => {
  it('is not reported as a notified contact', async () => {
    const { getEmergencySummary } =
      await reportCrashWithSmsSender(createFailingSend());

    await waitForDelivery('sms', { failure: 'unavailable' });

    expect(await getEmergencySummary()).toEqual({
      contactCount: 1,
      notifiedContactCount: 0,
      pendingContactCount: 1,
      assistanceDeskState: 'notConfigured',
    });
  });

  it('is retried after 1 s, and then after 2 s more', async () => {
    const sendSms = createFailingSend();
    await reportCrashWithSmsSender(sendSms);
    await waitForDelivery('sms', { due_at: getTestTime('12:00:01') });

    await sendDeliveriesAfter(SECOND_MS, 'sms');
    await waitForDelivery('sms', { due_at: getTestTime('12:00:03') });
    sendSms.mockResolvedValue();
    await sendDeliveriesAfter(2 * SECOND_MS, 'sms');

    await waitForDelivery('sms', {
      state: 'sent',
      failure: null,
      attempt_count: 3,
    });
  });

  it('is abandoned after a day', async () => {
    await reportCrashWithSmsSender(createFailingSend());
    await waitForDelivery('sms', { failure: 'unavailable' });

    await sendDeliveriesAfter(DAY_MS, 'sms');

    await waitForDelivery('sms', { state: 'failed' });
  });

  it('is not retried for a phone that has signed out', async () => {
    replaceSenders({ apnsSender: { sendPush: createFailingSend() } });
    const { owner, reportEvent } = await connectAlertingCar();
    await registerTestPhone(owner);
    await reportEvent('crash');
    await waitForDelivery('push', { failure: 'unavailable' });

    await owner.api.post('/auth/logout');
    await sendDeliveriesAfter(SECOND_MS, 'push');

    await waitForDelivery('push', { state: 'failed', failure: 'unregistered' });
  });

  it('is retried for a driver who still has access', async () => {
    const { sendPush } = await failPushToDriver();

    sendPush.mockResolvedValue();
    await sendDeliveriesAfter(SECOND_MS, 'push');

    await waitForDelivery('push', { state: 'sent' });
  });

  it('is not retried for a driver whose access was revoked', async () => {
    const { owner, driver } = await failPushToDriver();

    await owner.api.delete(`/access/${driver.accessId}`);
    await sendDeliveriesAfter(SECOND_MS, 'push');

    await waitForDelivery('push', { state: 'failed', failure: 'accessEnded' });
  });

  it('names a channel that is not configured', async () => {
    replaceSenders({ apnsSender: null });
    const { owner, reportEvent } = await connectAlertingCar();
    await registerTestPhone(owner);

    await reportEvent('crash');

    await waitForDelivery('push', {
      state: 'failed',
      failure: 'notConfigured',
    });
  });

  it.each([
    ['deletes', 'unregistered', 1],
    ['keeps', 'recipientRejected', 2],
  ])(
    '%s the push registration after %s',
    async (_effect, failure, expectedSendCount) => {
      const sendPush = createFailingSend(
        new SendError(failure, 'APNs refused')
      );
      replaceSenders({ apnsSender: { sendPush } });
      const { owner, car, reportEvent } = await connectAlertingCar();
      await registerTestPhone(owner);
      await reportEvent('crash');
      await waitForDeliveries(car);

      await reportEvent('tow');
      await waitForDeliveries(car);

      expect(sendPush).toHaveBeenCalledTimes(expectedSendCount);
    }
  );
});

describe('a delivery whose attempt does not end', () => {
  it.each([
    [29, { state: 'pending', attempt_count: 1 }],
    [30, { state: 'sent', attempt_count: 2 }],
  ])('after %i s of its 30 s lease is %j', async (seconds, expectedColumns) => {
    const sendSms = createHangingSend();
    await reportCrashWithSmsSender(sendSms);
    await expect.poll(() => sendSms.mock.calls).toHaveLength(1);

    await sendDeliveriesAfter(seconds * SECOND_MS, 'sms');

    await waitForDelivery('sms', expectedColumns);
  });

  it('delays no other channel', async () => {
    const { owner, reportEvent } = await connectAlertingCar();
    const sendMail = createHangingSend();
    replaceSenders({ mailSender: { sendMail } });
    await reportEvent('tow');
    await expect.poll(() => sendMail.mock.calls).toHaveLength(1);
    const phone = await registerTestPhone(owner);

    await reportEvent('crash');

    expect((await phone.waitForPush()).channel).toBe('crash');
  });

  it('delays no later delivery of its own channel', async () => {
    const sendSms = createHangingSend();
    await reportCrashWithSmsSender(sendSms);
    await expect.poll(() => sendSms.mock.calls).toHaveLength(1);

    const { getEmergencySummary } = await reportCrashWithSmsSender(sendSms);

    await expect
      .poll(getEmergencySummary)
      .toMatchObject({ notifiedContactCount: 1 });
  });
});
