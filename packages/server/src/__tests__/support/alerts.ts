import { expect } from 'vitest';
import { deriveFromRecords } from '../../jobs/deriveFromRecords';
import { fireDueTimers } from '../../services/alerts/timed/fireTimers';
import { generateTestEmail, pairTestCar } from './fixtures';
import { connectTestUnit } from './sockets';
import { getTestTime, queryTestDatabase, server } from './testServer';

export const SECURED_STATUS = {
  locked: true,
  engineOn: false,
  batteryV: 12.6,
  lat: 50.08,
  lon: 14.42,
};

export async function listTestAlerts(user, query = {}) {
  return (await user.api.get('/alerts').query(query).expect(200)).body.items;
}

export function requestContactCreation(owner, car, fields) {
  return owner.api
    .post(`/cars/${car.id}/emergency-contacts`)
    .send({ label: 'Mum', ...fields });
}

export async function createTestContact(
  owner,
  car,
  fields = { email: generateTestEmail() }
) {
  return (await requestContactCreation(owner, car, fields).expect(201)).body;
}

/** Returns `{owner, car}` with functions that report from the car's connected unit. */
export async function connectAlertingCar(pairedCar) {
  const { owner, unit, car } = pairedCar ?? (await pairTestCar());
  const { storeRecord, completeNextCommand } = await connectTestUnit(unit);

  function listAlerts() {
    return listTestAlerts(owner, { carId: car.id });
  }

  /** Stores a record dated `timeOfDay`, and first moves the clock there if that is ahead. */
  function reportAt(timeOfDay, status, eventType) {
    const recordedAt = getTestTime(timeOfDay);
    if (new Date(recordedAt) > server.clock.now()) {
      server.clock.setTime(recordedAt);
    }
    return storeRecord(status, { recordedAt, eventType });
  }

  /** Stores an event dated now, and returns the newest alert of its type. */
  async function reportEvent(eventType, status = SECURED_STATUS) {
    await storeRecord(status, { eventType });
    return (await listAlerts()).find(alert => alert.type === eventType);
  }

  return { owner, car, completeNextCommand, listAlerts, reportAt, reportEvent };
}

/** Runs `runJob` until `pendingRowsSql` finds nothing, because the server's own run may hold the rows. */
async function runJobToCompletion(runJob, pendingRowsSql, values) {
  async function runAndListPendingRows() {
    await runJob(server.context);
    return queryTestDatabase(pendingRowsSql, values);
  }
  await expect.poll(runAndListPendingRows, { interval: 5 }).toEqual([]);
}

/** Derives the stored records, moves the clock to `timeOfDay`, and fires the timers that are due. */
export async function runTimersAt(timeOfDay) {
  await runJobToCompletion(
    deriveFromRecords,
    'SELECT FROM changed_record_ranges'
  );
  server.clock.setTime(getTestTime(timeOfDay));
  await runJobToCompletion(
    fireDueTimers,
    'SELECT FROM condition_changes WHERE due_at <= $1',
    [server.clock.now()]
  );
}
