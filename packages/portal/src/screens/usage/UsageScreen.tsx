import { Lock, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ButtonLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { useSelectedCar } from '../../context/CarContext';
import { useFilters } from '../../hooks/useFilters';
import { useUsage } from '../../hooks/useTrips';
import { CarFilter } from '../filters/CarFilter';
import { PeriodFilter } from '../filters/PeriodFilter';
import { CarGuard } from '../layout/CarGuard';
import { Page } from '../layout/Page';
import { NoTripsState } from '../logbook/NoTripsState';
import { ShareTable } from './ShareTable';
import { UsageSummary } from './UsageSummary';

function CostShares(): ReactNode {
  const { t } = useTranslation();
  const { data: usage, ...query } = useUsage(useFilters().filters);
  if (!usage) {
    return (
      <Card>
        <QueryFallback {...query} />
      </Card>
    );
  }
  if (usage.tripCount === 0) {
    return <NoTripsState />;
  }
  return (
    <>
      <UsageSummary usage={usage} />
      {usage.tripCountWithoutCost > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('logbook.totals.withoutCost', {
            count: usage.tripCountWithoutCost,
          })}
          message={t('usage.withoutCost')}
        />
      )}
      <ShareTable usage={usage} />
      <small>{t('usage.formula')}</small>
    </>
  );
}

function OwnerOnlyState(): ReactNode {
  const { t } = useTranslation();
  const { getLogbookLink } = useFilters();
  return (
    <Card>
      <EmptyState
        icon={Lock}
        title={t('usage.ownerOnly.title')}
        message={t('usage.ownerOnly.message')}
      >
        <ButtonLink to={getLogbookLink({})}>
          {t('usage.ownerOnly.action')}
        </ButtonLink>
      </EmptyState>
    </Card>
  );
}

function CarUsage(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSelectedCar().car.access;
  return (
    <Page
      title={t('usage.title')}
      filters={
        <>
          <CarFilter />
          <PeriodFilter />
        </>
      }
    >
      {role === 'owner' ? <CostShares /> : <OwnerOnlyState />}
    </Page>
  );
}

export function UsageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CarGuard title={t('usage.title')}>
      <CarUsage />
    </CarGuard>
  );
}
