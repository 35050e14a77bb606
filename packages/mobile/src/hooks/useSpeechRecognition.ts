import { getLanguageTag } from '@fobless/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import type { SpeechFailure } from '../platform/SpeechRecognizer';
import { useIsForeground } from './useRuntime';
import { useLocaleSetting } from './useSettings';

export interface SpeechRecognitionOptions {
  isEnabled: boolean;
  onFinalResult: (transcript: string) => void;
  onFailure: (failure: SpeechFailure) => void;
}

interface SpeechRecognition {
  partialTranscript: string;
  /** From 0 to 1. */
  volume: number;
}

/** Asks for the microphone, and listens for one phrase in the app's language. */
export function useSpeechRecognition({
  isEnabled,
  onFinalResult,
  onFailure,
}: SpeechRecognitionOptions): SpeechRecognition {
  const { speechRecognizer, device } = usePlatform();
  const [locale] = useLocaleSetting();
  const isForeground = useIsForeground();
  const [hasAccess, setHasAccess] = useState(false);
  const [partialTranscript, setPartialTranscript] = useState('');
  const [volume, setVolume] = useState(0);
  const reportFinalResult = useEffectEvent(onFinalResult);
  const reportFailure = useEffectEvent(onFailure);

  // A step of its own, because Android's permission dialog puts the app in the background.
  useEffect(() => {
    void speechRecognizer
      .requestAccess()
      .then(failure => (failure ? reportFailure(failure) : setHasAccess(true)));
  }, [speechRecognizer]);

  useEffect(() => {
    if (!isEnabled || !hasAccess) {
      return;
    }
    // The microphone must not reopen by itself when the app returns.
    if (!isForeground) {
      reportFailure('nothingHeard');
      return;
    }
    const languageTag = getLanguageTag(locale, device.getLanguageTags());
    return speechRecognizer.startListening(languageTag, {
      onVolume: setVolume,
      onPartialResult: setPartialTranscript,
      onFinalResult: transcript => reportFinalResult(transcript),
      onFailure: failure => reportFailure(failure),
    });
  }, [speechRecognizer, device, locale, isEnabled, hasAccess, isForeground]);

  return { partialTranscript, volume };
}
