import { getBookingRefusal } from '@fobless/shared';
import type { Booking, Car } from '@fobless/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useBookingActions } from '../../hooks/useBookings';
import { useSheet } from '../../hooks/useSheet';

const STATES_BY_ACTION = { end: 'finished', cancel: 'cancelled' } as const;

interface EndBookingButtonProps {
  car: Car;
  booking: Booking;
  now: Date;
}

/** Ends an active booking or rental, and cancels a later one. It is absent if the user may do neither. */
export function EndBookingButton({
  car,
  booking,
  now,
}: EndBookingButtonProps): ReactNode {
  const { t } = useTranslation();
  const { updateBooking } = useBookingActions();
  const sheet = useSheet<keyof typeof STATES_BY_ACTION>();
  const offeredAction = (['end', 'cancel'] as const).find(
    action => getBookingRefusal(car.access, booking, action, now) === null
  );
  const chosenAction = sheet.item;
  const kind = booking.isRental ? 'rental' : 'booking';

  return (
    <>
      {offeredAction && (
        <Button
          variant="dangerSoft"
          label={t(`bookings.${offeredAction}.${kind}.action`)}
          onPress={() => sheet.openSheet(offeredAction)}
        />
      )}
      {chosenAction && (
        <ConfirmSheet
          {...sheet.sheetProps}
          icon={CalendarX}
          title={t(`bookings.${chosenAction}.${kind}.title`)}
          message={t(`bookings.${chosenAction}.${kind}.message`)}
          confirmLabel={t(`bookings.${chosenAction}.confirm`)}
          cancelLabel={t('bookings.keep')}
          onConfirm={() =>
            updateBooking(booking.id, { state: STATES_BY_ACTION[chosenAction] })
          }
        >
          {chosenAction === 'end' && car.status?.locked === false && (
            <Banner
              icon={LockOpen}
              tone="warning"
              title={t('bookings.end.unlockedWarning')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
