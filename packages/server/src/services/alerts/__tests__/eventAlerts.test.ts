import { describe, expect, it } from 'vitest';
import {
  getTestStatus,
  getTestTime,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  connectAlertingCar,
  runTimersAt,
  SECURED_STATUS,
} from '../../../__tests__/support/alerts';

const UNLOCKED_STATUS = { ...SECURED_STATUS, locked: false };

setUpTestServer();

describe('crash', () => {
  it('is in the feed when its record is acknowledged', async () => {
    const { car, reportEvent } = await connectAlertingCar();

    const alert = await reportEvent('crash', {
      engineOn: true,
      lat: 50.08,
      lon: 14.42,
    });

    expect(alert).toMatchObject({
      carId: car.id,
      carName: 'Octavia',
      severity: 'critical',
      lat: 50.08,
      lon: 14.42,
      isLastKnownPosition: false,
      createdAt: getTestTime('12:00'),
      acknowledgedBy: null,
    });
  });

  it('has the last known position, marked as such, if its record has none', async () => {
    const { reportAt, reportEvent } = await connectAlertingCar();
    await reportAt('11:58', { lat: 50.08, lon: 14.42 });

    expect(await reportEvent('crash', {})).toMatchObject({
      lat: 50.08,
      lon: 14.42,
      isLastKnownPosition: true,
      positionUpdatedAt: getTestTime('11:58'),
    });
  });

  it('is raised for a car that has never had a position', async () => {
    const { reportEvent } = await connectAlertingCar();

    expect(await reportEvent('crash', { lat: 0, lon: 0 })).toMatchObject({
      lat: null,
      lon: null,
    });
  });

  it('keeps its own time and position when it arrives late, and leaves the status alone', async () => {
    const { owner, car, reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', { lat: 50.2, lon: 14.5 });

    await reportAt('10:00', { lat: 50.08, lon: 14.42 }, 'crash');

    expect(await listAlerts()).toMatchObject([
      {
        lat: 50.08,
        createdAt: getTestTime('10:00'),
        receivedAt: getTestTime('12:00'),
      },
    ]);
    expect(await getTestStatus(owner, car)).toMatchObject({
      lat: 50.2,
      updatedAt: getTestTime('12:00'),
    });
  });

  it('takes the position from before it when it arrives late without one', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('09:59', { lat: 50.08, lon: 14.42 });
    await reportAt('12:00', { lat: 50.2, lon: 14.5 });

    await reportAt('10:00', {}, 'crash');

    expect(await listAlerts()).toMatchObject([
      { lat: 50.08, lon: 14.42, isLastKnownPosition: true },
    ]);
  });

  it.each([
    ['11:56:00', 1],
    ['12:05:00', 1],
    ['12:05:01', 2],
  ])(
    'at 12:00 and at %s gives an alert count of %i',
    async (timeOfDay, expectedCount) => {
      const { reportAt, listAlerts } = await connectAlertingCar();

      await reportAt('12:00', {}, 'crash');
      await reportAt(timeOfDay, {}, 'crash');

      expect(await listAlerts()).toHaveLength(expectedCount);
    }
  );
});

describe.each(['breakIn', 'tow'])('%s', type => {
  it('is raised if its record shows the car locked with the engine off', async () => {
    const { reportEvent } = await connectAlertingCar();

    expect(await reportEvent(type, SECURED_STATUS)).toMatchObject({
      type,
      severity: 'high',
    });
  });

  it('is raised if only the record before it shows that', async () => {
    const { reportAt, reportEvent } = await connectAlertingCar();
    await reportAt('11:59', SECURED_STATUS);

    expect(await reportEvent(type, UNLOCKED_STATUS)).toMatchObject({ type });
  });

  it('is raised if the record before it arrives afterwards', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', UNLOCKED_STATUS, type);
    await runTimersAt('12:00');

    await reportAt('11:59', SECURED_STATUS);
    await runTimersAt('12:00');

    expect(await listAlerts()).toMatchObject([{ type }]);
  });

  it('is raised if that late record is the only stop in a drive', async () => {
    const drivingStatus = { ...UNLOCKED_STATUS, engineOn: true, speedKmh: 50 };
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('11:00', drivingStatus);
    await reportAt('12:00', drivingStatus, type);
    await runTimersAt('12:00');

    await reportAt('11:01', SECURED_STATUS);
    await runTimersAt('12:00');

    expect(await listAlerts()).toMatchObject([{ type }]);
  });

  it.each([
    ['unlocked', UNLOCKED_STATUS],
    ['running', { ...SECURED_STATUS, engineOn: true }],
  ])('is ignored while the car is %s', async (_state, status) => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('11:58', SECURED_STATUS);
    await reportAt('11:59', status);

    await reportAt('12:00', status, type);

    expect(await listAlerts()).toEqual([]);
  });
});
