// The app's design tokens. LOOK.md says how they are used.
import { darkColors, lightColors } from '@fobless/shared';
import type { CarColor, ThemeColors } from '@fobless/shared';
import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { control: 12, card: 16, sheet: 22, pill: 999 };
export const sizes = {
  touchTarget: 44,
  button: 50,
  icon: 20,
  smallIcon: 15,
  fieldBorder: 1.5,
};
export const opacities = { pressed: 0.6, disabled: 0.45 };
export const MOTION_DURATION_MS = 280;
export const MAX_TEXT_SCALE = 2;

export const typography = {
  title: {
    fontSize: 30,
    lineHeight: 37,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** For each tone, a pair of colours with a contrast of at least 4.5. */
  tones: Record<Tone, { foreground: string; background: string }>;
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    tones: {
      neutral: {
        foreground: colors.textSecondary,
        background: colors.surfaceMuted,
      },
      primary: { foreground: colors.primary, background: colors.primarySoft },
      success: { foreground: colors.success, background: colors.successSoft },
      warning: { foreground: colors.warning, background: colors.warningSoft },
      danger: { foreground: colors.danger, background: colors.dangerSoft },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

/** Colours that are the same in light and dark. */
export const fixedColors = {
  white: '#FFFFFF',
  scrim: '#00000080',
  carCardCenter: '#2A3444',
  carCardEdge: '#10141B',
  carCardTrack: '#3D4450',
  darkSegment: '#4A5261',
  swatchBorder: '#80889666',
  toastBorder: '#4A5261',
  toastShadow: '#00000052',
  plateBand: '#1646B8',
  plateBorder: '#C9CED6',
};

export const paintColors: Record<CarColor, string> = {
  white: '#DDE3EC',
  silver: '#A5ADB9',
  grey: '#5F6875',
  black: '#23272F',
  blue: '#2565CF',
  red: '#C4262E',
  green: '#23794F',
  yellow: '#E3AE22',
};
