import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../components/Checkbox';
import { useFormat } from '../../context/CarContext';
import type { TripRowProps } from './TripRowsProps';

export function TripCheckbox({
  trip,
  selection,
}: Omit<TripRowProps, 'onOpenTrip'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <Checkbox
      data-column="selection"
      label={t('logbook.selection.trip', {
        time: formatDateTime(trip.startAt),
      })}
      checked={selection.selectedIds.has(trip.id)}
      disabled={!trip.canEdit}
      onClick={event => selection.toggleTrip(trip.id, event.shiftKey)}
    />
  );
}
