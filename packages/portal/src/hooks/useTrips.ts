import { getRemoteData } from '@fobless/shared';
import type {
  LogbookQuery,
  LogbookTotals,
  RemoteData,
  TripDetails,
  TripDriver,
  Usage,
} from '@fobless/shared';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelectedCar } from '../context/CarContext';
import type { Filters } from '../helpers/filters';
import { dropStaleData } from '../helpers/remoteData';
import { flushDrafts } from '../store/saveQueuedDrafts';
import { tripsApi } from '../store/tripsApi';
import { useAction } from './useAction';
import type { Action } from './useAction';
import { usePortalStore } from './usePortalStore';
import { useSettings } from './useSettings';

export function useLogbookTotals(filters: Filters): RemoteData<LogbookTotals> {
  return dropStaleData(getRemoteData(tripsApi.useGetTotalsQuery(filters)));
}

export function useUsage({ carId, period }: Filters): RemoteData<Usage> {
  return dropStaleData(
    getRemoteData(tripsApi.useGetUsageQuery({ carId, period }))
  );
}

/** Requests nothing while `tripId` is null. */
export function useTripDetails(tripId: string | null): RemoteData<TripDetails> {
  return getRemoteData(tripsApi.useGetTripQuery(tripId ?? skipToken));
}

/** The selected car's drivers. Every row uses it, so mounting does not refetch. */
export function useDrivers(): RemoteData<TripDriver[]> {
  const { car } = useSelectedCar();
  return getRemoteData(
    tripsApi.useListDriversQuery(car.id, { refetchOnMountOrArgChange: false })
  );
}

export function useLogbookExport(
  filters: Filters
): Action<[format: LogbookQuery['format']]> {
  const store = usePortalStore();
  const { locale } = useSettings();
  const [downloadLogbook] = tripsApi.useDownloadLogbookMutation();
  return useAction(async format => {
    // The file must hold every edit on screen. The click has committed the field that had the focus.
    await flushDrafts(store);
    await downloadLogbook({ ...filters, format, locale }).unwrap();
  });
}
