import { LOCALES } from '@fobless/shared';
import { createI18n } from '../../i18n/createI18n';
import { parseVoicePhrase } from '../voicePhrases';

const PHRASES = {
  en: {
    lock: [
      'lock',
      'Lock my car',
      'LOCK THE DOORS!',
      'Please, lock the car now.',
      'lock it up',
      'Hey Fobless, lock the Octavia',
    ],
    unlock: [
      'unlock',
      '  Unlock   my car. ',
      'un-lock the car',
      'un lock',
      'open the doors',
      'unlock octavia please',
    ],
    negation: [
      "Don't unlock the car",
      'don’t lock',
      'do not unlock',
      'never unlock my car',
      'unlock, no, cancel',
    ],
    question: [
      'Unlock?',
      'Is my car locked',
      'did I lock the car',
      'can you unlock my car',
      'Hey Fobless, how do I unlock',
    ],
    unclear: [
      '',
      '…',
      'unlocked',
      'my car is locked',
      'block the car',
      'on lock',
      'lock and unlock',
      'unlock the',
      'unlock the trunk',
      'unlock my car tomorrow',
      'unlock the Golf',
      'open',
    ],
  },
  de: {
    lock: [
      'Verriegeln',
      'Verriegle mein Auto',
      'Auto abschließen',
      'auto abschliessen',
      'Schließ bitte das Auto ab!',
      'sperr den Wagen zu',
      'Tueren verriegeln',
      'mach den Octavia zu',
    ],
    unlock: [
      'Entriegeln',
      'entriegele mein Auto',
      'AUTO AUFSCHLIESSEN',
      'Auto auf schließen',
      'Schließ das Auto auf',
      'Auto entsperren',
      'Öffne die Türen',
      'oeffne das Auto',
      'offne die Turen',
    ],
    negation: [
      'Auto nicht entriegeln',
      'Schließ das Auto nicht ab',
      'auf keinen Fall aufschließen',
      'entriegeln, nein, stopp',
    ],
    question: [
      'Ist das Auto verriegelt',
      'Hab ich abgeschlossen',
      'Kannst du das Auto entriegeln',
      'Auto entriegeln?',
    ],
    unclear: [
      'Schließ das Auto',
      'Auto entriegelt',
      'Kofferraum öffnen',
      'Auto verriegeln und entriegeln',
      'morgen Auto entriegeln',
      'Golf entriegeln',
    ],
  },
  pl: {
    lock: [
      'Zamknij',
      'Zamknij samochód',
      'zamknij samochod',
      'Proszę, zamknij moje auto.',
      'zablokuj drzwi',
    ],
    unlock: [
      'Otwórz',
      'OTWÓRZ AUTO!',
      'otworz moj samochod',
      'odblokuj drzwi',
      'otwórz mi auto, proszę',
    ],
    negation: [
      'Nie otwieraj auta',
      'nie zamykaj',
      'otwórz, nie, anuluj',
      'nigdy nie otwórz auta',
    ],
    question: [
      'Czy auto jest zamknięte',
      'czy otworzyć auto',
      'Możesz otworzyć auto',
      'Otworzyć auto?',
    ],
    unclear: [
      'auto otwarte',
      'otwórz bagażnik',
      'zamknij okno',
      'otwórz i zamknij',
      'otwórz auto jutro',
    ],
  },
  cs: {
    lock: [
      'Zamkni',
      'Zamkněte moje auto',
      'zamknete auto',
      'Zamknout vůz, prosím.',
      'uzamkni dveře',
      'zavři auto',
    ],
    unlock: [
      'Odemkni',
      'ODEMKNĚTE AUTO!',
      'odemknout muj vuz',
      'Otevři mi dveře',
      'otevri auto',
    ],
    negation: [
      'Neodemykej auto',
      'nezamykat',
      'neodemkni auto',
      'ne, odemkni',
      'nechci odemknout auto',
      'neotevírej',
    ],
    question: [
      'Je auto zamčené',
      'mám zamknout auto',
      'Můžeš odemknout auto',
      'Odemknout auto?',
    ],
    unclear: [
      'odemčeno',
      'zamkl jsem auto',
      'otevři kufr',
      'zamkni a odemkni',
      'odemkni auto zítra',
    ],
  },
};

const NEGATION_WORDS = { en: 'not', de: 'nicht', pl: 'nie', cs: 'ne' };

/** Returns `phrase` with `word` at each possible index. */
function listInsertions(phrase, word) {
  const words = phrase.trim().split(/ +/);
  return Array.from({ length: words.length + 1 }, (_item, index) =>
    words.toSpliced(index, 0, word).join(' ')
  );
}

describe.each(LOCALES)('parseVoicePhrase in %s', locale => {
  const { t } = createI18n(locale);
  const commandPhrases = [...PHRASES[locale].lock, ...PHRASES[locale].unlock];
  const parsePhrase = phrase => parseVoicePhrase(phrase, locale, 'Octavia');

  describe.each(Object.entries(PHRASES[locale]))('%s', (expected, phrases) => {
    it.each(phrases)('is the result for "%s"', phrase => {
      expect(parsePhrase(phrase)).toBe(expected);
    });
  });

  it.each(['lock', 'unlock'])(
    'accepts the %s phrase that Settings shows',
    type => {
      expect(parsePhrase(t(`voice.phrases.app.${type}`))).toBe(type);
    }
  );

  it('rejects the hint, which a screen reader may speak into the microphone', () => {
    expect(parsePhrase(t('voice.hint'))).toBe('unclear');
  });

  it.each([
    ['negation', NEGATION_WORDS[locale]],
    ['unclear', 'xyz'],
  ])('returns %s for "%s" anywhere in a command', (expected, word) => {
    const phrases = commandPhrases.flatMap(phrase =>
      listInsertions(phrase, word)
    );

    expect(phrases.filter(phrase => parsePhrase(phrase) !== expected)).toEqual(
      []
    );
  });
});

describe("parseVoicePhrase with the car's name", () => {
  it.each([
    ['unlock the city car', 'City car', 'unlock'],
    ['lock annas skoda', 'Anna’s Škoda', 'lock'],
    ['unlock golf 2', 'Golf (2)', 'unlock'],
    ['unlock the city car', 'Octavia', 'unclear'],
    ['unlock golf', '.*', 'unclear'],
    ['unlock my car', '🚗', 'unlock'],
    ['unlock my car', 'Unlock', 'unlock'],
    ['un lock', 'Un', 'unlock'],
  ])('reads "%s" for a car named "%s" as %s', (phrase, carName, expected) => {
    expect(parseVoicePhrase(phrase, 'en', carName)).toBe(expected);
  });

  it('returns unclear if the name allows both commands', () => {
    expect(parseVoicePhrase('auf schließen', 'de', 'Auf')).toBe('unclear');
  });
});
