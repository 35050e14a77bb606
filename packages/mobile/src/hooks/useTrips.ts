import { getRemoteData, SECOND_MS } from '@fobless/shared';
import type {
  Car,
  CurrentTrip,
  RemoteData,
  StatisticsInterval,
  Trip,
  TripDetails,
  TripDriver,
  TripFilter,
  TripStatistics,
  UpdateTripRequest,
  Usage,
} from '@fobless/shared';
import { useIsFocused } from '@react-navigation/native';
import { getPagedData } from '../helpers/pagedData';
import type { PagedData } from '../helpers/pagedData';
import { estimateRangeKm } from '../helpers/range';
import { saveTrip } from '../store/saveTrip';
import { tripsApi } from '../store/tripsApi';
import { useAppDispatch } from './useAppStore';

const CURRENT_TRIP_POLLING_INTERVAL_MS = 10 * SECOND_MS;

// Keeps a reopened screen correct where a proxy blocks the event socket.
const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

export function useTripList(
  carId: string,
  filter: TripFilter
): PagedData<Trip> {
  return getPagedData(
    tripsApi.useListTripsInfiniteQuery({ carId, ...filter }, REFETCH_ON_MOUNT)
  );
}

export function useTripDetails(tripId: string): RemoteData<TripDetails> {
  return getRemoteData(tripsApi.useGetTripQuery(tripId, REFETCH_ON_MOUNT));
}

export function useTripDrivers(carId: string): RemoteData<TripDriver[]> {
  return getRemoteData(tripsApi.useListTripDriversQuery(carId));
}

export function useTripStatistics(
  carId: string,
  interval: StatisticsInterval
): RemoteData<TripStatistics> {
  return getRemoteData(
    tripsApi.useGetTripStatisticsQuery({ carId, interval }, REFETCH_ON_MOUNT)
  );
}

/** `month` is in the car's time zone, such as `2026-12`. */
export function useUsage(carId: string, month: string): RemoteData<Usage> {
  return getRemoteData(
    tripsApi.useGetUsageQuery({ carId, month }, REFETCH_ON_MOUNT)
  );
}

/** Returns the trip in progress. It polls only while the engine runs and the screen is in front. */
export function useCurrentTrip(car: Car): CurrentTrip | null {
  const isFocused = useIsFocused();
  const { currentData } = tripsApi.useGetCurrentTripQuery(car.id, {
    ...REFETCH_ON_MOUNT,
    skip: !car.status?.engineOn,
    pollingInterval: isFocused ? CURRENT_TRIP_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  return currentData?.trip ?? null;
}

export function useRangeKm(car: Car): number | null {
  const { currentData } = tripsApi.useGetRecentConsumptionQuery(car.id);
  return estimateRangeKm({
    fuelPct: car.status?.fuelPct ?? null,
    tankLitres: car.tankLitres,
    litresPer100Km: currentData?.litresPer100Km ?? null,
  });
}

export function useSaveTrip(
  tripId: string
): (changes: UpdateTripRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  return changes => dispatch(saveTrip(tripId, changes));
}
