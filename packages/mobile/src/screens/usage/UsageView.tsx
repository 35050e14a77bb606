import { joinDetails } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadingState } from '../../components/LoadingState';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormat } from '../../context/FormatContext';
import { useSelectedCar } from '../../hooks/useCars';
import { useUsage } from '../../hooks/useTrips';
import { UsageCard } from './UsageCard';
import { UsageShares } from './UsageShares';

/** Each driver's distance, time and share of the costs, by month. For the owner only. */
export function UsageView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const car = useSelectedCar();
  const [monthStart, setMonthStart] = useState(() => startOfMonth(new Date()));
  const month = lightFormat(monthStart, 'yyyy-MM');
  const { data: usage, error, refetch } = useUsage(car.id, month);

  function renderShares(): ReactNode {
    if (!usage) {
      return (
        <LoadingState error={error} onRetry={refetch}>
          <ListSkeleton rowCount={3} />
        </LoadingState>
      );
    }
    return usage.tripCount === 0 ? (
      <EmptyState
        illustration={
          <IconTile icon={ChartPie} tone="primary" shape="largeCircle" />
        }
        title={t('trips.usage.emptyTitle')}
        message={t('trips.usage.emptyMessage')}
      />
    ) : (
      <UsageShares
        usage={usage}
        summaryTitle={joinDetails(car.name, formatMonth(monthStart))}
        onAssignTrips={() => navigation.navigate('AssignTrips', { month })}
      />
    );
  }

  return (
    <ScrollScreen onRefresh={refetch}>
      {usage && (
        <ConnectionBanner error={error} message={t('trips.showingCached')} />
      )}
      <UsageCard
        month={monthStart}
        onChangeMonth={setMonthStart}
        usage={usage}
        isLoading={!usage && !error}
      />
      {renderShares()}
    </ScrollScreen>
  );
}
