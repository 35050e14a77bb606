import { TRIP_PURPOSES } from '@fobless/shared';
import type { TripPurpose } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../components/Select';
import { useFilters } from '../../hooks/useFilters';

export function PurposeFilter(): ReactNode {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  return (
    <Select<TripPurpose | ''>
      aria-label={t('filters.purpose')}
      value={filters.purpose ?? ''}
      options={[
        { value: '', label: t('filters.allPurposes') },
        ...TRIP_PURPOSES.map(value => ({
          value,
          label: t(`logbook.purposes.${value}`),
        })),
      ]}
      onChange={purpose => changeFilters({ purpose: purpose || undefined })}
    />
  );
}
