// The state of the running app. It is never persisted.
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { BuildConfig } from '../config/BuildConfig';
import { api } from './api';

export interface ToastMessage {
  text: string;
  outcome: 'success' | 'error';
}

interface RuntimeState {
  buildConfig: BuildConfig;
  isOnline: boolean;
  isForeground: boolean;
  toast: ToastMessage | null;
}

export const INITIAL_RUNTIME_STATE: RuntimeState = {
  buildConfig: { defaultServerUrl: '', allowsCleartext: false },
  isOnline: true,
  isForeground: true,
  toast: null,
};

const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: INITIAL_RUNTIME_STATE,
  reducers: {
    toastChanged(state, { payload }: PayloadAction<ToastMessage | null>) {
      state.toast = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(onOnline, state => ({ ...state, isOnline: true }))
      .addCase(onOffline, state => ({ ...state, isOnline: false }))
      .addCase(onFocus, state => ({ ...state, isForeground: true }))
      .addCase(onFocusLost, state => ({ ...state, isForeground: false })),
});

export const { toastChanged } = runtimeSlice.actions;
