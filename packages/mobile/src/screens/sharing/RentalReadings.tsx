import { isStatusStale } from '@fobless/shared';
import type { Booking, RentalReading } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Columns } from '../../components/layout/Columns';
import { ListCard } from '../../components/layout/ListCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { spacing } from '../../theme/theme';

type Quantity = 'odometerKm' | 'fuelPct';

interface QuantityProps {
  quantity: Quantity;
  formatValue: (value: number) => string;
}

interface ReadingValueProps extends QuantityProps {
  label: string;
  reading: RentalReading | null;
  /** Whether the time of the reading is still to come. */
  isPending: boolean;
}

function ReadingValue({
  label,
  reading,
  isPending,
  quantity,
  formatValue,
}: ReadingValueProps): ReactNode {
  const { t } = useTranslation();
  const value = reading?.[quantity] ?? null;
  const missingText = t(isPending ? 'sharing.rental.notYet' : 'status.unknown');
  const text = value === null ? missingText : formatValue(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant="bodyStrong" tone={value === null ? 'neutral' : undefined}>
        {text}
      </Text>
    </View>
  );
}

interface RentalReadingsProps {
  rental: Booking;
  now: Date;
}

interface QuantityRowProps extends QuantityProps, RentalReadingsProps {
  icon: LucideIcon;
  title: string;
}

function QuantityRow({
  icon,
  title,
  rental,
  now,
  ...quantityProps
}: QuantityRowProps): ReactNode {
  const { t } = useTranslation();
  const { quantity, formatValue } = quantityProps;
  const startValue = rental.startReading?.[quantity] ?? null;
  const endValue = rental.endReading?.[quantity] ?? null;
  // Rounding first makes the difference match the two values as they are shown.
  const difference =
    startValue === null || endValue === null
      ? 0
      : Math.round(endValue) - Math.round(startValue);
  return (
    <View style={styles.quantity}>
      <View style={styles.row}>
        <Icon icon={icon} size={18} />
        <Text style={styles.fill}>{title}</Text>
        {difference !== 0 && (
          <Badge
            label={`${difference > 0 ? '+' : '−'}${formatValue(Math.abs(difference))}`}
          />
        )}
      </View>
      <Columns>
        <ReadingValue
          {...quantityProps}
          label={t('sharing.rental.atStart')}
          reading={rental.startReading}
          isPending={now < new Date(rental.startAt)}
        />
        <ReadingValue
          {...quantityProps}
          label={t('sharing.rental.atEnd')}
          reading={rental.endReading}
          isPending={now < new Date(rental.endAt)}
        />
      </Columns>
    </View>
  );
}

function isReadingStale(
  reading: RentalReading | null,
  time: string
): reading is RentalReading {
  return (
    reading !== null &&
    isStatusStale({ updatedAt: reading.recordedAt }, new Date(time))
  );
}

/** Odometer and fuel at both ends of a rental. */
export function RentalReadings({
  rental,
  now,
}: RentalReadingsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatPercent } = useFormat();
  const { formatDayTime } = useSlotFormat();
  const staleTimes = [
    { reading: rental.startReading, time: rental.startAt },
    { reading: rental.endReading, time: rental.endAt },
  ].flatMap(({ reading, time }) =>
    isReadingStale(reading, time) ? formatDayTime(reading.recordedAt) : []
  );
  return (
    <ListCard
      title={t('sharing.rental.readings')}
      footnote={
        staleTimes.length > 0
          ? t('sharing.rental.staleReadings', {
              times: [...new Set(staleTimes)].join('; '),
            })
          : undefined
      }
    >
      <QuantityRow
        icon={Gauge}
        title={t('status.odometer')}
        quantity="odometerKm"
        formatValue={formatDistance}
        rental={rental}
        now={now}
      />
      <QuantityRow
        icon={Fuel}
        title={t('status.fuel')}
        quantity="fuelPct"
        formatValue={formatPercent}
        rental={rental}
        now={now}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  quantity: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
