import { joinDetails } from '@fobless/shared';
import type { Trip } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Stack';
import { useFormat, useSelectedCar } from '../../context/CarContext';
import { useTripDetails } from '../../hooks/useTrips';
import { ConnectionBanner } from '../layout/ConnectionBanner';
import { DriverField } from './DriverField';
import { EditHistory } from './EditHistory';
import { PurposeField } from './PurposeField';
import { SaveStatus } from './SaveStatus';
import styles from './TripDialog.module.css';
import { TripTextField } from './TripTextField';

function TripFigures({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    ['distance', format.formatDistance(trip.distanceKm)],
    ['startKm', format.formatDecimal(trip.startKm)],
    ['endKm', format.formatDecimal(trip.endKm)],
    ['cost', format.formatMoney(trip.cost, trip.currency)],
    ['fuel', format.formatFuel(trip.fuelLitres)],
    ['consumption', format.formatConsumption(trip.litresPer100Km)],
  ] as const;
  return (
    <dl className={styles.figures}>
      {figures.map(([name, value]) => (
        <div key={name}>
          <dt>
            <small>{t(`logbook.fields.${name}`)}</small>
          </dt>
          <dd>
            <strong>{value}</strong>
          </dd>
        </div>
      ))}
    </dl>
  );
}

function TripEditor({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const details = useTripDetails(trip.id);
  const { suggestedOrigin, suggestedDestination, suggestedDriver } =
    details.data ?? {};
  return (
    <Stack>
      <TripFigures trip={trip} />
      <div className={styles.columns}>
        <DriverField
          trip={trip}
          variant="field"
          suggestedUserId={suggestedDriver?.id}
        />
        <PurposeField trip={trip} variant="field" />
      </div>
      <TripTextField
        trip={trip}
        field="origin"
        variant="field"
        suggestion={suggestedOrigin}
      />
      <TripTextField
        trip={trip}
        field="destination"
        variant="field"
        suggestion={suggestedDestination}
      />
      <TripTextField trip={trip} field="note" variant="field" />
      {trip.canEdit ? (
        <SaveStatus idleText={t('logbook.saving.hint')} />
      ) : (
        <small>{t('logbook.readOnly')}</small>
      )}
      <ConnectionBanner />
      <EditHistory details={details} />
    </Stack>
  );
}

interface TripDialogProps {
  /** Undefined while the dialog is closed. */
  trip: Trip | undefined;
  onClose: () => void;
}

export function TripDialog({ trip, onClose }: TripDialogProps): ReactNode {
  const { timeZone } = useSelectedCar().car;
  const { formatFullDate, formatTime, formatDuration } = useFormat();
  return (
    <Dialog
      placement="side"
      isOpen={trip !== undefined}
      title={trip ? formatFullDate(trip.startAt) : ''}
      subtitle={
        trip &&
        joinDetails(
          `${formatTime(trip.startAt)}–${formatTime(trip.endAt)}`,
          formatDuration(Date.parse(trip.endAt) - Date.parse(trip.startAt)),
          timeZone
        )
      }
      onClose={onClose}
    >
      {trip && <TripEditor trip={trip} />}
    </Dialog>
  );
}
