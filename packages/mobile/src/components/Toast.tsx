import { SECOND_MS } from '@fobless/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeContext } from '../context/ThemeContext';
import { useCurrentToast, useShowToast } from '../hooks/useToast';
import { darkTheme, fixedColors, radii, sizes, spacing } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below the header, whose buttons must stay within reach.
const TOP_OFFSET = 80;

const STYLE_BY_OUTCOME = {
  success: { icon: CircleCheck, tone: 'success', durationMs: 3 * SECOND_MS },
  error: { icon: CircleAlert, tone: 'danger', durationMs: 8 * SECOND_MS },
} as const;

/** Shows and announces the message given to `useShowToast`. A tap hides it. */
export function Toast(): ReactNode {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timeout = setTimeout(
        () => showToast(null),
        STYLE_BY_OUTCOME[toast.outcome].durationMs
      );
      return () => clearTimeout(timeout);
    }
  }, [toast, showToast]);

  if (!toast) {
    return null;
  }
  const { icon, tone } = STYLE_BY_OUTCOME[toast.outcome];
  return (
    <ThemeContext value={darkTheme}>
      <Animated.View
        entering={FadeInUp}
        style={[styles.position, { top: insets.top + TOP_OFFSET }]}
      >
        <Touchable
          role="alert"
          onPress={() => showToast(null)}
          style={styles.toast}
        >
          <Icon icon={icon} tone={tone} />
          <Text variant="label">{toast.text}</Text>
        </Touchable>
      </Animated.View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: fixedColors.toastBorder,
    borderRadius: radii.sheet,
    boxShadow: `0 6px 20px ${fixedColors.toastShadow}`,
    backgroundColor: darkTheme.colors.surfaceMuted,
  },
});
