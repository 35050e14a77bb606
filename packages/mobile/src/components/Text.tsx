import { addAddressBreaks } from '@fobless/shared';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_TEXT_SCALE, typography } from '../theme/theme';
import type { Tone } from '../theme/theme';

// Titles are large already, and at 200% a long word would not fit a phone's width.
const MAX_SCALES_BY_VARIANT: Partial<Record<keyof typeof typography, number>> =
  { title: 1.3, heading: 1.7 };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** `neutral` is the secondary text colour. Without a tone, text has the main one. */
  tone?: Tone;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  isCentered,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES_BY_VARIANT[variant] ?? MAX_TEXT_SCALE}
      {...props}
      style={[
        typography[variant],
        styles.text,
        { color: tone ? tones[tone].foreground : colors.text },
        isCentered && styles.centered,
        style,
      ]}
    >
      {typeof children === 'string' ? addAddressBreaks(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
