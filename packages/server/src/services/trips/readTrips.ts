import {
  calculateConsumption,
  getDistanceMetres,
  isAccessEffective,
} from '@fobless/shared';
import type {
  CurrentTripResult,
  Page,
  Position,
  Trip,
  TripDetails,
  TripDriver,
  TripListQuery,
} from '@fobless/shared';
import type { Context } from '../../context';
import { createPage, getPageBounds } from '../../db/pagination';
import type { Database } from '../../db/query';
import { createNotFoundError } from '../../helpers/ApiError';
import type { CarScope } from '../access/accessControl';
import { deriveTrips } from './derivation/deriveTrips';
import { selectRecordsSinceEngineOff } from './derivation/recordQueries';
import { selectTripEdits } from './editQueries';
import {
  selectBookingHolder,
  selectCarDrivers,
  selectCurrentTripDriver,
  selectNamedPlaces,
  selectTripCarId,
  selectTripDriverIds,
  selectTripsById,
  selectTripsNewestFirst,
} from './queries';
import type { NamedPlace, TripRow } from './queries';
import { requireTripSelection } from './tripSelection';
import type { TripSelection } from './tripSelection';
import { canViewEdit, createTripView } from './tripView';

// A car is rarely parked on the same spot twice.
const SAME_PLACE_RADIUS_METRES = 150;

export async function listTrips(
  { pool }: Context,
  scope: CarScope,
  query: TripListQuery
): Promise<Page<Trip>> {
  const selection = await requireTripSelection(pool, scope, query);
  const bounds = getPageBounds(query);
  const rows = await selectTripsNewestFirst(pool, selection, bounds);
  const trips = rows.map(row => createTripView(row, selection.access));
  return createPage(trips, bounds, trip => trip.startAt);
}

export async function getTripScope(
  { pool, clock }: Context,
  userId: string,
  tripId: string
): Promise<CarScope> {
  const carId = await selectTripCarId(pool, tripId);
  if (!carId) {
    throw createNotFoundError('Trip', tripId);
  }
  return { userId, carId, now: clock.now() };
}

export async function getTripRow(
  db: Database,
  selection: TripSelection,
  tripId: string
): Promise<TripRow> {
  const [trip] = await selectTripsById(db, selection, [tripId]);
  if (!trip) {
    throw createNotFoundError('Trip', tripId);
  }
  return trip;
}

function findPlaceName(
  places: NamedPlace[],
  position: Position | null
): string | null {
  const place =
    position &&
    places.find(
      other =>
        getDistanceMetres(other.position, position) <= SAME_PLACE_RADIUS_METRES
    );
  return place?.name ?? null;
}

/** `trip` has no positions for a user without `viewLocation`, who so gets no names. */
async function suggestPlaceNames(
  db: Database,
  selection: TripSelection,
  trip: Trip
): Promise<Pick<TripDetails, 'suggestedOrigin' | 'suggestedDestination'>> {
  const unnamedStart = trip.origin ? null : trip.startPosition;
  const unnamedEnd = trip.destination ? null : trip.endPosition;
  const places =
    unnamedStart || unnamedEnd ? await selectNamedPlaces(db, selection) : [];
  return {
    suggestedOrigin: findPlaceName(places, unnamedStart),
    suggestedDestination: findPlaceName(places, unnamedEnd),
  };
}

export async function getTripDetails(
  context: Context,
  userId: string,
  tripId: string
): Promise<TripDetails> {
  const { pool } = context;
  const scope = await getTripScope(context, userId, tripId);
  const selection = await requireTripSelection(pool, scope);
  const { access } = selection;
  const trip = createTripView(
    await getTripRow(pool, selection, tripId),
    access
  );
  const edits = (await selectTripEdits(pool, [tripId]))
    .filter(edit => canViewEdit(edit, trip, access))
    .map(({ tripId: _tripId, ...edit }) => edit);
  return {
    ...trip,
    ...(await suggestPlaceNames(pool, selection, trip)),
    edits: edits.toReversed(),
    suggestedDriver: trip.driverUserId
      ? null
      : await selectBookingHolder(pool, tripId),
  };
}

/** The trip in progress is not stored. It is derived for the user who asks. */
export async function getCurrentTrip(
  { pool }: Context,
  scope: CarScope
): Promise<CurrentTripResult> {
  const selection = await requireTripSelection(pool, scope);
  const { car, access } = selection;
  const records = await selectRecordsSinceEngineOff(pool, car.id);
  const { trips } = deriveTrips(records, car.tankLitres, scope.now);
  const trip = trips.find(({ isFinished }) => !isFinished);
  const driver =
    trip && (await selectCurrentTripDriver(pool, selection, trip.startAt));
  // Like the status, it shows what the car is doing now.
  if (!driver || !isAccessEffective(access)) {
    return { trip: null };
  }
  const { startAt, endAt, distanceKm, fuelLitres } = trip;
  const litresPer100Km = calculateConsumption(fuelLitres, distanceKm);
  return {
    trip: {
      ...driver,
      startAt,
      updatedAt: endAt,
      distanceKm,
      fuelLitres,
      litresPer100Km,
    },
  };
}

/** The owner gets everyone whom a trip can be assigned to. Others get the drivers of the trips they see. */
export async function listTripDrivers(
  { pool }: Context,
  scope: CarScope
): Promise<Page<TripDriver>> {
  const selection = await requireTripSelection(pool, scope);
  const drivers = await selectCarDrivers(pool, scope.carId, scope.now);
  if (selection.access.role === 'owner') {
    return { items: drivers, nextCursor: null };
  }
  const visibleIds = new Set(await selectTripDriverIds(pool, selection)).add(
    scope.userId
  );
  return {
    items: drivers.filter(({ id }) => visibleIds.has(id)),
    nextCursor: null,
  };
}
