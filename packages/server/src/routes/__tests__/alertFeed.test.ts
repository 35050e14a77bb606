import { MINUTE_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestEvents,
  createTestDriver,
  getTestTime,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import {
  connectAlertingCar,
  listTestAlerts,
  SECURED_STATUS,
} from '../../__tests__/support/alerts';

setUpTestServer();

async function acknowledgeTestAlert(user, alert) {
  return (await user.api.post(`/alerts/${alert.id}/ack`).expect(200)).body;
}

describe('GET /alerts', () => {
  it("pages through the alerts of all the user's cars, newest first", async () => {
    const { owner, reportAt } = await connectAlertingCar();
    const otherCar = await connectAlertingCar(await pairTestCar({ owner }));
    await reportAt('09:00', SECURED_STATUS, 'crash');
    await otherCar.reportAt('10:00', SECURED_STATUS, 'breakIn');
    await reportAt('11:00', SECURED_STATUS, 'tow');

    const { body: firstPage } = await owner.api.get('/alerts?limit=2');
    const secondPageItems = await listTestAlerts(owner, {
      cursor: firstPage.nextCursor,
    });

    expect(firstPage.items).toMatchObject([
      { type: 'tow' },
      { type: 'breakIn' },
    ]);
    expect(secondPageItems).toMatchObject([{ type: 'crash' }]);
  });

  it('lists only the alerts of the requested type', async () => {
    const { owner, reportEvent } = await connectAlertingCar();
    await reportEvent('crash');
    await reportEvent('breakIn');

    const { body } = await owner.api.get('/alerts?type=crash');

    expect(body.items).toMatchObject([{ type: 'crash' }]);
  });

  it('counts unacknowledged alerts whatever the filter', async () => {
    const { owner, reportEvent } = await connectAlertingCar();
    await reportEvent('crash');
    await reportEvent('breakIn');
    await acknowledgeTestAlert(owner, await reportEvent('tow'));

    const { body } = await owner.api.get('/alerts?isAcknowledged=true');

    expect(body).toMatchObject({
      items: [{ type: 'tow' }],
      unacknowledgedCount: 2,
    });
  });

  it('shows a driver added today no earlier alerts', async () => {
    const { car, reportAt } = await connectAlertingCar();
    await reportAt('11:59', SECURED_STATUS, 'crash');
    const driver = await createTestDriver(car);
    await reportAt('12:01', SECURED_STATUS, 'tow');

    const { body } = await driver.api.get('/alerts');

    expect(body).toMatchObject({
      items: [{ type: 'tow' }],
      unacknowledgedCount: 1,
    });
  });

  it('hides the position from a driver without viewLocation', async () => {
    const { car, reportEvent } = await connectAlertingCar();
    const driver = await createTestDriver(car, { permissions: ['lock'] });

    await reportEvent('tow');

    expect(await listTestAlerts(driver)).toMatchObject([
      { lat: null, lon: null, positionUpdatedAt: null },
    ]);
  });

  it('shows only crashes, without a position, while access is not effective', async () => {
    const { car, reportEvent } = await connectAlertingCar();
    const driver = await createTestDriver(car, { requiresBooking: true });

    await reportEvent('tow');
    await reportEvent('crash');

    expect(await listTestAlerts(driver)).toMatchObject([
      { type: 'crash', lat: null },
    ]);
  });
});

describe('GET /alerts/:id', () => {
  it("returns 404 for an alert from before the user's access", async () => {
    const { car, reportEvent } = await connectAlertingCar();
    const alert = await reportEvent('crash');
    server.clock.advanceBy(MINUTE_MS);
    const driver = await createTestDriver(car);

    await driver.api.get(`/alerts/${alert.id}`).expect(404);
  });
});

describe('POST /alerts/:id/ack', () => {
  it('keeps the first acknowledgement', async () => {
    const { owner, car, reportEvent } = await connectAlertingCar();
    const driver = await createTestDriver(car, { displayName: 'Tomáš' });
    const alert = await reportEvent('tow');
    await acknowledgeTestAlert(driver, alert);
    server.clock.advanceBy(MINUTE_MS);

    expect(await acknowledgeTestAlert(owner, alert)).toMatchObject({
      acknowledgedBy: driver.id,
      acknowledgedByName: 'Tomáš',
      acknowledgedAt: getTestTime('12:00'),
    });
  });

  it('outlasts the account of the user who acknowledged', async () => {
    const { car, reportEvent, listAlerts } = await connectAlertingCar();
    const driver = await createTestDriver(car);
    await acknowledgeTestAlert(driver, await reportEvent('tow'));

    await driver.api.delete('/me').expect(204);

    expect(await listAlerts()).toMatchObject([
      { acknowledgedByName: null, acknowledgedAt: getTestTime('12:00') },
    ]);
  });
});

describe('the alert event', () => {
  it('carries a new alert as that user may see it', async () => {
    const { car, reportEvent } = await connectAlertingCar();
    const events = await connectTestEvents(
      await createTestDriver(car, { permissions: [] })
    );

    const { id } = await reportEvent('crash');

    expect(await events.waitForMessage('alert')).toMatchObject({
      alert: { id, lat: null },
    });
  });

  it("carries another user's acknowledgement", async () => {
    const { owner, car, reportEvent } = await connectAlertingCar();
    const driver = await createTestDriver(car);
    const alert = await reportEvent('tow');
    const events = await connectTestEvents(owner);

    await acknowledgeTestAlert(driver, alert);

    await expect
      .poll(() => events.listMessages('alert').at(-1)?.alert.acknowledgedBy)
      .toBe(driver.id);
  });

  it('skips an alert that the user may not see', async () => {
    const { car, reportEvent } = await connectAlertingCar();
    const events = await connectTestEvents(
      await createTestDriver(car, { requiresBooking: true })
    );

    await reportEvent('tow');
    await reportEvent('crash');

    expect((await events.waitForMessage('alert')).alert.type).toBe('crash');
  });
});
