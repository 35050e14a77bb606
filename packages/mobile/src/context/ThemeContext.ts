import { createContext, useContext } from 'react';
import { lightTheme } from '../theme/theme';
import type { Theme } from '../theme/theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
