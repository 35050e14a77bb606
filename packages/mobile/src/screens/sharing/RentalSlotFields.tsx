import type { TimeSlot } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/layout/ListCard';
import { useSlotConflict } from '../../hooks/useBookings';
import { ConflictBanner } from '../bookings/ConflictBanner';
import { SlotFields } from '../bookings/SlotFields';

interface RentalSlotFieldsProps {
  carId: string;
  /** Has the `id` of the booking if the rental exists already. */
  slot: TimeSlot & { id?: string };
  /** Field error codes. */
  errorCodes: { validFrom?: string; validTo?: string };
  onChange: (slot: TimeSlot) => void;
}

/** A rental's window, which is also its booking and so must be free. */
export function RentalSlotFields({
  carId,
  slot,
  errorCodes,
  onChange,
}: RentalSlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const conflict = useSlotConflict(carId, slot);
  return (
    <>
      <ListCard
        title={t('sharing.form.when')}
        footnote={conflict ? undefined : t('sharing.form.rentalHint')}
      >
        <SlotFields
          slot={slot}
          onChange={onChange}
          startErrorCode={errorCodes.validFrom}
          endErrorCode={errorCodes.validTo}
        />
      </ListCard>
      {conflict && (
        <ConflictBanner
          conflict={conflict}
          startAt={slot.startAt}
          onUseSlot={onChange}
        />
      )}
    </>
  );
}
