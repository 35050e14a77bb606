import Voice from '@react-native-voice/voice';
import { PermissionsAndroid, Platform } from 'react-native';
import type { SpeechFailure, SpeechRecognizer } from '../SpeechRecognizer';
import { SpeechSession } from './SpeechSession';

const isIos = Platform.OS === 'ios';

/** On iOS, `isAvailable` asks for the speech recognition permission and returns the answer. */
async function requestIosAccess(): Promise<SpeechFailure | null> {
  return (await Voice.isAvailable()) ? null : 'permissionDenied';
}

async function requestAndroidAccess(): Promise<SpeechFailure | null> {
  if (!(await Voice.isAvailable())) {
    return 'unavailable';
  }
  const result = await PermissionsAndroid.request(
    'android.permission.RECORD_AUDIO'
  );
  return result === 'granted' ? null : 'permissionDenied';
}

export const speechRecognizer: SpeechRecognizer = {
  requestAccess: () =>
    (isIos ? requestIosAccess() : requestAndroidAccess()).catch(
      () => 'unavailable'
    ),

  startListening(languageTag, listener) {
    const session = new SpeechSession(Voice, isIos, listener);
    session.start(languageTag);
    return () => session.end();
  },
};
