import { History } from 'lucide-react';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../context/CarContext';
import { useTripDetails } from '../../hooks/useTrips';
import { DriverField } from './DriverField';
import { OdometerGap } from './OdometerGap';
import { PurposeField } from './PurposeField';
import { TripCheckbox } from './TripCheckbox';
import { COLUMN_COUNT } from './tripColumns';
import type { TripRowProps } from './TripRowsProps';
import styles from './TripTable.module.css';
import { TripTextField } from './TripTextField';

interface TripTableRowProps extends TripRowProps {
  /** True if the period does not tell the year. It replaces the weekday. */
  showsYear: boolean;
}

/** Two lines: the time, place and odometer of the start, then those of the end. */
export function TripTableRow({
  trip,
  selection,
  onOpenTrip,
  showsYear,
}: TripTableRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [hasFocus, setHasFocus] = useState(false);
  const isComplete = trip.origin && trip.destination && trip.driverUserId;
  const suggestions = useTripDetails(
    hasFocus && !isComplete ? trip.id : null
  ).data;

  return (
    <>
      <tr
        className={styles.row}
        onFocus={() => setHasFocus(true)}
        onBlur={event =>
          setHasFocus(event.currentTarget.contains(event.relatedTarget))
        }
      >
        <td className={styles.control}>
          <TripCheckbox trip={trip} selection={selection} />
        </td>
        <th scope="row" className={styles.date}>
          <p>
            <strong>{format.formatDay(trip.startAt)}</strong>
          </p>
          <p>
            <small>
              {showsYear
                ? format.formatYear(trip.startAt)
                : format.formatWeekday(trip.startAt)}
            </small>
          </p>
        </th>
        <td className={styles.time}>
          <p>{format.formatTime(trip.startAt)}</p>
          <p>{format.formatTime(trip.endAt)}</p>
        </td>
        <td className={styles.route}>
          <div className={styles.places}>
            <TripTextField
              trip={trip}
              field="origin"
              variant="cell"
              suggestion={suggestions?.suggestedOrigin}
            />
            <TripTextField
              trip={trip}
              field="destination"
              variant="cell"
              suggestion={suggestions?.suggestedDestination}
            />
          </div>
        </td>
        <td className={styles.odometer}>
          <p>{format.formatDecimal(trip.startKm)}</p>
          <p>{format.formatDecimal(trip.endKm)}</p>
        </td>
        <td className={styles.distance}>
          <strong>{format.formatDistance(trip.distanceKm)}</strong>
        </td>
        <td className={styles.fuel}>{format.formatFuel(trip.fuelLitres)}</td>
        <td className={styles.cost}>
          {format.formatMoney(trip.cost, trip.currency)}
        </td>
        <td className={styles.driver}>
          <DriverField
            trip={trip}
            variant="cell"
            suggestedUserId={suggestions?.suggestedDriver?.id}
          />
        </td>
        <td className={styles.purpose}>
          <PurposeField trip={trip} variant="pill" />
        </td>
        <td className={styles.note}>
          <TripTextField trip={trip} field="note" variant="cell" />
        </td>
        <td className={styles.control}>
          <IconButton
            data-column="details"
            icon={History}
            label={t('logbook.openTrip', {
              time: format.formatDateTime(trip.startAt),
            })}
            onClick={() => onOpenTrip(trip.id)}
          />
        </td>
      </tr>
      {trip.odometerGapKm !== null && (
        <tr>
          <td colSpan={COLUMN_COUNT} className={styles.gap}>
            <OdometerGap gapKm={trip.odometerGapKm} endKm={trip.startKm} />
          </td>
        </tr>
      )}
    </>
  );
}
