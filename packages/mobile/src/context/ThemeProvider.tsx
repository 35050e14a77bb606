import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useAppStore';
import { darkTheme, lightTheme } from '../theme/theme';
import { usePlatform } from './PlatformContext';
import { ThemeContext } from './ThemeContext';

/** Provides the light or dark theme, by the user's setting or else by the system's. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = usePlatform();
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => device.setAppearance(appearance), [device, appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
