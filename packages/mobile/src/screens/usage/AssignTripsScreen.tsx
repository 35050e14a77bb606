import { UNKNOWN_DRIVER } from '@fobless/shared';
import type { Trip } from '@fobless/shared';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconTile } from '../../components/Icon';
import { DayListScreen } from '../../components/layout/DayListScreen';
import { useSelectedCar } from '../../hooks/useCars';
import { useSheet } from '../../hooks/useSheet';
import { useTripDrivers, useTripList } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/types';
import { DriverSheet } from '../trips/DriverSheet';
import { TripRow } from '../trips/TripRow';

/** One month's trips without a driver. Each leaves the list once it is assigned. */
export function AssignTripsScreen({
  navigation,
  route,
}: ScreenProps<'AssignTrips'>): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const trips = useTripList(car.id, {
    month: route.params.month,
    driverUserId: UNKNOWN_DRIVER,
  });
  const driverSheet = useSheet<Trip>();
  // Loads the sheet's options ahead, so that it opens at once.
  useTripDrivers(car.id);

  return (
    <>
      <DayListScreen
        list={trips}
        getTime={trip => trip.startAt}
        renderRow={trip => (
          <TripRow
            key={trip.id}
            trip={trip}
            badgeLabel={t('trips.driver.assign')}
            badgeTone="primary"
            onPressBadge={driverSheet.openSheet}
          />
        )}
        header={
          trips.data?.length ? (
            <>
              <ConnectionBanner
                error={trips.error}
                message={t('trips.showingCached')}
              />
              <Footnote text={t('trips.assign.hint')} />
            </>
          ) : undefined
        }
        emptyState={
          <EmptyState
            illustration={
              <IconTile
                icon={UserRoundCheck}
                tone="success"
                shape="largeCircle"
              />
            }
            title={t('trips.assign.doneTitle')}
            message={t('trips.assign.doneMessage')}
          >
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
      {driverSheet.item && (
        <DriverSheet trip={driverSheet.item} {...driverSheet.sheetProps} />
      )}
    </>
  );
}
