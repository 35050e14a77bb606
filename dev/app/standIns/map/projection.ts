// Web Mercator, scaled so that a unit is one metre at the origin. x grows east and y south.
import type { MapViewProps } from '@fobless/mobile/src/platform/Maps';
import type { Position } from '@fobless/shared';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Size {
  /** The projected point at the centre of the view. */
  center: Point;
  metresPerPoint: number;
}

const ORIGIN = { lat: 50.0823, lon: 14.4334 };
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_RADIAN = 6_371_000 * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

export function projectPosition({ lat, lon }: Position): Point {
  return {
    x: (lon - ORIGIN.lon) * RADIANS_PER_DEGREE * METRES_PER_RADIAN,
    y: (getMercatorY(ORIGIN.lat) - getMercatorY(lat)) * METRES_PER_RADIAN,
  };
}

export function getScreenPoint(camera: Camera, { x, y }: Point): Point {
  const { center, metresPerPoint, width, height } = camera;
  return {
    x: (x - center.x) / metresPerPoint + width / 2,
    y: (y - center.y) / metresPerPoint + height / 2,
  };
}

/** Returns the camera that shows all of `region` between the `insets`. */
export function fitCamera(
  { lat, lon, latDelta, lonDelta }: MapViewProps['region'],
  { top, bottom }: MapViewProps['insets'],
  { width, height }: Size
): Camera {
  const { x, y } = projectPosition({ lat, lon });
  const corner = projectPosition({
    lat: lat - latDelta / 2,
    lon: lon + lonDelta / 2,
  });
  const metresPerPoint = Math.max(
    (2 * (corner.x - x)) / width,
    (2 * (corner.y - y)) / Math.max(1, height - top - bottom)
  );
  const center = { x, y: y + ((bottom - top) / 2) * metresPerPoint };
  return { center, metresPerPoint, width, height };
}

/** Returns the camera after the map was dragged between two screen points. */
export function panCamera(camera: Camera, from: Point, to: Point): Camera {
  const { center, metresPerPoint } = camera;
  return {
    ...camera,
    center: {
      x: center.x - (to.x - from.x) * metresPerPoint,
      y: center.y - (to.y - from.y) * metresPerPoint,
    },
  };
}
