import { HOUR_MS } from '@fobless/shared';
import type { TimeSlot } from '@fobless/shared';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '../../components/forms/DateTimeRow';
import { DividedList } from '../../components/layout/ListCard';
import { createSlot, getSlotDurationMs } from '../../helpers/timeSlots';

interface SlotFieldsProps {
  slot: TimeSlot;
  onChange: (slot: TimeSlot) => void;
  /** Both are field error codes. */
  startErrorCode?: string;
  endErrorCode?: string;
}

/** The Start and End rows of a booking or a rental. Moving the start keeps the length. */
export function SlotFields({
  slot,
  onChange,
  startErrorCode,
  endErrorCode,
}: SlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<keyof TimeSlot | null>(null);
  const durationMs = getSlotDurationMs(slot);
  return (
    <DividedList>
      <DateTimeRow
        label={t('bookings.form.start')}
        value={slot.startAt}
        onChange={startAt =>
          onChange(createSlot(startAt, durationMs > 0 ? durationMs : HOUR_MS))
        }
        errorCode={startErrorCode}
        isPickerOpen={openField === 'startAt'}
        onPickerToggle={isOpen => setOpenField(isOpen ? 'startAt' : null)}
      />
      <DateTimeRow
        label={t('bookings.form.end')}
        value={slot.endAt}
        onChange={endAt => onChange({ startAt: slot.startAt, endAt })}
        errorCode={endErrorCode}
        isPickerOpen={openField === 'endAt'}
        onPickerToggle={isOpen => setOpenField(isOpen ? 'endAt' : null)}
      />
    </DividedList>
  );
}
