// Builds what one user may see of a trip. No other code turns a TripRow into a response.
import { calculateConsumption, canViewLocation } from '@fobless/shared';
import type { EvaluatedAccess, Trip, TripEdit } from '@fobless/shared';
import { MIN_TRIP_DISTANCE_KM } from './derivation/deriveTrips';
import type { TripRow } from './queries';

type TripDriverField = Pick<Trip, 'driverUserId'>;

/** A place name tells where the car was, which the trip's own driver knows anyway. */
function canViewPlaces(
  trip: TripDriverField,
  access: EvaluatedAccess
): boolean {
  return canViewLocation(access) || trip.driverUserId === access.userId;
}

export function canEditTrip(
  trip: TripDriverField,
  access: EvaluatedAccess
): boolean {
  return access.role === 'owner' || trip.driverUserId === access.userId;
}

export function canViewEdit(
  { field }: TripEdit,
  trip: TripDriverField,
  access: EvaluatedAccess
): boolean {
  const isPlace = field === 'origin' || field === 'destination';
  return !isPlace || canViewPlaces(trip, access);
}

export function createTripView(trip: TripRow, access: EvaluatedAccess): Trip {
  // A shorter gap is a run that was too short to be a trip.
  const hasGap = Math.abs(trip.odometerGapKm ?? 0) >= MIN_TRIP_DISTANCE_KM;
  return {
    ...trip,
    ...(canViewLocation(access)
      ? {}
      : { startPosition: null, endPosition: null }),
    ...(canViewPlaces(trip, access) ? {} : { origin: '', destination: '' }),
    odometerGapKm: hasGap ? trip.odometerGapKm : null,
    litresPer100Km: calculateConsumption(trip.fuelLitres, trip.distanceKm),
    canEdit: canEditTrip(trip, access),
    canClaim: trip.driverUserId === null,
  };
}
