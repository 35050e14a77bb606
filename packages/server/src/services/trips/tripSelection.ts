// Which trips of a car a user may see. Lists, totals and exports all query through it.
import { getHistoryStartTime, UNKNOWN_DRIVER } from '@fobless/shared';
import type { EvaluatedAccess, TripFilter } from '@fobless/shared';
import type { Database } from '../../db/query';
import { requireActiveAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import type { CarRow } from '../cars/queries';
import { getCarRow } from '../cars/readCars';
import { intersectPeriods, resolvePeriod } from './periods';
import type { Period } from './periods';

/** The finished trips of `car` that `access` may see and that match a filter. */
export interface TripSelection extends Pick<
  TripFilter,
  'driverUserId' | 'purpose'
> {
  car: CarRow;
  access: EvaluatedAccess;
  /** Limits the start time, and never reaches back before the access was accepted. */
  period: Period;
}

/** The user whose confirmed booking held the car at the start of a row of `trips`. */
export const BOOKING_HOLDER_ID = `
  (SELECT accesses.user_id
   FROM bookings JOIN accesses ON accesses.id = bookings.access_id
   WHERE bookings.car_id = trips.car_id AND bookings.state = 'confirmed'
     AND tstzrange(bookings.start_at, bookings.end_at) @> trips.start_at
     AND trips.start_at >= coalesce(bookings.held_from, bookings.start_at))`;

// In both fragments, $1 to $6 are the result of getSelectionValues.
export const IS_VISIBLE_MATCH = `
  trips.car_id = $1
  AND ($4::uuid IS NULL OR $4 = coalesce(trips.driver_user_id, ${BOOKING_HOLDER_ID}))
  AND ($5::text IS NULL OR $5 = coalesce(trips.driver_user_id::text, '${UNKNOWN_DRIVER}'))
  AND ($6::text IS NULL OR $6 = trips.purpose)
  AND trips.start_at >= $2 AND trips.start_at < $3`;

export const IS_SELECTED = `trips.is_finished AND ${IS_VISIBLE_MATCH}`;

/** Without it, a user sees their own trips and the Unknown ones in their own bookings. */
export function canViewAllTrips(access: EvaluatedAccess): boolean {
  return access.permissions.includes('viewStats');
}

export function getSelectionValues({
  car,
  access,
  period,
  driverUserId,
  purpose,
}: TripSelection): unknown[] {
  const onlyUserId = canViewAllTrips(access) ? null : access.userId;
  return [car.id, period.from, period.to, onlyUserId, driverUserId, purpose];
}

export async function createTripSelection(
  db: Database,
  access: EvaluatedAccess,
  { driverUserId, purpose, ...periodQuery }: TripFilter
): Promise<TripSelection> {
  const car = await getCarRow(db, access.carId);
  const period = intersectPeriods(resolvePeriod(periodQuery, car.timeZone), {
    from: getHistoryStartTime(access) ?? undefined,
  });
  return { car, access, period, driverUserId, purpose };
}

/** Trips need an active access, not an effective one: people do their logbook after a booking. */
export async function requireTripSelection(
  db: Database,
  scope: CarScope,
  filter: TripFilter = {}
): Promise<TripSelection> {
  return createTripSelection(db, await requireActiveAccess(db, scope), filter);
}
