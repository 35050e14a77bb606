// What the system has reported about push in this session.
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { PushRegistrationResult } from '../platform/PushChannel';

interface PushState {
  isPermissionDenied: boolean;
  /** Null until the push service has answered. */
  registration: PushRegistrationResult | null;
}

const initialState: PushState = {
  isPermissionDenied: false,
  registration: null,
};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushStateChanged: (
      state,
      { payload }: PayloadAction<Partial<PushState>>
    ) => ({ ...state, ...payload }),
  },
});

export const { pushStateChanged } = pushSlice.actions;
