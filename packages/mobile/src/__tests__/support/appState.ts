import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Reports `state` to the running app, through the mock in React Native's Jest preset. */
export async function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  await act(async () => listener(state));
}
