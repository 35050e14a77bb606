import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type {
  InitialState,
  Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { Toast } from '../components/Toast';
import { useTheme } from '../context/ThemeContext';
import { useAppLinks } from '../hooks/useAppLinks';
import { useIsSignedIn, useSignOutRetries } from '../hooks/useAuth';
import { useSelectedCarId } from '../hooks/useCars';
import { useCompanionCredentials } from '../hooks/useCompanion';
import { useRuntimeTracking } from '../hooks/useRuntime';
import type { Theme } from '../theme/theme';
import { RootStack } from './RootStack';
import { SessionLayer } from './SessionLayer';

interface AppNavigatorProps {
  /** Applies only if a car is selected. */
  initialState?: InitialState;
}

// Starting on the last car's dashboard puts Unlock one tap from launch.
const DASHBOARD_STATE = {
  index: 1,
  routes: [{ name: 'CarList' }, { name: 'CarTabs' }],
};

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** What stands beside the screens and may navigate, so it mounts once the navigator is ready. */
function AppLayer(): ReactNode {
  useAppLinks();
  useCompanionCredentials();
  useSignOutRetries();
  return useIsSignedIn() && <SessionLayer />;
}

export function AppNavigator({
  initialState = DASHBOARD_STATE,
}: AppNavigatorProps): ReactNode {
  useRuntimeTracking();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const selectedCarId = useSelectedCarId();
  const [startState] = useState(selectedCarId ? initialState : undefined);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={startState}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <RootStack />
        {isReady && <AppLayer />}
      </BottomSheetModalProvider>
      <Toast />
    </NavigationContainer>
  );
}
