import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/theme';
import { SheetBackdrop } from './SheetBackdrop';

export const SHEET_ANIMATION = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

export interface SheetProps {
  isOpen: boolean;
  /** Called for a swipe down, a tap on the backdrop and Android's back button. */
  onClose: () => void;
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const FULL_HEIGHT_PROPS = { snapPoints: ['100%'], enableDynamicSizing: false };

interface SheetLayoutProps extends SheetProps, PropsWithChildren {
  /** Fills the screen. The content brings its own scrolling list and bottom inset. */
  isFullHeight?: boolean;
}

/** A modal bottom sheet that is as tall as its content, and scrolls if that does not fit. */
export function Sheet({
  isOpen,
  onClose,
  isFullHeight,
  children,
}: SheetLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The modal loses a `present` or `dismiss` during a transition, so each waits for its end.
  const [phase, setPhase] = useState<'closed' | 'moving' | 'open'>('closed');
  const isClosedByUser = useRef(true);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen && phase === 'closed') {
      Keyboard.dismiss();
      isClosedByUser.current = true;
      modalRef.current?.present();
      setPhase('moving');
    } else if (!isOpen && phase === 'open') {
      isClosedByUser.current = false;
      modalRef.current?.dismiss();
      setPhase('moving');
    }
  }, [isOpen, phase]);

  useEffect(() => {
    if (isOpen && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          requestClose();
          return true;
        }
      );
      return () => subscription.remove();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    if (isClosedByUser.current) {
      onClose();
    }
    setPhase('closed');
  }

  const content = (
    <View
      aria-hidden={!isOpen}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        !isOpen && styles.inert,
        isFullHeight
          ? styles.fullHeight
          : { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      {...(isFullHeight && FULL_HEIGHT_PROPS)}
      ref={modalRef}
      onChange={index => {
        if (index === 0) {
          setPhase('open');
        }
      }}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top}
      animationConfigs={SHEET_ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessibility element, which hides its buttons.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  fullHeight: { flex: 1 },
  inert: { pointerEvents: 'none' },
  content: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.sm },
});
