import type { Locale } from '@fobless/shared';
import { createInstance } from 'i18next';
import type { i18n as I18n } from 'i18next';
import { cs } from './locales/cs';
import { de } from './locales/de';
import { en } from './locales/en';
import { pl } from './locales/pl';

const resources = {
  en: { translation: en },
  de: { translation: de },
  pl: { translation: pl },
  cs: { translation: cs },
};

declare module 'i18next' {
  // Makes a key that English lacks a type error.
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  // React escapes what it renders.
  void i18n.init({
    lng: locale,
    resources,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
