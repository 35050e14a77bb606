// Builds what one user may see of a car. No other code turns a CarRow into a response.
import {
  canViewLocation,
  getHistoryStartTime,
  isAccessEffective,
} from '@fobless/shared';
import type { Car, CarStatus, EvaluatedAccess } from '@fobless/shared';
import type { CarRow } from './queries';

/** The driver is part of a trip, so the rule for seeing trips applies. */
function getVisibleDriver(
  { driver, snapshot }: CarRow,
  access: EvaluatedAccess
): CarStatus['driver'] {
  const isInHistory =
    (snapshot?.engineRun?.startedAt ?? '') >=
    (getHistoryStartTime(access) ?? '');
  const isVisible =
    driver?.id === access.userId ||
    (isInHistory && access.permissions.includes('viewStats'));
  return isVisible ? driver : null;
}

export function createStatusView(
  car: CarRow,
  access: EvaluatedAccess
): CarStatus {
  const { snapshot } = car;
  const status = snapshot?.status ?? {};
  const position = canViewLocation(access)
    ? snapshot?.position?.accepted
    : undefined;
  return {
    carId: car.id,
    lat: position?.value.lat ?? null,
    lon: position?.value.lon ?? null,
    positionUpdatedAt: position
      ? new Date(position.timeMs).toISOString()
      : null,
    speedKmh: status.speedKmh ?? null,
    locked: status.locked ?? null,
    doors: {
      fl: status.doors?.fl ?? null,
      fr: status.doors?.fr ?? null,
      rl: status.doors?.rl ?? null,
      rr: status.doors?.rr ?? null,
      trunk: status.doors?.trunk ?? null,
    },
    windowsClosed: status.windowsClosed ?? null,
    lightsOn: status.lightsOn ?? null,
    hazardsOn: status.hazardsOn ?? null,
    engineOn: status.engineOn ?? null,
    engineChangedAt:
      snapshot?.engineRun?.stoppedAt ?? snapshot?.engineRun?.startedAt ?? null,
    climateOn: status.climateOn ?? null,
    batteryV: status.batteryV ?? null,
    fuelPct: status.fuelPct ?? null,
    odometerKm: snapshot?.odometer?.accepted.value ?? null,
    immobilized: status.immobilized ?? null,
    isDriverRecognised: car.driver !== null,
    driver: getVisibleDriver(car, access),
    updatedAt: snapshot?.recordedAt ?? null,
  };
}

export function createCarView(car: CarRow, access: EvaluatedAccess): Car {
  const { snapshot, driver, ...details } = car;
  const status = isAccessEffective(access)
    ? createStatusView(car, access)
    : null;
  return { ...details, access, status };
}
