import type { Car } from '@fobless/shared';
import { shallowEqual } from 'react-redux';

/** The part of a car that no status event changes. */
export type CarWithoutStatus = Omit<Car, 'status'>;

export function areEqualExceptStatus(
  car: CarWithoutStatus,
  otherCar: CarWithoutStatus | undefined
): boolean {
  return shallowEqual({ ...car, status: null }, { ...otherCar, status: null });
}
