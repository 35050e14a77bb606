import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const PACKAGES_DIRECTORY = path.join(import.meta.dirname, '../../packages');

/** Returns the `t` function of the app or of the portal. */
export function createTranslator(packageName, locale) {
  const directory = path.join(
    PACKAGES_DIRECTORY,
    packageName,
    'src/i18n/locales',
    locale
  );
  const areas = readdirSync(directory)
    .filter(name => name.endsWith('.json'))
    .map(name => [
      path.parse(name).name,
      JSON.parse(readFileSync(path.join(directory, name))),
    ]);
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: { [locale]: { translation: Object.fromEntries(areas) } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
