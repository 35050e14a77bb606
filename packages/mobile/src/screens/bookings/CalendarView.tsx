import type { Booking, Car, TimeSlot } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Card } from '../../components/layout/Card';
import { LoadingState } from '../../components/LoadingState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { getWeekSlot } from '../../helpers/timeSlots';
import { useBookings } from '../../hooks/useBookings';
import { useIsOnline } from '../../hooks/useRuntime';
import { spacing } from '../../theme/theme';
import { AvailabilityRows } from './AvailabilityRows';
import { DayTimeline } from './DayTimeline';
import { MIN_WEEK_STRIP_WIDTH, WeekStrip } from './WeekStrip';

function TimelineSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width="14%" height={12} />
        <SkeletonBlock height={96} />
        <SkeletonBlock width="14%" height={12} />
        <SkeletonBlock height={140} />
      </Skeleton>
    </View>
  );
}

interface CalendarViewProps {
  car: Car;
  selectedDay: TimeSlot;
  onSelectDay: (day: TimeSlot) => void;
  onPressBooking: (booking: Booking) => void;
  /** Absent for a user who cannot book. */
  onPressHour?: (hour: TimeSlot) => void;
}

/** The week strip, which stays in place, above the scrolling timeline of one day. */
export function CalendarView({
  car,
  selectedDay,
  onSelectDay,
  onPressBooking,
  onPressHour,
}: CalendarViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const needsFullWidth = width - 2 * spacing.lg < MIN_WEEK_STRIP_WIDTH;
  const cardStyle = [styles.card, needsFullWidth && styles.fullWidthCard];
  const week = getWeekSlot(selectedDay.startAt);
  const {
    data: bookings,
    error,
    refetch,
  } = useBookings({
    carId: car.id,
    from: week.startAt,
    to: week.endAt,
  });

  return (
    <View style={styles.view}>
      {bookings && (
        <ConnectionBanner error={error} message={t('sharing.mayBeOutdated')} />
      )}
      <Card style={cardStyle}>
        <WeekStrip
          selectedDay={selectedDay}
          bookings={bookings ?? []}
          onSelectDay={onSelectDay}
        />
        {isOnline && !error && (
          <AvailabilityRows car={car} onPressBooking={onPressBooking} />
        )}
      </Card>
      <Card style={[cardStyle, styles.timeline]}>
        {bookings ? (
          <DayTimeline
            key={selectedDay.startAt}
            day={selectedDay}
            bookings={bookings}
            onPressBooking={onPressBooking}
            onPressHour={onPressHour}
            onRefresh={refetch}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.placeholder}>
            <LoadingState error={error} onRetry={refetch}>
              <TimelineSkeleton />
            </LoadingState>
          </ScrollView>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  card: { gap: 0, padding: 0 },
  fullWidthCard: { marginHorizontal: -spacing.lg },
  timeline: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  placeholder: { flexGrow: 1 },
  skeleton: { padding: spacing.lg },
});
