import { combineSlices } from '@reduxjs/toolkit';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { draftsSlice } from './draftsSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  api,
  draftsSlice,
  sessionSlice,
  settingsSlice
);

export type PortalState = ReturnType<typeof rootReducer>;
export type PortalDispatch = ThunkDispatch<PortalState, unknown, UnknownAction>;
