import { joinDetails } from '@fobless/shared';
import type { Booking, Car } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Divider } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeCurrentHolder } from '../../helpers/bookingTexts';
import { useSharingSummary } from '../../hooks/useAccess';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { sizes, spacing } from '../../theme/theme';
import type { Tone } from '../../theme/theme';

// The rows do not scroll, so they must leave room for the timeline.
const MAX_TEXT_SCALE = 1.3;

interface StatusRowProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  onPress?: () => void;
}

function StatusRow({ icon, tone, text, onPress }: StatusRowProps): ReactNode {
  const Row = onPress ? Touchable : View;
  return (
    <View style={styles.inset}>
      <Divider />
      <Row onPress={onPress} style={styles.row}>
        <Icon icon={icon} size={18} tone={tone} />
        <Text
          variant="label"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={18} tone="neutral" />}
      </Row>
    </View>
  );
}

interface AvailabilityRowsProps {
  car: Car;
  onPressBooking: (booking: Booking) => void;
}

/** Says who has the car now, and tells the owner of requests that wait for approval. */
export function AvailabilityRows({
  car,
  onPressBooking,
}: AvailabilityRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline, formatSlot } = useSlotFormat();
  const summary = useSharingSummary(car.id);
  if (!summary) {
    return null;
  }
  const { currentBooking, nextBooking, ownerSummary } = summary;
  const requests = ownerSummary?.requestedBookings ?? [];
  const [firstRequest] = requests;
  // A renter sees no other bookings, so their phone cannot tell whether the car is free.
  const isRenter = car.access.role === 'renter';

  return (
    <>
      {currentBooking && (
        <StatusRow
          icon={KeyRound}
          tone="primary"
          text={joinDetails(
            describeCurrentHolder(t, currentBooking, car.access.userId),
            t('sharing.terms.until', {
              time: formatDeadline(currentBooking.endAt),
            })
          )}
          onPress={() => onPressBooking(currentBooking)}
        />
      )}
      {!currentBooking && !isRenter && (
        <StatusRow
          icon={CircleCheck}
          tone="success"
          text={
            nextBooking
              ? t('bookings.freeUntil', {
                  carName: car.name,
                  time: formatDeadline(nextBooking.startAt),
                })
              : t('bookings.free', { carName: car.name })
          }
        />
      )}
      {!currentBooking && isRenter && nextBooking && (
        <StatusRow
          icon={CalendarClock}
          tone="primary"
          text={joinDetails(t('sharing.yourRental'), formatSlot(nextBooking))}
          onPress={() => onPressBooking(nextBooking)}
        />
      )}
      {firstRequest && (
        <StatusRow
          icon={CalendarClock}
          tone="warning"
          text={t('bookings.requestCount', { count: requests.length })}
          onPress={() => onPressBooking(firstRequest)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
