import {
  getBearingDegrees,
  getDistanceMetres,
  MINUTE_MS,
} from '@fobless/shared';
import type { Position } from '@fobless/shared';
import type { MapRegion } from '../platform/Maps';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;
const WALKING_METRES_PER_MINUTE = 80;
const MAX_WALKING_METRES = 10_000;
/** Nearer than this, the error of the two satellite positions makes a bearing meaningless. */
const ARRIVAL_METRES = 15;
/** About 390 m from north to south. */
const MIN_REGION_DEGREES = 0.0035;
/** Leaves room for the markers around the outermost positions. */
const REGION_MARGIN_FACTOR = 2.2;

export interface StraightRoute {
  distanceMetres: number;
  bearingDegrees: number;
  compassPoint: (typeof COMPASS_POINTS)[number];
  /** Null if it is too far to walk. */
  walkingDurationMs: number | null;
  hasArrived: boolean;
}

/** Returns the position of a status or an alert, or null if it has none. */
export function findPosition({
  lat,
  lon,
}: Record<keyof Position, number | null>): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function getStraightRoute(from: Position, to: Position): StraightRoute {
  const distanceMetres = getDistanceMetres(from, to);
  const bearingDegrees = getBearingDegrees(from, to);
  const minuteCount = Math.max(
    1,
    Math.round(distanceMetres / WALKING_METRES_PER_MINUTE)
  );
  return {
    distanceMetres,
    bearingDegrees,
    // A bearing just below 360° rounds to the index after the last.
    compassPoint:
      COMPASS_POINTS[Math.round(bearingDegrees / DEGREES_PER_COMPASS_POINT)] ??
      'n',
    walkingDurationMs:
      distanceMetres > MAX_WALKING_METRES ? null : minuteCount * MINUTE_MS,
    hasArrived: distanceMetres < ARRIVAL_METRES,
  };
}

function getRegionDelta(degrees: number, otherDegrees: number): number {
  return Math.max(
    MIN_REGION_DEGREES,
    Math.abs(degrees - otherDegrees) * REGION_MARGIN_FACTOR
  );
}

/** Returns the region that shows `target`, and `other` too if it is given. */
export function getRegion(target: Position, other = target): MapRegion {
  return {
    lat: (target.lat + other.lat) / 2,
    lon: (target.lon + other.lon) / 2,
    latDelta: Math.min(180, getRegionDelta(target.lat, other.lat)),
    lonDelta: Math.min(360, getRegionDelta(target.lon, other.lon)),
  };
}
