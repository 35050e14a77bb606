import type { Unsubscribe } from './PlatformServices';

export type SpeechFailure = 'permissionDenied' | 'unavailable' | 'nothingHeard';

/** One call of `onFinalResult` or `onFailure` ends the recognition. */
export interface SpeechListener {
  /** The microphone's level, from 0 to 1. */
  onVolume(level: number): void;
  /** The words so far. They can still change, so never act on them. */
  onPartialResult(transcript: string): void;
  onFinalResult(transcript: string): void;
  onFailure(failure: SpeechFailure): void;
}

export interface SpeechRecognizer {
  /** Asks the user if needed. Resolves to why listening is impossible, or to null. */
  requestAccess(): Promise<SpeechFailure | null>;
  /** Listens for one phrase. The returned function cancels, and no call of `listener` follows. */
  startListening(languageTag: string, listener: SpeechListener): Unsubscribe;
}
