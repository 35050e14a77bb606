// Hermes has no Intl.PluralRules, without which Polish and Czech get wrong plurals.
import 'intl-pluralrules';
import { DEFAULT_LOCALE } from '@fobless/shared';
import type { Locale } from '@fobless/shared';
import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';
import { cs } from './locales/cs';
import { de } from './locales/de';
import { en } from './locales/en';
import { pl } from './locales/pl';

declare module 'i18next' {
  // Makes a key that English lacks a type error.
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    resources: {
      en: { translation: en },
      de: { translation: de },
      pl: { translation: pl },
      cs: { translation: cs },
    },
    initAsync: false,
    // React renders values as text, so HTML escaping would show.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
