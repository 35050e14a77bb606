// Decides how a car's stored trips must change to match newly derived ones.
import { isDeepStrictEqual } from 'node:util';
import type { Car } from '@fobless/shared';
import type { DerivedTrip } from './deriveTrips';

type CarPricing = Pick<Car, 'fuelPricePerLitre' | 'currency'> & {
  carId: string;
};

/** A trip without `id` is new. */
export type TripToStore = DerivedTrip & CarPricing & { id?: string };

export interface StoredTrip extends DerivedTrip, CarPricing {
  id: string;
  hasDeletedRecords: boolean;
}

/** A stored trip that has become part of the earlier trip `targetId`. */
export interface TripMerge {
  sourceId: string;
  targetId: string;
}

export interface TripChanges {
  tripsToStore: TripToStore[];
  /** The stored trips that are replaced by one of `tripsToStore`, or else deleted. */
  outdatedTrips: StoredTrip[];
  merges: TripMerge[];
}

function isOverlapping(trip: DerivedTrip, other: DerivedTrip): boolean {
  return (
    trip.startAt === other.startAt ||
    (trip.startAt < other.endAt && other.startAt < trip.endAt)
  );
}

function excludeOverlapping<Trip extends DerivedTrip>(
  trips: Trip[],
  others: DerivedTrip[]
): Trip[] {
  return trips.filter(
    trip => !others.some(other => isOverlapping(trip, other))
  );
}

/** Leaves out the trips with deleted records, what was derived from their remains, and all that overlaps it. */
function filterRecomputableTrips(
  derivedTrips: DerivedTrip[],
  storedTrips: StoredTrip[]
): { derived: DerivedTrip[]; stored: StoredTrip[] } {
  const finalTrips = storedTrips.filter(trip => trip.hasDeletedRecords);
  const derived = excludeOverlapping(derivedTrips, finalTrips);
  const incompleteTrips = derivedTrips.filter(trip => !derived.includes(trip));
  const otherTrips = storedTrips.filter(trip => !trip.hasDeletedRecords);
  return { derived, stored: excludeOverlapping(otherTrips, incompleteTrips) };
}

/**
 * A derived trip takes the price of the earliest stored trip that it overlaps, and also
 * its id, and so its edits, unless an earlier one has. Both lists are oldest first.
 */
export function reconcileTrips(
  car: CarPricing,
  derivedTrips: DerivedTrip[],
  storedTrips: StoredTrip[]
): TripChanges {
  const { derived, stored } = filterRecomputableTrips(
    derivedTrips,
    storedTrips
  );
  const matchedTrips = new Set<StoredTrip | undefined>();
  const outdatedTrips = new Set(stored);
  const tripsToStore: TripToStore[] = [];
  for (const trip of derived) {
    const overlapped = stored.filter(other => isOverlapping(trip, other));
    const match = overlapped.find(other => !matchedTrips.has(other));
    matchedTrips.add(match);
    if (match && isDeepStrictEqual(match, { ...match, ...trip })) {
      outdatedTrips.delete(match);
    } else if (match || trip.isFinished) {
      const { carId, fuelPricePerLitre, currency } =
        match ?? overlapped[0] ?? car;
      tripsToStore.push({
        ...trip,
        id: match?.id,
        carId,
        fuelPricePerLitre,
        currency,
      });
    }
  }
  const merges = stored
    .filter(source => !matchedTrips.has(source))
    .flatMap(source => {
      const targetId = tripsToStore.find(trip =>
        isOverlapping(trip, source)
      )?.id;
      return targetId ? { sourceId: source.id, targetId } : [];
    });
  return { tripsToStore, outdatedTrips: [...outdatedTrips], merges };
}
