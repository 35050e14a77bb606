import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_TEXT_SCALE, radii, sizes, typography } from '../theme/theme';
import type { Tone } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** Without a tone or a colour, the icon has the main text colour. */
  tone?: Tone;
  color?: string;
}

/** A decorative icon. The text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = sizes.icon,
  tone,
  color,
}: IconProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={color ?? (tone ? tones[tone].foreground : colors.text)}
      />
    </View>
  );
});

/** An icon that is level with the first line of the caption beside it, at any text size. */
export function CaptionIcon(props: IconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const height =
    typography.caption.lineHeight * Math.min(fontScale, MAX_TEXT_SCALE);
  return (
    <View style={[styles.centered, { height }]}>
      <Icon {...props} />
    </View>
  );
}

const TILE_ICON_SIZES = { square: 19, circle: 22, largeCircle: 32 };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  shape?: keyof typeof TILE_ICON_SIZES;
}

/** An icon on its tone's soft background. */
export const IconTile = memo(function IconTile({
  icon,
  tone = 'neutral',
  shape = 'square',
}: IconTileProps): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.centered,
        styles[shape],
        { backgroundColor: tones[tone].background },
      ]}
    >
      <Icon icon={icon} size={TILE_ICON_SIZES[shape]} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 36, height: 36, borderRadius: 10 },
  circle: { width: 52, height: 52, borderRadius: radii.pill },
  largeCircle: { width: 72, height: 72, borderRadius: radii.pill },
});
