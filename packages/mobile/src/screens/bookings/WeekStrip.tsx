import {
  areSlotsOverlapping,
  capitalizeText,
  joinDetails,
} from '@fobless/shared';
import type { Booking, TimeSlot } from '@fobless/shared';
import { addWeeks } from 'date-fns/addWeeks';
import { getDate } from 'date-fns/getDate';
import { isToday } from 'date-fns/isToday';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import {
  DAYS_PER_WEEK,
  getDaySlot,
  listWeekDays,
} from '../../helpers/timeSlots';
import { getBookingColors } from '../../theme/bookingColors';
import { radii, sizes, spacing } from '../../theme/theme';

// Seven columns must fit the narrowest phone.
const MAX_TEXT_SCALE = 1.2;
const MAX_DOT_COUNT = 3;

/** Below this width, a day is narrower than a touch target. */
export const MIN_WEEK_STRIP_WIDTH =
  DAYS_PER_WEEK * sizes.touchTarget + 2 * spacing.xs;

interface DayButtonProps {
  day: TimeSlot;
  bookings: Booking[];
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({
  day,
  bookings,
  isSelected,
  onPress,
}: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTimeParts } = useFormat();
  const theme = useTheme();
  const { colors } = theme;
  const isCurrentDay = isToday(day.startAt);
  const dayBookings = bookings.filter(
    booking =>
      booking.state !== 'cancelled' && areSlotsOverlapping(booking, day)
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDay(day.startAt),
        dayBookings.length > 0 &&
          t('bookings.count', { count: dayBookings.length })
      )}
      onPress={onPress}
      style={styles.day}
    >
      <Text
        variant="caption"
        tone="neutral"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {capitalizeText(
          formatTimeParts(day.startAt, { weekday: 'short' })
        ).replace('.', '')}
      </Text>
      <View
        style={[
          styles.circle,
          isCurrentDay && { backgroundColor: colors.primarySoft },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <Text
          variant="bodyStrong"
          tone={isCurrentDay ? 'primary' : undefined}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={isSelected && { color: colors.onPrimary }}
        >
          {getDate(day.startAt)}
        </Text>
      </View>
      <View style={styles.dots}>
        {dayBookings.slice(0, MAX_DOT_COUNT).map(({ id, displayName }) => (
          <View
            key={id}
            style={[
              styles.dot,
              { backgroundColor: getBookingColors(displayName, theme).accent },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

interface WeekStripProps {
  selectedDay: TimeSlot;
  bookings: Booking[];
  onSelectDay: (day: TimeSlot) => void;
}

/** The week of `selectedDay`, with a dot in the holder's colour for each booking. */
export function WeekStrip({
  selectedDay,
  bookings,
  onSelectDay,
}: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();

  function moveByWeeks(weekCount: number): void {
    onSelectDay(getDaySlot(addWeeks(selectedDay.startAt, weekCount)));
  }

  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.month}
        >
          {formatMonth(selectedDay.startAt)}
        </Text>
        {!isToday(selectedDay.startAt) && (
          <LinkButton
            label={t('common.today')}
            onPress={() => onSelectDay(getDaySlot(new Date()))}
          />
        )}
        <IconButton
          variant="link"
          icon={ChevronLeft}
          label={t('bookings.previousWeek')}
          onPress={() => moveByWeeks(-1)}
        />
        <IconButton
          variant="link"
          icon={ChevronRight}
          label={t('bookings.nextWeek')}
          onPress={() => moveByWeeks(1)}
        />
      </View>
      <View role="radiogroup" style={styles.days}>
        {listWeekDays(selectedDay.startAt).map(day => (
          <DayButton
            key={day.startAt}
            day={day}
            bookings={bookings}
            isSelected={day.startAt === selectedDay.startAt}
            onPress={() => onSelectDay(day)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  month: { flex: 1 },
  days: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingBottom: spacing.sm },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { flexDirection: 'row', gap: 3, height: 5 },
  dot: { width: 5, borderRadius: radii.pill },
});
