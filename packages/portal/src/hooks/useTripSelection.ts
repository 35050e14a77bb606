import type { Trip, TripPurpose } from '@fobless/shared';
import { useRef, useState } from 'react';
import type { Filters } from '../helpers/filters';
import { waitForQueuedDrafts } from '../store/saveQueuedDrafts';
import { tripsApi } from '../store/tripsApi';
import { usePortalStore } from './usePortalStore';

export interface TripSelection {
  selectedIds: ReadonlySet<string>;
  /** False if the user may edit no trip of the page. */
  canSelectPage: boolean;
  isPageSelected: boolean;
  /** With `extendsRange`, the trips up to the one toggled last change too. */
  toggleTrip: (tripId: string, extendsRange: boolean) => void;
  togglePage: () => void;
  clearSelection: () => void;
  selectAllPages: () => Promise<void>;
  setPurpose: (purpose: TripPurpose) => Promise<void>;
}

function listEditableIds(trips: Trip[]): string[] {
  return trips.filter(trip => trip.canEdit).map(trip => trip.id);
}

/** The trips chosen for a bulk edit, on any page. It holds only trips that the user may edit. */
export function useTripSelection(
  filters: Filters,
  pageTrips: Trip[] = []
): TripSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set()
  );
  const store = usePortalStore();
  const anchorId = useRef('');
  const [listAllTrips] = tripsApi.useListAllTripsMutation();
  const [setTripsPurpose] = tripsApi.useSetTripsPurposeMutation();
  const pageIds = listEditableIds(pageTrips);
  const canSelectPage = pageIds.length > 0;
  const isPageSelected =
    canSelectPage && pageIds.every(id => selectedIds.has(id));

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = [...selectedIds].filter(id => !ids.includes(id));
    setSelectedIds(new Set(isSelected ? [...otherIds, ...ids] : otherIds));
  }

  function listIdsFromAnchor(tripId: string): string[] {
    const indexes = [tripId, anchorId.current]
      .map(id => pageIds.indexOf(id))
      .filter(index => index >= 0);
    return pageIds.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  }

  return {
    selectedIds,
    canSelectPage,
    isPageSelected,
    toggleTrip(tripId, extendsRange) {
      setSelected(
        extendsRange ? listIdsFromAnchor(tripId) : [tripId],
        !selectedIds.has(tripId)
      );
      anchorId.current = tripId;
    },
    togglePage: () => setSelected(pageIds, !isPageSelected),
    clearSelection: () => setSelectedIds(new Set()),
    async selectAllPages() {
      const trips = await listAllTrips(filters).unwrap();
      setSelectedIds(new Set(listEditableIds(trips)));
    },
    async setPurpose(purpose) {
      await waitForQueuedDrafts(store);
      await setTripsPurpose({
        carId: filters.carId,
        tripIds: [...selectedIds],
        purpose,
      }).unwrap();
    },
  };
}
