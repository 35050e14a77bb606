// The phrases of each language. Patterns see lower-case words without
// diacritics or punctuation, separated by single spaces.
import type { Locale } from '@fobless/shared';

export interface VoiceGrammar {
  negation: RegExp;
  question: RegExp;
  /** Words that do not change the meaning. */
  filler: RegExp;
  /** The words for the car, which become `CAR`. Its name is `CAR` already. */
  car: RegExp;
  /** Each pattern covers a whole phrase, so that an unknown word matches none. */
  lock: RegExp[];
  unlock: RegExp[];
}

export const VOICE_GRAMMARS: Record<Locale, VoiceGrammar> = {
  en: {
    negation: /\b(no|not|dont|didnt|cant|cannot|wont|never|stop|cancel)\b/,
    question:
      /^(is|are|was|did|do|does|has|have|can|could|will|would|should|shall|how|why|when|who|what|where)\b/,
    filler: /\b(hey|ok|okay|fobless|please|now|thanks)\b/g,
    car: /\b((the|my|our) )?(car doors?|car|vehicle|doors?|CAR)\b/,
    lock: [/^lock( up)?( CAR)?$/, /^lock (it|it up|CAR up)$/],
    unlock: [/^un ?lock( CAR| it)?$/, /^open CAR$/],
  },
  de: {
    negation: /\b(nicht|nichts|nein|nie|niemals|kein\w*|stopp?|abbrechen)\b/,
    question:
      /^(ist|sind|war|wurde|wurdest|hat|habe?|hast|kann|kannst|konntest|soll|wie|warum|wieso|wann|wer|was|wo)\b/,
    filler: /\b(hey|hallo|ok|okay|fobless|bitte|jetzt|mal|danke)\b/g,
    car: /\b((das|den|die|meine?n?|unsere?n?) )?(auto|wagen|fahrzeug|tue?r|tue?ren|CAR)\b/,
    // "Schließ das Auto" is in neither list: only a final "ab" or "auf" decides.
    lock: [
      /^verrieg(le|ele?)( CAR)?$/,
      /^(CAR )?(verriegeln|(ab|zu) ?(schliessen|sperren))$/,
      /^CAR (schliessen|sperren|zu ?machen)$/,
      /^(schliesse?|sperre?)( CAR)? (ab|zu)$/,
      /^mache? CAR zu$/,
    ],
    unlock: [
      /^(entrieg(le|ele?)|entsperre?)( CAR)?$/,
      /^(CAR )?(entriegeln|entsperren|auf ?(schliessen|sperren))$/,
      /^CAR (oe?ffnen|auf ?machen)$/,
      /^(schliesse?|sperre?)( CAR)? auf$/,
      /^(mache? CAR auf|oe?ffne CAR)$/,
    ],
  },
  pl: {
    negation: /\b(nie|nigdy|stop|anuluj)\b/,
    question: /^(czy|mozesz|jak|dlaczego|czemu|kiedy|kto|co|gdzie)\b/,
    filler: /\b(hej|ok|okej|fobless|prosze|teraz|mi|dziekuje)\b/g,
    car: /\b((moje?|nasze?) )?(auto|samochod|pojazd|drzwi|CAR)\b/,
    lock: [/^(zamknij|zamknac|zablokuj|zarygluj)( CAR)?$/],
    unlock: [/^(otworz|otworzyc|odblokuj|odrygluj)( CAR)?$/],
  },
  cs: {
    // Czech negates a verb with the prefix "ne".
    negation:
      /\b(ne|ne(u?zam|odem|otev|zav|chc)\w+|neni|nikdy|stop|zrus|zrusit)\b/,
    question: /^(je|jsou|bylo|mam|muzes|muzete|mohl|jak|proc|kdy|kdo|co|kde)\b/,
    filler: /\b(hej|ahoj|ok|fobless|prosim|ted|mi|diky|dekuji)\b/g,
    car: /\b((moje|me|muj|nase?) )?(auto|vuz|vozidlo|dvere|CAR)\b/,
    lock: [/^u?zamk(ni|nete|nout)( CAR)?$/, /^(zamci|zavri|zavrit) CAR$/],
    unlock: [/^odemk(ni|nete|nout)( CAR)?$/, /^(odemci|otevri|otevrit) CAR$/],
  },
};
