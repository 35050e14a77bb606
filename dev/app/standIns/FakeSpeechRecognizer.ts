import type { Unsubscribe } from '@fobless/mobile/src/platform/PlatformServices';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
} from '@fobless/mobile/src/platform/SpeechRecognizer';
import { PhoneSwitch } from './PhoneSwitch';
import type { PhoneStorage } from './PhoneSwitch';

const SPEAKING_VOLUME = 0.8;

/** Hears the text that the panel or a test gives it. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly switches;
  private listener: SpeechListener | null = null;

  constructor(storage: PhoneStorage) {
    this.switches = {
      microphone: new PhoneSwitch('Microphone allowed', storage),
      speechRecognition: new PhoneSwitch('Speech recognition', storage),
    };
  }

  get isListening(): boolean {
    return this.listener !== null;
  }

  requestAccess(): Promise<SpeechFailure | null> {
    const { microphone, speechRecognition } = this.switches;
    if (!speechRecognition.isOn) {
      return Promise.resolve('unavailable');
    }
    return Promise.resolve(microphone.isOn ? null : 'permissionDenied');
  }

  startListening(_languageTag: string, listener: SpeechListener): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  emitPartialResult(transcript: string): void {
    this.listener?.onVolume(SPEAKING_VOLUME);
    this.listener?.onPartialResult(transcript);
  }

  /** An empty `transcript` stands for silence. */
  emitFinalResult(transcript: string): void {
    if (transcript) {
      this.listener?.onFinalResult(transcript);
    } else {
      this.listener?.onFailure('nothingHeard');
    }
    this.listener = null;
  }
}
