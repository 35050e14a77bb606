import type { RequestError } from '@fobless/shared';
import { useEffect } from 'react';
import {
  failedDraftsDiscarded,
  failedDraftsQueued,
} from '../store/draftsSlice';
import { usePortalDispatch, usePortalSelector } from './usePortalStore';

interface FailedDrafts {
  /** One for each draft that could not be saved. */
  errors: RequestError[];
  retryAll: () => void;
  discardAll: () => void;
}

export function useHasDrafts(): boolean {
  return usePortalSelector(state => state.drafts.items.length > 0);
}

export function useSaveStatus(): 'saving' | 'saved' | null {
  return usePortalSelector(({ drafts: { queueState, items } }) => {
    if (queueState === 'running') {
      return 'saving';
    }
    return queueState === 'finished' && items.length === 0 ? 'saved' : null;
  });
}

export function useFailedDrafts(): FailedDrafts {
  const dispatch = usePortalDispatch();
  const drafts = usePortalSelector(state => state.drafts.items);
  return {
    errors: drafts.flatMap(draft => draft.error ?? []),
    retryAll: () => dispatch(failedDraftsQueued()),
    discardAll: () => dispatch(failedDraftsDiscarded()),
  };
}

function requestConfirmation(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** Makes the browser ask before it closes or reloads a page with unsaved edits. */
export function useUnloadGuard(): void {
  const hasDrafts = useHasDrafts();
  useEffect(() => {
    if (hasDrafts) {
      window.addEventListener('beforeunload', requestConfirmation);
      return () =>
        window.removeEventListener('beforeunload', requestConfirmation);
    }
  }, [hasDrafts]);
}
