import { describe, expect, it } from 'vitest';
import {
  createTestCommand,
  getTestTime,
  queryTestDatabase,
  setUpTestServer,
  waitForCommandState,
} from '../../../__tests__/support';
import {
  connectAlertingCar,
  runTimersAt,
  SECURED_STATUS,
} from '../../../__tests__/support/alerts';

const IDLING = { engineOn: true, speedKmh: 2 };
const DRIVING = { engineOn: true, speedKmh: 50 };

setUpTestServer();

function insertDriverConnection(user, car, timeOfDay) {
  return queryTestDatabase(
    'INSERT INTO driver_connections (car_id, user_id, connected_at) VALUES ($1, $2, $3)',
    [car.id, user.id, getTestTime(timeOfDay)]
  );
}

describe('engineLeftOn', () => {
  it('is raised 10 min after the car stopped moving', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', IDLING);
    await reportAt('12:05', DRIVING);
    await reportAt('12:20', IDLING);

    await runTimersAt('12:30');

    expect(await listAlerts()).toMatchObject([
      { type: 'engineLeftOn', createdAt: getTestTime('12:30') },
    ]);
  });

  it.each([
    ['11:54', 1],
    ['11:55', 0],
    ['12:29', 0],
  ])(
    'for a start at 12:00 and a phone that connected at %s, gives an alert count of %i',
    async (timeOfDay, expectedCount) => {
      const { owner, car, reportAt, listAlerts } = await connectAlertingCar();
      await insertDriverConnection(owner, car, timeOfDay);
      await reportAt('11:00', DRIVING);
      await reportAt('11:58', SECURED_STATUS);
      await reportAt('12:00', DRIVING);
      await reportAt('12:20', IDLING);

      await runTimersAt('13:00');

      expect(await listAlerts()).toHaveLength(expectedCount);
    }
  );

  it.each([
    ['position', { lat: 50.08, lon: 14.42 }, { lat: 50.1, lon: 14.42 }],
    ['odometer', { odometerKm: 1000 }, { odometerKm: 1002 }],
  ])(
    'is not raised if only the %s shows that the car moves',
    async (_sensor, before, after) => {
      const { reportAt, listAlerts } = await connectAlertingCar();
      await reportAt('12:00', { engineOn: true, ...before });
      await reportAt('12:09', { engineOn: true, ...after });

      await runTimersAt('12:10');

      expect(await listAlerts()).toEqual([]);
    }
  );

  it('is raised 10 min after a drive of a unit that reports no speed', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', { engineOn: true, odometerKm: 1000 });
    await reportAt('12:09', { engineOn: true, odometerKm: 1008 });
    await runTimersAt('12:10');
    await reportAt('12:14', { engineOn: true, odometerKm: 1008 });

    await runTimersAt('12:19');

    expect(await listAlerts()).toMatchObject([
      { type: 'engineLeftOn', createdAt: getTestTime('12:19') },
    ]);
  });

  it('is not raised if a unit that reports no speed goes silent while moving', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', { engineOn: true, odometerKm: 1000 });
    await reportAt('12:09', { engineOn: true, odometerKm: 1008 });

    await runTimersAt('13:00');

    expect(await listAlerts()).toEqual([]);
  });

  it('is raised for a stop after the unit went silent while moving', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', { engineOn: true, odometerKm: 1000 });
    await reportAt('12:09', { engineOn: true, odometerKm: 1008 });
    await runTimersAt('12:25');
    await reportAt('12:30', { engineOn: true, odometerKm: 1030 });
    await reportAt('12:35', { engineOn: true, odometerKm: 1030 });

    await runTimersAt('12:40');

    expect(await listAlerts()).toMatchObject([
      { type: 'engineLeftOn', createdAt: getTestTime('12:40') },
    ]);
  });

  it('is not raised while the unit reports a remote start', async () => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    await reportAt('12:00', { ...IDLING, climateOn: true });

    await runTimersAt('12:14');

    expect(await listAlerts()).toEqual([]);
  });

  it.each([
    ['12:24:59', 0],
    ['12:25:00', 1],
  ])(
    'after a remote start at 12:00 without climateOn, at %s gives an alert count of %i',
    async (timeOfDay, expectedCount) => {
      const { owner, car, reportAt, completeNextCommand, listAlerts } =
        await connectAlertingCar();
      await reportAt('11:59', SECURED_STATUS);
      const command = await createTestCommand(owner, car, 'remoteStart');
      await completeNextCommand({ status: IDLING });
      await waitForCommandState(owner, command, 'done');

      await runTimersAt('12:10');
      await runTimersAt(timeOfDay);

      expect(await listAlerts()).toHaveLength(expectedCount);
    }
  );
});
