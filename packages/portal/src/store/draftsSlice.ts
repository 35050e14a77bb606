// Unsaved edits. They live here, so they outlast a page, a filter and an ended session.
import type { RequestError } from '@fobless/shared';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Draft, DraftId } from '../helpers/drafts';
import { accountApi } from './accountApi';
import { isUserLoadedAction } from './sessionSlice';
import { tripsApi } from './tripsApi';

interface DraftsState {
  items: Draft[];
  /** The author of `items`. */
  userId: string | null;
  /** `finished` follows a save that succeeded. */
  queueState: 'idle' | 'running' | 'finished';
}

const initialState: DraftsState = {
  items: [],
  userId: null,
  queueState: 'idle',
};

export function findDraft(
  { items }: DraftsState,
  { tripId, field }: DraftId
): Draft | undefined {
  return items.find(draft => draft.tripId === tripId && draft.field === field);
}

function removeDraft(state: DraftsState, id: DraftId): void {
  const removedDraft = findDraft(state, id);
  state.items = state.items.filter(draft => draft !== removedDraft);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<Draft>) {
      removeDraft(state, payload);
      state.items.push(payload);
    },
    draftCommitted(state, { payload }: PayloadAction<DraftId>) {
      const draft = findDraft(state, payload);
      if (draft?.state === 'editing') {
        draft.state = 'queued';
      }
    },
    draftDiscarded(state, { payload }: PayloadAction<DraftId>) {
      removeDraft(state, payload);
    },
    /** The server has answered for `sentDraft`. A value entered since then stays. */
    draftSettled(
      state,
      {
        payload: { sentDraft, error },
      }: PayloadAction<{ sentDraft: Draft; error?: RequestError }>
    ) {
      const draft = findDraft(state, sentDraft);
      if (draft?.value !== sentDraft.value) {
        return;
      }
      if (error) {
        draft.state = 'failed';
        draft.error = error;
      } else {
        removeDraft(state, draft);
      }
    },
    failedDraftsQueued(state) {
      for (const draft of state.items.filter(item => item.state === 'failed')) {
        draft.state = 'queued';
        draft.error = undefined;
      }
    },
    failedDraftsDiscarded(state) {
      state.items = state.items.filter(draft => draft.state !== 'failed');
    },
    queueStateChanged(
      state,
      { payload }: PayloadAction<DraftsState['queueState']>
    ) {
      state.queueState = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        accountApi.endpoints.signOut.matchFulfilled,
        () => initialState
      )
      .addMatcher(isUserLoadedAction, (state, { payload: user }) =>
        state.userId === user.id ? state : { ...initialState, userId: user.id }
      )
      // A retry must not undo a purpose that was set for many trips since.
      .addMatcher(
        tripsApi.endpoints.setTripsPurpose.matchFulfilled,
        (state, { meta }) => {
          const { tripIds } = meta.arg.originalArgs;
          state.items = state.items.filter(
            ({ tripId, field }) =>
              field !== 'purpose' || !tripIds.includes(tripId)
          );
          if (state.queueState === 'idle') {
            state.queueState = 'finished';
          }
        }
      ),
});

export const {
  draftChanged,
  draftCommitted,
  draftDiscarded,
  draftSettled,
  failedDraftsQueued,
  failedDraftsDiscarded,
  queueStateChanged,
} = draftsSlice.actions;
