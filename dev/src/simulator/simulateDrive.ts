import { HOUR_MS, MINUTE_MS } from '@fobless/shared';
import type { Position } from '@fobless/shared';
import {
  ENGINE_OFF,
  ENGINE_ON,
  SIMULATED_TANK_LITRES,
} from './SimulatedVehicle';
import type { VehicleStatus } from './SimulatedVehicle';

// Fewer records than a unit sends, so that weeks of driving are stored in a moment.
const RECORD_INTERVAL_MS = 3 * MINUTE_MS;
const CITY_DISTANCE_KM = 15;
const CITY_SPEED_KMH = 36;
const OPEN_ROAD_SPEED_KMH = 105;

export interface Drive {
  startAt: Date;
  distanceKm: number;
  fuelLitres: number;
  destination: Position;
}

/** The first kilometres of any drive are in town. */
export function estimateDriveDurationMs(distanceKm: number): number {
  const cityKm = Math.min(distanceKm, CITY_DISTANCE_KM);
  const hours =
    cityKm / CITY_SPEED_KMH + (distanceKm - cityKm) / OPEN_ROAD_SPEED_KMH;
  return Math.round(hours * HOUR_MS);
}

/** Returns what a car in `start` reports on a drive in a straight line, from engine on to engine off. */
export function simulateDrive(
  start: VehicleStatus,
  { startAt, distanceKm, fuelLitres, destination }: Drive
): { recordedAt: Date; status: VehicleStatus }[] {
  const durationMs = estimateDriveDurationMs(distanceKm);
  const stepCount = Math.ceil(durationMs / RECORD_INTERVAL_MS);
  const driving = {
    ...ENGINE_ON,
    speedKmh: Math.round((distanceKm * HOUR_MS) / durationMs),
  };
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const progress = index / stepCount;
    const usedLitres = fuelLitres * progress;
    return {
      recordedAt: new Date(startAt.getTime() + durationMs * progress),
      status: {
        ...start,
        ...(index < stepCount ? driving : ENGINE_OFF),
        lat: start.lat + (destination.lat - start.lat) * progress,
        lon: start.lon + (destination.lon - start.lon) * progress,
        odometerKm: start.odometerKm + distanceKm * progress,
        fuelConsumedLitres: start.fuelConsumedLitres + usedLitres,
        fuelPct: Math.max(
          0,
          start.fuelPct - (usedLitres / SIMULATED_TANK_LITRES) * 100
        ),
      },
    };
  });
}
