import type { Locale } from '@fobless/shared';
import { normalizeText } from './normalizeText';
import { VOICE_GRAMMARS } from './voiceGrammars';

export const VOICE_COMMAND_TYPES = ['lock', 'unlock'] as const;
type VoiceCommandType = (typeof VOICE_COMMAND_TYPES)[number];

export type PhraseRejection = 'negation' | 'question' | 'unclear';

/**
 * Returns the command that `transcript` asks for, or why it asks for none.
 * The phrase may name the car by `carName`. Any other name makes it unclear.
 */
export function parseVoicePhrase(
  transcript: string,
  locale: Locale,
  carName: string
): VoiceCommandType | PhraseRejection {
  const grammar = VOICE_GRAMMARS[locale];
  const phrase = normalizeText(
    normalizeText(transcript).replace(grammar.filler, '')
  );
  if (grammar.negation.test(phrase)) {
    return 'negation';
  }
  if (transcript.includes('?') || grammar.question.test(phrase)) {
    return 'question';
  }

  const phraseWithoutName = ` ${phrase} `
    .replace(` ${normalizeText(carName)} `, ' CAR ')
    .trim();
  // A car's name can also be a word of the command, so both readings are tried.
  const readings = [phrase, phraseWithoutName].map(reading =>
    reading.replace(grammar.car, 'CAR')
  );
  const [commandType, ...otherTypes] = VOICE_COMMAND_TYPES.filter(type =>
    grammar[type].some(pattern => readings.some(text => pattern.test(text)))
  );
  return commandType && otherTypes.length === 0 ? commandType : 'unclear';
}
