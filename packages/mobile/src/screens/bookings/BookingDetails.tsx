import {
  getBookingRefusal,
  getBookingState,
  joinDetails,
} from '@fobless/shared';
import type { Booking, BookingAction, Car, TimeSlot } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { BOOKING_STATE_TONES, getHolderName } from '../../helpers/bookingTexts';
import { getSlotDurationMs } from '../../helpers/timeSlots';
import { useBookingActions, useLatestBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { useSheet } from '../../hooks/useSheet';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { useShowToast } from '../../hooks/useToast';
import { AnswerButtons } from '../sharing/AnswerButtons';
import { PersonHeading } from '../sharing/PersonHeading';
import { EndBookingButton } from './EndBookingButton';
import { SlotForm } from './SlotForm';

interface BookingDetailsProps {
  car: Car;
  booking: Booking;
  onMoved: (booking: Booking) => void;
  onClose: () => void;
}

function MoveBookingButton({
  booking,
  onMoved,
}: Pick<BookingDetailsProps, 'booking' | 'onMoved'>): ReactNode {
  const { t } = useTranslation();
  const { updateBooking } = useBookingActions();
  const sheet = useSheet();

  async function moveBooking(slot: TimeSlot): Promise<void> {
    onMoved(await updateBooking(booking.id, slot));
    sheet.sheetProps.onClose();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('bookings.move')}
        onPress={sheet.openSheet}
      />
      <Sheet {...sheet.sheetProps}>
        <SlotForm
          title={t('bookings.move')}
          carId={booking.carId}
          initialSlot={booking}
          submitLabel={t('common.save')}
          onSubmit={moveBooking}
        />
      </Sheet>
    </>
  );
}

/** The content of a booking's sheet, with each action that the user may take. */
export function BookingDetails({
  car,
  booking: openedBooking,
  onMoved,
  onClose,
}: BookingDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayTime, formatTimeSpan } = useSlotFormat();
  const { updateBooking } = useBookingActions();
  const booking = useLatestBooking(openedBooking);
  const now = useNow();
  const showToast = useShowToast();
  const state = getBookingState(booking, now);
  const hasRentalScreen = booking.isRental && car.access.role !== 'driver';

  function isAllowed(action: BookingAction): boolean {
    return getBookingRefusal(car.access, booking, action, now) === null;
  }

  async function answerRequest(
    answer: 'confirmed' | 'cancelled'
  ): Promise<void> {
    await updateBooking(booking.id, { state: answer });
    showToast({ text: t(`bookings.answered.${answer}`), outcome: 'success' });
    onClose();
  }

  function openRental(): void {
    onClose();
    navigation.navigate('AccessDetails', { accessId: booking.accessId });
  }

  return (
    <>
      <PersonHeading
        displayName={booking.userId && booking.displayName}
        title={getHolderName(t, booking)}
        subtitle={joinDetails(
          booking.isRental && t('bookings.rental'),
          car.name,
          formatTimeSpan(getSlotDurationMs(booking))
        )}
        badge={{
          label: t(`bookings.states.${state}`),
          tone: BOOKING_STATE_TONES[state],
        }}
      />
      <DividedList>
        <ListRow
          title={t('bookings.form.start')}
          value={formatDayTime(booking.startAt)}
        />
        <ListRow
          title={t('bookings.form.end')}
          value={formatDayTime(booking.endAt)}
        />
      </DividedList>
      {hasRentalScreen && (
        <Button
          variant="soft"
          label={t('bookings.openRental')}
          onPress={openRental}
        />
      )}
      {isAllowed('move') && (
        <MoveBookingButton booking={booking} onMoved={onMoved} />
      )}
      {isAllowed('approve') ? (
        <AnswerButtons
          acceptLabel={t('bookings.approve')}
          onAccept={() => answerRequest('confirmed')}
          onDecline={() => answerRequest('cancelled')}
        />
      ) : (
        <EndBookingButton car={car} booking={booking} now={now} />
      )}
      {state === 'requested' && car.access.role !== 'owner' && (
        <Text variant="caption" tone="neutral" isCentered>
          {t('bookings.form.needsApproval', {
            ownerName: car.owner.displayName,
          })}
        </Text>
      )}
    </>
  );
}
