import { getPersonColor } from '@fobless/shared';
import type { Theme } from './theme';

const LIGHT_FILL_ALPHA_HEX = '1F';
const DARK_FILL_ALPHA_HEX = '40';

/** Returns the holder's colour, and a tint of it on which both text colours are readable. */
export function getBookingColors(
  displayName: string | null,
  { isDark, colors }: Theme
): { accent: string; fill: string } {
  if (displayName === null) {
    return { accent: colors.textSecondary, fill: colors.surfaceMuted };
  }
  const accent = getPersonColor(displayName);
  return {
    accent,
    fill: accent + (isDark ? DARK_FILL_ALPHA_HEX : LIGHT_FILL_ALPHA_HEX),
  };
}
