import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SHEET_ANIMATION,
  SheetBackground,
  SheetHandle,
} from '../../components/sheets/Sheet';
import { mapShadows } from '../../theme/map';
import { radii, spacing } from '../../theme/theme';

const HANDLE_HEIGHT = 21;
/** Leaves the handle and the heading in view. */
const COLLAPSED_SNAP_POINTS = [82];
/** The sheet adds the height of its content as a second snap point. */
const EXPANDED_INDEX = 1;
const MAX_WINDOW_SHARE = 0.58;

interface MapSheetProps extends PropsWithChildren {
  /** Called with the height of the expanded sheet. */
  onHeightChange: (height: number) => void;
}

/** The sheet over the map. It can be pulled down to its heading, and never closes. */
export function MapSheet({
  onHeightChange,
  children,
}: MapSheetProps): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  return (
    <BottomSheet
      index={EXPANDED_INDEX}
      snapPoints={COLLAPSED_SNAP_POINTS}
      animateOnMount={false}
      maxDynamicContentSize={maxHeight}
      animationConfigs={SHEET_ANIMATION}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={styles.sheet}
      // By default the sheet is one accessibility element, which hides its buttons.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View
          style={styles.content}
          onLayout={({ nativeEvent: { layout } }) =>
            onHeightChange(Math.min(maxHeight, layout.height + HANDLE_HEIGHT))
          }
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radii.sheet, boxShadow: mapShadows.sheet },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
