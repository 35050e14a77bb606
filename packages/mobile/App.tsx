import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import type { BuildConfig } from './src/config/BuildConfig';
import { LanguageProvider } from './src/context/LanguageProvider';
import { PlatformContext } from './src/context/PlatformContext';
import { ThemeProvider } from './src/context/ThemeProvider';
import { useForegroundPushes } from './src/hooks/useForegroundPushes';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { PlatformServices } from './src/platform/PlatformServices';
import { RecoveryScreen } from './src/screens/recovery/RecoveryScreen';
import { createAppStore } from './src/store/createAppStore';

interface AppProps {
  platform: PlatformServices;
  buildConfig: BuildConfig;
  /** The screens to start on, in place of the last car's dashboard. */
  initialNavigationState?: InitialState;
}

/** Mounted outside the error boundary, so that an alarm also shows over the recovery screen. */
function ForegroundPushes(): null {
  useForegroundPushes();
  return null;
}

export function App({
  platform,
  buildConfig,
  initialNavigationState,
}: AppProps): ReactNode {
  const [{ store, persistor }] = useState(() =>
    createAppStore(platform, buildConfig)
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <PlatformContext value={platform}>
        <platform.SafeAreaProvider>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <ForegroundPushes />
              <LanguageProvider>
                <ThemeProvider>
                  <ErrorBoundary
                    Fallback={RecoveryScreen}
                    onError={error => platform.crashReporter.recordError(error)}
                  >
                    <AppNavigator initialState={initialNavigationState} />
                  </ErrorBoundary>
                </ThemeProvider>
              </LanguageProvider>
            </PersistGate>
          </StoreProvider>
        </platform.SafeAreaProvider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
