import { encodeRecordFrame } from '@fobless/dev/src/simulator/teltonika/trackerCodec';
import { describe, expect, it } from 'vitest';
import {
  getTestStatus,
  pairTestCar,
  queryTestDatabase,
  refuseRows,
} from '../../../__tests__/support';
import {
  createTestRecord,
  IGNITION_OFF,
  IGNITION_ON,
  LOCKED,
  UNLOCKED,
} from './testRecords';
import {
  connectTestTracker,
  createTestTrackerUnit,
  listCarItems,
  pairTestTracker,
  setUpTrackerServer,
} from './testTracker';

// One test makes the insert fail, which the server logs.
setUpTrackerServer('silent');

async function listStoredEventTypes(car) {
  const rows = await queryTestDatabase(
    'SELECT event_type FROM records WHERE car_id = $1 ORDER BY recorded_at',
    [car.id]
  );
  return rows.map(row => row.event_type);
}

describe('records', () => {
  it('does not acknowledge a frame with a bad CRC', async () => {
    const tracker = await connectTestTracker(await createTestTrackerUnit());
    const frame = encodeRecordFrame([createTestRecord(), createTestRecord()]);
    frame[frame.length - 1] ^= 1;

    tracker.socket.write(frame);
    await tracker.storeRecord();

    expect(tracker.listAcks()).toEqual([1]);
  });

  it('closes only the connection that sent an oversized frame', async () => {
    const tracker = await connectTestTracker(await createTestTrackerUnit());
    const otherTracker = await connectTestTracker(
      await createTestTrackerUnit()
    );

    tracker.socket.write(Buffer.from('0000000000002001', 'hex'));
    await tracker.waitForClose();

    expect(await otherTracker.storeRecord()).toBe(1);
  });

  it('does not acknowledge a record that the database refused', async () => {
    await refuseRows('records', "status->>'speedKmh' = '399'");
    const { tracker } = await pairTestTracker();

    tracker.socket.write(
      encodeRecordFrame([createTestRecord({}, { speedKmh: 399 })])
    );
    await tracker.waitForClose();

    expect(tracker.listAcks()).toEqual([]);
  });

  it('acknowledges each of the packets in one write, in order', async () => {
    const tracker = await connectTestTracker(await createTestTrackerUnit());
    const frames = [3, 1, 2].map(recordCount =>
      encodeRecordFrame(Array(recordCount).fill(createTestRecord()))
    );

    tracker.socket.write(Buffer.concat(frames));

    await expect.poll(tracker.listAcks).toEqual([3, 1, 2]);
  });

  it('acknowledges a record with the largest possible time', async () => {
    const { tracker } = await pairTestTracker();

    expect(await tracker.storeRecord({}, { timeMs: 2n ** 64n - 1n })).toBe(1);
  });

  it('stores a resent record once', async () => {
    const { unit, car, tracker } = await pairTestTracker();
    await tracker.storeRecord({ 247: 1 }, { eventIoId: 247 });

    const newTracker = await connectTestTracker(unit);
    await newTracker.storeRecord({ 247: 1 }, { eventIoId: 247 });

    expect(await listStoredEventTypes(car)).toEqual(['crash']);
  });

  it('does not raise a flag again after a reconnect', async () => {
    const { unit, car, tracker } = await pairTestTracker();
    await tracker.storeRecord({ 252: 1 }, { time: '11:00' });

    await (await connectTestTracker(unit)).storeRecord({ 252: 1 });

    expect(await listStoredEventTypes(car)).toEqual(['breakIn', null]);
  });

  it('completes a partial record after a reconnect', async () => {
    const { owner, unit, car, tracker } = await pairTestTracker();
    await tracker.storeRecord(LOCKED, { time: '11:00' });

    await (await connectTestTracker(unit)).storeRecord({ 89: 67 });

    expect(await getTestStatus(owner, car)).toMatchObject({
      locked: true,
      fuelPct: 67,
    });
  });

  it('shows the newest value of a field after a newest-first backlog', async () => {
    const { owner, car, tracker } = await pairTestTracker();
    await tracker.storeRecord(LOCKED, { time: '09:00' });

    await tracker.storeRecord({ 89: 60 }, { time: '12:00' });
    await tracker.storeRecord({ ...UNLOCKED, 89: 61 }, { time: '11:00' });
    await tracker.storeRecord({ ...LOCKED, 89: 62 }, { time: '10:00' });

    expect(await getTestStatus(owner, car)).toMatchObject({
      locked: false,
      fuelPct: 60,
    });
  });

  it('keeps a trip whole when a backlog starts with a partial record', async () => {
    const { owner, car, tracker } = await pairTestTracker();
    await tracker.storeRecord(
      { ...IGNITION_OFF, 87: 1_000_000 },
      { time: '09:55' }
    );

    await tracker.storeRecord({}, { time: '10:11' });
    await tracker.storeRecord(
      { ...IGNITION_ON, 87: 1_008_000 },
      { time: '10:10' }
    );
    await tracker.storeRecord(
      { ...IGNITION_ON, 87: 1_000_000 },
      { time: '10:00' }
    );
    await tracker.storeRecord(
      { ...IGNITION_OFF, 87: 1_015_000 },
      { time: '10:20' }
    );

    await expect
      .poll(() => listCarItems('/trips', owner, car))
      .toMatchObject([{ startKm: 1000, endKm: 1015 }]);
  });

  it('adds no trip for a partial record that arrives before the engine-off record', async () => {
    const { owner, car, tracker } = await pairTestTracker();
    await tracker.storeRecord(
      { ...IGNITION_ON, 87: 1_000_000 },
      { time: '10:00' }
    );

    await tracker.storeRecord({}, { time: '10:30' });
    await tracker.storeRecord(
      { ...IGNITION_OFF, 87: 1_004_000 },
      { time: '10:10' }
    );
    await tracker.storeRecord(
      { ...IGNITION_OFF, 87: 1_004_000 },
      { time: '10:35' }
    );

    await expect
      .poll(() => listCarItems('/trips', owner, car))
      .toMatchObject([{ startKm: 1000, endKm: 1004 }]);
  });

  it("uses the tracker's own odometer after a move to a car without IO 87", async () => {
    const { owner, unit, car, tracker } = await pairTestTracker();
    await tracker.storeRecord({ 87: 48_000_000 });
    const { body: activation } = await owner.api.delete(`/cars/${car.id}`);
    const movedTracker = await connectTestTracker(unit);
    const { car: nextCar } = await pairTestCar({ owner, unit: activation });

    await movedTracker.storeRecord({ 16: 5_000_000 }, { time: '12:01' });

    expect((await getTestStatus(owner, nextCar)).odometerKm).toBe(5000);
  });

  it.each([
    [60, 61],
    [61, 60],
  ])(
    'shows the later of two records with one time (%i, %i)',
    async (firstPct, secondPct) => {
      const { owner, car, tracker } = await pairTestTracker();

      await tracker.storeRecord({ 89: firstPct });
      await tracker.storeRecord({ 89: secondPct });

      expect((await getTestStatus(owner, car)).fuelPct).toBe(secondPct);
    }
  );
});
