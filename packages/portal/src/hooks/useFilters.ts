import { useSearchParams } from 'react-router';
import type { To } from 'react-router';
import { useSelectedCar } from '../context/CarContext';
import { parseFilters, serializeFilters } from '../helpers/filters';
import type { Filters } from '../helpers/filters';
import { getToday } from '../helpers/periods';

interface FilterControls {
  filters: Filters;
  /** The date in the car's time zone. */
  today: string;
  changeFilters: (changes: Partial<Filters>) => void;
  getLogbookLink: (changes: Partial<Filters>) => To;
}

export function useFilters(): FilterControls {
  const { car } = useSelectedCar();
  const [searchParams, setSearchParams] = useSearchParams();
  const today = getToday(car.timeZone);
  const filters = parseFilters(searchParams, car.id, today);
  return {
    filters,
    today,
    changeFilters: changes =>
      setSearchParams(serializeFilters({ ...filters, ...changes })),
    getLogbookLink: changes => ({
      pathname: '/',
      search: serializeFilters({ ...filters, ...changes }),
    }),
  };
}
