import { getRemoteData, MINUTE_MS } from '@fobless/shared';
import type {
  AccessDetails,
  ActivityEntry,
  CreateAccessRequest,
  RemoteData,
  SharingSummary,
  UpdateAccessRequest,
} from '@fobless/shared';
import type { CarWithoutStatus } from '../helpers/carEquality';
import type { EndedAccess } from '../helpers/endedAccess';
import { getPagedData } from '../helpers/pagedData';
import type { PagedData } from '../helpers/pagedData';
import { advanceSharingSummary } from '../helpers/sharingSummary';
import { accessApi } from '../store/accessApi';
import { endedAccessDismissed } from '../store/carsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useNow } from './useNow';

// No event marks the start or the end of an ordinary booking.
const SUMMARY_POLLING_INTERVAL_MS = MINUTE_MS;

const { endpoints } = accessApi;

export function useInvites(): RemoteData<AccessDetails[]> {
  return getRemoteData(accessApi.useListInvitesQuery());
}

/** Returns the invited and active accesses of `car`, newest first. Only its owner gets data. */
export function useCurrentAccesses(
  car: CarWithoutStatus
): RemoteData<AccessDetails[]> {
  return getRemoteData(
    accessApi.useListCurrentAccessesQuery(car.id, {
      skip: car.access.role !== 'owner',
    })
  );
}

export function useEndedAccesses(carId: string): PagedData<AccessDetails> {
  return getPagedData(accessApi.useListEndedAccessesInfiniteQuery(carId));
}

export function useAccessDetails(accessId: string): RemoteData<AccessDetails> {
  return getRemoteData(accessApi.useGetAccessQuery(accessId));
}

/** Returns the user's own accesses whose end they have not yet dismissed. */
export function useOwnEndedAccesses(): EndedAccess[] {
  return useAppSelector(state => state.cars.endedAccesses);
}

/** Returns undefined until it has loaded. Who has the car follows the clock between requests. */
export function useSharingSummary(carId: string): SharingSummary | undefined {
  const now = useNow();
  const { currentData: summary } = accessApi.useGetSharingSummaryQuery(carId, {
    pollingInterval: SUMMARY_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return summary && advanceSharingSummary(summary, now);
}

export function useActivity(carId: string): PagedData<ActivityEntry> {
  return getPagedData(
    accessApi.useListActivityInfiniteQuery(carId, {
      refetchOnMountOrArgChange: true,
    })
  );
}

interface AccessActions {
  createAccess: (request: CreateAccessRequest) => Promise<unknown>;
  updateAccess: (
    accessId: string,
    changes: UpdateAccessRequest
  ) => Promise<unknown>;
  /** Revokes another person's access, or leaves a car. */
  removeAccess: (accessId: string) => Promise<unknown>;
  resendInvite: (accessId: string) => Promise<unknown>;
  answerInvite: (
    accessId: string,
    answer: 'accept' | 'decline'
  ) => Promise<unknown>;
  dismissEndedAccess: (carId: string) => void;
}

export function useAccessActions(): AccessActions {
  const dispatch = useAppDispatch();
  return {
    createAccess: request =>
      dispatch(endpoints.createAccess.initiate(request)).unwrap(),
    updateAccess: (accessId, changes) =>
      dispatch(endpoints.updateAccess.initiate({ accessId, changes })).unwrap(),
    removeAccess: accessId =>
      dispatch(endpoints.removeAccess.initiate(accessId)).unwrap(),
    resendInvite: accessId =>
      dispatch(
        endpoints.updateInvite.initiate({ accessId, action: 'resend' })
      ).unwrap(),
    answerInvite: (accessId, action) =>
      dispatch(endpoints.updateInvite.initiate({ accessId, action })).unwrap(),
    dismissEndedAccess: carId => dispatch(endedAccessDismissed(carId)),
  };
}

interface TransferActions {
  offerTransfer: (userId: string) => Promise<unknown>;
  cancelTransfer: () => Promise<unknown>;
  acceptTransfer: () => Promise<unknown>;
  declineTransfer: () => Promise<unknown>;
}

export function useTransferActions(carId: string): TransferActions {
  const dispatch = useAppDispatch();
  return {
    offerTransfer: userId =>
      dispatch(endpoints.offerTransfer.initiate({ carId, userId })).unwrap(),
    cancelTransfer: () =>
      dispatch(endpoints.cancelTransfer.initiate(carId)).unwrap(),
    acceptTransfer: () =>
      dispatch(endpoints.acceptTransfer.initiate(carId)).unwrap(),
    declineTransfer: () =>
      dispatch(endpoints.declineTransfer.initiate(carId)).unwrap(),
  };
}
