// Loads a user's access to a car and enforces it. Every car-scoped service
// function starts with one of the `require` functions here.
import { evaluateAccess, isAccessEffective } from '@fobless/shared';
import type { AccessDenial, EvaluatedAccess } from '@fobless/shared';
import type { Database } from '../../db/query';
import { ApiError, createNotFoundError } from '../../helpers/ApiError';
import {
  selectActiveCarAccesses,
  selectActiveUserAccesses,
  selectUserCarAccesses,
} from './accessControlQueries';
import type { AccessRow } from './accessControlQueries';

/** One user acting on one car at one time. */
export interface CarScope {
  userId: string;
  carId: string;
  now: Date;
}

/**
 * A user can hold several accesses to a car, such as two rentals. The
 * effective one counts, else the active one that starts first.
 */
function isMoreRelevant(
  access: EvaluatedAccess,
  other: EvaluatedAccess
): boolean {
  if (access.state !== 'active' || isAccessEffective(other)) {
    return false;
  }
  return (
    isAccessEffective(access) ||
    other.state !== 'active' ||
    (access.validFrom ?? '') < (other.validFrom ?? '')
  );
}

/** Evaluates `rows`, and keeps the most relevant access for each value of `key`. */
function evaluateRows(
  rows: AccessRow[],
  key: 'carId' | 'userId',
  now: Date
): EvaluatedAccess[] {
  const accessesByKey = new Map<string | null, EvaluatedAccess>();
  for (const { upcomingBookings, ...storedAccess } of rows) {
    const access = evaluateAccess(storedAccess, upcomingBookings, now);
    const other = accessesByKey.get(access[key]);
    if (!other || isMoreRelevant(access, other)) {
      accessesByKey.set(access[key], access);
    }
  }
  return [...accessesByKey.values()];
}

/** Returns the user's access in any state, or null if the car was never shared with them. */
export async function findAccess(
  db: Database,
  { userId, carId, now }: CarScope
): Promise<EvaluatedAccess | null> {
  const rows = await selectUserCarAccesses(db, userId, carId, now);
  return evaluateRows(rows, 'carId', now)[0] ?? null;
}

/** Returns one active access for each user of the car, the owner included. */
export async function listActiveCarAccesses(
  db: Database,
  carId: string,
  now: Date
): Promise<EvaluatedAccess[]> {
  return evaluateRows(
    await selectActiveCarAccesses(db, carId, now),
    'userId',
    now
  );
}

/** Returns the user's active access to each of `carIds` that they have one for. */
export async function listActiveUserAccesses(
  db: Database,
  userId: string,
  carIds: string[],
  now: Date
): Promise<EvaluatedAccess[]> {
  return evaluateRows(
    await selectActiveUserAccesses(db, userId, carIds, now),
    'carId',
    now
  );
}

function createDenialError(denial: AccessDenial, carId: string): ApiError {
  return new ApiError(
    denial,
    `Access to car ${carId} is not effective: ${denial}`
  );
}

/** Passes if the car is in the user's list, also outside the times when they may use it. */
export async function requireActiveAccess(
  db: Database,
  scope: CarScope
): Promise<EvaluatedAccess> {
  const access = await findAccess(db, scope);
  if (!access) {
    throw createNotFoundError('Car', scope.carId);
  }
  if (access.denial && access.state !== 'active') {
    throw createDenialError(access.denial, scope.carId);
  }
  return access;
}

export async function requireEffectiveAccess(
  db: Database,
  scope: CarScope
): Promise<EvaluatedAccess> {
  const access = await requireActiveAccess(db, scope);
  if (access.denial) {
    throw createDenialError(access.denial, scope.carId);
  }
  return access;
}

export async function requireOwnerAccess(
  db: Database,
  scope: CarScope
): Promise<EvaluatedAccess> {
  const access = await requireActiveAccess(db, scope);
  if (access.role !== 'owner') {
    throw new ApiError(
      'ownerRequired',
      `Only the owner of car ${scope.carId} may do this`
    );
  }
  return access;
}
