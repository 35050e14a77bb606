// Turns the events of @react-native-voice/voice, which differ between iOS and
// Android, into the calls of one SpeechListener.
import { SECOND_MS } from '@fobless/shared';
import type Voice from '@react-native-voice/voice';
import type { SpeechErrorEvent } from '@react-native-voice/voice';
import throttle from 'lodash.throttle';
import type { SpeechFailure, SpeechListener } from '../SpeechRecognizer';

const NO_SPEECH_TIMEOUT_MS = 8 * SECOND_MS;
const END_OF_PHRASE_SILENCE_MS = 1.5 * SECOND_MS;
const FINAL_RESULT_TIMEOUT_MS = 5 * SECOND_MS;

// The library reports the volume for each audio buffer, on a scale up to 10.
const VOLUME_INTERVAL_MS = 100;
const MAX_VOLUME = 10;

/** An error's message starts with the system's error number. */
const FAILURES_BY_ERROR_NUMBER: Record<number, SpeechFailure> = {
  // Android: ERROR_SPEECH_TIMEOUT, ERROR_NO_MATCH, ERROR_INSUFFICIENT_PERMISSIONS.
  6: 'nothingHeard',
  7: 'nothingHeard',
  9: 'permissionDenied',
  // iOS: "Retry" and "No speech detected".
  203: 'nothingHeard',
  1110: 'nothingHeard',
};

function getFailure({ error }: SpeechErrorEvent): SpeechFailure {
  const errorNumber = Number.parseInt(error?.message ?? '', 10);
  return FAILURES_BY_ERROR_NUMBER[errorNumber] ?? 'unavailable';
}

/** The recognition of one phrase. */
export class SpeechSession {
  private transcript = '';
  private volume: number | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  private readonly reportVolume = throttle((volume: number) => {
    this.listener?.onVolume(Math.min(Math.max(volume / MAX_VOLUME, 0), 1));
  }, VOLUME_INTERVAL_MS);

  constructor(
    private readonly voice: typeof Voice,
    private readonly isIos: boolean,
    /** Null once the session has ended. */
    private listener: SpeechListener | null
  ) {}

  start(languageTag: string): void {
    const { voice } = this;
    // The library reads these handlers once, in `start`.
    voice.onSpeechError = event => this.fail(getFailure(event));
    voice.onSpeechVolumeChanged = ({ value = 0 }) => {
      this.volume = value;
      this.reportVolume(value);
    };
    if (this.isIos) {
      voice.onSpeechResults = ({ value }) => this.setTranscript(value?.[0]);
      // After `stop`, the library ends with the next result, even if it is not marked as final.
      voice.onSpeechEnd = () => this.finish(this.transcript);
    } else {
      voice.onSpeechPartialResults = ({ value }) =>
        this.setTranscript(value?.[0]);
      voice.onSpeechResults = ({ value }) => this.finish(value?.[0]);
    }

    this.setTimer(NO_SPEECH_TIMEOUT_MS, () => this.fail('nothingHeard'));
    voice.start(languageTag).catch(() => this.fail('unavailable'));
  }

  /** Releases the microphone. */
  end(): void {
    if (this.listener) {
      this.listener = null;
      clearTimeout(this.timer);
      void this.voice.destroy();
    }
  }

  private setTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, delayMs);
  }

  /** Ignores empty text: iOS 18 can send the words first, and then an empty final result. */
  private setTranscript(transcript: string | undefined): void {
    if (this.listener && transcript && transcript !== this.transcript) {
      this.transcript = transcript;
      this.listener.onPartialResult(transcript);
      this.setTimer(END_OF_PHRASE_SILENCE_MS, () => this.requestFinalResult());
    }
  }

  private requestFinalResult(): void {
    this.setTimer(FINAL_RESULT_TIMEOUT_MS, () => this.fail('unavailable'));
    // Unlike Android, iOS never stops on silence by itself.
    if (this.isIos) {
      this.voice.stop().catch(() => this.fail('unavailable'));
    }
  }

  private finish(transcript: string | undefined): void {
    if (transcript) {
      this.listener?.onFinalResult(transcript);
      this.end();
    } else {
      this.fail('nothingHeard');
    }
  }

  private fail(failure: SpeechFailure): void {
    // Without the microphone permission, iOS reports no error and records zeros.
    const isMicrophoneDenied =
      failure === 'nothingHeard' && this.isIos && this.volume === 0;
    this.listener?.onFailure(isMicrophoneDenied ? 'permissionDenied' : failure);
    this.end();
  }
}
