import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { fixedColors } from '../../theme/theme';

/** Unlike the library's backdrop, which detects a tap gesture, this one is an ordinary button. */
export function SheetBackdrop({
  animatedIndex,
}: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  // The index is -1 for a closed sheet and 0 for an open one.
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.dismiss')}
        onPress={() => close()}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: fixedColors.scrim },
});
