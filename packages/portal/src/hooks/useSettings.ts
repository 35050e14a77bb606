import type { Locale } from '@fobless/shared';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLocale, settingsChanged } from '../store/settingsSlice';
import type { Settings } from '../store/settingsSlice';
import { usePortalDispatch, usePortalSelector } from './usePortalStore';

interface SettingsControls extends Settings {
  locale: Locale;
  changeSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsControls {
  const dispatch = usePortalDispatch();
  return {
    locale: usePortalSelector(selectLocale),
    appearance: usePortalSelector(state => state.settings.appearance),
    changeSettings: changes => dispatch(settingsChanged(changes)),
  };
}

/** Applies the language and the appearance to the page. */
export function useSettingsEffects(): void {
  const { i18n } = useTranslation();
  const { locale, appearance } = useSettings();

  useLayoutEffect(() => {
    document.documentElement.lang = locale;
    if (i18n.language !== locale) {
      void i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);

  useLayoutEffect(() => {
    document.documentElement.dataset.appearance = appearance;
  }, [appearance]);
}
