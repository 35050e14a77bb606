import { areSlotsOverlapping, getNewBookingRefusal } from '@fobless/shared';
import type { Booking, TimeSlot } from '@fobless/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/sheets/Sheet';
import { isTimeInSlot } from '../../helpers/dayTimeline';
import { getDaySlot, suggestSlot } from '../../helpers/timeSlots';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useAuth';
import { useBookingActions, useSuggestFreeSlot } from '../../hooks/useBookings';
import { useSelectedCar } from '../../hooks/useCars';
import { useSheet } from '../../hooks/useSheet';
import type { CarTabParamList } from '../../navigation/CarTabs';
import { spacing } from '../../theme/theme';
import { UsageView } from '../usage/UsageView';
import { BookingDetails } from './BookingDetails';
import { CalendarView } from './CalendarView';
import { NewBookingForm } from './NewBookingForm';

const SEGMENTS = ['calendar', 'usage'] as const;

export function BookingsScreen({
  navigation,
  route,
}: BottomTabScreenProps<CarTabParamList, 'Bookings'>): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const user = useUser();
  const { loadBooking } = useBookingActions();
  const suggestFreeSlot = useSuggestFreeSlot(car.id);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('calendar');
  const [selectedDay, setSelectedDay] = useState(() => getDaySlot(new Date()));
  const formSheet = useSheet<TimeSlot>();
  const detailsSheet = useSheet<Booking>();
  const canBook = getNewBookingRefusal(car.access, user.id) === null;

  function showInCalendar(booking: Booking): void {
    setSegment('calendar');
    if (
      booking.carId === car.id &&
      !areSlotsOverlapping(booking, selectedDay)
    ) {
      setSelectedDay(getDaySlot(booking.startAt));
    }
  }

  function openBooking(booking: Booking): void {
    showInCalendar(booking);
    detailsSheet.openSheet(booking);
  }

  function openForm(): void {
    formSheet.openSheet(suggestFreeSlot(selectedDay.startAt));
  }

  /** The current hour is partly over, so its form starts at the next quarter hour. */
  function bookHour(hour: TimeSlot): void {
    const now = new Date();
    formSheet.openSheet(isTimeInSlot(now, hour) ? suggestSlot(now, now) : hour);
  }

  const linkedBookingId = route.params?.bookingId;
  const openById = useAction((bookingId: string) =>
    loadBooking(bookingId).then(openBooking)
  );
  const openLinkedBooking = useEffectEvent(openById.run);
  useEffect(() => {
    if (linkedBookingId) {
      navigation.setParams({ bookingId: undefined });
      void openLinkedBooking(linkedBookingId);
    }
  }, [linkedBookingId, navigation]);

  const opensForm = route.params?.opensForm;
  const openLinkedForm = useEffectEvent(openForm);
  useEffect(() => {
    if (opensForm) {
      navigation.setParams({ opensForm: undefined });
      openLinkedForm();
    }
  }, [opensForm, navigation]);

  return (
    <>
      <ScreenHeader title={t('bookings.title')}>
        {canBook && (
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('bookings.new')}
            onPress={openForm}
          />
        )}
      </ScreenHeader>
      {car.access.role === 'owner' && (
        <View style={styles.segments}>
          <SegmentedControl
            label={t('bookings.title')}
            options={SEGMENTS.map(value => ({
              value,
              label: t(`bookings.segments.${value}`),
            }))}
            value={segment}
            onChange={setSegment}
          />
        </View>
      )}
      {segment === 'usage' ? (
        <UsageView />
      ) : (
        <CalendarView
          car={car}
          selectedDay={selectedDay}
          onSelectDay={setSelectedDay}
          onPressBooking={openBooking}
          onPressHour={canBook ? bookHour : undefined}
        />
      )}
      <Sheet {...formSheet.sheetProps}>
        {formSheet.item && (
          <NewBookingForm
            initialCar={car}
            initialSlot={formSheet.item}
            onSaved={booking => {
              formSheet.sheetProps.onClose();
              showInCalendar(booking);
            }}
          />
        )}
      </Sheet>
      <Sheet {...detailsSheet.sheetProps}>
        {detailsSheet.item && (
          <BookingDetails
            car={car}
            booking={detailsSheet.item}
            onMoved={showInCalendar}
            onClose={detailsSheet.sheetProps.onClose}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
