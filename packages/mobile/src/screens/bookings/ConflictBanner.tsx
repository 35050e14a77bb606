import type { BookingConflict, TimeSlot } from '@fobless/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { describeCurrentHolder } from '../../helpers/bookingTexts';
import { useUser } from '../../hooks/useAuth';
import { useSlotFormat } from '../../hooks/useSlotFormat';

interface ConflictBannerProps {
  conflict: BookingConflict;
  /** The start that the user chose. Times on its day are shown without a date. */
  startAt: string;
  /** Without it, the next free slot is not offered. */
  onUseSlot?: (slot: TimeSlot) => void;
}

/** Names the booking that overlaps the chosen slot, and offers the next free one. */
export function ConflictBanner({
  conflict: { booking, nextFreeSlot },
  startAt,
  onUseSlot,
}: ConflictBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatSlotOnDay } = useSlotFormat();
  const user = useUser();
  const bookedText = formatSlotOnDay(booking, startAt);
  const nextFreeText = t('bookings.conflict.nextFree', {
    slot: formatSlotOnDay(nextFreeSlot, startAt),
  });
  return (
    <Banner
      icon={CalendarX}
      tone="danger"
      title={describeCurrentHolder(t, booking, user.id)}
      message={onUseSlot ? `${bookedText}\n${nextFreeText}` : bookedText}
      action={
        onUseSlot && {
          label: t('bookings.conflict.use'),
          onPress: () => onUseSlot(nextFreeSlot),
        }
      }
    />
  );
}
