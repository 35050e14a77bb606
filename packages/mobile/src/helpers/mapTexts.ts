// How the Map describes positions and distances.
import {
  isCarMoving,
  isStatusStale,
  joinDetails,
  MINUTE_MS,
  SECOND_MS,
} from '@fobless/shared';
import type { CarStatus, Position } from '@fobless/shared';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import type { Formatters } from '../i18n/formatters';
import type { StraightRoute } from './mapGeometry';
import { describeEngine } from './statusTexts';

/** About one metre. */
const COORDINATE_DIGIT_COUNT = 5;
const DISTANCE_STEP_METRES = 5;

/** Uses decimal points in every language, as maps and dispatchers expect. */
export function formatCoordinates({ lat, lon }: Position): string {
  return [lat, lon]
    .map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT))
    .join(', ');
}

/** Returns the link that opens `position` in any of an Android phone's maps apps. */
export function createGeoUrl({ lat, lon }: Position): string {
  return `geo:${lat},${lon}?q=${lat},${lon}`;
}

function formatMetres(format: Formatters, metres: number): string {
  const roundedMetres =
    Math.round(metres / DISTANCE_STEP_METRES) * DISTANCE_STEP_METRES;
  const distanceKm = roundedMetres / 1000;
  return distanceKm < 1
    ? `${roundedMetres}\u00A0m`
    : format.formatDistance(distanceKm, distanceKm < 10 ? 1 : 0);
}

/** Returns `240 m north-east`. */
export function describeRoute(
  t: TFunction,
  format: Formatters,
  route: StraightRoute
): string {
  return route.hasArrived
    ? t('map.nearby')
    : t(`map.directions.${route.compassPoint}`, {
        distance: formatMetres(format, route.distanceMetres),
      });
}

function describeParking(
  t: TFunction,
  format: Formatters,
  { driver, engineChangedAt }: CarStatus
): string {
  const name = driver?.displayName;
  if (engineChangedAt === null) {
    return joinDetails(t('status.parked'), name);
  }
  const time = format.formatTime(engineChangedAt);
  const when = isToday(engineChangedAt)
    ? t('map.atTime', { time })
    : t('map.onDate', { date: format.formatDate(engineChangedAt), time });
  return name ? t('map.parkedBy', { name, when }) : t('map.parked', { when });
}

/** Returns `Parked by Tomas at 8:12`, or what else the car is doing. */
export function describeCarActivity(
  t: TFunction,
  format: Formatters,
  status: CarStatus,
  now: Date
): string {
  if (status.engineOn === false && !isCarMoving(status)) {
    return describeParking(t, format, status);
  }
  if (status.engineOn === null || isStatusStale(status, now)) {
    return t('map.lastKnownPosition');
  }
  return joinDetails(
    isCarMoving(status)
      ? t('map.moving', { speed: format.formatNumber(status.speedKmh ?? 0) })
      : describeEngine(t, status).label,
    status.engineOn && status.driver?.displayName
  );
}

/** Counts seconds in the first minute, so that each refresh shows. */
export function describePositionAge(
  t: TFunction,
  format: Formatters,
  positionUpdatedAt: string,
  now: Date
): string {
  const ageMs = now.getTime() - Date.parse(positionUpdatedAt);
  const age =
    ageMs >= SECOND_MS && ageMs < MINUTE_MS
      ? t('map.secondsAgo', { value: Math.floor(ageMs / SECOND_MS) })
      : format.formatAge(positionUpdatedAt, now);
  return t('map.positionUpdated', { age });
}
