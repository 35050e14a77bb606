// This browser's preferences. They change nothing in the account or on the phone.
import { APPEARANCES, getPreferredLocale, localeSchema } from '@fobless/shared';
import type { Locale } from '@fobless/shared';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { SessionState } from './sessionSlice';

const STORAGE_KEY = 'fobless.portal.settings';

const settingsSchema = z.object({
  /** Null until the user chooses one. */
  locale: localeSchema.nullable().default(null),
  appearance: z.enum(APPEARANCES).default('system'),
});
export type Settings = z.infer<typeof settingsSchema>;

function loadSettings(): Settings {
  try {
    return settingsSchema.parse(
      JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}')
    );
  } catch {
    // Storage is blocked, or holds something other than settings.
    return settingsSchema.parse({});
  }
}

export function storeSettings(settings: Settings): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: loadSettings,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>
    ) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectLocale({
  settings,
  session,
}: {
  settings: Settings;
  session: SessionState;
}): Locale {
  return (
    settings.locale ??
    session.user?.locale ??
    getPreferredLocale([...navigator.languages])
  );
}
