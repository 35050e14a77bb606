import type {
  EvaluatedAccess,
  SetTripsPurposeRequest,
  TripDetails,
  UpdateTripRequest,
} from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import {
  ApiError,
  createInvalidInputError,
  createNotFoundError,
} from '../../helpers/ApiError';
import { findAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { lockCarTrips } from './derivation/scheduleQueries';
import { updateEditableFields } from './editQueries';
import { selectTripsById } from './queries';
import type { TripRow } from './queries';
import { getTripDetails, getTripRow, getTripScope } from './readTrips';
import { requireTripSelection } from './tripSelection';
import type { TripSelection } from './tripSelection';
import { publishTripChanges } from './tripSignals';
import { canEditTrip } from './tripView';

function assertTripEditable(trip: TripRow, access: EvaluatedAccess): void {
  if (!canEditTrip(trip, access)) {
    throw new ApiError(
      'ownerRequired',
      `Only the owner and the driver may edit trip ${trip.id}`
    );
  }
}

/** The owner may name anyone who has or had access. Others may only claim an Unknown trip. */
async function assertDriverAssignable(
  db: Database,
  scope: CarScope,
  access: EvaluatedAccess,
  trip: TripRow,
  driverUserId: string | null
): Promise<void> {
  const isClaim = trip.driverUserId === null && driverUserId === scope.userId;
  if (access.role !== 'owner' && !isClaim) {
    throw new ApiError(
      'ownerRequired',
      `Only the owner may change the driver of trip ${trip.id}`
    );
  }
  if (driverUserId !== null) {
    const driverAccess = await findAccess(db, {
      ...scope,
      userId: driverUserId,
    });
    if (!driverAccess?.acceptedAt) {
      throw createInvalidInputError({ driverUserId: 'invalid' });
    }
  }
}

/** Stores the trips that `getEditedTrips` returns. No other change of the car's trips runs meanwhile. */
function editTrips(
  { pool }: Context,
  scope: CarScope,
  getEditedTrips: (db: Database, selection: TripSelection) => Promise<TripRow[]>
): Promise<void> {
  return runInTransaction(pool, async db => {
    const selection = await requireTripSelection(db, scope);
    await lockCarTrips(db, scope.carId);
    await updateEditableFields(db, scope, await getEditedTrips(db, selection));
    await publishTripChanges(db, [scope.carId]);
  });
}

export async function updateTrip(
  context: Context,
  userId: string,
  tripId: string,
  changes: UpdateTripRequest
): Promise<TripDetails> {
  const scope = await getTripScope(context, userId, tripId);
  await editTrips(context, scope, async (db, selection) => {
    const { access } = selection;
    const trip = await getTripRow(db, selection, tripId);
    const editedTrip = { ...trip, ...changes };
    if (editedTrip.driverUserId !== trip.driverUserId) {
      await assertDriverAssignable(
        db,
        scope,
        access,
        trip,
        editedTrip.driverUserId
      );
    }
    // Checked on the result, so that one request can claim a trip and describe it.
    assertTripEditable(editedTrip, access);
    return [editedTrip];
  });
  return getTripDetails(context, userId, tripId);
}

/** Changes all of `tripIds` or none. */
export function setTripsPurpose(
  context: Context,
  scope: CarScope,
  { tripIds, purpose }: SetTripsPurposeRequest
): Promise<void> {
  return editTrips(context, scope, async (db, selection) => {
    const trips = await selectTripsById(db, selection, tripIds);
    const foundIds = new Set(trips.map(trip => trip.id));
    const missingId = tripIds.find(id => !foundIds.has(id));
    if (missingId) {
      throw createNotFoundError('Trip', missingId);
    }
    trips.forEach(trip => assertTripEditable(trip, selection.access));
    return trips.map(trip => ({ ...trip, purpose }));
  });
}
