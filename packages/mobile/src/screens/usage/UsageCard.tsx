import { HOUR_MS, isCostKnown, joinDetails } from '@fobless/shared';
import type { Usage } from '@fobless/shared';
import { addMonths } from 'date-fns/addMonths';
import { isThisMonth } from 'date-fns/isThisMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layout/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme/theme';
import { ShareBar } from './ShareBar';

interface UsageCardProps {
  month: Date;
  onChangeMonth: (month: Date) => void;
  usage: Usage | undefined;
  isLoading: boolean;
}

/** The month switcher, with the month's totals if it has trips. */
export function UsageCard({
  month,
  onChangeMonth,
  usage,
  isLoading,
}: UsageCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, formatMoney, formatDistance, formatDuration } =
    useFormat();
  return (
    <Card style={styles.card}>
      <View style={styles.switcher}>
        <View aria-live="polite" style={styles.month}>
          <Text role="heading" variant="bodyStrong">
            {formatMonth(month)}
          </Text>
        </View>
        <IconButton
          variant="link"
          icon={ChevronLeft}
          label={t('trips.usage.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          variant="link"
          icon={ChevronRight}
          label={t('trips.usage.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
          isDisabled={isThisMonth(month)}
        />
      </View>
      {isLoading && (
        <View style={styles.totals}>
          <Skeleton>
            <SkeletonBlock width="45%" height={31} />
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock height={spacing.xl} />
          </Skeleton>
        </View>
      )}
      {usage && usage.tripCount > 0 && (
        <View style={styles.totals}>
          <View accessible>
            <Text variant="title">
              {isCostKnown(usage)
                ? formatMoney(usage.totalCost, usage.currency)
                : formatDistance(usage.totalDistanceKm, 1)}
            </Text>
            <Text variant="caption" tone="neutral">
              {joinDetails(
                isCostKnown(usage) && formatDistance(usage.totalDistanceKm, 1),
                formatDuration(usage.totalDurationHours * HOUR_MS),
                t('trips.tripCount', { count: usage.tripCount })
              )}
            </Text>
          </View>
          <ShareBar items={usage.items} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  month: { flex: 1 },
  totals: { gap: spacing.md, paddingBottom: spacing.md },
});
