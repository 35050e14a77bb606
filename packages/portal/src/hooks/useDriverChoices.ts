import type { Trip, TripDriver } from '@fobless/shared';
import { useSelectedCar } from '../context/CarContext';
import { useDrivers } from './useTrips';

interface DriverChoices {
  /** Always holds the trip's own driver, if it has one. */
  drivers: Pick<TripDriver, 'id' | 'displayName'>[];
  canChange: boolean;
  /** The user's own id if choosing it would claim the trip, and otherwise null. */
  claimantId: string | null;
}

/** The owner assigns a trip to anyone. Others can only claim an Unknown one. */
export function useDriverChoices({
  driverUserId,
  driverName,
  canClaim,
}: Trip): DriverChoices {
  const { role, userId } = useSelectedCar().car.access;
  const isOwner = role === 'owner';
  const { data: carDrivers = [] } = useDrivers();
  const drivers: DriverChoices['drivers'] = carDrivers.filter(
    ({ id }) => isOwner || id === userId
  );
  if (
    driverUserId &&
    driverName &&
    !drivers.some(({ id }) => id === driverUserId)
  ) {
    drivers.push({ id: driverUserId, displayName: driverName });
  }
  return {
    drivers,
    canChange: isOwner || canClaim,
    claimantId: canClaim && !isOwner ? userId : null,
  };
}
