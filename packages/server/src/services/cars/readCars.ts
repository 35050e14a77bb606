import { findDefaultCar, getCommandRefusal } from '@fobless/shared';
import type {
  Car,
  CarOverview,
  CarStatus,
  Page,
  PageQuery,
} from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import type { PageBounds } from '../../db/pagination';
import type { Database } from '../../db/query';
import { ApiError, createNotFoundError } from '../../helpers/ApiError';
import {
  listActiveUserAccesses,
  requireActiveAccess,
  requireEffectiveAccess,
} from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { selectListedCarIds } from '../access/accessControlQueries';
import { selectUser } from '../accounts/userQueries';
import { createCarView, createStatusView } from './carView';
import { selectCar, selectCars } from './queries';
import type { CarRow } from './queries';

/** Loads a car without checking access. */
export async function getCarRow(db: Database, carId: string): Promise<CarRow> {
  const car = await selectCar(db, carId);
  if (!car) {
    throw createNotFoundError('Car', carId);
  }
  return car;
}

export async function getCar({ pool }: Context, scope: CarScope): Promise<Car> {
  const access = await requireActiveAccess(pool, scope);
  return createCarView(await getCarRow(pool, scope.carId), access);
}

export async function getCarStatus(
  { pool }: Context,
  scope: CarScope
): Promise<CarStatus> {
  const access = await requireEffectiveAccess(pool, scope);
  return createStatusView(await getCarRow(pool, scope.carId), access);
}

export function listCarIds(
  { pool, clock }: Context,
  userId: string
): Promise<string[]> {
  return selectListedCarIds(pool, userId, clock.now());
}

/** Returns the cars to which the user has an active access, oldest first. Without `bounds`, all. */
async function listCarViews(
  db: Database,
  userId: string,
  now: Date,
  bounds?: PageBounds
): Promise<Car[]> {
  const carIds = await selectListedCarIds(db, userId, now, bounds);
  const accesses = await listActiveUserAccesses(db, userId, carIds, now);
  const accessesByCarId = new Map(
    accesses.map(access => [access.carId, access])
  );
  return (await selectCars(db, carIds)).flatMap(car => {
    const access = accessesByCarId.get(car.id);
    return access ? createCarView(car, access) : [];
  });
}

export async function listCars(
  { pool, clock }: Context,
  userId: string,
  query: PageQuery
): Promise<Page<Car>> {
  const bounds = getPageBounds(query);
  const cars = await listCarViews(pool, userId, clock.now(), bounds);
  return createPage(cars, bounds, car => car.createdAt);
}

export async function getDefaultCar(
  db: Database,
  userId: string,
  now: Date
): Promise<Car> {
  const { defaultCarId } = await selectUser(db, userId);
  const car = findDefaultCar(await listCarViews(db, userId, now), defaultCarId);
  if (!car) {
    throw new ApiError('notFound', `User ${userId} has no car`);
  }
  return car;
}

export async function getDefaultCarId(
  { pool, clock }: Context,
  userId: string
): Promise<string> {
  return (await getDefaultCar(pool, userId, clock.now())).id;
}

export async function getDefaultCarOverview(
  { pool, clock }: Context,
  userId: string
): Promise<CarOverview> {
  const car = await getDefaultCar(pool, userId, clock.now());
  return {
    id: car.id,
    name: car.name,
    locked: car.status?.locked ?? null,
    engineOn: car.status?.engineOn ?? null,
    fuelPct: car.status?.fuelPct ?? null,
    updatedAt: car.status?.updatedAt ?? null,
    lockRefusal: getCommandRefusal(car, 'lock'),
  };
}
