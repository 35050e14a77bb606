import type { PropsWithChildren, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider as NativeSafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Metrics } from 'react-native-safe-area-context';

const { width, height } = Dimensions.get('window');

const METRICS_WITHOUT_WINDOW: Metrics = {
  frame: { x: 0, y: 0, width, height },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/**
 * Without `initialMetrics`, the library renders no children until it has measured a window.
 * There is none when iOS launches the app in the background for driver recognition.
 */
export function SafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  return (
    <NativeSafeAreaProvider
      initialMetrics={initialWindowMetrics ?? METRICS_WITHOUT_WINDOW}
    >
      {children}
    </NativeSafeAreaProvider>
  );
}
