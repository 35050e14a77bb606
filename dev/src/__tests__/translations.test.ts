// Fails on a translation key that is missing, unused, or lacks a plural form or a placeholder.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LOCALES } from '@fobless/shared';
import { describe, expect, it } from 'vitest';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter(name => pattern.test(name) && !name.includes('__tests__'))
    .map(name => path.join(directory, name));
}

function flattenTexts(key, value) {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenTexts(`${key}.${name}`, child)
      );
}

/** Returns a pattern for each quoted dotted key in `source`, in which `${…}` matches one segment. */
function listKeyPatterns(source) {
  const literals =
    source
      .replace(/\$\{[^{}]*\}/g, '*')
      .match(/(?<=['`])\w+(\.[\w*]+)+(?=['`])/g) ?? [];
  return literals.map(
    literal =>
      new RegExp(`^${literal.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`)
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{(?!count\}\})\w+/g))].sort().join();
}

describe.each(['mobile', 'portal'])('translations of %s', packageName => {
  const sourceDirectory = path.join('packages', packageName, 'src');

  function loadTexts(locale) {
    const files = listFiles(
      path.join(sourceDirectory, 'i18n/locales', locale),
      /\.json$/
    );
    return new Map(
      files.flatMap(file =>
        flattenTexts(path.parse(file).name, JSON.parse(readFileSync(file)))
      )
    );
  }

  const englishTexts = loadTexts('en');

  it.each(LOCALES)('has every key and plural form in %s', locale => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`)
      )
    );

    expect([...loadTexts(locale).keys()].sort()).toEqual(
      [...new Set(expectedKeys)].sort()
    );
  });

  it.each(LOCALES)('has the placeholders of the English text in %s', locale => {
    const mismatches = [...loadTexts(locale)].filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(
          englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? ''
        )
    );

    expect(mismatches).toEqual([]);
  });

  it('has no key that the source does not use', () => {
    const patterns = listFiles(sourceDirectory, /\.tsx?$/).flatMap(file =>
      listKeyPatterns(readFileSync(file, 'utf8'))
    );

    const unusedKeys = [...englishTexts.keys()].filter(
      key =>
        !patterns.some(pattern => pattern.test(key.replace(PLURAL_SUFFIX, '')))
    );

    expect(unusedKeys).toEqual([]);
  });
});
