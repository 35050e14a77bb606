import type { Car } from '@fobless/shared';
import { createContext, use } from 'react';
import type { Formatters } from '../i18n/formatters';

export interface CarSelection {
  car: Car;
  cars: Car[];
  /** Formats times in the time zone of `car`. */
  formatters: Formatters;
}

export const CarContext = createContext<CarSelection | null>(null);

export function useSelectedCar(): CarSelection {
  const selection = use(CarContext);
  if (!selection) {
    throw new Error('useSelectedCar was called outside a CarContext');
  }
  return selection;
}

export function useFormat(): Formatters {
  return useSelectedCar().formatters;
}
