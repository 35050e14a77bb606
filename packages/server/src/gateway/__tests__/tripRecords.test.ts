// Trips from records that a unit sends late, twice, out of order or with bad readings.
import { startDevServer } from '@fobless/dev/src/server/startDevServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestProxy } from '../../__tests__/faults/support';
import {
  connectTestUnit,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import {
  countTestRecords,
  createTestRecords,
  getTestTrip,
  listTestTrips,
  pairPricedCar,
  waitForDerivation,
} from '../../__tests__/support/trips';
import { createLogger } from '../../config/logger';

setUpTestServer();

const TRIP_RECORDS = createTestRecords([
  ['10:00', true, 1000],
  ['10:10', true, 1008],
  ['10:20', false, 1015],
]);

/** Sends `records` on a new connection, and waits for each ack and then for the trips. */
async function sendRecords(unit, records, serverUrl = server.url) {
  const connection = await connectTestUnit(unit, { serverUrl });
  for (const { status, ...fields } of records) {
    await connection.storeRecord(status, fields);
  }
  await waitForDerivation();
}

async function getTripsFromRecords(records) {
  const { owner, unit, car } = await pairPricedCar();
  await sendRecords(unit, records);
  return listTestTrips(owner, car);
}

function startFurtherServer(databaseUrl = server.context.config.DATABASE_URL) {
  return startDevServer({
    databaseUrl,
    clock: server.clock,
    dependencies: { logger: createLogger('silent') },
  });
}

describe('trips from a unit', () => {
  it('shows 6.5 L/100 km and a cost rounded half up for 100 km on 6.5 L', async () => {
    const { owner, unit, car } = await pairPricedCar();
    await sendRecords(
      unit,
      createTestRecords([
        ['10:00', true, 47_720, { fuelConsumedLitres: 3100.2 }],
        ['11:12', false, 47_820, { fuelConsumedLitres: 3106.7 }],
      ])
    );
    const [{ id }] = await listTestTrips(owner, car);

    expect(await getTestTrip(owner, id)).toMatchObject({
      distanceKm: 100,
      fuelLitres: 6.5,
      litresPer100Km: 6.5,
      cost: 10.73,
      currency: 'EUR',
    });
  });

  it('gives one trip for records sent last first', async () => {
    expect(await getTripsFromRecords(TRIP_RECORDS.toReversed())).toMatchObject([
      { distanceKm: 15 },
    ]);
  });

  it('gives one trip for records repeated after a reconnect', async () => {
    const { owner, unit, car } = await pairPricedCar();
    await sendRecords(unit, TRIP_RECORDS);

    await sendRecords(unit, TRIP_RECORDS);

    expect(await listTestTrips(owner, car)).toMatchObject([{ distanceKm: 15 }]);
  });

  it('gives one trip when the server restarts before the last record', async () => {
    const { owner, unit, car } = await pairPricedCar();

    for (const records of [TRIP_RECORDS.slice(0, 2), TRIP_RECORDS.slice(2)]) {
      const shortLivedServer = await startFurtherServer();
      await sendRecords(unit, records, shortLivedServer.url);
      await shortLivedServer.stop();
    }

    expect(await listTestTrips(owner, car)).toMatchObject([{ distanceKm: 15 }]);
  });

  it('ends a trip at an engine-off record that arrives with the next trip', async () => {
    const { owner, unit, car } = await pairPricedCar();
    const [start, middle, end] = createTestRecords([
      ['17:40', true, 985],
      ['17:55', true, 997],
      ['18:00', false, 1000],
    ]);
    const nextTrip = [
      { ...TRIP_RECORDS[0], recordedAt: '2027-01-09T07:00:00Z' },
      { ...TRIP_RECORDS[2], recordedAt: '2027-01-09T07:20:00Z' },
    ];
    server.clock.setTime('2027-01-08T17:55:00Z');
    await sendRecords(unit, [start, middle]);
    server.clock.setTime('2027-01-09T07:20:00Z');
    await waitForDerivation();

    await sendRecords(unit, [end, ...nextTrip]);

    expect(await listTestTrips(owner, car)).toMatchObject([
      { startAt: '2027-01-09T07:00:00.000Z', distanceKm: 15 },
      { endAt: '2027-01-08T18:00:00.000Z', distanceKm: 15 },
    ]);
  });

  it('skips an odometer reading of 0', async () => {
    const records = createTestRecords([
      ['10:00', true, 48_213],
      ['10:01', true, 0],
      ['10:02', false, 48_214],
    ]);

    expect(await getTripsFromRecords(records)).toMatchObject([
      { distanceKm: 1 },
    ]);
  });

  it('ends at the last valid reading before an odometer overflow', async () => {
    const records = createTestRecords([
      ['10:00', true, 1000],
      ['10:10', true, 1008],
      ['10:20', false, 429_496_729],
    ]);

    expect(await getTripsFromRecords(records)).toMatchObject([{ endKm: 1008 }]);
  });

  it('leaves a refuel out of the fuel from the gauge', async () => {
    const records = createTestRecords([
      ['10:00', true, 1000, { fuelPct: 20 }],
      ['10:14', true, 1025, { fuelPct: 16 }],
      ['10:20', true, 1025, { fuelPct: 90 }],
      ['10:34', false, 1050, { fuelPct: 86 }],
    ]);

    expect(await getTripsFromRecords(records)).toMatchObject([
      { fuelLitres: 4 },
    ]);
  });
});

describe('a record that arrives while the database is down', () => {
  async function sendDuringOutage() {
    const { unit, car } = await pairPricedCar();
    const proxy = await startTestProxy(server.context.config.DATABASE_URL);
    const { url: serverUrl, stop } = await startFurtherServer(proxy.url);
    onTestFinished(stop);
    const connection = await connectTestUnit(unit, { serverUrl });

    proxy.startOutage('refuse');
    connection.sendMessage({ type: 'record', ...TRIP_RECORDS[0] });
    // The hello is handled after the record, and its failure closes the connection.
    connection.sendMessage({ type: 'hello', firmware: '1.0.0' });
    await connection.waitForClose();
    proxy.endOutage();
    return { unit, car, serverUrl, connection };
  }

  it('is not acknowledged', async () => {
    const { connection } = await sendDuringOutage();

    expect(connection.listMessages('recordAck')).toEqual([]);
  });

  it('is stored once after the resend', async () => {
    const { unit, car, serverUrl } = await sendDuringOutage();

    await sendRecords(unit, [TRIP_RECORDS[0]], serverUrl);

    expect(await countTestRecords(car)).toBe(1);
  });
});
