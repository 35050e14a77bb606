import { describe, expect, it } from 'vitest';
import {
  getTestTime,
  queryTestDatabase,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  connectAlertingCar,
  runTimersAt,
} from '../../../__tests__/support/alerts';
import {
  registerTestPhone,
  waitForDeliveries,
} from '../../../__tests__/support/push';
import { purgeEndedEpisodes } from '../timed/deriveTimedAlerts';

const UNLOCKED = { locked: false, engineOn: false };
const LOCKED = { locked: true, engineOn: false };

setUpTestServer();

/** Reports each `[timeOfDay, status]` from a new car, and runs the timers after each. */
async function reportLive(records) {
  const alertingCar = await connectAlertingCar();
  for (const [timeOfDay, status] of records) {
    await alertingCar.reportAt(timeOfDay, status);
    await runTimersAt(timeOfDay);
  }
  return alertingCar;
}

function createVoltageRecords(voltagesByTime) {
  return Object.entries(voltagesByTime).map(([timeOfDay, batteryV]) => [
    timeOfDay,
    { ...LOCKED, batteryV },
  ]);
}

describe('unlockedParked', () => {
  it('is pushed after 5 min by the running server, without another record', async () => {
    const { owner } = await reportLive([['12:00', UNLOCKED]]);
    const phone = await registerTestPhone(owner);

    server.clock.setTime(getTestTime('12:05'));

    expect(await phone.waitForPush()).toMatchObject({
      title: 'Octavia: Left unlocked',
      channel: 'warnings',
    });
  });

  it('is not raised before 5 min', async () => {
    const { listAlerts } = await reportLive([['12:00', UNLOCKED]]);

    await runTimersAt('12:04:59');

    expect(await listAlerts()).toEqual([]);
  });

  it('counts from the first record and is raised once', async () => {
    const { listAlerts } = await reportLive([
      ['12:00', UNLOCKED],
      ['12:04', UNLOCKED],
      ['12:09', UNLOCKED],
    ]);

    await runTimersAt('13:00');

    expect(await listAlerts()).toMatchObject([
      {
        type: 'unlockedParked',
        severity: 'warning',
        createdAt: getTestTime('12:05'),
      },
    ]);
  });

  it.each([
    ['locked', LOCKED],
    ['driven away', { locked: false, engineOn: true, speedKmh: 30 }],
  ])('is not raised if the car is %s in time', async (_change, status) => {
    const { listAlerts } = await reportLive([
      ['12:00', UNLOCKED],
      ['12:04:59', status],
    ]);

    await runTimersAt('13:00');

    expect(await listAlerts()).toEqual([]);
  });

  it('is not raised for a record without locked', async () => {
    const { listAlerts } = await reportLive([['12:00', { engineOn: false }]]);

    await runTimersAt('13:00');

    expect(await listAlerts()).toEqual([]);
  });

  it.each([
    ['a lock', LOCKED, 2],
    ['a record without locked', { engineOn: false }, 1],
  ])(
    'after %s (%j) and another 5 min, gives an alert count of %i',
    async (_change, status, expectedCount) => {
      const { listAlerts } = await reportLive([
        ['12:00', UNLOCKED],
        ['12:10', status],
        ['12:10', UNLOCKED],
      ]);

      await runTimersAt('12:15');

      expect(await listAlerts()).toHaveLength(expectedCount);
    }
  );
});

