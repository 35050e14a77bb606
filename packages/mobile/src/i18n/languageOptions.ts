import { LANGUAGE_NAMES, LOCALES } from '@fobless/shared';

export const LANGUAGE_OPTIONS = LOCALES.map(locale => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));
