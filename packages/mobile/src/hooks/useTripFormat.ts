// The figures of trips as the user's language writes them.
import type { StatisticsBucket, StatisticsInterval } from '@fobless/shared';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../context/FormatContext';

interface TripFormatters {
  formatFuel: (litres: number) => string;
  formatConsumption: (litresPer100Km: number) => string;
  formatElapsedTime: (startAt: string, endAt: string) => string;
  /** `4 Jan – 10 Jan`, `January 2027` or `2027` */
  formatPeriod: (
    bucket: StatisticsBucket,
    interval: StatisticsInterval
  ) => string;
  /** `W1`, `Jan` or `2027` */
  formatAxisPeriod: (
    bucket: StatisticsBucket,
    interval: StatisticsInterval
  ) => string;
}

export function useTripFormat(): TripFormatters {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatMonth, formatTimeParts } =
    useFormat();

  // A bucket's dates are days in the car's time zone. parseISO keeps the day in any zone.
  function formatDateParts(
    date: string,
    options: Intl.DateTimeFormatOptions
  ): string {
    return formatTimeParts(parseISO(date), options);
  }

  return {
    formatFuel: litres =>
      t('trips.units.litres', { value: formatNumber(litres, 1) }),
    formatConsumption: litresPer100Km =>
      `${formatNumber(litresPer100Km, 1)} ${t('trips.units.consumption')}`,
    formatElapsedTime: (startAt, endAt) =>
      formatDuration(differenceInMilliseconds(endAt, startAt)),
    formatPeriod({ firstDate, lastDate }, interval) {
      switch (interval) {
        case 'week':
          return [firstDate, lastDate]
            .map(date =>
              formatDateParts(date, { day: 'numeric', month: 'short' })
            )
            .join(' – ');
        case 'month':
          return formatMonth(parseISO(firstDate));
        case 'year':
          return formatDateParts(firstDate, { year: 'numeric' });
      }
    },
    formatAxisPeriod({ firstDate, weekNumber }, interval) {
      switch (interval) {
        case 'week':
          return t('trips.statistics.weekNumber', { weekNumber });
        case 'month':
          return formatDateParts(firstDate, { month: 'short' });
        case 'year':
          return formatDateParts(firstDate, { year: 'numeric' });
      }
    },
  };
}
