import { STATISTICS_INTERVALS } from '@fobless/shared';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/LoadingState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTripFormat } from '../../hooks/useTripFormat';
import type { TripPeriod } from '../../hooks/useTripPeriod';
import { PeriodTotals } from './PeriodTotals';
import { StatisticsCard, StatisticsSkeleton } from './StatisticsCard';

interface StatisticsSectionProps {
  period: TripPeriod;
}

export function StatisticsSection({
  period,
}: StatisticsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = useTripFormat();
  const { interval, chosenBucket } = period;
  const { data: statistics, error, refetch } = period.statistics;
  const selectedBucket = chosenBucket ?? statistics?.buckets.at(-1);

  return (
    <>
      <SegmentedControl
        label={t('trips.statistics.interval')}
        options={STATISTICS_INTERVALS.map(value => ({
          value,
          label: t(`trips.intervals.${value}`),
        }))}
        value={interval}
        onChange={period.chooseInterval}
      />
      {!statistics && (
        <LoadingState error={error} onRetry={refetch}>
          <StatisticsSkeleton />
        </LoadingState>
      )}
      {statistics && selectedBucket && (
        <>
          <StatisticsCard
            buckets={statistics.buckets}
            interval={interval}
            selectedBucket={selectedBucket}
            onSelect={period.chooseBucket}
          />
          <PeriodTotals
            totals={selectedBucket}
            currency={statistics.currency}
          />
        </>
      )}
      {chosenBucket && (
        <Banner
          icon={ListFilter}
          tone="primary"
          title={formatPeriod(chosenBucket, interval)}
          message={t('trips.tripCount', { count: chosenBucket.tripCount })}
          action={{
            label: t('trips.statistics.showAll'),
            onPress: () => period.chooseBucket(null),
          }}
        />
      )}
    </>
  );
}
