import { getBookingState, joinDetails } from '@fobless/shared';
import type { TimeSlot } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { getHolderName } from '../../helpers/bookingTexts';
import type { TimelineBlock } from '../../helpers/dayTimeline';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { getBookingColors } from '../../theme/bookingColors';
import { sizes, spacing } from '../../theme/theme';

// The height, in hours, of a label that has wrapped to three lines.
const LABEL_LENGTH = 1.5;
// Below this length, in hours, the name and the times share one line.
const MIN_TWO_LINE_LENGTH = 0.9;
const BLOCK_RADIUS = 8;

interface BookingBlockProps {
  block: TimelineBlock;
  day: TimeSlot;
  hourHeight: number;
  /** How far the top of the day has scrolled out of view. */
  scrollOffset: SharedValue<number>;
  now: Date;
  onPress: () => void;
}

/** One booking on the timeline. Its label stays in view while any of the block does. */
export function BookingBlock({
  block: { booking, offset, length },
  day,
  hourHeight,
  scrollOffset,
  now,
  onPress,
}: BookingBlockProps): ReactNode {
  const { t } = useTranslation();
  const { formatSlotOnDay } = useSlotFormat();
  const theme = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { accent, fill } = getBookingColors(booking.displayName, theme);
  const state = getBookingState(booking, now);
  const isCancelled = state === 'cancelled';
  const isOver = isCancelled || state === 'finished';
  const isOutlined = isCancelled || state === 'requested';
  const isOneLine = length < MIN_TWO_LINE_LENGTH;
  const top = offset * hourHeight;
  const height = length * hourHeight;
  const maxLabelShift = Math.max(0, length - LABEL_LENGTH) * hourHeight;
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: clamp(scrollOffset.get() - top, 0, maxLabelShift) },
    ],
  }));
  const name = getHolderName(t, booking);
  const slotText = formatSlotOnDay(booking, day.startAt);
  const details = joinDetails(
    !isCancelled && slotText,
    booking.isRental && t('bookings.rental'),
    t(`bookings.states.${state}`)
  );

  return (
    <Touchable
      aria-label={joinDetails(name, details)}
      hitSlop={Math.max(0, (sizes.touchTarget - height) / 2)}
      onPress={onPress}
      style={[
        styles.frame,
        isCancelled && styles.cancelledFrame,
        { top, height },
      ]}
    >
      <View style={[styles.block, { backgroundColor: theme.colors.surface }]}>
        <View
          style={[
            StyleSheet.absoluteFill,
            isOutlined
              ? styles.outline
              : [styles.fill, { backgroundColor: fill }],
            { borderColor: isCancelled ? theme.colors.textSecondary : accent },
            isOver && styles.faded,
          ]}
        />
        <Animated.View
          style={[styles.label, isOneLine && styles.oneLineLabel, labelStyle]}
        >
          <Text
            variant="label"
            tone={isOver ? 'neutral' : undefined}
            numberOfLines={1}
            style={isCancelled && styles.cancelledName}
          >
            {name}
          </Text>
          {!(isOneLine && isNarrow) && (
            <Text
              variant="caption"
              tone="neutral"
              numberOfLines={length < LABEL_LENGTH ? 1 : 2}
              style={isOneLine && styles.oneLineDetails}
            >
              {isOneLine && !isCancelled ? slotText : details}
            </Text>
          )}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingTop: 2,
    paddingBottom: 1,
  },
  // Leaves half of each hour free, so that a tap can book it again.
  cancelledFrame: { left: '50%' },
  block: { flex: 1, overflow: 'hidden', borderRadius: BLOCK_RADIUS },
  fill: { borderLeftWidth: 4 },
  outline: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: BLOCK_RADIUS,
  },
  faded: { opacity: 0.5 },
  label: { paddingTop: 7, paddingLeft: 14, paddingRight: spacing.sm },
  oneLineLabel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 0,
  },
  oneLineDetails: { flex: 1 },
  cancelledName: { textDecorationLine: 'line-through' },
});
