// Builds what one user may see of a car. No other code turns a CarRow into a response.
import {
  canViewLocation,
  getHistoryStartTime,
  isAccessEffective,
  START_PERMIT_DURATION_MS,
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

function getEngineChangeTime({ snapshot }: CarRow): string | null {
  return (
    snapshot?.engineRun?.stoppedAt ?? snapshot?.engineRun?.startedAt ?? null
  );
}

function getStartPermitEndTime(car: CarRow): string | null {
  const { snapshot, startPermitGrantedAt: grantedAt } = car;
  if (grantedAt === null || snapshot?.status.immobilized) {
    return null;
  }
  const isUsed =
    snapshot?.status.engineOn || (getEngineChangeTime(car) ?? '') > grantedAt;
  return isUsed
    ? null
    : new Date(Date.parse(grantedAt) + START_PERMIT_DURATION_MS).toISOString();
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
    engineChangedAt: getEngineChangeTime(car),
    climateOn: status.climateOn ?? null,
    batteryV: status.batteryV ?? null,
    fuelPct: status.fuelPct ?? null,
    odometerKm: snapshot?.odometer?.accepted.value ?? null,
    immobilized: status.immobilized ?? null,
    startPermitEndsAt: getStartPermitEndTime(car),
    isDriverRecognised: car.driver !== null,
    driver: getVisibleDriver(car, access),
    updatedAt: snapshot?.recordedAt ?? null,
  };
}

export function createCarView(car: CarRow, access: EvaluatedAccess): Car {
  const { snapshot, driver, startPermitGrantedAt, ...details } = car;
  const status = isAccessEffective(access)
    ? createStatusView(car, access)
    : null;
  return { ...details, access, status };
}
