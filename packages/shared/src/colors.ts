// The colour tokens of the app, the portal and mail. LOOK.md describes their use.
export const lightColors = {
  background: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECF1',
  text: '#0E1116',
  textSecondary: '#5B6270',
  border: '#E1E4EA',
  primary: '#0A5FE0',
  onPrimary: '#FFFFFF',
  primarySoft: '#E5EFFF',
  success: '#12753A',
  successSoft: '#E1F5E8',
  warning: '#8F5400',
  warningSoft: '#FFF1D6',
  danger: '#C42118',
  dangerSoft: '#FDE8E6',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#0B0D11',
  surface: '#181B21',
  surfaceMuted: '#252A33',
  text: '#F5F7FA',
  textSecondary: '#9FA7B5',
  border: '#2A2F38',
  primary: '#5AA2FF',
  onPrimary: '#06101F',
  primarySoft: '#14284A',
  success: '#4CD680',
  successSoft: '#10301D',
  warning: '#FFBE45',
  warningSoft: '#382A0C',
  danger: '#FF7A70',
  dangerSoft: '#3D1714',
};