describe('lowBattery', () => {
  it('is raised after 10 min below 11.8 V, with the voltage', async () => {
    const { listAlerts } = await reportLive(
      createVoltageRecords({ '12:00': 11.7, '12:05': 11.6 })
    );

    await runTimersAt('12:10');

    expect(await listAlerts()).toMatchObject([
      { type: 'lowBattery', batteryV: 11.6 },
    ]);
  });

  it.each([
    ['is exactly 11.8 V', 0, { '12:00': 11.8 }],
    ['dips for under 10 min', 0, { '12:00': 11.2, '12:09': 11.9 }],
    [
      'hovers around 11.8 V',
      1,
      {
        '12:00': 11.7,
        '13:00': 11.9,
        '14:00': 11.7,
        '15:00': 11.9,
        '16:00': 11.7,
      },
    ],
    [
      'falls again after exceeding 12.4 V',
      2,
      { '12:00': 11.7, '13:00': 12.5, '14:00': 11.7 },
    ],
  ])(
    'for a voltage that %s, gives an alert count of %i',
    async (_course, expectedCount, voltagesByTime) => {
      const { listAlerts } = await reportLive(
        createVoltageRecords(voltagesByTime)
      );

      await runTimersAt('23:00');

      expect(await listAlerts()).toHaveLength(expectedCount);
    }
  );
});

describe('a backlog of records', () => {
  const BACKLOG = [
    ['09:00', UNLOCKED],
    ['09:02', LOCKED],
    ['10:00', UNLOCKED],
    ['10:30', LOCKED],
    ['11:00', UNLOCKED],
    ['11:30', UNLOCKED],
  ];

  it.each([
    ['oldest first', BACKLOG],
    ['newest first', BACKLOG.toReversed()],
    ['shuffled', [4, 0, 5, 2, 3, 1].map(index => BACKLOG[index])],
  ])('gives the same alerts when sent %s', async (_order, records) => {
    const { reportAt, listAlerts } = await connectAlertingCar();
    for (const [timeOfDay, status] of records) {
      await reportAt(timeOfDay, status);
      await runTimersAt('12:00');
    }

    await runTimersAt('12:00:02');

    expect(await listAlerts()).toMatchObject([
      { createdAt: getTestTime('11:05') },
      { createdAt: getTestTime('10:05') },
    ]);
  });

  it('moves a running timer back to an older record of its episode', async () => {
    const { reportAt, listAlerts } = await reportLive([['12:03', UNLOCKED]]);

    await reportAt('12:00', UNLOCKED);
    await runTimersAt('12:05');

    expect(await listAlerts()).toMatchObject([
      { createdAt: getTestTime('12:05') },
    ]);
  });

  it('adds no alert when an older record extends an episode that has one', async () => {
    const { reportAt, listAlerts } = await reportLive([
      ['12:00', UNLOCKED],
      ['12:05', UNLOCKED],
    ]);

    await reportAt('11:00', UNLOCKED);
    await runTimersAt('12:06');

    expect(await listAlerts()).toHaveLength(1);
  });

  it('pushes only the episode that is not over', async () => {
    const { owner, car, reportAt } = await connectAlertingCar();
    const phone = await registerTestPhone(owner);
    for (const [timeOfDay, status] of BACKLOG) {
      await reportAt(timeOfDay, status);
    }

    await runTimersAt('12:00:02');
    await waitForDeliveries(car);

    expect(phone.listPushes()).toHaveLength(1);
  });
});

describe('timers', () => {
  it('keep working for other cars after a car with new records is deleted', async () => {
    const deleted = await connectAlertingCar();
    await deleted.reportAt('12:00', UNLOCKED);
    await deleted.owner.api.delete(`/cars/${deleted.car.id}`).expect(200);

    const { listAlerts } = await reportLive([
      ['12:00', UNLOCKED],
      ['12:05', UNLOCKED],
    ]);

    expect(await listAlerts()).toHaveLength(1);
  });

  it('keep only the current episode after a week', async () => {
    const { car } = await reportLive([
      ['12:00', UNLOCKED],
      ['12:01', LOCKED],
      ['12:02', UNLOCKED],
    ]);
    const clock = { now: () => new Date('2027-01-16T00:00:00Z') };

    await purgeEndedEpisodes({ ...server.context, clock });

    const changes = await queryTestDatabase(
      `SELECT state FROM condition_changes WHERE car_id = $1 AND alert_type = 'unlockedParked' ORDER BY recorded_at`,
      [car.id]
    );
    expect(changes).toEqual([{ state: 'cleared' }, { state: 'met' }]);
  });
});
