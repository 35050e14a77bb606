import { joinDetails } from '@fobless/shared';
import { ArrowRight, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../context/CarContext';
import { useTripField } from '../../hooks/useTripField';
import { OdometerGap } from './OdometerGap';
import { PurposeField } from './PurposeField';
import styles from './TripCards.module.css';
import { TripCheckbox } from './TripCheckbox';
import type { TripRowProps, TripRowsProps } from './TripRowsProps';

function TripCard({ trip, selection, onOpenTrip }: TripRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const origin = useTripField(trip, 'origin');
  const destination = useTripField(trip, 'destination');
  const note = useTripField(trip, 'note');
  const driver = useTripField(trip, 'driverUserId');
  const hasFailedEdit = [origin, destination, note, driver].some(
    field => field.errorText
  );
  const time = format.formatDateTime(trip.startAt);

  return (
    <div className={styles.card}>
      <TripCheckbox trip={trip} selection={selection} />
      <div className={styles.content}>
        <small>{time}</small>
        <p className={styles.route}>
          {origin.value || <span>{t('logbook.fields.origin')}</span>}{' '}
          <ArrowRight size={14} />{' '}
          {destination.value || <span>{t('logbook.fields.destination')}</span>}
        </p>
        <small>
          {joinDetails(
            format.formatDistance(trip.distanceKm),
            trip.cost !== null && format.formatMoney(trip.cost, trip.currency),
            trip.driverName ?? t('logbook.unknownDriver')
          )}
        </small>
        <div className={styles.footer}>
          <PurposeField trip={trip} variant="pill" />
          <small data-tone={hasFailedEdit ? 'danger' : 'neutral'}>
            {hasFailedEdit ? t('logbook.saving.notSaved') : note.value}
          </small>
        </div>
      </div>
      <IconButton
        data-column="details"
        icon={ChevronRight}
        label={t('logbook.openTrip', { time })}
        onClick={() => onOpenTrip(trip.id)}
      />
    </div>
  );
}

/** The list where the table does not fit. A trip's texts are edited in its dialog. */
export function TripCards({ trips, ...rowProps }: TripRowsProps): ReactNode {
  return (
    <ul className={styles.list}>
      {trips.map(trip => (
        <li key={trip.id}>
          <TripCard trip={trip} {...rowProps} />
          {trip.odometerGapKm !== null && (
            <OdometerGap gapKm={trip.odometerGapKm} endKm={trip.startKm} />
          )}
        </li>
      ))}
    </ul>
  );
}
