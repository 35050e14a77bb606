import { getRemoteData, SECOND_MS } from '@fobless/shared';
import type {
  Alert,
  AlertSeverity,
  Delivery,
  RemoteData,
} from '@fobless/shared';
import { getPagedData } from '../helpers/pagedData';
import type { PagedData } from '../helpers/pagedData';
import { alertsApi } from '../store/alertsApi';
import type { AlertFilter } from '../store/alertsApi';
import { useAppDispatch } from './useAppStore';
import { useSelectedCarId } from './useCars';

const MAX_BADGE_COUNT = 99;
const SEVERITY_ORDER: AlertSeverity[] = ['critical', 'high', 'warning'];

// Brings alarms to a phone that has neither push nor the event socket.
const POLLING = {
  pollingInterval: 30 * SECOND_MS,
  skipPollingIfUnfocused: true,
};

/** Returns the alerts that need attention, newest first. Without `carId`, it covers all cars. */
export function useUnacknowledgedAlerts(
  filter: Omit<AlertFilter, 'isAcknowledged'> = {}
): PagedData<Alert> {
  return getPagedData(
    alertsApi.useListAlertsInfiniteQuery(
      { ...filter, isAcknowledged: false },
      POLLING
    )
  );
}

function compareSeverity(alert: Alert, other: Alert): number {
  return (
    SEVERITY_ORDER.indexOf(alert.severity) -
    SEVERITY_ORDER.indexOf(other.severity)
  );
}

/** Returns a car's alerts: all that need attention, most severe first, and after them the acknowledged ones. */
export function useAlertFeed(carId: string): PagedData<Alert> {
  const unacknowledged = useUnacknowledgedAlerts({ carId });
  const acknowledged = getPagedData(
    alertsApi.useListAlertsInfiniteQuery({ carId, isAcknowledged: true })
  );
  if (!unacknowledged.data || unacknowledged.hasNextPage) {
    return unacknowledged;
  }
  // The two lists refetch separately, so an alert can briefly be in both.
  const acknowledgedIds = new Set(acknowledged.data?.map(({ id }) => id));
  const alerts = [
    ...unacknowledged.data
      .filter(({ id }) => !acknowledgedIds.has(id))
      .sort(compareSeverity),
    ...(acknowledged.data ?? []),
  ];
  return {
    ...acknowledged,
    // An alarm does not wait for the history, but "no alerts" needs both lists.
    data: alerts.length > 0 ? alerts : acknowledged.data,
    error: unacknowledged.error ?? acknowledged.error,
    refetch: () =>
      Promise.all([unacknowledged.refetch(), acknowledged.refetch()]),
  };
}

/** Returns the text of the Alerts tab's badge, or undefined if nothing needs attention. */
export function useAlertBadge(): string | undefined {
  const carId = useSelectedCarId() ?? undefined;
  const { currentData } = alertsApi.useListAlertsInfiniteQuery(
    { carId, isAcknowledged: false },
    { ...POLLING, skip: !carId }
  );
  const count = currentData?.pages[0]?.unacknowledgedCount;
  if (!count) {
    return undefined;
  }
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function useAlert(alertId: string): RemoteData<Alert> {
  return getRemoteData(alertsApi.useGetAlertQuery(alertId));
}

export function useAlertDeliveries(alertId: string): RemoteData<Delivery[]> {
  return getRemoteData(alertsApi.useListAlertDeliveriesQuery(alertId));
}

export function useAcknowledgeAlert(alertId: string): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () =>
    dispatch(alertsApi.endpoints.acknowledgeAlert.initiate(alertId)).unwrap();
}
