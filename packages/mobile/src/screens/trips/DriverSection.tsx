import type { TripDetails } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useRecognition } from '../../hooks/useRecognition';
import { useSheet } from '../../hooks/useSheet';
import { useSaveTrip } from '../../hooks/useTrips';
import { DriverSheet } from './DriverSheet';

interface DriverSectionProps {
  trip: TripDetails;
  isOwner: boolean;
}

/** A trip's driver. The owner can choose another, or accept the suggested one. */
export function DriverSection({
  trip,
  isOwner,
}: DriverSectionProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(useSaveTrip(trip.id));
  const sheet = useSheet();
  const { isEnabled: isRecognitionOn } = useRecognition();
  const { driverName, suggestedDriver } = trip;

  return (
    <>
      <ListCard
        title={t('trips.fields.driver')}
        footnote={
          driverName === null && !isRecognitionOn
            ? t('trips.recognition.hint')
            : undefined
        }
      >
        <ListRow
          leading={<Avatar displayName={driverName} />}
          title={driverName ?? t('trips.driver.unknown')}
          value={isOwner ? t('trips.driver.change') : undefined}
          onPress={isOwner ? sheet.openSheet : undefined}
        />
        {isOwner && suggestedDriver && (
          <ListRow
            leading={<Avatar displayName={suggestedDriver.displayName} />}
            title={suggestedDriver.displayName}
            subtitle={t('trips.driver.hadBooking')}
            trailing={
              <Button
                isCompact
                variant="soft"
                label={t('trips.driver.assign')}
                accessibilityHint={suggestedDriver.displayName}
                onPress={() => save.run({ driverUserId: suggestedDriver.id })}
                isLoading={save.isRunning}
              />
            }
          />
        )}
      </ListCard>
      {isOwner && <DriverSheet trip={trip} {...sheet.sheetProps} />}
    </>
  );
}
