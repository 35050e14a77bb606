import { MAX_BULK_TRIP_COUNT } from '@fobless/shared';
import type { LogbookTotals, RemoteData } from '@fobless/shared';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { QueryErrorBanner } from '../../components/ErrorBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { moveFocusInColumn } from '../../helpers/columnFocus';
import type { Filters } from '../../helpers/filters';
import { useMediaQuery } from '../../hooks/useMediaQuery';
import { useTripPages } from '../../hooks/useTripPages';
import { useDrivers } from '../../hooks/useTrips';
import { useTripSelection } from '../../hooks/useTripSelection';
import { NoMatchBanner } from './NoMatchBanner';
import { NoTripsState } from './NoTripsState';
import { Pager } from './Pager';
import { TripCards } from './TripCards';
import { TripDialog } from './TripDialog';
import { TripTable } from './TripTable';
import { TripToolbar } from './TripToolbar';

const TABLE_MEDIA_QUERY = '(width >= 68rem)';

interface TripListProps {
  filters: Filters;
  totals: RemoteData<LogbookTotals>;
}

export function TripList({ filters, totals }: TripListProps): ReactNode {
  const { t } = useTranslation();
  const cardRef = useRef<HTMLElement>(null);
  const tripCount = totals.data?.tripCount ?? 0;
  const pages = useTripPages(filters, tripCount);
  const trips = pages.data;
  const drivers = useDrivers();
  const selection = useTripSelection(filters, trips);
  const [openTripId, setOpenTripId] = useState<string | null>(null);
  const Rows = useMediaQuery(TABLE_MEDIA_QUERY) ? TripTable : TripCards;

  function scrollToFirstRow(): void {
    if (cardRef.current && cardRef.current.getBoundingClientRect().top < 0) {
      cardRef.current.scrollIntoView();
    }
  }

  if (trips?.length === 0) {
    return <NoTripsState />;
  }
  return (
    <>
      {trips && (
        <>
          {totals.data?.tripCount === 0 && <NoMatchBanner />}
          <QueryErrorBanner title={t('logbook.totals.failed')} query={totals} />
          <QueryErrorBanner
            title={t('logbook.driversFailed')}
            query={drivers}
          />
        </>
      )}
      <Card
        ref={cardRef}
        aria-label={t('logbook.trips')}
        onKeyDown={moveFocusInColumn}
      >
        <TripToolbar
          selection={selection}
          canSelectAllPages={
            pages.pageCount > 1 && tripCount <= MAX_BULK_TRIP_COUNT
          }
        >
          <Pager pages={pages} onPageChange={scrollToFirstRow} />
        </TripToolbar>
        {trips ? (
          <Rows
            trips={trips}
            selection={selection}
            onOpenTrip={setOpenTripId}
          />
        ) : (
          <QueryFallback
            error={pages.error}
            refetch={() => Promise.all([pages.refetch(), totals.refetch()])}
          />
        )}
        <TripDialog
          trip={trips?.find(trip => trip.id === openTripId)}
          onClose={() => setOpenTripId(null)}
        />
      </Card>
    </>
  );
}
