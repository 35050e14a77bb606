import {
  DAY_MS,
  HOUR_MS,
  joinDetails,
  MINUTE_MS,
  updateBookingRequestSchema,
} from '@fobless/shared';
import type { Booking } from '@fobless/shared';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '../../components/forms/DateTimeRow';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import { getHolderName } from '../../helpers/bookingTexts';
import { createSlot } from '../../helpers/timeSlots';
import { useBookingActions, useSlotConflict } from '../../hooks/useBookings';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { useShowToast } from '../../hooks/useToast';
import { PICKER_MINUTE_INTERVAL } from '../../platform/DateTimePicker';
import { ConflictBanner } from '../bookings/ConflictBanner';

const EXTENSIONS_MS = [30 * MINUTE_MS, HOUR_MS, 3 * HOUR_MS, DAY_MS];

interface ExtendRentalSheetProps extends SheetProps {
  rental: Booking;
}

/** An extension counts from the rental's end, or from now if that has passed. */
function getExtensionStart({ endAt }: Booking): Date {
  const roundedNow = roundToNearestMinutes(new Date(), {
    nearestTo: PICKER_MINUTE_INTERVAL,
    roundingMethod: 'ceil',
  });
  return max([endAt, roundedNow]);
}

function ExtendRentalForm({
  rental,
  onClose,
}: ExtendRentalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline, formatSlot, formatTimeSpan } = useSlotFormat();
  const { updateBooking } = useBookingActions();
  const showToast = useShowToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [extensionStart] = useState(() => getExtensionStart(rental));
  const defaultEndAt = createSlot(extensionStart, HOUR_MS).endAt;
  const form = useRequestForm({
    schema: updateBookingRequestSchema,
    defaultValues: { endAt: defaultEndAt },
    async sendRequest(changes) {
      const booking = await updateBooking(rental.id, changes);
      showToast({
        text: t('sharing.rental.extended', {
          time: formatDeadline(booking.endAt),
        }),
        outcome: 'success',
      });
      onClose();
    },
  });
  const endAt = form.watch('endAt') ?? defaultEndAt;
  const conflict = useSlotConflict(rental.carId, { ...rental, endAt });

  function setEndAt(time: string): void {
    form.setValue('endAt', time, { shouldValidate: true });
  }

  return (
    <>
      <SheetMessage
        icon={TimerReset}
        title={t('sharing.rental.extendTitle')}
        message={joinDetails(getHolderName(t, rental), formatSlot(rental))}
      />
      <SegmentedControl
        label={t('sharing.rental.extendTitle')}
        options={EXTENSIONS_MS.map(durationMs => ({
          value: createSlot(extensionStart, durationMs).endAt,
          label: `+${formatTimeSpan(durationMs)}`,
        }))}
        value={endAt}
        onChange={setEndAt}
      />
      <DateTimeRow
        label={t('sharing.rental.newEnd')}
        value={endAt}
        onChange={setEndAt}
        errorCode={form.formState.errors.endAt?.message}
        isPickerOpen={isPickerOpen}
        onPickerToggle={setIsPickerOpen}
      />
      {conflict && <ConflictBanner conflict={conflict} startAt={endAt} />}
      <SubmitButton
        form={form}
        label={t('common.save')}
        isDisabled={conflict !== null}
      />
    </>
  );
}

export function ExtendRentalSheet(props: ExtendRentalSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <ExtendRentalForm {...props} />
    </Sheet>
  );
}
