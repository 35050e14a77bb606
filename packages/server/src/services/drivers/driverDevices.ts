// Driver recognition. A connection names a driver and never authorises anything.
import { getHistoryStartTime } from '@fobless/shared';
import type {
  DriverDevice,
  EnrolDriverDeviceRequest,
  Page,
  PageQuery,
} from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { createStatusSignals, publishSignals } from '../../db/signals';
import {
  ApiError,
  createInvalidInputError,
  createNotFoundError,
} from '../../helpers/ApiError';
import { requireActiveAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { listCarIds } from '../cars/readCars';
import { lockCarTrips } from '../trips/derivation/scheduleQueries';
import { publishTripChanges } from '../trips/tripSignals';
import {
  assignRecognisedDrivers,
  countDriverDevices,
  deleteDriverDevice,
  insertDriverConnection,
  selectDriverDevice,
  selectDriverDevices,
  selectTripIdsAtConnection,
  upsertDriverDevice,
} from './queries';

// Reinstalling the app can give a phone a new id, so this is more than a person has phones.
const MAX_DEVICES_PER_USER_AND_CAR = 50;

function publishDeviceChange(db: Database, userId: string): Promise<void> {
  return publishSignals(db, [
    { type: 'userResourceChanged', userId, resourceType: 'driverDevices' },
  ]);
}

async function getOwnDevice(
  db: Database,
  userId: string,
  id: string
): Promise<DriverDevice> {
  const device = await selectDriverDevice(db, userId, id);
  if (!device) {
    throw createNotFoundError('Driver device', id);
  }
  return device;
}

export function enrolDriverDevice(
  { pool }: Context,
  scope: CarScope,
  request: EnrolDriverDeviceRequest
): Promise<DriverDevice> {
  return runInTransaction(pool, async db => {
    await requireActiveAccess(db, scope);
    const device = await upsertDriverDevice(db, scope, request);
    if ((await countDriverDevices(db, scope)) > MAX_DEVICES_PER_USER_AND_CAR) {
      throw new ApiError(
        'limitReached',
        `A user can enrol at most ${MAX_DEVICES_PER_USER_AND_CAR} devices for car ${scope.carId}`
      );
    }
    await publishDeviceChange(db, scope.userId);
    return device;
  });
}

/** Returns the user's enrolments for the cars in their list, oldest first. */
export async function listDriverDevices(
  context: Context,
  userId: string,
  query: PageQuery
): Promise<Page<DriverDevice>> {
  const bounds = getPageBounds(query);
  const carIds = await listCarIds(context, userId);
  const devices = await selectDriverDevices(
    context.pool,
    userId,
    carIds,
    bounds
  );
  return createPage(devices, bounds, device => device.createdAt);
}

export async function removeDriverDevice(
  { pool }: Context,
  userId: string,
  id: string
): Promise<void> {
  await getOwnDevice(pool, userId, id);
  await deleteDriverDevice(pool, id);
  await publishDeviceChange(pool, userId);
}

/** A phone that was offline reports late, so the connection also applies to stored trips. */
export function reportDriverConnection(
  { pool, clock }: Context,
  userId: string,
  id: string,
  reportedAt: string
): Promise<void> {
  const now = clock.now();
  // A phone's clock can be ahead.
  const connectedAt =
    new Date(reportedAt) > now ? now.toISOString() : reportedAt;
  return runInTransaction(pool, async db => {
    const device = await getOwnDevice(db, userId, id);
    const { carId } = device;
    const access = await requireActiveAccess(db, { userId, carId, now });
    // The driver of a trip can read it, so `connectedAt` must not precede the access.
    const startTimes = [getHistoryStartTime(access), access.validFrom];
    if (startTimes.some(time => time !== null && connectedAt < time)) {
      throw createInvalidInputError({ connectedAt: 'outsideAccess' });
    }
    await lockCarTrips(db, carId);
    await insertDriverConnection(db, device, connectedAt);
    await assignRecognisedDrivers(
      db,
      await selectTripIdsAtConnection(db, carId, connectedAt)
    );
    await publishSignals(db, createStatusSignals([carId]));
    await publishTripChanges(db, [carId]);
    await publishDeviceChange(db, userId);
  });
}
