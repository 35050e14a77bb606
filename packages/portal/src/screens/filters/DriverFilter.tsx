import { UNKNOWN_DRIVER } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../components/Select';
import { useFilters } from '../../hooks/useFilters';
import { useDrivers } from '../../hooks/useTrips';

export function DriverFilter(): ReactNode {
  const { t } = useTranslation();
  const { filters, changeFilters } = useFilters();
  const { data: drivers = [] } = useDrivers();
  const value = filters.driverUserId ?? '';
  const options = [
    { value: '', label: t('filters.allDrivers') },
    ...drivers.map(({ id, displayName }) => ({
      value: id,
      label: displayName,
    })),
    { value: UNKNOWN_DRIVER, label: t('logbook.unknownDriver') },
  ];
  // The URL can name a driver who is not loaded yet, or whom this user cannot see.
  const unlistedOptions = options.some(option => option.value === value)
    ? []
    : [{ value, label: t('logbook.fields.driver'), isHidden: true }];
  return (
    <Select
      aria-label={t('filters.driver')}
      value={value}
      options={[...options, ...unlistedOptions]}
      onChange={driverUserId => changeFilters({ driverUserId })}
    />
  );
}
