import type {
  StatisticsBucket,
  StatisticsInterval,
  TripStatistics,
} from '@fobless/shared';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chart } from '../../components/charts/Chart';
import { ChipGroup } from '../../components/ChipGroup';
import { Card } from '../../components/layout/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useTripFormat } from '../../hooks/useTripFormat';
import { spacing } from '../../theme/theme';

type Metric = 'distanceKm' | 'litresPer100Km';

interface StatisticsCardProps extends Pick<TripStatistics, 'buckets'> {
  interval: StatisticsInterval;
  selectedBucket: StatisticsBucket;
  onSelect: (bucketIndex: number) => void;
}

/** The chart of distance or consumption, below the figure of its selected period. */
export function StatisticsCard({
  buckets,
  interval,
  selectedBucket,
  onSelect,
}: StatisticsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { formatConsumption, formatPeriod, formatAxisPeriod } = useTripFormat();
  const [metric, setMetric] = useState<Metric>('distanceKm');
  const isDistance = metric === 'distanceKm';

  function formatMetric(bucket: StatisticsBucket): string {
    const value = bucket[metric];
    if (value === null) {
      return t('trips.noData');
    }
    return isDistance ? formatDistance(value) : formatConsumption(value);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" tone="neutral">
          {formatPeriod(selectedBucket, interval)}
        </Text>
        <ChipGroup<Metric>
          label={t('trips.statistics.metric')}
          options={[
            { value: 'distanceKm', label: t('trips.figures.distance') },
            { value: 'litresPer100Km', label: t('trips.units.consumption') },
          ]}
          value={metric}
          onChange={setMetric}
        />
      </View>
      <Text variant="title" style={styles.figure}>
        {formatMetric(selectedBucket)}
      </Text>
      <Chart
        type={isDistance ? 'bar' : 'line'}
        label={t(
          isDistance ? 'trips.figures.distance' : 'trips.figures.consumption'
        )}
        points={buckets.map(bucket => ({
          value: bucket[metric],
          axisLabel: formatAxisPeriod(bucket, interval),
          description: `${formatPeriod(bucket, interval)}: ${formatMetric(bucket)}`,
        }))}
        selectedIndex={buckets.indexOf(selectedBucket)}
        onSelect={onSelect}
      />
    </Card>
  );
}

export function StatisticsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="30%" height={12} />
        <SkeletonBlock width="45%" height={32} />
        <SkeletonBlock height={140} />
      </Card>
      <Card>
        <SkeletonBlock height={36} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Overlaps the empty edge of the chips' touch targets.
  figure: {
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'none',
  },
});
