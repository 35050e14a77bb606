// Whether the phone is online and the app is in the foreground.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { api } from '../store/api';
import { useAppSelector, useAppStore } from './useAppStore';

const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

export function useIsOnline(): boolean {
  return useAppSelector(state => state.runtime.isOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector(state => state.runtime.isForeground);
}

/**
 * Reports both to the store, which pauses polling in the background and refetches
 * on return. It reports only changes, because each report refetches every query.
 */
export function useRuntimeTracking(): void {
  const store = useAppStore();
  const { connectivity } = usePlatform();

  useEffect(
    () =>
      // The listener is also called when only the signal strength changes.
      connectivity.subscribe(isOnline => {
        if (isOnline !== store.getState().runtime.isOnline) {
          store.dispatch(isOnline ? onOnline() : onOffline());
        }
      }),
    [connectivity, store]
  );

  useEffect(() => {
    // iOS is `inactive` under a system dialog, and on its way to the background.
    function reportAppState(appState: AppStateStatus): void {
      const isForeground = appState !== 'background';
      if (isForeground !== store.getState().runtime.isForeground) {
        store.dispatch(isForeground ? onFocus() : onFocusLost());
      }
    }
    // The system can launch the app in the background, for a Bluetooth event for example.
    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportAppState);
    return () => subscription.remove();
  }, [store]);
}
