import { joinDetails } from '@fobless/shared';
import { CarFront } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../components/Select';
import { useSelectedCar } from '../../context/CarContext';
import { useFilters } from '../../hooks/useFilters';

export function CarFilter(): ReactNode {
  const { t } = useTranslation();
  const { car, cars } = useSelectedCar();
  const { changeFilters } = useFilters();
  return (
    <Select
      aria-label={t('filters.car')}
      icon={CarFront}
      value={car.id}
      options={cars.map(({ id, name, plate }) => ({
        value: id,
        label: joinDetails(name, plate),
      }))}
      // Each car has its own drivers.
      onChange={carId => changeFilters({ carId, driverUserId: undefined })}
    />
  );
}
