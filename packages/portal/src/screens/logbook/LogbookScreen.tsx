import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { serializeFilters } from '../../helpers/filters';
import { useFilters } from '../../hooks/useFilters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLogbookExport, useLogbookTotals } from '../../hooks/useTrips';
import { CarFilter } from '../filters/CarFilter';
import { DriverFilter } from '../filters/DriverFilter';
import { PeriodFilter } from '../filters/PeriodFilter';
import { PurposeFilter } from '../filters/PurposeFilter';
import { CarGuard } from '../layout/CarGuard';
import { Page } from '../layout/Page';
import { ScopeBanner } from './ScopeBanner';
import { Totals } from './Totals';
import { TripList } from './TripList';

const EXPORT_FORMATS = ['csv', 'xlsx'] as const;

function Logbook(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { filters } = useFilters();
  const totals = useLogbookTotals(filters);
  const download = useLogbookExport(filters);
  return (
    <Page
      title={t('logbook.title')}
      actions={EXPORT_FORMATS.map(format => (
        <Button
          key={format}
          variant={format === 'xlsx' ? 'primary' : 'surface'}
          icon={Download}
          disabled={!isOnline || totals.data?.tripCount === 0}
          isBusy={download.parameters?.[0] === format}
          onClick={() => download.run(format)}
        >
          {t(`logbook.export.${format}`)}
        </Button>
      ))}
      filters={
        <>
          <CarFilter />
          <PeriodFilter />
          <DriverFilter />
          <PurposeFilter />
        </>
      }
    >
      <ErrorBanner title={t('logbook.exportFailed')} error={download.error} />
      <ScopeBanner />
      <Totals totals={totals} />
      {/* The key resets the page and the selection when a filter changes. */}
      <TripList
        key={serializeFilters(filters)}
        filters={filters}
        totals={totals}
      />
    </Page>
  );
}

export function LogbookScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CarGuard title={t('logbook.title')}>
      <Logbook />
    </CarGuard>
  );
}
