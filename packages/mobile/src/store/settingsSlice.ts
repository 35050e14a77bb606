// Settings of this phone. They outlast a session.
import { DEFAULT_LOCALE } from '@fobless/shared';
import type { Appearance, Locale } from '@fobless/shared';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { BuildConfig } from '../config/BuildConfig';
import { sessionStarted } from './sessionActions';

export interface Settings {
  locale: Locale;
  /** True while the server has not stored the language that the user chose here. */
  isLocaleUnsaved: boolean;
  appearance: Appearance;
  /** Null to use the build's default. */
  customServerUrl: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  locale: DEFAULT_LOCALE,
  isLocaleUnsaved: false,
  appearance: 'system',
  customServerUrl: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (state, { payload: user }) => {
      if (!state.isLocaleUnsaved) {
        state.locale = user.locale;
      }
    }),
});

export const { settingsChanged } = settingsSlice.actions;

export interface ServerUrlState {
  settings: Settings;
  runtime: { buildConfig: BuildConfig };
}

export function selectServerUrl({ settings, runtime }: ServerUrlState): string {
  return settings.customServerUrl ?? runtime.buildConfig.defaultServerUrl;
}
