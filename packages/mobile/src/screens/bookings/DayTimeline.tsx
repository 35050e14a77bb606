import type { Booking, TimeSlot } from '@fobless/shared';
import { useRef } from 'react';
import type { ComponentRef, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import {
  getFocusOffset,
  getHourOffset,
  isTimeInSlot,
  listDayHours,
  listTimelineBlocks,
} from '../../helpers/dayTimeline';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { radii, spacing } from '../../theme/theme';
import { BookingBlock } from './BookingBlock';

const HOUR_HEIGHT = 54;
const TOP_PADDING = spacing.xl;
const NOW_DOT_SIZE = 10;

interface HourRowProps {
  hour: TimeSlot;
  height: number;
  /** Absent for an hour that cannot be booked. */
  onPress?: (hour: TimeSlot) => void;
}

function HourRow({ hour, height, onPress }: HourRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { colors } = useTheme();
  const style = [styles.hour, { height, borderColor: colors.border }];
  return onPress ? (
    <Pressable
      role="button"
      aria-label={t('bookings.bookFrom', { time: formatTime(hour.startAt) })}
      onPress={() => onPress(hour)}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: colors.primarySoft },
      ]}
    />
  ) : (
    <View style={style} />
  );
}

function NowLine({ top }: { top: number }): ReactNode {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.danger };
  return (
    <View style={[styles.now, { top: top - NOW_DOT_SIZE / 2 }]}>
      <View style={[styles.nowDot, fillStyle]} />
      <View style={[styles.nowLine, fillStyle]} />
    </View>
  );
}

interface DayTimelineProps {
  day: TimeSlot;
  /** Sorted by start. Those of other days are ignored. */
  bookings: Booking[];
  onPressBooking: (booking: Booking) => void;
  /** Absent for a user who cannot book. */
  onPressHour?: (hour: TimeSlot) => void;
  onRefresh: () => Promise<unknown>;
}

/** The hours of one day with its bookings. It opens at the current time, or at the first booking. */
export function DayTimeline({
  day,
  bookings,
  onPressBooking,
  onPressHour,
  onRefresh,
}: DayTimelineProps): ReactNode {
  const { formatTime } = useFormat();
  const now = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const hourHeight = HOUR_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const scrollViewRef = useRef<ComponentRef<typeof Animated.ScrollView>>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y - TOP_PADDING);
  });
  const hours = listDayHours(day);
  const blocks = listTimelineBlocks(day, bookings);

  function scrollToFocus(): void {
    const firstVisibleHour = Math.max(
      0,
      Math.floor(getFocusOffset(day, blocks, now)) - 1
    );
    scrollViewRef.current?.scrollTo({
      y: firstVisibleHour * hourHeight,
      animated: false,
    });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onScroll={handleScroll}
      onContentSizeChange={scrollToFocus}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    >
      <View aria-hidden style={{ marginTop: -hourHeight / 2 }}>
        {hours.map(({ startAt }) => (
          <View
            key={startAt}
            style={[styles.hourLabel, { height: hourHeight }]}
          >
            <Text variant="caption" tone="neutral">
              {formatTime(startAt)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.grid}>
        {hours.map(hour => (
          <HourRow
            key={hour.startAt}
            hour={hour}
            height={hourHeight}
            onPress={new Date(hour.endAt) > now ? onPressHour : undefined}
          />
        ))}
        {blocks.map(block => (
          <BookingBlock
            key={block.booking.id}
            block={block}
            day={day}
            hourHeight={hourHeight}
            scrollOffset={scrollOffset}
            now={now}
            onPress={() => onPressBooking(block.booking)}
          />
        ))}
        {isTimeInSlot(now, day) && (
          <NowLine top={getHourOffset(day, now) * hourHeight} />
        )}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: TOP_PADDING,
    paddingRight: spacing.md,
  },
  hourLabel: { alignItems: 'flex-end', justifyContent: 'center' },
  grid: { flex: 1 },
  hour: { borderTopWidth: 1 },
  now: {
    position: 'absolute',
    left: -NOW_DOT_SIZE + 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: radii.pill,
  },
  nowLine: { flex: 1, height: 1.5 },
});
