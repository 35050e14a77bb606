// The events are those in the library's Voice.m and VoiceModule.java.
import { SpeechSession } from '../SpeechSession';

function startSession({ isIos }) {
  const voice = {
    start: jest.fn().mockResolvedValue(),
    stop: jest.fn().mockResolvedValue(),
    destroy: jest.fn().mockResolvedValue(),
  };
  const outcomes = [];
  const volumes = [];
  const session = new SpeechSession(voice, isIos, {
    onVolume: volume => volumes.push(volume),
    onPartialResult: () => undefined,
    onFinalResult: transcript => outcomes.push({ transcript }),
    onFailure: failure => outcomes.push({ failure }),
  });
  session.start('en-GB');
  return { session, voice, outcomes, volumes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SpeechSession on iOS', () => {
  it('reports only the last result before the end', () => {
    const { voice, outcomes } = startSession({ isIos: true });

    voice.onSpeechResults({ value: ['Unlock'] });
    voice.onSpeechResults({ value: ['Unlock the trunk'] });
    voice.onSpeechEnd();

    expect(outcomes).toEqual([{ transcript: 'Unlock the trunk' }]);
  });

  it('reports the last words when the final result is empty', () => {
    const { voice, outcomes } = startSession({ isIos: true });
    voice.onSpeechResults({ value: ['Lock my car'] });

    voice.onSpeechResults({ value: [''] });
    voice.onSpeechEnd();

    expect(outcomes).toEqual([{ transcript: 'Lock my car' }]);
  });

  it('stops the recognition after 1.5 s without new words', () => {
    const { voice } = startSession({ isIos: true });
    voice.onSpeechResults({ value: ['Unlock'] });

    jest.advanceTimersByTime(1500);

    expect(voice.stop).toHaveBeenCalledTimes(1);
  });

  it('fails if no final result follows a partial one', () => {
    const { voice, outcomes } = startSession({ isIos: true });
    voice.onSpeechResults({ value: ['Unlock'] });

    jest.runAllTimers();

    expect(outcomes).toEqual([{ failure: 'unavailable' }]);
  });

  it.each([
    [0.4, 'nothingHeard'],
    [0, 'permissionDenied'],
  ])('reports no speech at volume %d as %s', (value, failure) => {
    const { voice, outcomes } = startSession({ isIos: true });
    voice.onSpeechVolumeChanged({ value });

    jest.runAllTimers();

    expect(outcomes).toEqual([{ failure }]);
  });
});

describe('SpeechSession on Android', () => {
  it('reports only the most likely alternative', () => {
    const { voice, outcomes } = startSession({ isIos: false });

    voice.onSpeechPartialResults({ value: ['lock'] });
    voice.onSpeechResults({ value: ['unlock my car', 'lock my car'] });

    expect(outcomes).toEqual([{ transcript: 'unlock my car' }]);
  });

  it.each([
    ['7/No match', 'nothingHeard'],
    ['9/Insufficient permissions', 'permissionDenied'],
    ['2/Network error', 'unavailable'],
  ])('reports the error "%s" as %s', (message, failure) => {
    const { voice, outcomes } = startSession({ isIos: false });

    voice.onSpeechError({ error: { message } });

    expect(outcomes).toEqual([{ failure }]);
  });

  it('releases the microphone after the result', () => {
    const { voice } = startSession({ isIos: false });

    voice.onSpeechResults({ value: ['lock'] });

    expect(voice.destroy).toHaveBeenCalledTimes(1);
  });

  it('ignores a result that arrives after the end', () => {
    const { session, voice, outcomes } = startSession({ isIos: false });
    session.end();

    voice.onSpeechResults({ value: ['unlock'] });

    expect(outcomes).toEqual([]);
  });

  it('reports the first and the last volume of a burst, from 0 to 1', () => {
    const { voice, volumes } = startSession({ isIos: false });

    [-2, 3, 6, 12].forEach(value => voice.onSpeechVolumeChanged({ value }));
    jest.advanceTimersByTime(100);

    expect(volumes).toEqual([0, 1]);
  });
});
