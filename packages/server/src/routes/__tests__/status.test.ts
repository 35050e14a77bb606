import { SECOND_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestDriver,
  createTestUnit,
  getTestStatus,
  getTestTime,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../__tests__/support';

setUpTestServer();

/** Sends each `[recordedAt, status]` in order, and returns the status after each. */
async function getStatusHistory(records) {
  const { owner, unit, car } = await pairTestCar();
  const connection = await connectTestUnit(unit);
  const history = [];
  for (const [timeOfDay, status] of records) {
    await connection.storeRecord(status, {
      recordedAt: getTestTime(timeOfDay),
    });
    history.push(await getTestStatus(owner, car));
  }
  return history;
}

describe('GET /cars/:id/status', () => {
  it('shows the newest record when records arrive newest first', async () => {
    const history = await getStatusHistory([
      ['10:20', { engineOn: false, odometerKm: 1015 }],
      ['10:10', { engineOn: true, odometerKm: 1008 }],
      ['10:00', { engineOn: true, odometerKm: 1000 }],
    ]);

    expect(history.at(-1)).toMatchObject({
      updatedAt: '2027-01-08T10:20:00.000Z',
      engineOn: false,
      odometerKm: 1015,
    });
  });

  it.each(['12:00:10', '11:59:59'])(
    'follows a record of %s that arrives after one dated 2038',
    async timeOfDay => {
      const { owner, unit, car } = await pairTestCar();
      const connection = await connectTestUnit(unit);
      await connection.storeRecord(
        { locked: false, odometerKm: 1000 },
        { recordedAt: '2038-01-19T03:14:07Z' }
      );
      server.clock.advanceBy(10 * SECOND_MS);

      await connection.storeRecord(
        { locked: true, odometerKm: 1001 },
        { recordedAt: getTestTime(timeOfDay) }
      );

      expect(await getTestStatus(owner, car)).toMatchObject({
        locked: true,
        odometerKm: 1001,
      });
    }
  );

  it.each(['2038-01-19T03:14:07Z', getTestTime('12:06')])(
    'ignores the repeat of a record dated %s',
    async recordedAt => {
      const { owner, unit, car } = await pairTestCar();
      const connection = await connectTestUnit(unit);
      await connection.storeRecord(
        { locked: false },
        { recordedAt, sequenceNumber: 7 }
      );
      server.clock.setTime(getTestTime('12:01'));
      await connection.storeRecord({ locked: true });
      server.clock.setTime(getTestTime('12:02'));

      await connection.storeRecord(
        { locked: false },
        { recordedAt, sequenceNumber: 7 }
      );

      expect((await getTestStatus(owner, car)).locked).toBe(true);
    }
  );

  it('keeps the position and its time through coordinates of 0', async () => {
    const history = await getStatusHistory([
      ['10:00:00', { lat: 50.08, lon: 14.42 }],
      ['10:00:10', { lat: 50.08, lon: 0 }],
      ['10:00:20', { lat: 0, lon: 0 }],
    ]);

    const expected = {
      lat: 50.08,
      lon: 14.42,
      positionUpdatedAt: '2027-01-08T10:00:00.000Z',
    };
    expect(history).toMatchObject([expected, expected, expected]);
  });

  it.each([0, 5, 148_213, 429_496_729, 'n/a'])(
    'never shows an odometer glitch of %s',
    async glitchKm => {
      const history = await getStatusHistory([
        ['10:00', { odometerKm: 48_213 }],
        ['10:01', { odometerKm: glitchKm }],
        ['10:02', { odometerKm: 48_214 }],
      ]);

      expect(history.map(status => status.odometerKm)).toEqual([
        48_213, 48_213, 48_214,
      ]);
    }
  );

  it('shows a field that the newest record lacks as null', async () => {
    const history = await getStatusHistory([
      ['10:00', { locked: true, fuelPct: 50, doors: { fl: false, fr: false } }],
      ['10:01', { doors: { fr: true } }],
    ]);

    expect(history.at(-1)).toMatchObject({
      locked: null,
      fuelPct: null,
      doors: { fl: null, fr: true },
    });
  });

  it('shows the status that a unit sent before it was paired', async () => {
    const unit = await createTestUnit();
    await (await connectTestUnit(unit)).storeRecord({ fuelPct: 68 });

    expect((await pairTestCar({ unit })).car.status.fuelPct).toBe(68);
  });

  it('hides the position from a driver without viewLocation', async () => {
    const { unit, car } = await pairTestCar();
    await (
      await connectTestUnit(unit)
    ).storeRecord({ lat: 50.08, lon: 14.42, locked: true });
    const driver = await createTestDriver(car, { permissions: ['lock'] });

    expect(await getTestStatus(driver, car)).toMatchObject({
      lat: null,
      lon: null,
      locked: true,
    });
  });

  it('sends nothing to the unit during an hour of polling', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);
    for (let pollCount = 0; pollCount < 360; pollCount += 1) {
      await getTestStatus(owner, car);
      server.clock.advanceBy(10 * SECOND_MS);
    }

    expect(connection.messages).toEqual([connection.config]);
  });
});
