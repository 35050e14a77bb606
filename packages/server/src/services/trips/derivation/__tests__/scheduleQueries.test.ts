import { SECOND_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  getTestTime,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../../../__tests__/support';
import { scheduleDerivations, selectDueCarIds } from '../scheduleQueries';

const UPLOAD_IDLE_MS = 2 * SECOND_MS;

setUpTestServer();

/** Pairs a car whose first record arrives at 13:00, and an older one at `lastArrivalTime`. */
async function uploadNewestFirst(lastArrivalTime) {
  const { owner, car } = await pairTestCar();
  for (const [recordTime, arrivalTime] of [
    ['11:00', '13:00:00'],
    ['10:00', lastArrivalTime],
  ]) {
    const recordedAt = getTestTime(recordTime);
    await scheduleDerivations(
      server.context.pool,
      [{ carId: car.id, from: recordedAt, to: recordedAt }],
      new Date(getTestTime(arrivalTime))
    );
  }
  return { owner, car };
}

function listDueCarIds(timeOfDay) {
  const now = new Date(getTestTime(timeOfDay));
  return selectDueCarIds(server.context.pool, UPLOAD_IDLE_MS, now);
}

describe('a car that uploads a backlog', () => {
  it('is not due while late records arrive', async () => {
    const { car } = await uploadNewestFirst('13:00:01');

    expect(await listDueCarIds('13:00:02')).not.toContain(car.id);
  });

  it('is due once the upload is idle', async () => {
    const { car } = await uploadNewestFirst('13:00:01');

    expect(await listDueCarIds('13:00:03')).toContain(car.id);
  });

  it('is due after 30 s, even while late records arrive', async () => {
    const { car } = await uploadNewestFirst('13:00:30');

    expect(await listDueCarIds('13:00:30')).toContain(car.id);
  });

  it('is not due after its deletion', async () => {
    const { owner, car } = await uploadNewestFirst('13:00:01');

    await owner.api.delete(`/cars/${car.id}`).expect(200);

    expect(await listDueCarIds('13:00:03')).not.toContain(car.id);
  });
});
