import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithinOneYear } from '../../helpers/periods';
import { useFilters } from '../../hooks/useFilters';
import { DATA_COLUMNS } from './tripColumns';
import type { TripRowsProps } from './TripRowsProps';
import styles from './TripTable.module.css';
import { TripTableRow } from './TripTableRow';

export function TripTable({ trips, ...rowProps }: TripRowsProps): ReactNode {
  const { t } = useTranslation();
  const { period } = useFilters().filters;
  const showsYear = !period || !isWithinOneYear(period);
  return (
    <table className={styles.table} aria-label={t('logbook.trips')}>
      <thead>
        <tr>
          <th className={styles.control}>
            <span className="visually-hidden">
              {t('logbook.fields.selection')}
            </span>
          </th>
          {DATA_COLUMNS.map(column => (
            <th key={column} className={styles[column]}>
              {t(`logbook.fields.${column}`)}
            </th>
          ))}
          <th className={styles.control}>
            <span className="visually-hidden">
              {t('logbook.history.title')}
            </span>
          </th>
        </tr>
      </thead>
      <tbody>
        {trips.map(trip => (
          <TripTableRow
            key={trip.id}
            trip={trip}
            showsYear={showsYear}
            {...rowProps}
          />
        ))}
      </tbody>
    </table>
  );
}
