import { DEFAULT_LOCALE, localeSchema } from '../common';
import type { Locale } from '../common';

/** Each language's name in that language, so that its speakers can always find it. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  pl: 'Polski',
  cs: 'Čeština',
};

const DEFAULT_LANGUAGE_TAGS: Record<Locale, string> = {
  en: 'en-GB',
  de: 'de-DE',
  pl: 'pl-PL',
  cs: 'cs-CZ',
};

function findLocale(languageTag: string): Locale | undefined {
  return localeSchema.safeParse(languageTag.split('-')[0]).data;
}

export function getPreferredLocale(deviceLanguageTags: string[]): Locale {
  return deviceLanguageTags.map(findLocale).find(Boolean) ?? DEFAULT_LOCALE;
}

/** Returns the tag for formats: the device's regional variant of `locale`, if it has one. */
export function getLanguageTag(
  locale: Locale,
  deviceLanguageTags: string[]
): string {
  return (
    deviceLanguageTags.find(tag => findLocale(tag) === locale) ??
    DEFAULT_LANGUAGE_TAGS[locale]
  );
}
