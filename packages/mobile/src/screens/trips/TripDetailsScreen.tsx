import type { Trip } from '@fobless/shared';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Tile, TileGrid } from '../../components/layout/TileGrid';
import { LoadingState } from '../../components/LoadingState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useFormat } from '../../context/FormatContext';
import { useSelectedCar } from '../../hooks/useCars';
import { useTripFormat } from '../../hooks/useTripFormat';
import { useTripDetails } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/types';
import { ClaimButton } from './ClaimButton';
import { DriverSection } from './DriverSection';
import { EditHistory } from './EditHistory';
import { FigureTile } from './FigureTile';
import { LogbookSection } from './LogbookSection';
import { RouteCard } from './RouteCard';

interface TripFiguresProps {
  trip: Trip;
}

function TripFigures({ trip }: TripFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormat();
  const { formatConsumption, formatFuel } = useTripFormat();
  const { litresPer100Km, odometerGapKm } = trip;
  return (
    <>
      <TileGrid>
        <FigureTile
          label={t('trips.figures.fuel')}
          value={trip.fuelLitres}
          formatValue={formatFuel}
        />
        <FigureTile
          label={t('trips.figures.cost')}
          value={trip.cost}
          formatValue={cost => formatMoney(cost, trip.currency)}
        />
        {litresPer100Km !== null && (
          <Tile
            label={t('trips.figures.consumption')}
            value={formatConsumption(litresPer100Km)}
          />
        )}
      </TileGrid>
      {odometerGapKm !== null && (
        <Banner
          icon={Gauge}
          tone="warning"
          title={t('trips.details.gapTitle', {
            distance: formatDistance(odometerGapKm, 1),
          })}
          message={t('trips.details.gapMessage', {
            odometer: formatDistance(trip.startKm - odometerGapKm, 1),
          })}
        />
      )}
    </>
  );
}

export function TripDetailsScreen({
  navigation,
  route,
}: ScreenProps<'TripDetails'>): ReactNode {
  const { t } = useTranslation();
  const isOwner = useSelectedCar().access.role === 'owner';
  const { data, error, refetch } = useTripDetails(route.params.tripId);
  // Late records can merge a trip into another, and the owner can assign it to someone else.
  const trip = error?.code === 'notFound' ? undefined : data;

  function openEditor({ id, origin, destination, note }: Trip): void {
    navigation.navigate('EditTrip', {
      tripId: id,
      initialValues: { origin, destination, note },
    });
  }

  return (
    <ScrollScreen onRefresh={refetch}>
      {trip && (
        <>
          <ConnectionBanner error={error} message={t('trips.showingCached')} />
          <RouteCard trip={trip} onEdit={() => openEditor(trip)} />
          <TripFigures trip={trip} />
          {!isOwner && <ClaimButton trip={trip} />}
          <LogbookSection trip={trip} onEdit={() => openEditor(trip)} />
          <DriverSection trip={trip} isOwner={isOwner} />
          <EditHistory edits={trip.edits} />
        </>
      )}
      {!trip && (
        <LoadingState error={error} onRetry={refetch}>
          <Skeleton>
            <SkeletonBlock height={200} />
            <SkeletonBlock height={68} />
            <SkeletonBlock width="25%" height={14} />
            <SkeletonBlock height={56} />
          </Skeleton>
        </LoadingState>
      )}
    </ScrollScreen>
  );
}
