import { findDefaultCar } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import { useAppSelector } from './useAppStore';

/** Returns the car that voice, shortcuts and the watch act on. */
export function useDefaultCar(): Car | undefined {
  return useAppSelector(({ cars, session }) =>
    findDefaultCar(cars.items ?? [], session.user?.defaultCarId ?? null)
  );
}
