import type { Trip, TripDriver } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ErrorState } from '../../components/ErrorState';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormat } from '../../context/FormatContext';
import { useAction } from '../../hooks/useAction';
import {
  useSaveTrip,
  useTripDetails,
  useTripDrivers,
} from '../../hooks/useTrips';

interface DriverSheetProps extends SheetProps {
  trip: Trip;
}

/** Lets the owner assign a trip to anyone who has or had access. */
export function DriverSheet({
  trip,
  ...sheetProps
}: DriverSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { data: drivers, error, refetch } = useTripDrivers(trip.carId);
  const suggestedDriver = useTripDetails(trip.id).data?.suggestedDriver;
  const save = useAction(useSaveTrip(trip.id));

  function describeDriver({ id, hasAccess }: TripDriver): string | undefined {
    if (id === suggestedDriver?.id) {
      return t('trips.driver.hadBooking');
    }
    return hasAccess ? undefined : t('trips.driver.noAccess');
  }

  const driverOptions = drivers?.map(driver => ({
    value: driver.id,
    label: driver.displayName,
    subtitle: describeDriver(driver),
    leading: <Avatar displayName={driver.displayName} />,
  }));
  const unknownOption = {
    value: null,
    label: t('trips.driver.unknown'),
    leading: <Avatar displayName={null} />,
  };
  return (
    <OptionSheet
      {...sheetProps}
      title={t('trips.driver.sheetTitle', { time: formatTime(trip.startAt) })}
      options={driverOptions ? [...driverOptions, unknownOption] : []}
      placeholder={
        error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton rowCount={3} />
        )
      }
      value={trip.driverUserId}
      onChange={driverUserId => save.run({ driverUserId })}
    />
  );
}
