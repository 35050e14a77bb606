import { LOCALES } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  listFiles,
  listMatches,
  readPlist,
  readText,
  readXml,
} from './nativeFiles';

const infoPlist = readPlist('ios/Fobless/Info.plist');

/** Throws unless each line is one `"key" = "text";` pair. */
function readIosStrings(directory, tableName, locale) {
  const filePath = `ios/${directory}/${locale}.lproj/${tableName}.strings`;
  const lines = readText(filePath).trim().split('\n');
  return Object.fromEntries(
    lines.map(line => {
      const match = /^"([^"]+)" = "([^"]+)";$/.exec(line);
      if (!match) {
        throw new Error(`${filePath} has a malformed line: ${line}`);
      }
      return [match[1], match[2]];
    })
  );
}

function readAndroidStrings(moduleName, locale) {
  const directory = locale === 'en' ? 'values' : `values-${locale}`;
  const { resources } = readXml(
    `android/${moduleName}/src/main/res/${directory}/strings.xml`
  );
  return Object.fromEntries(
    resources[0].string
      .filter(element => element.translatable !== 'false')
      .map(element => [element.name, element['#text']])
  );
}

function readVoiceTexts(locale) {
  return JSON.parse(readText(`src/i18n/locales/${locale}/voice.json`));
}

describe.each(LOCALES)('the native strings in %s', locale => {
  const swiftFiles = listFiles('ios', /\.swift$/);

  it('explain every iOS permission', () => {
    expect(Object.keys(readIosStrings('Fobless', 'InfoPlist', locale))).toEqual(
      Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))
    );
  });

  it('have exactly the keys that the Swift code uses', () => {
    const strings = readIosStrings('Companion', 'Localizable', locale);

    expect(new Set(Object.keys(strings))).toEqual(
      new Set(
        listMatches(swiftFiles, /(?:localized|shortTitle|dialog): "(\w+)"/g)
      )
    );
  });

  it('translate every Siri phrase', () => {
    const phrases = listMatches(
      swiftFiles,
      /"([\w ]*\\\(\.applicationName\)[\w ]*)"/g
    ).map(phrase =>
      phrase.replace('\\(.applicationName)', '${applicationName}')
    );

    expect(
      Object.keys(readIosStrings('Fobless', 'AppShortcuts', locale))
    ).toEqual(phrases);
  });

  it("have the app's name in every Siri phrase", () => {
    const strings = readIosStrings('Fobless', 'AppShortcuts', locale);

    for (const phrase of Object.values(strings)) {
      expect(phrase).toContain('${applicationName}');
    }
  });

  it('include the Siri phrases that Watch & voice shows', () => {
    const { lock, unlock } = readVoiceTexts(locale).phrases.siri;
    const phrases = Object.values(
      readIosStrings('Fobless', 'AppShortcuts', locale)
    ).map(phrase => phrase.replace('${applicationName}', 'Fobless'));

    for (const quotedPhrase of [lock, unlock]) {
      expect(phrases).toContain(quotedPhrase.slice(1, -1));
    }
  });

  it('include the Android shortcuts that Watch & voice shows', () => {
    const { lock, unlock } = readVoiceTexts(locale).phrases.launcher;

    expect(readAndroidStrings('app', locale)).toMatchObject({
      shortcut_lock: lock,
      shortcut_unlock: unlock,
    });
  });

  it.each(['app', 'companion', 'wear'])(
    "have every key of Android's %s module",
    moduleName => {
      expect(Object.keys(readAndroidStrings(moduleName, locale))).toEqual(
        Object.keys(readAndroidStrings(moduleName, 'en'))
      );
    }
  );

  it('are the same on both watches', () => {
    expect(readIosStrings('Companion', 'Localizable', locale)).toMatchObject({
      ...readAndroidStrings('companion', locale),
      ...readAndroidStrings('wear', locale),
    });
  });
});

describe("the system's list of the app's languages", () => {
  it('is complete on iOS', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LOCALES);
  });

  it('is complete on Android', () => {
    const config = readXml('android/app/src/main/res/xml/locale_config.xml');

    expect(config['locale-config'][0].locale.map(({ name }) => name)).toEqual(
      LOCALES
    );
  });
});
