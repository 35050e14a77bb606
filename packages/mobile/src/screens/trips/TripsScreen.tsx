import type { Trip } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { DayListScreen } from '../../components/layout/DayListScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useSelectedCar } from '../../hooks/useCars';
import { useSheet } from '../../hooks/useSheet';
import { useTripPeriod } from '../../hooks/useTripPeriod';
import { useCurrentTrip, useTripList } from '../../hooks/useTrips';
import { CurrentTripCard } from './CurrentTripCard';
import { NoTrips } from './NoTrips';
import { PurposeSheet, TONES_BY_PURPOSE } from './PurposeSheet';
import { StatisticsSection } from './StatisticsSection';
import { TripRow } from './TripRow';

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const car = useSelectedCar();
  const period = useTripPeriod(car.id);
  const { chosenBucket, statistics } = period;
  const trips = useTripList(car.id, {
    from: chosenBucket?.from,
    to: chosenBucket?.to,
  });
  const currentTrip = useCurrentTrip(car);
  const purposeSheet = useSheet<Trip>();
  const { denial, permissions } = car.access;
  const isListMissing = trips.data
    ? trips.data.length === 0
    : trips.error !== null;
  const hasOnlyOwnTrips = !permissions.includes('viewStats');

  function renderTrip(trip: Trip): ReactElement {
    const needsPurpose = trip.canEdit && trip.purpose === 'unset';
    return (
      <TripRow
        key={trip.id}
        trip={trip}
        badgeLabel={t(
          needsPurpose ? 'trips.purpose.set' : `trips.purposes.${trip.purpose}`
        )}
        badgeTone={needsPurpose ? 'warning' : TONES_BY_PURPOSE[trip.purpose]}
        onPressBadge={trip.canEdit ? purposeSheet.openSheet : undefined}
      />
    );
  }

  const header = (
    <>
      {trips.data && (
        <ConnectionBanner
          error={trips.error}
          message={t('trips.showingCached')}
        />
      )}
      {denial && (
        <Banner
          icon={Clock}
          tone="neutral"
          title={t(`errors.${denial}`)}
          message={isListMissing ? undefined : t('trips.access.notEffective')}
        />
      )}
      {currentTrip && <CurrentTripCard trip={currentTrip} />}
      {(chosenBucket !== undefined || !isListMissing) && (
        <StatisticsSection period={period} />
      )}
      {hasOnlyOwnTrips && !(denial && isListMissing) && (
        <Footnote text={t('trips.access.ownTripsOnly')} />
      )}
    </>
  );

  return (
    <>
      <ScreenHeader title={t('trips.title')}>
        <IconButton
          icon={Download}
          label={t('trips.export.title')}
          onPress={() => navigation.navigate('LogbookExport')}
        />
      </ScreenHeader>
      <DayListScreen
        list={trips}
        getTime={trip => trip.startAt}
        renderRow={renderTrip}
        header={header}
        emptyState={
          <NoTrips
            isFiltered={chosenBucket !== undefined}
            hasOnlyOwnTrips={hasOnlyOwnTrips}
          />
        }
        onRefresh={() => Promise.all([trips.refetch(), statistics.refetch()])}
      />
      {purposeSheet.item && (
        <PurposeSheet trip={purposeSheet.item} {...purposeSheet.sheetProps} />
      )}
    </>
  );
}
