import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = { top: 54, right: 0, bottom: 30, left: 0 };

/** The safe area of a phone with a status bar and a home indicator. */
export function FixedSafeAreaProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
